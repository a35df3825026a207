import { type Files, posterNameOf } from '@convoy/client';
import { File, Paths, UploadType } from 'expo-file-system';

/** The system purges its cache but not this folder. Only names are stored, since iOS moves the folder at updates. */
function fileNamed(name: string): File {
  return new File(Paths.document, name);
}

/** Copies a picked file to where it survives a restart. */
export function keepFile(uri: string, name: string): Promise<void> {
  return new File(uri).copy(fileNamed(name));
}

export const files: Files = {
  exists: async (name) => fileNamed(name).exists,
  async remove(name) {
    for (const file of [name, posterNameOf(name)].map(fileNamed)) if (file.exists) file.delete();
  },
  upload: (name, { url, headers, signal, onProgress }) =>
    fileNamed(name).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => totalBytes > 0 && onProgress(bytesSent / totalBytes),
    }),
};

export async function bytesOf(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function keptFileUri(name: string): Promise<string | null> {
  return fileNamed(name).uri;
}

export function useKeptFileUri(name: string): string | null {
  return fileNamed(name).uri;
}
