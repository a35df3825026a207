import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, toGpx } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { signUp, TEST_PASSWORD } from '../apps/server/test/accounts';
import { NEW_CONVOY } from '../apps/server/test/convoys';
import { fixesOf, uploadDrive } from '../apps/server/test/drives';
import { taggedPhoto } from '../apps/server/test/media';
import { planOf } from '../apps/server/test/plans';
import { clubOf, NEW_CAR, newEvent, postAs } from '../apps/server/test/social';
import { button, expect, mailedCodes, serverUrl, test } from './support/fixtures';
import { drawn } from './support/map';
import { convoyCommand } from './support/operator';
import { chooseFiles, choosePlace, doubleTap, photoFile, shown, tab } from './support/scenes';

const field = (page, label) => page.getByRole('textbox', { name: label, exact: true });

async function uploadPhoto({ token }) {
  const body = new FormData();
  body.append('file', new Blob([await taggedPhoto()]), 'photo.jpg');
  const headers = { authorization: `Bearer ${token}` };
  return (await fetch(`${serverUrl()}/api/v1/media`, { method: 'POST', headers, body })).json();
}

/** Holds uploads until the result is called. */
async function holdUploads(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/api/v1/media', (route) => released.then(() => route.continue()));
  return release;
}

/** The server acts on the next POST to `path`, and its answer never arrives. */
async function loseNextReply(page, path) {
  let isLost = false;
  await page.route(`**/api/v1${path}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.continue();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test('editing: a save keeps what another admin changed, and shows what both changed', async ({ visit }) => {
  const owner = await signUp(serverUrl());
  const { id } = await clubOf(owner, []);
  const { page } = await visit('', { user: owner, path: `/clubs/${id}/edit` });
  await field(page, 'Club name').fill('Pass Hunters');
  await field(page, 'Description').fill('Sundays');
  await owner.api.clubs.update({ id, name: 'Hairpin Club', isPrivate: true });
  await button(page, 'Save').click();

  await expect(page.getByRole('radio', { name: /Hairpin Club/ })).toBeChecked();
  expect(await owner.api.clubs.get({ id })).toMatchObject({ name: 'Hairpin Club', description: '' });
  await page.getByRole('radio', { name: /Pass Hunters/ }).click();
  await button(page, 'Save these').click();
  await expect
    .poll(() => owner.api.clubs.get({ id }))
    .toMatchObject({ name: 'Pass Hunters', description: 'Sundays', isPrivate: true });
});

test('editing: a car opens as it is now, and a photo added elsewhere outlives the save', async ({
  visit,
}) => {
  const user = await signUp(serverUrl());
  const { id } = await user.api.garage.create(NEW_CAR);
  const { page } = await visit('', { user, path: `/cars/${id}` });
  await expect(button(page, 'Edit Mazda MX-5')).toBeVisible();
  await user.api.garage.update({ ...NEW_CAR, id, nickname: 'Biscuit' });
  await button(page, 'Edit Mazda MX-5').click();
  await expect(field(page, 'Nickname')).toHaveValue('Biscuit');

  const photo = await uploadPhoto(user);
  await user.api.garage.update({ ...NEW_CAR, id, nickname: 'Biscuit', mediaIds: [photo.id] });
  await field(page, 'Year').fill('1995');
  await button(page, 'Save car').click();
  await expect.poll(() => user.api.garage.get({ id })).toMatchObject({ year: 1995, photos: [photo] });
});

test('editing: a save outlives its screen, and one that fails there can be opened again', async ({
  visit,
}) => {
  const { page, api, id } = await visit('saver', { path: '/garage/new' });
  const damaged = { ...(await photoFile()), buffer: (await taggedPhoto()).subarray(0, 700) };
  await chooseFiles(page, 'Add photos', [await photoFile(), damaged]);
  for (const [label, text] of Object.entries({ Make: 'Lotus', Model: 'Elise', Year: '1999' }))
    await field(page, label).fill(text);
  const saveAndLeave = async () => {
    const release = await holdUploads(page);
    await button(page, 'Save car').click();
    await button(page, 'Back').click();
    await expect(field(page, 'Make')).toBeHidden();
    release();
  };

  await saveAndLeave();
  await expect(page.getByText('Your car was not saved')).toBeVisible();
  await button(page, 'Open it again').click();
  await expect(field(page, 'Model')).toHaveValue('Elise');
  await expect(page.getByText(/^Photo 2: .*damaged/)).toBeVisible();
  await button(page, 'Remove photo 2').click();
  await saveAndLeave();
  await expect
    .poll(async () => (await api.garage.list({ id })).items)
    .toMatchObject([{ model: 'Elise', photos: [{ kind: 'photo' }] }]);
});

test('editing: a sixth car that is refused leads to Premium, and the form waits', async ({ visit }) => {
  const { page, api } = await visit('collector', { path: '/garage/new' });
  for (let count = 0; count < 5; count++) await api.garage.create(NEW_CAR);
  for (const [label, text] of Object.entries({ Make: 'Lotus', Model: 'Elise', Year: '1999' }))
    await field(page, label).fill(text);
  await button(page, 'Save car').click();
  await button(page, 'Premium').click();
  await expect(page).toHaveURL(/premium$/);
  await button(page, 'Back').click();
  await expect(field(page, 'Model')).toHaveValue('Elise');
});

test('editing: a new club gets its slow banner, and Retry after a lost reply makes no second', async ({
  visit,
}) => {
  const { page, api, id } = await visit('founder', { path: '/clubs/new' });
  const release = await holdUploads(page);
  await loseNextReply(page, '/clubs');
  await field(page, 'Club name').fill('Once Only');
  await chooseFiles(page, 'Add a banner', await photoFile());
  await button(page, 'Create club').click();
  release();
  await button(page, 'Retry').click();
  await expect(button(page, 'Invite your members')).toBeVisible();
  expect((await api.clubs.ofUser({ id })).items).toMatchObject([{ bannerUrl: expect.any(String) }]);

  await button(page, /^More/).click();
  await button(page, 'Leave').click();
  await expect(page.getByText(/^Hand the club to another member/)).toBeVisible();
  await expect(button(page, 'Leave club')).toBeHidden();
});

test('editing: Discard keeps the avatar, and a town that was only typed erases nothing', async ({
  visit,
}) => {
  const user = await signUp(serverUrl());
  await user.api.people.setAvatar({ mediaId: (await uploadPhoto(user)).id });
  await user.api.account.update({
    deviceLocale: 'en-GB',
    homeCountry: 'KE',
    homeTown: { name: 'Nairobi', lat: -1.28, lon: 36.82 },
  });
  const before = await user.api.account.get();
  const { page } = await visit('', { user, path: '/settings/profile' });
  await button(page, 'Remove photo').click();
  await button(page, 'Change town').click();
  await field(page, 'Town').fill('Mombasa');
  await button(page, 'Save').click();
  await expect(page.getByText('Pick a town from the results')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Town')).toBeHidden();
  expect(await user.api.account.get()).toEqual(before);
});

test('editing: Settings leads to the profile, and corrects an email', async ({ visit }) => {
  const { page, api } = await visit('typo', { path: '/settings' });
  await button(page, 'Edit profile').click();
  await expect(field(page, 'Handle')).toBeVisible();
  await button(page, 'Back').click();

  const email = `${randomUUID()}@example.com`;
  await button(page, 'Change email').click();
  await field(page, 'New email').fill(email);
  await button(page, 'Send code').click();
  await expect.poll(() => mailedCodes(email)).toHaveLength(1);
  await field(page, '6-digit code').fill(mailedCodes(email)[0]);
  await field(page, 'Current password').fill(TEST_PASSWORD);
  await button(page, 'Save email').click();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
  expect(await api.account.get()).toMatchObject({ email, isEmailVerified: true });
});

test('editing: signed out, the address stays at the start or at the link that was opened', async ({
  visit,
}) => {
  const { page, email } = await visit('leaver', { path: '/me' });
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await tab(page, 'I have an account').click();
  await expect(page).toHaveURL(`${serverUrl()}/`);
  for (const path of ['/join/ABC234', `/clubs/${randomUUID()}?invite=abc`]) {
    await page.goto(path);
    await tab(page, 'I have an account').click();
    await expect(page).toHaveURL(serverUrl() + path);
  }
  await page.goto('/');
  await tab(page, 'I have an account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(TEST_PASSWORD);
  await expect(page).toHaveURL(`${serverUrl()}/`);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Feed')).toHaveAttribute('aria-selected', 'true');
});

test('editing: finishing a profile that a moderator cleared changes only the handle', async ({ visit }) => {
  const [user, moderator] = await Promise.all([signUp(serverUrl()), signUp(serverUrl())]);
  const kept = { units: 'km', timeZone: 'America/Denver', homeCountry: 'US', homePostal: '02210' };
  await user.api.account.update(kept);
  await convoyCommand('moderator', 'add', moderator.handle);
  await moderator.api.reports.create({ kind: 'user', targetId: user.id, reason: 'Rude handle' });
  const { items } = await moderator.api.reports.list({ limit: 100 });
  const { id } = items.find(({ author }) => author?.id === user.id);
  await moderator.api.reports.resolve({ id, verdict: 'remove' });

  const { page } = await visit('', { user });
  await field(page, 'Handle').fill(user.handle);
  await button(page, 'Finish').click();
  await expect(tab(page, 'Feed')).toBeVisible();
  expect(await user.api.account.get()).toMatchObject(kept);
});

test('editing: planned stops and a convoy’s name are replaced or dropped only when asked', async ({
  visit,
}) => {
  const { harbour, summit, eastTown, northTown } = ISLAND_PLACES;
  const visitor = await visit('planner', { at: harbour, path: '/convoys/new' });
  const { page, api, context } = visitor;
  const plan = await planOf(visitor, eastTown, [], northTown);
  await api.savedRoutes.save({ name: 'The oldest', plan });
  const short = await planOf(visitor, { name: 'A', lat: 10, lon: 10 }, [], {
    name: 'B',
    lat: 10.01,
    lon: 10,
  });
  await Promise.all(Array.from({ length: 100 }, () => api.savedRoutes.save({ name: 'Newer', plan: short })));

  await field(page, 'Convoy name').fill('Island loop');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, /Plan the route/).click();
  await choosePlace(page, 'Add the meeting point', 'port pin', harbour.name);
  await choosePlace(page, 'Add a place', 'camshaft', summit.name);
  await button(page, 'Save').click();
  await field(page, 'Route name').fill('Twice tapped');
  await doubleTap(page, button(page, 'Save route'));
  await expect(page.getByText('Route saved')).toBeVisible();
  const { items } = await api.savedRoutes.list({ limit: 2 });
  expect(items.map(({ name }) => name)).toEqual(['Twice tapped', 'Newer']);

  const buffer = Buffer.from(toGpx('Coast', [eastTown, northTown], []));
  const gpx = { name: 'coast.gpx', mimeType: 'application/gpx+xml', buffer };
  await chooseFiles(page, 'Import a file', gpx);
  await button(page, 'Keep my stops').click();
  await expect(button(page, `Remove ${summit.name}`)).toBeVisible();

  await button(page, 'Saved routes').click();
  await button(page, /^Twice tapped/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(button(page, /^The oldest/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 15_000 });
  await button(page, /^The oldest/).click();
  await button(page, 'Replace').click();
  await expect(button(page, `Remove ${northTown.name}`)).toBeVisible();
  await context.setOffline(true);
  await chooseFiles(page, 'Import a file', gpx);
  await expect(shown(page, 'Can’t reach the server')).toBeVisible();
  await button(page, 'Use this route').click();
  await expect(button(page, /^The oldest/)).toBeVisible();
});

test('editing: the composer tells the truth in miles, offline and of a club since left, and Post acts once', async ({
  visit,
}) => {
  const [owner, user] = await Promise.all([signUp(serverUrl()), signUp(serverUrl())]);
  const { id } = await clubOf(owner, [user], true);
  await user.api.garage.create(NEW_CAR);
  await user.api.account.update({ units: 'mi' });
  const drive = await uploadDrive(user, fixesOf(6000, { everyS: 10 }));
  const { page } = await visit('', { user, path: '/terms' });
  await page.route('**/cars', (route) => route.abort());
  await page.goto(`/posts/new?clubId=${id}&driveId=${drive.id}`);
  await expect(page.getByText(/^About half a mile is hidden/)).toBeVisible();
  await field(page, 'Caption').fill('Members only');
  await expect(page.getByText('Your garage has not loaded')).toBeVisible();
  await expect(button(page, /Alpine Drivers/)).toBeVisible();

  await user.api.clubs.leave({ id });
  await expect(button(page, /A club that you are no longer in/)).toBeVisible();
  await button(page, 'Post').click();
  await expect(page.getByText(/^Choose another club/)).toBeVisible();
  await button(page, /A club that you are no longer in/).click();
  await page.getByRole('radio', { name: 'No club' }).click();
  await doubleTap(page, button(page, 'Post'));
  await expect(page.getByTestId('post')).toHaveText([/Members only/]);
  await expect(tab(page, 'Feed')).toHaveAttribute('aria-selected', 'true');
});

test('editing: an unsent comment outlives a block, and its warning goes with its cause', async ({
  visit,
}) => {
  const [author, pest] = await Promise.all([signUp(serverUrl()), signUp(serverUrl(), 'pest')]);
  const { id } = await postAs(author);
  await pest.api.posts.comment({ id, commentId: randomUUID(), body: 'Slow car' });
  const { page } = await visit('', { user: author });
  await button(page, '1 comment').click();
  await field(page, 'Comment').fill('x'.repeat(3000));
  await button(page, 'Send').click();
  await expect(page.getByText(/can be at most/)).toBeVisible();
  await field(page, 'Comment').fill('Lovely');
  await expect.soft(page.getByText(/can be at most/)).toBeHidden();

  await button(page, new RegExp(`^@${pest.handle}`)).click();
  await button(page, /^More/).click();
  await button(page, `Block @${pest.handle}`).click();
  await button(page, 'Block').click();
  await expect(page.getByText('No comments yet.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^\d comments?$/).click();
  await expect(field(page, 'Comment')).toHaveValue('Lovely');

  let held;
  await page.route('**/comments', (route) => void (held = route));
  await button(page, 'Send').click();
  await expect.poll(() => held !== undefined).toBe(true);
  await button(page, 'Back').click();
  await expect(field(page, 'Comment')).toBeHidden();
  await held.fetch();
  await held.abort();
  await expect(page.getByText(/^What you wrote was not sent/)).toBeVisible();

  await page.unroute('**/comments');
  await button(page, /^\d comments?$/).click();
  await button(page, 'Send').click();
  await expect(field(page, 'Comment')).toHaveValue('');
  expect((await author.api.posts.comments({ id })).items).toMatchObject([{ body: 'Lovely' }]);
});

test('editing: a new convoy is not opened to a club that its form did not name', async ({ visit }) => {
  const user = await signUp(serverUrl());
  await user.api.account.update({ defaultVisibility: 'members_club' });
  const { id: clubId } = await clubOf(user, []);
  const { page } = await visit('', { user, path: '/healthz' });
  await page.route('**/users/*/clubs', (route) => route.abort());
  await page.goto(`/convoys/new?clubId=${clubId}`);
  await field(page, 'Convoy name').fill('Quiet run');
  await choosePlace(page, 'Destination', 'gasket b', 'Gasket Bay');
  await expect(page.getByText(/Nobody else does/)).toBeVisible();
  await button(page, 'Create convoy').click();
  await expect
    .poll(() => user.api.convoys.mine({}))
    .toMatchObject({ items: [{ clubId, visibility: 'members' }] });
});

test('editing: Change the route shows a newer route from another device before replacing it', async ({
  visit,
}) => {
  const user = await signUp(serverUrl());
  const { id } = await user.api.convoys.create(NEW_CONVOY);
  const { page } = await visit('', { user, path: `/convoys/${id}` });
  await button(page, /^More/).click();
  await button(page, 'Change the route').click();
  await button(page, 'Change destination').click();
  await choosePlace(page, 'Destination', 'gasket b', 'Gasket Bay');
  const { harbour, summit, eastTown } = ISLAND_PLACES;
  const plan = await planOf(user, harbour, [summit], eastTown);
  await user.api.convoys.changeCourse({ id, destination: eastTown, plan });
  await button(page, 'Send to everyone').click();
  await expect(page.getByRole('radio', { name: /1 stop/ })).toBeChecked();
  expect(await user.api.convoys.get({ id })).toMatchObject({ destName: eastTown.name, hasPlan: true });
  await page.getByRole('radio', { name: /Your change/ }).click();
  await button(page, 'Save these').click();
  await expect(button(page, 'Send to everyone')).toBeHidden();
  await expect
    .poll(() => user.api.convoys.get({ id }))
    .toMatchObject({ destName: 'Gasket Bay', hasPlan: false });
});

test('editing: Save brings the field in error into view, and an event shows its whole time and its date', async ({
  visit,
}) => {
  const user = await signUp(serverUrl());
  const venue = { lat: 34.05, lon: -118.24 };
  await user.api.account.update({ homeTown: { name: 'Los Angeles', ...venue } });
  const startTs = Date.now() + 8 * DAY_MS;
  const [startsAt, endsAt] = [startTs, startTs + 50 * HOUR_MS].map((ts) => new Date(ts).toISOString());
  const { id } = await user.api.events.create(newEvent({ ...venue, startsAt, endsAt }));
  const { page } = await visit('', { user, path: `/events/${id}`, viewport: { width: 320, height: 480 } });
  const time = page.getByText(/Los Angeles time/);
  expect.soft(await time.evaluate((text) => text.scrollHeight - text.clientHeight)).toBeLessThan(2);

  await button(page, /^More/).click();
  await button(page, 'Edit').click();
  await field(page, 'Start time').fill('soon');
  await page.getByText(/^Anyone can find this event/).scrollIntoViewIfNeeded();
  await button(page, 'Save event').click();
  await expect(page.getByText(/^Enter a time/)).toBeInViewport();
  await expect(field(page, 'Start time')).toBeInViewport();

  await page.goto('/events');
  const date = new Date(startTs).toLocaleDateString('en', {
    timeZone: 'America/Los_Angeles',
    day: 'numeric',
  });
  await expect
    .poll(async () => (await drawn(page, 'pin-discs')).find(({ eventId }) => eventId === id)?.mark)
    .toMatch(new RegExp(`^\\w{3}\\s${date}$`));
});
