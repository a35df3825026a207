import { failAsUnreachable } from '@convoy/client';
import { MINUTE_MS } from '@convoy/core';
import * as DocumentPicker from 'expo-document-picker';

export async function saveDocument(name: string, mimeType: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  await saveDocumentAt(href, name, mimeType);
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

export async function saveDocumentAt(href: string, name: string, mimeType: string): Promise<void> {
  Object.assign(document.createElement('a'), { href, download: name, type: mimeType }).click();
}

export async function uploadDocument(
  url: string,
  headers: Record<string, string>,
): Promise<{ status: number; body: string } | null> {
  const [asset] = (await DocumentPicker.getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return null;
  const body = new FormData();
  body.append('file', asset.file);
  const response = await fetch(url, { method: 'POST', headers, body }).catch(failAsUnreachable);
  return { status: response.status, body: await response.text().catch(failAsUnreachable) };
}
