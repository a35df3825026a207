import { expect, test, vi } from 'vitest';
import { createApi } from './api';
import { isTemporary } from './errors';
import { checkServer } from './server-address';

const SERVER_URL = 'https://club.example';
const page = (status) => async () => new Response('<h1>No</h1>', { status });
const refusal = (status) => async () => Response.json({ code: 'NO', message: 'No' }, { status });

test.each([
  ['the server’s 401', refusal(401), { isRetried: false, signsOut: true }],
  ['the server’s 403', refusal(403), { isRetried: false, signsOut: false }],
  ['a proxy’s 401', page(401), { isRetried: true, signsOut: false }],
  ['a proxy’s 404', page(404), { isRetried: true, signsOut: false }],
  ['a proxy’s 413', page(413), { isRetried: false, signsOut: false }],
])('%s', async (_name, fetch, outcome) => {
  const onTokenRefused = vi.fn();
  const api = createApi({ fetch, serverUrl: () => SERVER_URL, token: () => 'token', onTokenRefused });
  const isRetried = await api.account.get().catch(isTemporary);
  expect({ isRetried, signsOut: onTokenRefused.mock.calls.length > 0 }).toEqual(outcome);
});

test('another site’s address is told from a server that is down', async () => {
  await expect(checkServer(SERVER_URL, page(404))).rejects.toThrow(/not a Car Convoy Social server/);
  await expect(checkServer(SERVER_URL, page(502))).rejects.toThrow(/not answering properly/);
});
