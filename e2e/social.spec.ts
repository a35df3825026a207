import { readFileSync } from 'node:fs';
import { ISLAND_PLACES, islandPoint } from '@convoy/sim';
import { strFromU8, unzipSync } from 'fflate';
import { signUp } from '../apps/server/test/accounts';
import { taggedPhoto } from '../apps/server/test/media';
import { clubOf, newEvent, postAs } from '../apps/server/test/social';
import { button, expect, serverUrl, test } from './support/fixtures';
import { tapPin } from './support/map';
import { chooseFiles, choosePlace, photoFile, rowOf, shown, tab } from './support/scenes';

test('acceptance 1: a car with two photos appears in the garage and on the profile', async ({ visit }) => {
  const { page, api, id } = await visit('owner', { path: '/garage' });
  await button(page, 'Add a car').click();
  await chooseFiles(page, 'Add photos', [await photoFile('a.jpg'), await photoFile('b.jpg')]);
  await page.getByLabel('Make').fill('maz');
  await button(page, 'Mazda').click();
  await page.getByLabel('Model').fill('MX-5');
  await page.getByLabel('Year').fill('1994');
  await page.getByLabel('Tags').fill('#turbo #track, Turbo');
  await expect(button(page, 'Remove photo 2')).toBeVisible();
  await button(page, 'Save car').click();
  await expect(page.getByText('1 car', { exact: true })).toBeVisible();
  await page.goto('/me');
  await expect(page.getByTestId('car')).toContainText('MX-5');
  // The photos are 400×300 turned on their side, so the crop is of 300×400.
  expect((await api.garage.list({ id })).items).toMatchObject([
    {
      tags: ['turbo', 'track'],
      photos: [
        { width: 300, height: 225 },
        { width: 300, height: 225 },
      ],
    },
  ]);
});

test('acceptance 2: with no follows the feed offers Find drivers and Create post', async ({ visit }) => {
  const star = await signUp(serverUrl(), 'star');
  await postAs(star, { caption: '<img src=x onerror=alert(1)> & co' });
  const { page } = await visit('fan');
  await expect(button(page, 'Create post')).toBeVisible();
  await button(page, 'Find drivers').click();
  await page.getByLabel('Search by handle').fill(star.handle.toUpperCase());
  await button(page, `Follow @${star.handle}`).click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('post')).toContainText('<img src=x onerror=alert(1)> & co');
  await button(page, 'React, 0').click();
  await button(page, 'Remove reaction, 1').click();
  await button(page, '0 comments').click();
  await page.getByLabel('Comment', { exact: true }).fill('Lovely');
  await button(page, 'Send').click();
  await expect(page.getByText('Lovely')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, `More: Post by @${star.handle}`).click();
  await button(page, `Block @${star.handle}`).click();
  await button(page, 'Block').click();
  await expect(page.getByText('Your feed is empty')).toBeVisible();
});

test('acceptance 9: a post made offline is queued, survives a cold start, and publishes on reconnect', async ({
  visit,
}) => {
  const user = await signUp(serverUrl());
  await postAs(user, { caption: 'Seen before' });
  const { page, context } = await visit('', { user, serviceWorkers: 'allow' });
  await expect(page.getByText('Seen before')).toBeVisible();
  await page.waitForFunction(
    () => navigator.serviceWorker.controller && localStorage.queries?.includes('Seen before'),
  );
  await context.setOffline(true);
  await button(page, 'New post').click();
  await page.getByLabel('Caption').fill('From the tunnel');
  await chooseFiles(page, 'Add photos or a clip', [await photoFile()]);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Caption')).toHaveValue('From the tunnel');
  await button(page, 'Post').click();
  await expect(page.getByTestId('waiting-post')).toContainText('Queued');
  await page.reload();
  await expect(page.getByTestId('waiting-post')).toContainText('Queued');
  await expect(page.getByText('Seen before')).toBeVisible();
  await context.setOffline(false);
  await expect(
    page.getByTestId('post').filter({ hasText: 'From the tunnel' }).getByRole('img'),
  ).toHaveJSProperty('naturalHeight', 400);
  await expect(page.getByTestId('waiting-post')).toBeHidden();
});

test('feed: a cut-off photo is refused with its cause, and the draft is kept', async ({ visit }) => {
  const { page } = await visit('author', { path: '/posts/new' });
  await page.getByLabel('Caption').fill('Keep me');
  await chooseFiles(page, 'Add photos or a clip', [
    { ...(await photoFile()), buffer: (await taggedPhoto()).subarray(0, 20_000) },
  ]);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByTestId('waiting-post')).toContainText(/damaged|cut off/);
  await button(page, 'Edit').click();
  await button(page, 'Remove photo 1').click();
  await button(page, 'Post').click();
  await expect(page.getByTestId('post')).toContainText('Keep me');
});

test('acceptance 10: an event that starts in the past cannot be saved', async ({ visit }) => {
  const { page, api } = await visit('host', { path: '/events/new' });
  await page.getByLabel('Title').fill('Too late');
  await choosePlace(page, 'Place', 'idle cup', 'The Idle Cup');
  await button(page, 'Start date').click();
  await button(page, 'Earlier month').click();
  await page.getByRole('dialog').getByText('15', { exact: true }).click();
  await button(page, 'Save event').click();
  await expect(page.getByText('The start time must be in the future')).toBeVisible();
  expect((await api.events.mine({})).items).toEqual([]);
});

test('acceptance 11: a request to a private club is approved, and the count rises', async ({ visit }) => {
  const admin = await visit('admin', { path: '/terms' });
  const { id } = await clubOf(admin, [], true);
  await admin.page.goto(`/clubs/${id}/admin`);
  await expect(admin.page.getByText('1 member · Private')).toBeVisible();
  const asker = await visit('asker', { path: `/clubs/${id}` });
  await button(asker.page, 'Request').click();
  await tab(admin.page, 'Requests · 1').click();
  await button(admin.page, `Approve @${asker.handle}`).click();
  for (const { page } of [admin, asker]) await expect(page.getByText('2 members · Private')).toBeVisible();
});

test('clubs: from a new club and its event to two members driving there as one convoy', async ({ visit }) => {
  const at = ISLAND_PLACES.harbour;
  const host = await visit('host', { at, path: '/clubs' });
  const name = `Club ${host.handle}`;
  await button(host.page, 'New club').click();
  await host.page.getByLabel('Club name').fill(name);
  await button(host.page, 'Create club').click();
  await tab(host.page, 'Events').click();
  await button(host.page, 'Create an event').click();
  await host.page.getByLabel('Title').fill('Summit coffee');
  await choosePlace(host.page, 'Place', 'cremaillere', 'Café Crémaillère');
  await button(host.page, 'Save event').click();
  await button(host.page, 'Convoy there').click();
  await button(host.page, 'Create convoy').click();
  await expect(button(host.page, 'Start')).toBeVisible();
  await host.api.events.create(newEvent({ title: 'Second sitting', ...islandPoint(-30, 920) }));

  const guest = await visit('guest', { at, path: '/clubs' });
  await guest.page.getByLabel('Search clubs').fill(host.handle);
  await button(guest.page, new RegExp(name)).click();
  await button(guest.page, 'Join').click();
  await expect(shown(guest.page, '2 members')).toBeVisible();
  await guest.page.goto('/events');
  await tapPin(guest.page, ({ mark }) => mark === '2');
  await expect(button(guest.page, /Second sitting/)).toBeVisible();
  await button(guest.page, /Summit coffee/).click();
  await button(guest.page, 'RSVP').click();
  await expect(guest.page.getByText('Going · 2')).toBeVisible();
  await button(guest.page, 'Convoy there').click();
  await button(guest.page, 'Agree and join').click();
  await expect(host.page.getByText('Members · 2')).toBeVisible();
  await button(host.page, 'Start').click();
  await expect(rowOf(host, guest)).toContainText(/\d+:\d+/);
  await expect(guest.page.getByTestId('turn-card')).toContainText('Pass Road');
});

test('chat: a message and a photo reach the inbox, and a notification opens the thread', async ({
  visit,
}) => {
  const ben = await visit('ben');
  const ana = await visit('ana', { path: `/drivers/${ben.id}` });
  await button(ana.page, 'Message').click();
  await ana.page.route('**/messages', (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 503 }) : route.continue(),
  );
  await ana.page.getByRole('textbox', { name: 'Message' }).fill('Sunday?');
  await button(ana.page, 'Send').click();
  await expect(ana.page.getByTestId('waiting-message')).toContainText(/Failed.*Retry/s);
  await ana.page.unrouteAll();
  await chooseFiles(ana.page, 'Send a photo', [await photoFile()]);
  await expect(ana.page.getByTestId('message')).toHaveCount(2);

  await expect(button(ben.page, 'Messages, 1 unread')).toBeVisible();
  await button(ben.page, 'Notifications, 1 unread').click();
  await button(ben.page, new RegExp(ana.handle)).click();
  await expect(ben.page.getByTestId('message').getByRole('img')).toHaveJSProperty('naturalHeight', 400);
  await ben.page.goto('/');
  await expect(button(ben.page, 'Messages')).toBeVisible();
});

test('settings: units, export and deleting the account', async ({ visit }) => {
  const { page, api, email } = await visit('leaver', { path: '/settings' });
  await page.getByRole('radio', { name: 'Miles' }).click();
  await expect.poll(async () => (await api.account.get()).units).toBe('mi');
  const download = page.waitForEvent('download');
  await button(page, /^Export my data/).click();
  const exported = unzipSync(readFileSync(await (await download).path()));
  expect(JSON.parse(strFromU8(exported['account.json'])).account.email).toBe(email);
  await button(page, /^Premium/).click();
  await expect(page.getByText('This server has no store set up')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(api.account.get()).rejects.toMatchObject({ status: 401 });
});
