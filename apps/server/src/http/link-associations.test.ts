import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../test/test-server';
import { readSettings } from '../runtime/settings';

const APPLE_FILE = '/.well-known/apple-app-site-association';
const ANDROID_FILE = '/.well-known/assetlinks.json';
const fingerprintOf = (byte: string) => Array(32).fill(byte).join(':');

describe('with apps set up', () => {
  const server = useTestServer({
    APP_ID: 'org.example.convoy',
    APPLE_TEAM_ID: 'abcde12345',
    ANDROID_CERT_SHA256: `${fingerprintOf('ab')}, ${'0C'.repeat(32)}`,
  });

  test('iOS is told to open shared links and nothing else', async () => {
    const response = await fetch(server.url + APPLE_FILE, { redirect: 'error' });
    expect(response.headers.get('content-type')).toContain('application/json');
    const paths = ['/join/*', '/convoys/*', '/clubs/*', '/events/*', '/posts/*', '/drivers/*'];
    expect(await response.json()).toEqual({
      applinks: {
        details: [
          { appIDs: ['ABCDE12345.org.example.convoy'], components: paths.map((path) => ({ '/': path })) },
        ],
      },
    });
  });

  test('Android gets each fingerprint in its own spelling, however it was typed', async () => {
    expect(await (await fetch(server.url + ANDROID_FILE, { redirect: 'error' })).json()).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'org.example.convoy',
          sha256_cert_fingerprints: [fingerprintOf('AB'), fingerprintOf('0C')],
        },
      },
    ]);
  });
});

describe('by default', () => {
  const server = useTestServer();

  test.each([
    [APPLE_FILE, 'APPLE_TEAM_ID'],
    [ANDROID_FILE, 'ANDROID_CERT_SHA256'],
  ])('%s vouches for no app and names the missing setting', async (file, setting) => {
    const response = await fetch(server.url + file);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain(setting);
  });
});

test.each([
  ['APPLE_TEAM_ID', 'too-short'],
  ['ANDROID_CERT_SHA256', Array(20).fill('AB').join(':')],
  ['APP_ID', 'my app'],
])('%s=%s is refused at start', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}.*must be`));
});
