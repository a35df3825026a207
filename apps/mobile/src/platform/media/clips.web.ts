import type { ImagePickerAsset } from 'expo-image-picker';
import type { VideoPlayer, VideoView } from 'expo-video';

/** In a browser the picker gives seconds, or infinity for a recording that does not state its length. */
export function clipSecondsOf({ duration }: ImagePickerAsset): number {
  return duration && Number.isFinite(duration) ? duration : 0;
}

/** The converter is large, so it is loaded only once a clip is picked. */
async function convert(uri: string, step: 'shrinkToH264' | 'firstFrameOf'): Promise<string | null> {
  const made = await (await import('./web-codecs'))[step](await (await fetch(uri)).blob());
  return made && URL.createObjectURL(made);
}

export async function compressClip(uri: string): Promise<string> {
  return (await convert(uri, 'shrinkToH264')) ?? uri;
}

export function renderPoster(uri: string): Promise<string | null> {
  return convert(uri, 'firstFrameOf');
}

/** A browser that cannot decode the picture plays the sound alone, and reports no error. */
export function lacksPicture(_player: VideoPlayer, view: VideoView): boolean {
  return (view.nativeRef.current as HTMLVideoElement | null)?.videoWidth === 0;
}
