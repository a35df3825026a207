import { type KeptFile, uploadMedia } from '@convoy/client';
import type { Media } from '@convoy/contract';
import { driver } from '@/driver';
import type { Crop } from '@/platform/media/framing';
import { keepCropped, pickMedia } from '@/platform/media/pick';

/** A file that was just picked. It stays whole until it is sent, so that its crop can be moved. */
export type PickedFile = KeptFile & Pick<Crop, 'focus'>;

/** A photo in an editor: one that the server has, or one that was just picked. */
export type TrayItem = Media | PickedFile;

export function isKeptFile(item: TrayItem): item is PickedFile {
  return 'name' in item;
}

export async function dropKeptFiles(items: TrayItem[]): Promise<void> {
  await Promise.allSettled(items.filter(isKeptFile).map(({ name }) => driver.ports.files.remove(name)));
}

export async function uploadCropped(
  file: PickedFile,
  aspect: number,
  onProgress?: (fraction: number) => void,
): Promise<Media> {
  const cropped = await keepCropped(file, { aspect, focus: file.focus });
  return uploadMedia(driver, (cropped ?? file).name, { onProgress }).finally(
    () => cropped && dropKeptFiles([cropped]),
  );
}

/** Gives each item's id on the server, sending those that it lacks. */
export async function uploadAll(
  items: TrayItem[],
  aspect: number,
  onProgress: (fraction: number) => void,
): Promise<string[]> {
  const ids: string[] = [];
  const report = (fraction: number): void => onProgress((ids.length + fraction) / items.length);
  // The id stays on the item, so that a second try does not send it again.
  for (const item of items)
    ids.push(isKeptFile(item) ? (item.mediaId ??= (await uploadCropped(item, aspect, report)).id) : item.id);
  return ids;
}

/** Picks one photo and sends its middle. Null if none is chosen. */
export async function pickAndUpload(aspect: number): Promise<Media | null> {
  const picked = await pickMedia({ limit: 1 });
  return picked[0] ? uploadCropped(picked[0], aspect).finally(() => dropKeptFiles(picked)) : null;
}
