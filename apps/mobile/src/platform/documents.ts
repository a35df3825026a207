import { failAsUnreachable } from '@convoy/client';
import * as DocumentPicker from 'expo-document-picker';
import { File, Paths, UploadType } from 'expo-file-system';
import { openSystemSheet } from './system-sheet';
import * as Sharing from 'expo-sharing';

/** Offers a file to whichever app the user chooses. */
export async function saveDocument(name: string, mimeType: string, content: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await openSystemSheet(() => Sharing.shareAsync(file.uri, { mimeType }));
}

/** The same for a file too large to hold in memory, which goes straight to disk. */
export async function saveDocumentAt(url: string, name: string, mimeType: string): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
  await openSystemSheet(() => Sharing.shareAsync(file.uri, { mimeType }));
}

/** Lets the user choose a file and posts it as the multipart field `file`. Null if they choose none. */
export async function uploadDocument(
  url: string,
  headers: Record<string, string>,
): Promise<{ status: number; body: string } | null> {
  // GPX and KML have no type that both systems know, so nothing is filtered out.
  const [asset] = (await openSystemSheet(DocumentPicker.getDocumentAsync)).assets ?? [];
  return asset
    ? new File(asset.uri)
        .upload(url, { uploadType: UploadType.MULTIPART, fieldName: 'file', headers })
        .catch(failAsUnreachable)
    : null;
}
