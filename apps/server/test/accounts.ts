import { randomBytes } from 'node:crypto';
import { type Api, createApi } from '@convoy/client';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestUser {
  id: string;
  handle: string;
  email: string;
  token: string;
  api: Api;
}

export function apiAs(serverUrl: string, token: string | null): Api {
  return createApi({ fetch, serverUrl: () => serverUrl, token: () => token });
}

/** A new, onboarded account. Its handle is `name` plus a suffix, so tests can share a server. */
export async function signUp(serverUrl: string, name = 'driver'): Promise<TestUser> {
  const handle = `${name}_${randomBytes(3).toString('hex')}`;
  const email = `${handle}@example.com`.toLowerCase();
  const { token } = await apiAs(serverUrl, null).auth.signUp({ email, password: TEST_PASSWORD });
  const api = apiAs(serverUrl, token);
  const { id } = await api.account.update({ handle });
  return { id, handle, email, token, api };
}
