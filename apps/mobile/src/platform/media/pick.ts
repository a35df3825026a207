import { type KeptFile, posterNameOf } from '@convoy/client';
import { MAX_CLIP_BYTES, MAX_CLIP_S, MAX_PHOTO_BYTES } from '@convoy/contract';
import { t } from '@convoy/words';
import { randomUUID } from 'expo-crypto';
import * as ImagePicker from 'expo-image-picker';
import { openSystemSheet } from '../system-sheet';
import { log } from '../log';
import { clipSecondsOf, compressClip, renderPoster } from './clips';
import { bytesOf, files, keepFile, keptFileUri } from './files';
import type { Crop, Size } from './framing';
import { renderPhoto } from './photos';

/** A camera told to stop at the limit runs a few frames over. */
const OVERRUN_S = 0.5;
const MAX_BYTES = { photo: MAX_PHOTO_BYTES, clip: MAX_CLIP_BYTES };

export interface PickOptions {
  limit: number;
  allowsClip?: boolean;
}

async function keep(
  kind: KeptFile['kind'],
  { uri, width, height }: Size & { uri: string },
): Promise<KeptFile> {
  const limit = MAX_BYTES[kind] / 1e6;
  if ((await bytesOf(uri)) > MAX_BYTES[kind])
    throw new Error(
      kind === 'clip'
        ? t('A clip can be at most {limit} MB.', { limit })
        : t('A photo can be at most {limit} MB.', { limit }),
    );
  const name = `${randomUUID()}.${kind === 'clip' ? 'mp4' : uri.endsWith('.png') ? 'png' : 'jpg'}`;
  await keepFile(uri, name);
  return { name, kind, width, height };
}

async function keepPicked(asset: ImagePicker.ImagePickerAsset): Promise<KeptFile> {
  const { uri, mimeType = '' } = asset;
  if (asset.type !== 'video') {
    const photo = await renderPhoto(uri, { mayBeTransparent: /png|webp|gif/.test(mimeType) });
    return keep('photo', photo ?? { uri, width: 0, height: 0 });
  }
  // The picker's own limit applies only to recording.
  if (clipSecondsOf(asset) > MAX_CLIP_S + OVERRUN_S)
    throw new Error(t('That clip is over {limit} seconds. Trim it and try again.', { limit: MAX_CLIP_S }));
  // One that this device cannot read goes as it is: the server can, or says what is wrong.
  const smallUri = (await compressClip(uri).catch(log.failure('shrink a clip'))) ?? uri;
  const clip = await keep('clip', { ...asset, uri: smallUri });
  await keepPoster(smallUri, clip).catch(log.failure('make a clip’s poster'));
  return clip;
}

async function keepPoster(clipUri: string, { name }: KeptFile): Promise<void> {
  const uri = await renderPoster(clipUri);
  if (uri) await keepFile(uri, posterNameOf(name));
}

/**
 * Lets the user choose from their library. Each file is compressed and copied to where it survives a restart. One that
 * this device cannot read, such as HEIC in most browsers, is kept as it is, with a size of 0.
 */
export async function pickMedia({ limit, allowsClip }: PickOptions): Promise<KeptFile[]> {
  const { assets } = await openSystemSheet(() =>
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: allowsClip ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    }),
  );
  if (!assets) return [];
  if (assets.length > limit) throw new Error(t('There is room for {limit} more. Choose fewer.', { limit }));
  if (assets.some(({ type }) => type === 'video')) {
    if (!allowsClip) throw new Error(t('Only photos can be added here.'));
    if (assets.length > 1) throw new Error(t('A post holds photos or one clip, not both.'));
  }
  const kept: KeptFile[] = [];
  try {
    for (const asset of assets) kept.push(await keepPicked(asset));
    return kept;
  } catch (error) {
    await Promise.all(kept.map(({ name }) => files.remove(name).catch(log.failure('remove a picked file'))));
    throw error;
  }
}

/** A cropped copy of a kept photo, or null if this device cannot read it. */
export async function keepCropped({ name }: KeptFile, crop: Crop): Promise<KeptFile | null> {
  const uri = await keptFileUri(name);
  const photo = uri && (await renderPhoto(uri, { crop, mayBeTransparent: name.endsWith('.png') }));
  return photo ? keep('photo', photo) : null;
}
