import { type KeptFile, listRule, type MergeRule, uploadMedia, type UploadOptions } from '@convoy/client';
import { type Media, sizedUrl } from '@convoy/contract';
import { t } from '@convoy/words';
import { driver } from '@/driver';
import { log } from '@/platform/log';
import type { Crop } from '@/platform/media/framing';
import { keepCropped } from '@/platform/media/pick';
import type { EditedField, Saving } from '@/ui';

/** A file that was just picked. It stays whole until it is sent, so that its crop can be moved. */
export type PickedFile = KeptFile & Pick<Crop, 'focus'>;

/** A photo in an editor: one that the server has, or one that was just picked. */
export type TrayItem = Media | PickedFile;

/** An editor's one photo: the address of the one that the server has, one that was just picked, or none. */
export type SinglePhoto = string | PickedFile | null;

/** By file name, so that a second try at a save does not send a photo again. */
const sent = new Map<string, { focus: PickedFile['focus']; media: Media }>();

function uploadOf({ name, focus }: PickedFile): Media | undefined {
  const upload = sent.get(name);
  return upload?.focus === focus ? upload?.media : undefined;
}

export function isKeptFile(item: TrayItem | SinglePhoto | undefined): item is PickedFile {
  return typeof item === 'object' && item !== null && 'name' in item;
}

export async function dropKeptFiles(items: (TrayItem | SinglePhoto | undefined)[]): Promise<void> {
  for (const { name } of items.filter(isKeptFile)) {
    sent.delete(name);
    await driver.ports.files.remove(name).catch(log.failure('remove a picked file'));
  }
}

async function uploadCropped(file: PickedFile, aspect: number, options: UploadOptions): Promise<Media> {
  const earlier = uploadOf(file);
  if (earlier) return earlier;
  const { serverUrl, token } = driver.session;
  const cropped = await keepCropped(file, { aspect, focus: file.focus });
  const media = await uploadMedia(
    { ports: driver.ports, session: { serverUrl, token } },
    (cropped ?? file).name,
    options,
  ).finally(() => dropKeptFiles([cropped]));
  // The rest of the save must not go out under an account that has signed in meanwhile.
  if (token !== driver.session.token) throw new Error(t('You signed out before this was saved.'));
  sent.set(file.name, { focus: file.focus, media });
  return media;
}

/** Gives each item's id on the server, sending those that it lacks. */
export async function uploadAll(items: TrayItem[], aspect: number, saving: Saving): Promise<string[]> {
  const ids: string[] = [];
  const onProgress = (fraction: number): void => saving.onProgress((ids.length + fraction) / items.length);
  for (const item of items) {
    const photoNumber = items.length > 1 ? ids.length + 1 : undefined;
    ids.push((isKeptFile(item) ? await uploadCropped(item, aspect, { onProgress, photoNumber }) : item).id);
  }
  return ids;
}

/** Gives a picked photo's id on the server, null for none, and undefined where nothing has changed. */
export async function uploadSingle(
  photo: SinglePhoto | undefined,
  aspect: number,
  { onProgress }: Saving,
): Promise<string | null | undefined> {
  if (isKeptFile(photo)) return (await uploadCropped(photo, aspect, { onProgress })).id;
  return photo === null ? null : undefined;
}

/** The same for a picked file once it is sent as for the server's copy. */
function keyOf(photo: TrayItem | string): string {
  if (typeof photo === 'string') return sizedUrl(photo, 'thumb');
  return keyOf(isKeptFile(photo) ? (uploadOf(photo)?.url ?? photo.name) : photo.url);
}

export const TRAY_RULE: MergeRule<TrayItem[]> = listRule<TrayItem>(keyOf);

export function singlePhotoField(label: string): EditedField<SinglePhoto> {
  return {
    label,
    identify: (photo) => photo && keyOf(photo),
    describe: (photo) =>
      isKeptFile(photo) ? t('The photo that you picked') : photo ? t('A new photo') : t('No photo'),
  };
}
