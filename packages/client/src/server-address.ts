import { t } from '@convoy/words';
import { z } from 'zod';
import { createApi, NOT_THE_SERVER } from './api';
import { isApiError, isTemporary } from './errors';
import type { Ports } from './ports';

/** What someone types, pastes or scans for a server, reduced to its origin. HTTPS is assumed. */
export const ServerAddress = z
  .string()
  .trim()
  .transform((text) => (text.includes('://') ? text : `https://${text}`))
  .pipe(z.url({ protocol: /^https?$/, error: () => t('Enter an address like convoy.example.org') }))
  .transform((url) => new URL(url).origin);

/** Rejects unless one of our servers answers at the address. */
export async function checkServer(serverUrl: string, fetch: Ports['fetch']): Promise<void> {
  const api = createApi({ fetch, serverUrl: () => serverUrl, token: () => null });
  const reply = await api.postal.countries().catch((error: unknown) => {
    if (isTemporary(error) && !(isApiError(error) && error.code === NOT_THE_SERVER)) throw error;
  });
  if (!reply?.items) throw new Error(t('That address is not a Car Convoy Social server.'));
}
