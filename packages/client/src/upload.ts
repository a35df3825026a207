import { API_PREFIX, Media } from '@convoy/contract';
import { t } from '@convoy/words';
import type { z } from 'zod';
import { headersFor, toApiError } from './api';
import { isApiError, isTemporary, UnreachableError } from './errors';
import type { Ports, Unsubscribe } from './ports';
import type { Session } from './session';

/** A slow upload may take any time, but one that stands still this long is dead. It covers the server's conversion. */
export const UPLOAD_STALL_MS = 90_000;

export interface UploadOptions {
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** Its place among several, from 1, so that a refusal can say which. */
  photoNumber?: number;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

interface Sender {
  ports: Pick<Ports, 'files' | 'clock'>;
  session: Pick<Session, 'serverUrl' | 'token'>;
}

/** The name that a still from a clip is kept under. It is sent and removed with the clip. */
export function posterNameOf(clipName: string): string {
  return `${clipName}.poster.jpg`;
}

/** The answer to a file that was sent. It fails as an API call does. */
export function readUploadReply<Answer>(
  { status, body }: { status: number; body: string },
  schema: z.ZodType<Answer>,
): Answer {
  const reply = parseJson(body);
  if (status !== 200) throw toApiError(status, reply);
  const answer = schema.safeParse(reply);
  // A captive portal answers 200 with a page of its own.
  if (!answer.success) throw new UnreachableError(answer.error);
  return answer.data;
}

/** Sends a kept file as the signed-in account. It fails as an API call does, so `isTemporary` applies. */
export async function uploadMedia(
  // Read before any wait, so that the file cannot go out under an account that signs in meanwhile.
  { ports, session: { serverUrl, token } }: Sender,
  name: string,
  options: UploadOptions = {},
): Promise<Media> {
  const sender = { ports, session: { serverUrl, token } };
  if (!(await ports.files.exists(posterNameOf(name)))) return sendFile(sender, name, '/media', options);
  const poster = await sendFile(sender, posterNameOf(name), '/media', { signal: options.signal });
  return sendFile(sender, name, `/media?posterId=${poster.id}`, options);
}

async function sendFile(
  { ports: { files, clock }, session: { serverUrl, token } }: Sender,
  name: string,
  path: string,
  { onProgress, signal, photoNumber }: UploadOptions,
): Promise<Media> {
  if (!(await files.exists(name)))
    throw new Error(t('A photo or clip is no longer on this device. Add it again.'));

  const abort = new AbortController();
  const cancel = (): void => abort.abort();
  if (signal?.aborted) throw new Error(t('The upload was cancelled'));
  signal?.addEventListener('abort', cancel);
  let stopWaiting: Unsubscribe = clock.after(UPLOAD_STALL_MS, cancel);
  const reply = await files
    .upload(name, {
      url: `${serverUrl}${API_PREFIX}${path}`,
      headers: headersFor(token),
      signal: abort.signal,
      onProgress(fraction) {
        stopWaiting();
        stopWaiting = clock.after(UPLOAD_STALL_MS, cancel);
        onProgress?.(fraction);
      },
    })
    .catch((error: unknown) => {
      throw signal?.aborted ? error : new UnreachableError(error);
    })
    .finally(() => {
      stopWaiting();
      signal?.removeEventListener('abort', cancel);
    });

  try {
    return readUploadReply(reply, Media);
  } catch (error) {
    if (photoNumber && isApiError(error) && !isTemporary(error))
      error.message = t('Photo {photoNumber}: {reason}', { photoNumber, reason: error.message });
    throw error;
  }
}
