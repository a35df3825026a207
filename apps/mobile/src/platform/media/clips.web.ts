import type { ImagePickerAsset } from 'expo-image-picker';

/** In a browser the picker gives seconds, or infinity for a recording that does not state its length. */
export function clipSecondsOf({ duration }: ImagePickerAsset): number {
  return duration && Number.isFinite(duration) ? duration : 0;
}

/** A browser can re-encode a clip only by playing it through, so it goes as it is. */
export async function compressClip(uri: string): Promise<string> {
  return uri;
}
