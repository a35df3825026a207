import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@convoy/core';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { activeConvoyOf } from '../../../test/convoys';
import { fixesOf, uploadDrive } from '../../../test/drives';
import { taggedClip, upload } from '../../../test/media';
import { planOf } from '../../../test/plans';
import { clubOf, NEW_CAR, newEvent, postAs, say, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';

const server = useTestServer();

const bytesOf = async (response) => new Uint8Array(await (await response).arrayBuffer());

test('the zip has every photo and clip, each drive and route as GPX, and JSON that names things', async () => {
  const { id: convoyId, leader: user, members } = await activeConvoyOf(server, 2);
  const [friend, pest] = members;
  const { api, token } = user;
  const club = await clubOf(friend, [user], true);
  const [photo, clip] = [await upload(server, user), await upload(server, user, await taggedClip(2))];
  const car = await api.garage.create(NEW_CAR);
  await postAs(user, { mediaIds: [clip.id], clubId: club.id, carId: car.id });
  await api.chat.send({ id: club.id, messageId: randomUUID(), mediaId: photo.id });
  await say(user, (await api.chat.openDirect({ id: friend.id })).id, 'Hello');
  await api.chat.setMuted({ id: convoyId, isOn: true });
  const theirs = await postAs(friend);
  await api.posts.comment({ id: theirs.id, commentId: randomUUID(), body: 'Nice' });
  await api.posts.setReaction({ id: theirs.id, isOn: true });
  await api.people.setFollow({ id: friend.id, isOn: true });
  await friend.api.people.setFollow({ id: user.id, isOn: true });
  await api.people.setBlock({ id: pest.id, isOn: true });
  await api.events.setRsvp({ id: (await friend.api.events.create(newEvent())).id, isOn: true });
  await api.notifications.setToggle({ topic: 'messages', isOn: false });
  const drive = await uploadDrive(user, fixesOf(40_000));
  const plan = await planOf(user, { name: 'A', lat: 46, lon: 8 }, [], { name: 'B', lat: 47, lon: 8 });
  await api.savedRoutes.save({ name: '../Pass', plan });

  const files = unzipSync(await bytesOf(server.request('GET', '/me/export.zip', { token })));
  const data = JSON.parse(strFromU8(files['account.json']));
  expect(data).toEqual(await api.account.export());
  expect(data).toMatchObject({
    account: { email: user.email },
    posts: [{ clubName: club.name, car: { model: 'MX-5' }, media: [{ id: clip.id }] }],
    comments: [{ body: 'Nice', postAuthorHandle: friend.handle }],
    reactions: [{ postAuthorHandle: friend.handle }],
    messages: [{ conversation: club.name, media: [{ id: photo.id }] }, { conversation: `@${friend.handle}` }],
    conversations: expect.arrayContaining([expect.objectContaining({ name: 'Sunday run', isMuted: true })]),
    follows: [{ handle: friend.handle }],
    followers: [{ handle: friend.handle }],
    blocks: [{ handle: pest.handle }],
    clubs: [{ name: club.name, role: 'member' }],
    rsvps: [{ eventTitle: 'Cars and coffee' }],
    notificationSettings: { messages: false },
  });
  const served = (url) => bytesOf(fetch(server.url + url, { headers: { authorization: `Bearer ${token}` } }));
  for (const { file, url } of [data.posts[0].media[0], data.messages[0].media[0]])
    expect(Buffer.compare(files[file], await served(url))).toBe(0);
  const gpx = strFromU8(files[data.drives[0].file]);
  expect(gpx).toBe(strFromU8(await served(`/api/v1/drives/${drive.id}/gpx`)));
  expect(gpx).toMatch(/<trkpt lat="46.000000" lon="8.000000"><time>.*<\/gpx>\n$/s);
  expect(strFromU8(files[data.savedRoutes[0].file])).toContain('<name>../Pass</name>');
  expect(
    Object.keys(files)
      .map((name) => name.replace(/\/[\w-]+/, '/*'))
      .sort(),
  ).toEqual(['account.json', 'drives/*.gpx', 'media/*.jpg', 'media/*.mp4', 'routes/*.gpx']);
});

test('a long history is exported whole, each row once', async () => {
  const user = await server.signUp();
  const { id } = await postAs(user);
  await server.infrastructure.database.pool.query(
    `insert into comments (id, post_id, author_id, body, created_at)
      select gen_random_uuid(), $1, $2, number, now() from generate_series(1, 1234) number`,
    [id, user.id],
  );
  const bodies = (await user.api.account.export()).comments.map(({ body }) => Number(body));
  expect(bodies.sort((a, b) => a - b)).toEqual(Array.from({ length: 1234 }, (_, index) => index + 1));
});

test('an address for the zip needs no header, and dies after a minute or with its session', async () => {
  const { waiter, leaver } = await signUpAll(server, 'waiter', 'leaver');
  for (const [{ api, email }, end] of [
    [leaver, () => leaver.api.auth.signOut()],
    [waiter, () => server.advanceClock(MINUTE_MS)],
  ]) {
    const url = server.url + (await api.account.exportLink()).url;
    expect(strFromU8(unzipSync(await bytesOf(fetch(url)))['account.json'])).toContain(email);
    await end();
    expect((await fetch(url)).status).toBe(401);
  }
});

/** Tables that refer to an account and are rightly left out of its export. */
const NOT_EXPORTED = {
  sessions: 'a secret',
  export_links: 'a secret',
  push_tokens: 'a secret',
  voice_tokens: 'a secret',
  watch_links: 'a secret',
  drive_uploads: 'only the ids of its drives',
  driven_days: 'sums of its drives',
  leaderboard_entries: 'sums of its drives',
  convoys: 'exported through convoy_members',
  threads: 'exported through thread_members',
};

/** Columns whose rows outlive the account, without it. */
const NOT_DELETED = {
  'convoys.leader_id': 'the other members’ too',
  'convoys.sweep_id': 'the other members’ too',
  'leaderboard_entries.user_id': 'a nameless distance',
  'media.uploader_id': 'a club’s banner stays, and the rest go with their files',
};

/** Tables that refer to nothing, so that no rule can tell whose their rows are. */
const UNLINKED = {
  users: 'the account itself',
  clubs: 'its members’',
  one_time_codes: 'a secret, deleted by its address',
  vapid_keys: 'the server’s own',
  throttle_windows: 'counts under a hashed key',
};

test('every table that holds an account’s data is exported, and deleted with it', async () => {
  const { pool } = server.infrastructure.database;
  const user = await server.signUp();
  const queries = vi.spyOn(pool, 'query');
  await user.api.account.export();
  const aboutUser = queries.mock.calls.filter(([, values]) => values?.includes(user.id));
  queries.mockRestore();
  // A table that only a join or a subquery reads does not count.
  const outermost = (sql) => (/\([^()]*\)/.test(sql) ? outermost(sql.replace(/\([^()]*\)/g, '')) : sql);
  const exported = aboutUser.map(([{ text }]) => / from "(\w+)"/.exec(outermost(text))?.[1]);

  const { rows: columns } = await pool.query(`
    select relname::text as table, relname || '.' || attname as name,
      confrelid::regclass::text as target, confdeltype = 'c' as "isCascading"
    from pg_class join pg_attribute on attrelid = pg_class.oid and attnum > 0
      left join pg_constraint on conrelid = attrelid and contype = 'f' and attnum = any(conkey)
    where relnamespace = 'public'::regnamespace and relkind = 'r'`);
  const owning = columns.filter(
    ({ name, target }) =>
      ['users', 'sessions'].includes(target) || /[._](user|author|sender|creator|actor)_id$/.test(name),
  );
  const tablesOf = (some) => [...new Set(some.map(({ table }) => table))];
  const linked = tablesOf(columns.filter(({ target }) => target));
  expect({
    notExported: tablesOf(owning)
      .filter((table) => !exported.includes(table))
      .sort(),
    notDeleted: owning
      .filter(({ isCascading }) => !isCascading)
      .map(({ name }) => name)
      .sort(),
    unlinked: tablesOf(columns)
      .filter((table) => !linked.includes(table))
      .sort(),
  }).toEqual({
    notExported: Object.keys(NOT_EXPORTED).sort(),
    notDeleted: Object.keys(NOT_DELETED).sort(),
    unlinked: Object.keys(UNLINKED).sort(),
  });
});
