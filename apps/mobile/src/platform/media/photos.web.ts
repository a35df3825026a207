import { log } from '../log';
import { frame, JPEG_QUALITY, type Rendering, type Size } from './framing';

/** Expo's resizing is a JavaScript loop that freezes the page, and its decoding lets half a file pass as a photo. */
export async function renderPhoto(
  uri: string,
  { crop }: Rendering,
): Promise<(Size & { uri: string }) | null> {
  const original = await createImageBitmap(await (await fetch(uri)).blob()).catch(
    log.failure('read a photo'),
  );
  if (!original) return null;
  const { part, sent } = frame(original, crop);
  const canvas = new OffscreenCanvas(sent.width, sent.height);
  const context = canvas.getContext('2d');
  if (!context) return null;
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, sent.width, sent.height);
  context.drawImage(
    original,
    part.originX,
    part.originY,
    part.width,
    part.height,
    0,
    0,
    sent.width,
    sent.height,
  );
  original.close();
  return {
    ...sent,
    uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })),
  };
}
