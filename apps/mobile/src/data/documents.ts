import { headersFor, toApiError, UnreachableError } from '@convoy/client';
import { API_PREFIX } from '@convoy/contract';
import { driver } from '@/driver';
import { saveDocument } from '@/platform/documents';
import { log } from '@/platform/log';
import { serverUrlOf } from './urls';

export function authorization(): Record<string, string> {
  return headersFor(driver.session.token);
}

/** Fetches one of the API's files and hands it to the user. */
export async function downloadDocument(path: string, name: string): Promise<void> {
  const response = await fetch(serverUrlOf(API_PREFIX + path), { headers: authorization() }).catch(
    (error: unknown) => {
      throw new UnreachableError(error);
    },
  );
  if (!response.ok)
    throw toApiError(response.status, await response.json().catch(log.failure('read a refusal')));
  await saveDocument(
    name,
    response.headers.get('content-type')?.split(';')[0] ?? 'text/plain',
    await response.text(),
  );
}
