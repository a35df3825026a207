import { SECOND_MS } from '@convoy/core';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { VideoPlayer, VideoView } from 'expo-video';
import { createVideoThumbnail, Video } from 'react-native-compressor';
import { CLIP_EDGE_PX } from './framing';

export function clipSecondsOf({ duration }: ImagePickerAsset): number {
  return (duration ?? 0) / SECOND_MS;
}

/** Its default is 640 pixels. It keeps the clip's location, which the server removes. */
export function compressClip(uri: string): Promise<string> {
  return Video.compress(uri, { compressionMethod: 'auto', maxSize: CLIP_EDGE_PX });
}

export async function renderPoster(uri: string): Promise<string | null> {
  // iOS gives a path where Android gives a URI.
  return (await createVideoThumbnail(uri)).path.replace(/^\//, 'file:///');
}

/** Android plays the sound alone when it cannot decode the picture. */
export const lacksPicture: (player: VideoPlayer, view: VideoView) => boolean = ({ availableVideoTracks }) =>
  availableVideoTracks[0]?.isSupported === false;
