import { readFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { blameFile, type Converted, type Job, UnusableFile } from './job';
import { requireSaneSize, writeSizes } from './photo';

const APP2_MARKER = [0xff, 0xe2];
const ICC_CHUNK_HEADER = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const MAX_SEGMENT_BYTES = 0xffff;

/** sharp cannot be told the profile of raw pixels, but it converts from one that a JPEG carries. */
function withProfile(jpeg: Buffer, icc: Buffer): Buffer {
  const length = Buffer.alloc(2);
  length.writeUInt16BE(length.length + ICC_CHUNK_HEADER.length + icc.length);
  const segment = [Buffer.from(APP2_MARKER), length, ICC_CHUNK_HEADER, icc];
  return Buffer.concat([jpeg.subarray(0, 2), ...segment, jpeg.subarray(2)]);
}

/** The decoder does not report missing bytes, so each box up to the pixels must fit in the file. */
function isCutOff(file: Buffer): boolean {
  for (let offset = 0; offset + 16 <= file.length;) {
    const stated = file.readUInt32BE(offset);
    // 1 means that a 64-bit size follows, and 0 that the box runs to the end.
    const size = stated === 1 ? Number(file.readBigUInt64BE(offset + 8)) : stated;
    if (offset + size > file.length) return true;
    if (size < 8 || file.toString('latin1', offset + 4, offset + 8) === 'mdat') return false;
    offset += size;
  }
  return true;
}

/** sharp reads a HEIC's header but not its pixels. The decoder applies the rotation, so EXIF's copy is ignored. */
export async function convertHeic({ source, folder }: Job): Promise<Converted> {
  try {
    const buffer = await readFile(source);
    if (isCutOff(buffer)) throw new UnusableFile({ kind: 'cut-off', of: 'photo' });
    const header = await sharp(buffer, { limitInputPixels: false }).metadata();
    requireSaneSize(header);
    const { data, width, height } = await decodeHeic({ buffer });
    const pixels = sharp(data, { raw: { width, height, channels: 4 } });
    const { icc } = header;
    if (!icc || icc.length + ICC_CHUNK_HEADER.length + 2 > MAX_SEGMENT_BYTES)
      return await writeSizes(pixels, folder);
    const carrier = pixels
      .flatten({ background: 'white' })
      .jpeg({ quality: 100, chromaSubsampling: '4:4:4' });
    return await writeSizes(sharp(withProfile(await carrier.toBuffer(), icc)), folder);
  } catch (error) {
    throw blameFile(error, 'photo');
  }
}
