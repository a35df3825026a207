import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { drawCar } from '../apps/server/src/demo/car-pictures';
import { convoyCommand } from './support/operator';
import { signUp } from '../apps/server/test/accounts';
import { fixesOf, uploadDrive } from '../apps/server/test/drives';
import { NEW_CAR, newEvent, postAs, say } from '../apps/server/test/social';
import { button, expect, serverUrl, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { SCREENS_IN, worded } from './support/language';
import { choosePlace, underWay } from './support/scenes';

const { harbour, eastTown } = ISLAND_PLACES;
const LONG_NAME = 'Oberwalliser Bergstraßenfahrgemeinschaft and its friends';
const LONG_TEXT = `${'Meet at the foot of the pass with a full tank. '.repeat(8)}https://example.org/${'route'.repeat(20)}`;
const SEEN_BY = new RegExp(worded('Seen by {audience}', { audience: '' }));

test.use({ colorScheme: 'light', deviceScaleFactor: 1, ...(SCREENS_IN && { locale: SCREENS_IN }) });
test.describe.configure({ mode: 'parallel', timeout: 12 * MINUTE_MS });

/** Each screen is its address, and optionally the buttons to press there. */
async function tour(page, prefix, screens) {
  for (const [name, [path, ...presses]] of Object.entries(screens)) {
    await page.goto(path);
    await page.getByRole('button').first().waitFor();
    for (const press of presses)
      await (typeof press === 'function'
        ? press()
        : page.getByRole('tab', { name: press }).or(button(page, press)).first().click());
    if (prefix !== 'loading')
      await expect(page.getByLabel(worded('Loading'), { exact: true })).toHaveCount(0);
    await page.waitForTimeout(500);
    await inspect(page, `${prefix}-${name}`);
  }
}

const LISTS = {
  feed: ['/'],
  events: ['/events', worded('List')],
  drive: ['/drive'],
  clubs: ['/clubs'],
  profile: ['/me'],
  garage: ['/garage'],
  inbox: ['/threads'],
  notifications: ['/notifications'],
  history: ['/drives'],
  leaderboards: ['/leaderboards'],
  drivers: ['/drivers'],
  blocked: ['/settings/blocked'],
};

async function uploadPicture({ token }) {
  const body = new FormData();
  body.append('file', new Blob([await drawCar({ body: 'coupe', paint: '#C8372D' }, 1)]));
  const headers = { authorization: `Bearer ${token}` };
  return (await (await fetch(`${serverUrl()}/api/v1/media`, { method: 'POST', headers, body })).json()).id;
}

/** Two friends with something on every screen, all of it near its longest. */
async function busyFriends(visit) {
  const me = await visit('WWWWWWWWWWWWW', { at: harbour, path: null });
  const [friend, stranger] = await Promise.all(
    ['MMMMMMMMMMMMM', 'pest'].map((name) => signUp(serverUrl(), name)),
  );
  const club = await me.api.clubs.create({ name: LONG_NAME, description: LONG_TEXT, isPrivate: true });
  await friend.api.clubs.join({ id: club.id, inviteCode: club.inviteCode });
  await (await signUp(serverUrl())).api.clubs.join({ id: club.id });
  await me.api.people.setFollow({ id: friend.id, isOn: true });
  await friend.api.people.setFollow({ id: me.id, isOn: true });
  await me.api.people.setBlock({ id: stranger.id, isOn: true });
  const car = await me.api.garage.create({
    ...NEW_CAR,
    nickname: 'The one that is never quite finished',
    tags: ['supercharged', 'coilovers', 'half cage', 'bucket seats'],
    mediaIds: [await uploadPicture(me)],
  });
  const post = await postAs(me, {
    caption: LONG_TEXT,
    carId: car.id,
    clubId: club.id,
    mediaIds: [await uploadPicture(me)],
  });
  await friend.api.posts.comment({ id: post.id, commentId: randomUUID(), body: LONG_TEXT });
  await friend.api.reports.create({ kind: 'post', targetId: post.id, reason: LONG_TEXT });
  const event = await me.api.events.create(
    newEvent({ ...harbour, title: LONG_NAME, placeName: LONG_NAME, description: LONG_TEXT, clubId: club.id }),
  );
  await friend.api.events.setRsvp({ id: event.id, isOn: true });
  const thread = await friend.api.chat.openDirect({ id: me.id });
  await say(friend, thread.id, LONG_TEXT);
  await say(me, thread.id, 'See you there');
  const drive = await uploadDrive(me, fixesOf(123_000, { from: harbour, everyS: 10 }));
  const convoy = {
    name: LONG_NAME,
    destName: LONG_NAME,
    destLat: eastTown.lat,
    destLon: eastTown.lon,
    clubId: club.id,
  };
  const [lobby, invited] = await Promise.all([me, friend].map(({ api }) => api.convoys.create(convoy)));
  await friend.api.convoys.join({ code: lobby.code, consent: true });
  await convoyCommand('moderator', 'add', me.handle);
  return { page: me.page, friend, club, car, post, event, thread, drive, lobby, invited };
}

test('screens: signed out and onboarding', async ({ page }) => {
  await tour(page, 'out', {
    'sign-up': ['/'],
    'sign-in': ['/', worded('I have an account')],
    terms: ['/terms'],
    missing: ['/nowhere'],
  });
  const signUpByForm = async () => {
    await page.getByLabel(worded('Email')).first().fill(`${randomUUID()}@example.com`);
    await page.getByLabel(worded('Password')).fill('long enough');
    await button(page, worded('Create account')).click();
    await page.getByLabel(worded('Handle')).waitFor();
  };
  await tour(page, 'out', { onboarding: ['/', signUpByForm] });
});

test('screens: forms', async ({ visit }) => {
  const { page } = await visit('new', { at: harbour });
  await tour(page, 'form', {
    post: ['/posts/new'],
    car: ['/garage/new'],
    club: ['/clubs/new'],
    event: ['/events/new'],
    convoy: ['/convoys/new'],
    planner: [
      '/convoys/new',
      new RegExp(worded('Plan the route')),
      () => choosePlace(page, worded('Add the meeting point'), 'port pin', harbour.name),
      () => choosePlace(page, worded('Add a place'), 'gasket', eastTown.name),
    ],
    join: ['/join'],
    record: ['/drives/record'],
    settings: ['/settings'],
    profile: ['/settings/profile'],
    premium: ['/premium'],
  });
});

test('screens: lists with very long content', async ({ visit }) => {
  const { page } = await busyFriends(visit);
  await tour(page, 'long', {
    ...LISTS,
    feed: ['/', () => page.getByTestId('post').waitFor()],
    'events-map': ['/events'],
    reports: ['/settings/reports'],
  });
});

test('screens: details with very long content', async ({ visit }) => {
  const { page, friend, club, car, post, event, thread, drive, lobby, invited } = await busyFriends(visit);
  await tour(page, 'long', {
    post: [`/posts/${post.id}`],
    photo: [`/posts/${post.id}`, new RegExp(`^${worded('Open: {name}', { name: '' })}`)],
    car: [`/cars/${car.id}`],
    'car-editor': [`/garage/${car.id}`],
    driver: [`/drivers/${friend.id}`],
    follows: [`/drivers/${friend.id}/follows`],
    club: [`/clubs/${club.id}`],
    'club-drives': [`/clubs/${club.id}`, worded('Drives')],
    'club-admin': [`/clubs/${club.id}/admin`],
    event: [`/events/${event.id}`],
    thread: [`/threads/${thread.id}`],
    summary: [`/drives/${drive.id}`],
    lobby: [`/convoys/${lobby.id}`],
    consent: [`/join/${invited.code}`],
    report: [`/report?kind=user&targetId=${friend.id}`],
  });
});

test('screens: driving', async ({ visit }) => {
  const { leader, id } = await underWay(visit);
  const live = `/convoys/${id}`;
  await tour(leader.page, 'drive', {
    live: [live],
    alert: [live, worded('Alert')],
    convoy: [live, worded('Convoy')],
    chat: [live, worded('Chat')],
    badge: [live, SEEN_BY],
    car: ['/car'],
    sheet: [`${live}/sheet`],
    elsewhere: ['/drive'],
  });
});

test('screens: a watch link, the end of a convoy and a solo drive', async ({ visit, page }) => {
  const { leader, member, id } = await underWay(visit, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(member.page, SEEN_BY).click();
  await button(member.page, new RegExp(worded('Make a watch link'))).click();
  await expect(member.page.getByText(worded('Link copied'))).toBeVisible();
  await page.goto(await member.page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByText(worded('Arrives at {destName}', { destName: eastTown.name }))).toBeVisible();
  await inspect(page, 'drive-watch');
  await leader.api.convoys.end({ id });
  await tour(leader.page, 'drive', {
    ended: [`/convoys/${id}`],
    solo: ['/drives/record', worded('Start recording')],
  });
});

test('screens: sheets and questions', async ({ visit }) => {
  test.skip(!process.env.LONG_TESTS && !SCREENS_IN, 'Only in the long run');
  const { page, club, event, lobby } = await busyFriends(visit);
  const row = (title) => new RegExp(worded(title));
  await tour(page, 'sheet', {
    language: ['/settings', row('Same as this device')],
    'phone-check': ['/settings', row('Check this phone')],
    password: ['/settings', row('Change password')],
    email: ['/settings', row('Change email')],
    'delete-account': ['/settings', row('Delete account')],
    'club-editor': [`/clubs/${club.id}/edit`],
    'club-members': [`/clubs/${club.id}`, worded('Members')],
    'event-editor': [`/events/${event.id}/edit`],
    calendar: ['/events/new', worded('{label} date', { label: worded('Start|noun') })],
    invite: [`/convoys/${lobby.id}`, worded('Invite')],
  });
  const { leader, id } = await underWay(visit);
  await tour(leader.page, 'sheet', {
    regroup: [`/convoys/${id}`, worded('Alert'), worded('Regroup at…')],
    leave: [`/convoys/${id}`, worded('Leave|short')],
  });
  await leader.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'regroup', stop: eastTown });
  await tour(leader.page, 'drive', { 'called-stop': [`/convoys/${id}`] });
});

const DETAILS = Object.fromEntries(
  ['posts', 'clubs', 'events', 'drivers', 'drives', 'threads', 'convoys'].map((kind) => [
    `one-of-${kind}`,
    [`/${kind}/${randomUUID()}`],
  ]),
);

// These states are drawn by parts that all lists share, so the quick run looks at one list.
for (const [state, answer] of Object.entries({
  empty: (route) => route.continue(),
  loading: () => {},
  failed: (route) =>
    route.fulfill({
      status: 500,
      json: {
        code: 'INTERNAL_SERVER_ERROR',
        message: worded('Something went wrong on the server. Try again.'),
      },
    }),
  offline: (route) => route.abort('internetdisconnected'),
})) {
  test(`screens: lists that are ${state}`, async ({ visit }) => {
    const { page } = await visit('new', { path: null });
    await page.route('**/api/v1/**', answer);
    await tour(
      page,
      state,
      process.env.LONG_TESTS || (SCREENS_IN && state === 'empty')
        ? { ...LISTS, ...DETAILS }
        : { feed: LISTS.feed },
    );
  });
}
