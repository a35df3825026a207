import { readFileSync } from 'node:fs';
import type { LatLon } from '@convoy/core';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { signUp, type TestUser } from '../../apps/server/test/accounts';

export { expect };

export const serverUrl = () => process.env.E2E_URL;

/** Someone with the app open in a browser of their own. `api` acts as them without the screen. */
export interface Visitor extends TestUser {
  page: Page;
  context: BrowserContext;
  /** Gives their phone a GPS fix. */
  moveTo(point: LatLon, accuracyM?: number): Promise<void>;
}

interface VisitOptions extends BrowserContextOptions {
  /** Where their phone is; without it, location permission is denied. */
  at?: LatLon;
  /** Null leaves the page blank, for a test that sets its scene first. */
  path?: string | null;
  /** An existing account to open the app as. */
  user?: TestUser;
}

export const test = base.extend<{
  watch: (context: BrowserContext) => void;
  /** Signs a new driver up and opens the app as them. */
  visit: (name: string, options?: VisitOptions) => Promise<Visitor>;
}>({
  baseURL: ({}, use) => use(serverUrl()),

  // Every test also checks that the app throws nothing and contacts no other host.
  watch: async ({}, use) => {
    const faults = [];
    await use((context) => {
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('request', (request) => {
        const { protocol, hostname } = new URL(request.url());
        if (protocol.startsWith('http') && hostname !== 'localhost')
          faults.push(`Contacted ${request.url()}`);
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, use) => {
    watch(context);
    await use(context);
  },

  visit: async ({ browser, watch }, use) => {
    const contexts = [];
    await use(async (name, { at, path = '/', user, permissions = [], ...options } = {}) => {
      user ??= await signUp(serverUrl(), name);
      const signedIn = { token: user.token, user: await user.api.account.get() };
      const session = {
        name: 'session',
        value: JSON.stringify({ serverUrl: serverUrl(), signedIn, unrevoked: [] }),
      };
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: serverUrl(), localStorage: [session] }] },
        permissions: at ? ['geolocation', ...permissions] : permissions,
        ...options,
      });
      contexts.push(context);
      watch(context);
      const moveTo = ({ lat, lon }, accuracy = 5) =>
        context.setGeolocation({ latitude: lat, longitude: lon, accuracy });
      if (at) await moveTo(at);
      const page = await context.newPage();
      if (path) await page.goto(path);
      return { ...user, page, context, moveTo };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** The codes that the server has printed for an address, as it does when it has no SMTP server. */
export function mailedCodes(email) {
  const mails = readFileSync(process.env.E2E_TERMINAL, 'utf8').split('Mail to ');
  return mails.filter((mail) => mail.startsWith(email)).map((mail) => /\d{6}(?= is your)/.exec(mail)[0]);
}
