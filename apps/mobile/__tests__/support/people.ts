import { createApi } from '@convoy/client';

export const apiAs = (token) =>
  createApi({ fetch, serverUrl: () => process.env.TEST_SERVER_URL, token: () => token });

export async function newUser() {
  const handle = `u${Math.random().toString(36).slice(2, 12)}`;
  const { token } = await apiAs(null).auth.signUp({
    email: `${handle}@example.com`,
    password: 'long enough',
  });
  return { token, api: apiAs(token), ...(await apiAs(token).account.update({ handle })) };
}

/** Test Island's harbour and its east town. */
export const HARBOUR = { lat: 44, lon: -25.06251 };
export const TO_GASKET_BAY = { name: 'Sunday run', destName: 'Gasket Bay', destLat: 44, destLon: -24.925 };

export const fixAt = (point, ts = Date.now()) => ({ ...point, ts, accuracyM: 5, speedMps: 12, heading: 90 });

export async function eventually(check) {
  for (const giveUpAt = Date.now() + 20_000; ; await new Promise((resolve) => setTimeout(resolve, 50))) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
    }
  }
}
