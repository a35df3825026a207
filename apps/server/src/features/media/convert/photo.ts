import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_PHOTO_PIXELS } from '@convoy/contract';
import sharp, { type Sharp } from 'sharp';
import { blameFile, type Converted, type Job, UnusableFile } from './job';

const FEED_EDGE_PX = 1440;
const THUMB_EDGE_PX = 480;
const JPEG_QUALITY = 84;

export function requireSaneSize({ width, height }: { width: number; height: number }): void {
  if (width * height > MAX_PHOTO_PIXELS) throw new UnusableFile({ kind: 'too-many-pixels' });
}

/** sharp writes sRGB and drops all metadata unless told otherwise, which is what removes the location. */
export async function writeSizes(upright: Sharp, folder: string): Promise<Converted> {
  const jpeg = { quality: JPEG_QUALITY };
  const full = await upright
    .flatten({ background: 'white' })
    .jpeg(jpeg)
    .toBuffer({ resolveWithObject: true });
  await writeFile(join(folder, 'full.jpg'), full.data);
  for (const [name, edgePx] of Object.entries({ feed: FEED_EDGE_PX, thumb: THUMB_EDGE_PX })) {
    const smaller = sharp(full.data).resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });
    await writeFile(join(folder, `${name}.jpg`), await smaller.jpeg(jpeg).toBuffer());
  }
  return { kind: 'photo', width: full.info.width, height: full.info.height };
}

export async function convertPhoto({ source, folder }: Job): Promise<Converted> {
  try {
    // Phones write harmless oddities that the default, `warning`, refuses. The size is checked below.
    const image = sharp(await readFile(source), { failOn: 'truncated', limitInputPixels: false });
    requireSaneSize(await image.metadata());
    return await writeSizes(image.autoOrient(), folder);
  } catch (error) {
    throw blameFile(error, 'photo');
  }
}
