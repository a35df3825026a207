const LONGEST_SIDE_PX = 2048;
export const CLIP_EDGE_PX = 1280;
export const JPEG_QUALITY = 0.85;

export interface Size {
  width: number;
  height: number;
}

export interface Crop {
  /** Width over height. */
  aspect: number;
  /** Which part is kept: 0 is the top or left, and 1 the bottom or right. The middle by default. */
  focus?: number;
}

export interface Rendering {
  crop?: Crop;
  /** JPEG has no transparency, so such a picture goes as a PNG and the server gives it a background. */
  mayBeTransparent: boolean;
}

/** The part of an upright photo to keep, and the size to send it at. */
export function frame(
  { width, height }: Size,
  { aspect, focus = 0.5 }: Crop = { aspect: width / height },
): { part: Size & { originX: number; originY: number }; sent: Size } {
  const whole = (pixels: number): number => Math.max(1, Math.round(pixels));
  const kept = {
    width: whole(Math.min(width, height * aspect)),
    height: whole(Math.min(height, width / aspect)),
  };
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(kept.width, kept.height));
  return {
    part: {
      ...kept,
      originX: Math.floor((width - kept.width) * focus),
      originY: Math.floor((height - kept.height) * focus),
    },
    sent: { width: whole(kept.width * scale), height: whole(kept.height * scale) },
  };
}
