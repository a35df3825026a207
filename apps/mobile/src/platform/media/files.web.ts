import { type Files, posterNameOf } from '@convoy/client';
import { t } from '@convoy/words';
import { createStore, delMany, get, set } from 'idb-keyval';
import { useEffect, useState } from 'react';

const store = createStore('convoy-files', 'files');

/** Copies a picked file to where it survives a reload. */
export async function keepFile(uri: string, name: string): Promise<void> {
  await set(name, await (await fetch(uri)).blob(), store);
}

export const files: Files = {
  exists: async (name) => (await get<Blob>(name, store)) !== undefined,
  remove: (name) => delMany([name, posterNameOf(name)], store),
  async upload(name, { url, headers, signal, onProgress }) {
    const body = new FormData();
    body.append('file', (await get<Blob>(name, store)) ?? new Blob([]), name);
    signal.throwIfAborted();
    // `fetch` reports no progress for what it sends.
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      for (const [header, value] of Object.entries(headers)) request.setRequestHeader(header, value);
      request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(t('The upload was interrupted')));
      signal.addEventListener('abort', () => request.abort(), { once: true });
      request.send(body);
    });
  },
};

export async function bytesOf(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

export async function keptFileUri(name: string): Promise<string | null> {
  const blob = await get<Blob>(name, store);
  return blob ? URL.createObjectURL(blob) : null;
}

export function useKeptFileUri(name: string): string | null {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const made = keptFileUri(name);
    void made.then(setUri);
    return () => void made.then((url) => url && URL.revokeObjectURL(url));
  }, [name]);
  return uri;
}
