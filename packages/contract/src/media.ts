import { z } from 'zod';
import { Id } from './common';

export const MAX_PHOTO_BYTES = 30_000_000;
export const MAX_PHOTO_PIXELS = 65_000_000;
export const MAX_CLIP_BYTES = 200_000_000;
export const MAX_CLIP_S = 60;

export const MEDIA_KINDS = ['photo', 'clip'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** An upload. `url` is a path on the server, and the size is as displayed, after any rotation. */
export const Media = z.object({
  id: Id,
  url: z.string(),
  kind: z.enum(MEDIA_KINDS),
  width: z.int(),
  height: z.int(),
  /** A still from a clip, if its sender gave one. */
  posterUrl: z.string().nullable().default(null),
});
export type Media = z.output<typeof Media>;

export type PhotoSize = 'full' | 'feed' | 'thumb';

/** The address of another size of a photo. A clip has one size. */
export function sizedUrl(url: string, size: PhotoSize): string {
  return url.replace(/\/full\.jpg$/, `/${size}.jpg`);
}
