import { SECOND_MS } from '@convoy/core';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Video } from 'react-native-compressor';

export function clipSecondsOf({ duration }: ImagePickerAsset): number {
  return (duration ?? 0) / SECOND_MS;
}

/** Its default is 640 pixels. It keeps the clip's location, which the server removes. */
export function compressClip(uri: string): Promise<string> {
  return Video.compress(uri, { compressionMethod: 'auto', maxSize: 1280 });
}
