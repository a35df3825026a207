import type { KeptFile } from '@convoy/client';
import { MAX_CLIP_S } from '@convoy/contract';
import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { clipSecondsOf, compressClip } from './clips';
import { keepFile } from './files';

const LONGEST_SIDE = 2048;

export interface PickOptions {
  limit: number;
  allowsClip?: boolean;
  /** Width over height. The middle of the photo is kept. */
  aspect?: number;
}

/** The picker reports sizes after rotation, so a crop is of the photo as it is seen. */
async function preparePhoto(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  aspect = width / height,
): Promise<{ uri: string; width: number; height: number }> {
  const kept = {
    width: Math.round(Math.min(width, height * aspect)),
    height: Math.round(Math.min(height, width / aspect)),
  };
  const scale = Math.min(1, LONGEST_SIDE / Math.max(kept.width, kept.height));
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      ...kept,
      originX: Math.floor((width - kept.width) / 2),
      originY: Math.floor((height - kept.height) / 2),
    })
    .resize({ width: Math.round(kept.width * scale) })
    .renderAsync();
  // JPEG has no transparency, so a PNG goes as one and the server gives it a background.
  return image.saveAsync(
    /\.png$/i.test(uri) ? { format: SaveFormat.PNG } : { format: SaveFormat.JPEG, compress: 0.85 },
  );
}

async function keep(asset: ImagePicker.ImagePickerAsset, aspect?: number): Promise<KeptFile> {
  const label = asset.fileName ?? 'That file';
  if (asset.type === 'video') {
    // The picker's own limit applies only to recording.
    if (clipSecondsOf(asset) > MAX_CLIP_S + 0.5)
      throw new Error(`${label} is over ${MAX_CLIP_S} seconds. Trim it and try again.`);
    const name = `${randomUUID()}.mp4`;
    await keepFile(await compressClip(asset.uri), name);
    return { name, kind: 'clip', width: asset.width || 16, height: asset.height || 9 };
  }
  // A browser cannot decode HEIC or a damaged file, and gives no size. The server can, or says what is wrong.
  const photo = asset.width > 0 ? await preparePhoto(asset, aspect) : { uri: asset.uri, width: 4, height: 3 };
  const name = `${randomUUID()}.jpg`;
  await keepFile(photo.uri, name);
  return { name, kind: 'photo', width: photo.width, height: photo.height };
}

/** Lets the user choose from their library. Each file is compressed and copied to where it survives a restart. */
export async function pickMedia({ limit, allowsClip, aspect }: PickOptions): Promise<KeptFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: allowsClip ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  if (!assets) return [];
  if (assets.length > limit) throw new Error(`There is room for ${limit} more. Choose fewer.`);
  if (assets.length > 1 && assets.some(({ type }) => type === 'video'))
    throw new Error('A post holds photos or one clip, not both.');
  const kept: KeptFile[] = [];
  for (const asset of assets) kept.push(await keep(asset, aspect));
  return kept;
}
