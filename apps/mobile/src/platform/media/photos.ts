import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { log } from '../log';
import { frame, JPEG_QUALITY, type Rendering, type Size } from './framing';

/** A smaller, upright copy. Null if the device cannot read the file: the server can, or says what is wrong. */
export async function renderPhoto(
  uri: string,
  { crop, mayBeTransparent }: Rendering,
): Promise<(Size & { uri: string }) | null> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo is about 50 MB that the garbage collector cannot see.
  const held: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync().catch(log.failure('read a photo'));
    if (!original) return null;
    held.push(original);
    const { part, sent } = frame(original, crop);
    const image = await context.crop(part).resize(sent).renderAsync();
    held.push(image);
    return await image.saveAsync({
      format: mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    for (const each of held) each.release();
  }
}
