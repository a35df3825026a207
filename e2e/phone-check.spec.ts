import { randomUUID } from 'node:crypto';
import { ISLAND_PLACES } from '@convoy/sim';
import { devices } from '@playwright/test';
import { signUp } from '../apps/server/test/accounts';
import { join } from '../apps/server/test/convoys';
import { planOf } from '../apps/server/test/plans';
import { CHROMIUM_FLAGS } from '../scripts/chromium';
import { button, expect, serverUrl, test } from './support/fixtures';
import { drawn } from './support/map';
import { imposeSafariRules, safariState } from './support/safari';

const { harbour, eastTown } = ISLAND_PLACES;

test.use({
  launchOptions: {
    executablePath: process.env.CHROMIUM_PATH,
    args: [...CHROMIUM_FLAGS, '--use-fake-device-for-media-stream'],
  },
});

async function lobbyOf(leader, ...members) {
  const plan = await planOf(leader, harbour, [], eastTown);
  const destination = { destName: eastTown.name, destLat: eastTown.lat, destLon: eastTown.lon };
  const { id, code } = await leader.api.convoys.create({ name: 'Sunday run', ...destination, plan });
  for (const member of members) await join(member, code);
  return id;
}

test('safari: I’m ready unlocks speech, voices and the wake lock, and after a reload one tap does', async ({
  visit,
}) => {
  const leader = await signUp(serverUrl(), 'lead');
  const member = await visit('tail', {
    at: harbour,
    path: '/healthz',
    permissions: ['microphone'],
    userAgent: devices['iPhone 15'].userAgent,
  });
  const { page } = member;
  const id = await lobbyOf(leader, member);
  const expectAllToWork = async (kind, words) => {
    await leader.api.convoys.sendAlert({ id, alertId: randomUUID(), kind });
    await expect
      .poll(() => safariState(page))
      .toEqual({
        spoken: expect.stringContaining(words),
        isScreenHeld: true,
        canHearVoices: true,
        isStoragePersistent: true,
      });
  };
  await page.addInitScript(imposeSafariRules);
  await page.goto(`/convoys/${id}`);
  await button(page, 'I’m ready').click();
  await expect.poll(() => safariState(page)).toMatchObject({ isScreenHeld: true, spoken: '' });
  await leader.api.convoys.start({ id });
  await expect(button(page, 'Talk')).toBeVisible();
  await expectAllToWork('pull-over', 'Pull over');
  await expect(button(page, 'Tap for sound')).toBeHidden();

  await page.reload();
  await expect(button(page, 'Tap for sound')).toBeVisible();
  expect(await safariState(page)).toMatchObject({ spoken: '', isScreenHeld: false, canHearVoices: false });
  await button(page, 'Tap for sound').click();
  await expect(button(page, 'Tap for sound')).toBeHidden();
  await expectAllToWork('fuel', 'Fuel stop');
  await button(page, 'Talk').hover();
  await page.mouse.down();
  await expect(page.getByText('On air')).toBeVisible();
});

test('phone check: each failure has its remedy, and the leader sees whose phone is not set up', async ({
  visit,
}) => {
  const leader = await visit('lead', { at: harbour, path: '/healthz' });
  const member = await visit('tail', { path: '/healthz' });
  const { page, context } = member;
  const id = await lobbyOf(leader, member);
  await page.addInitScript(imposeSafariRules);
  // A browser with no push, which is then no failure of its owner's.
  await page.addInitScript(() => delete window.PushManager);
  await leader.page.goto(`/convoys/${id}`);
  await expect(leader.page.getByText('Not checked yet')).toBeVisible();

  await page.goto(`/convoys/${id}`);
  await expect(leader.page.getByText('1 phone is not set up')).toBeVisible();
  await expect(leader.page.getByText(/^Precise location, Sound,? and Microphone$/)).toBeVisible();
  await button(page, 'Sound: Test').click();
  await button(page, 'No').click();
  await expect(page.getByText('Turn the volume up')).toBeVisible();
  await context.grantPermissions(['geolocation', 'microphone']);
  await member.moveTo(harbour);
  await button(page, /^Precise location: /).click();
  await expect(leader.page.getByText('Sound and Microphone', { exact: true })).toBeVisible();
  await button(page, /^Microphone: /).click();
  await expect(button(page, /^Microphone: /)).toBeHidden();
  await button(page, 'Sound: Test').click();
  await button(page, 'Yes').click();
  await expect(button(page, /This phone is set up/)).toBeVisible();
  await expect(page.getByText('Before you set off')).toBeHidden();
  await expect(leader.page.getByText('1 phone is not set up')).toBeHidden();
});

test('offline map: with no service worker, as under an untrusted certificate, the kept map is still drawn', async ({
  visit,
}) => {
  const leader = await visit('lead', { at: harbour, path: '/healthz', serviceWorkers: 'block' });
  const { page, context } = leader;
  await page.goto(`/convoys/${await lobbyOf(leader)}`);
  await expect(page.getByText('With no signal, do not reload this page.')).toBeVisible();
  const roadCount = async () => (await drawn(page, 'roads', 'main-roads')).length;
  await expect.poll(roadCount).toBeGreaterThan(0);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await button(page, 'Start').click();
  await expect(page.getByTestId('turn-card')).toBeVisible();
  await expect.poll(roadCount).toBeGreaterThan(0);
});
