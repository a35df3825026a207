import { randomUUID } from 'node:crypto';
import { MAX_DRIVE_FIXES } from '@convoy/contract';
import { DAY_MS, decodePolyline, distanceM, HOUR_MS, travel } from '@convoy/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { activeConvoyOf, NEW_CONVOY } from '../../../test/convoys';
import { fixesOf, uploadDrive } from '../../../test/drives';
import { planOf } from '../../../test/plans';
import { clubOf, postAs, signUpAll } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { readRouteFile } from '../../geo/route-files/read-route-file';
import { leaderboardEntries } from '../../tables/drives';

const server = useTestServer();
const ownDistance = async (user, period) =>
  (await user.api.drives.leaderboard({ scope: 'friends', period })).own?.distanceM ?? 0;

test('a drive uploaded twice, also at once, counts once, and deleting it takes everything back', async () => {
  const user = await server.signUp();
  const upload = { id: randomUUID(), fixes: fixesOf(5200) };
  const replies = await Promise.all([1, 2, 3].map(() => user.api.drives.upload(upload)));
  for (const { drive } of replies)
    expect(drive).toMatchObject({
      id: upload.id,
      distanceM: 5200,
      xpEarned: 52,
      durationS: 260,
      topSpeedMps: 20,
    });
  expect(await user.api.account.get()).toMatchObject({ xp: 52, totalDistanceM: 5200 });
  const outline = decodePolyline((await user.api.drives.list({})).items[0].outline);
  expect(outline.length).toBeLessThanOrEqual(62);
  expect(outline.at(-1).lat).toBeCloseTo(upload.fixes.at(-1).lat, 5);

  const gpx = await server.request('GET', `/drives/${upload.id}/gpx`, user);
  expect(readRouteFile(Buffer.from(await gpx.text())).lines[0].distanceM).toBeCloseTo(5200, -1);

  await user.api.drives.delete({ id: upload.id });
  expect(await user.api.drives.upload(upload)).toEqual({ drive: null });
  expect(await user.api.account.get()).toMatchObject({ xp: 0, totalDistanceM: 0 });
  expect(await ownDistance(user, 'all')).toBe(0);
});

test('a gap of hours earns nothing, and is a break in the path, the outline, the GPX and a post', async () => {
  const user = await server.signUp();
  const evening = fixesOf(6000, { startTs: Date.parse('2026-01-31T22:00Z') });
  const night = fixesOf(4000, {
    startTs: evening.at(-1).ts + 3 * HOUR_MS,
    from: travel(evening.at(-1), 0, 135_000),
  });
  const drive = await uploadDrive(user, [...evening, ...night]);
  expect(drive).toMatchObject({ distanceM: 10_000, xpEarned: 100, topSpeedMps: 20 });
  const [card] = (await user.api.drives.list({})).items;
  for (const [polyline, breaks] of [
    [drive.path, drive.pathBreaks],
    [card.outline, card.outlineBreaks],
  ])
    expect(breaks.map((index) => decodePolyline(polyline)[index].lat)).toEqual([
      expect.closeTo(night[0].lat, 5),
    ]);

  const gpx = await (await server.request('GET', `/drives/${drive.id}/gpx`, user)).text();
  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);

  const posted = (await postAs(user, { driveId: drive.id })).drive;
  expect(posted.polylines).toHaveLength(2);
  expect(posted.distanceM).toBeLessThan(8000);
  const shown = posted.polylines.flatMap((polyline) => decodePolyline(polyline));
  expect(Math.min(...shown.map((point) => distanceM(point, evening.at(-1))))).toBeGreaterThan(500);
});

test('a drive starts from less XP once an earlier one is deleted, and so claims no level that it lost', async () => {
  const user = await server.signUp();
  const ids = [];
  for (const daysAgo of [4, 3, 2])
    ids.push((await uploadDrive(user, fixesOf(4000, { startTs: Date.now() - daysAgo * DAY_MS }))).id);
  await user.api.drives.delete({ id: ids[1] });
  expect((await user.api.drives.list({})).items.map(({ xpBefore }) => xpBefore)).toEqual([40, 0]);
});

test('short, overlapping, future and oversized drives are not kept', async () => {
  const user = await server.signUp();
  expect(await uploadDrive(user, fixesOf(1000))).toBeNull();
  expect(await uploadDrive(user, [])).toBeNull();
  await uploadDrive(user, fixesOf(2000));
  await expect(uploadDrive(user, fixesOf(3000))).rejects.toMatchObject({ status: 409 });
  await expect(uploadDrive(user, fixesOf(2000, { startTs: Date.now() + HOUR_MS }))).rejects.toThrow(/future/);
  await expect(uploadDrive(user, Array(MAX_DRIVE_FIXES + 1).fill({ ts: 0, lat: 0, lon: 0 }))).rejects.toThrow(
    /at most 86,400/,
  );
  expect((await user.api.account.get()).xp).toBe(20);
});

test.each([365, -365])('one fix misdated by %s days changes nothing', async (days) => {
  const fixes = fixesOf(5200);
  fixes[100].ts += days * DAY_MS;
  expect(await uploadDrive(await server.signUp(), fixes)).toMatchObject({ distanceM: 5200, durationS: 260 });
});

test('a drive from a phone whose clock is fast is refused for now, and never cut short', async () => {
  const fixes = fixesOf(72_000, { startTs: Date.now() - 0.75 * HOUR_MS, everyS: 10 });
  await expect(uploadDrive(await server.signUp(), fixes)).rejects.toThrow(/ends in the future/);
});

test('days follow the account’s time zone, and a drive over midnight is split', async () => {
  const user = await server.signUp();
  await user.api.account.update({ timeZone: 'Europe/Paris' });
  await uploadDrive(user, fixesOf(150_000, { startTs: Date.parse('2026-01-31T12:00+01:00'), everyS: 10 }));
  await uploadDrive(user, fixesOf(150_000, { startTs: Date.parse('2026-02-01T00:10+01:00'), everyS: 10 }));
  await uploadDrive(user, fixesOf(24_000, { startTs: Date.parse('2026-03-31T23:50:01+02:00'), everyS: 10 }));
  const rows = await server.infrastructure.database.db
    .select()
    .from(leaderboardEntries)
    .where(eq(leaderboardEntries.userId, user.id));
  const km = Object.fromEntries(rows.map((row) => [row.period, Math.round(row.distanceM / 1000)]));
  expect(km).toEqual({
    '2026-01': 150,
    '2026-02': 150,
    '2026-01-26': 300,
    '2026-03': 12,
    '2026-04': 12,
    '2026-03-30': 24,
    all: 324,
  });
});

test('uploads at the same moment never pass the daily cap, which leaves XP alone', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 2, max: 120 }), { minLength: 2, maxLength: 6 }),
      async (lengthsKm) => {
        const user = await server.signUp();
        const drives = await Promise.all(
          lengthsKm.map((km, index) =>
            uploadDrive(user, fixesOf(km * 1000, { startTs: Date.UTC(2026, 5, 1, 3 * index), everyS: 50 })),
          ),
        );
        const totalKm = lengthsKm.reduce((sum, km) => sum + km);
        expect(await ownDistance(user, 'all')).toBe(Math.min(200, totalKm) * 1000);
        expect((await user.api.account.get()).xp).toBe(10 * totalKm);
        await user.api.drives.delete({ id: drives[0].id });
        expect(await ownDistance(user, 'all')).toBe(Math.min(200, totalKm - lengthsKm[0]) * 1000);
      },
    ),
    { seed: 7, numRuns: process.env.LONG_TESTS ? 100 : 8 },
  );
});

test('ties share a rank; friends are mutual; a deleted account stays, nameless', async () => {
  const { ana, ben, cal, fan } = await signUpAll(server, 'ana', 'ben', 'cal', 'fan');
  for (const [user, km] of [
    [ana, 199],
    [ben, 199],
    [cal, 198],
    [fan, 3],
  ])
    await uploadDrive(user, fixesOf(km * 1000, { startTs: Date.UTC(2026, 6, 1), everyS: 50 }));
  for (const [one, other] of [
    [ana, ben],
    [ben, ana],
    [ana, cal],
    [cal, ana],
    [fan, ana],
  ])
    await one.api.people.setFollow({ id: other.id, isOn: true });
  const ranks = async (query) =>
    (await ana.api.drives.leaderboard({ period: 'all', ...query })).items.map(({ rank }) => rank);
  expect(await ranks({ scope: 'friends' })).toEqual([1, 1, 3]);
  expect(await ranks({ scope: 'club', clubId: (await clubOf(ana, [fan])).id })).toEqual([1, 2]);

  const globalRow = async () =>
    (await ana.api.drives.leaderboard({ scope: 'global', period: 'all' })).items.find(
      ({ distanceM }) => distanceM === 198_000,
    );
  const { rank } = await globalRow();
  await cal.api.account.delete();
  expect(await globalRow()).toEqual({
    rank,
    distanceM: 198_000,
    userId: null,
    handle: null,
    level: null,
    avatarUrl: null,
  });
  expect(
    (await fan.api.drives.leaderboard({ scope: 'global', period: 'all', limit: 1 })).own.rank,
  ).toBeGreaterThan(rank);
});

describe('in a convoy', () => {
  const destination = { lat: NEW_CONVOY.destLat, lon: NEW_CONVOY.destLon };
  const approach = (startTs) => fixesOf(4000, { from: travel(destination, 180, 4000), startTs });

  test('two phones’ overlapping recordings make one whole drive with one bonus', async () => {
    const { id, leader } = await activeConvoyOf(server);
    const fixes = approach(Date.now());
    await uploadDrive(leader, fixes.slice(0, 130), id);
    await uploadDrive(leader, fixes.slice(100), id);
    await uploadDrive(leader, fixes.slice(20, 120), id);
    expect((await leader.api.drives.list({})).items).toMatchObject([
      { distanceM: 4000, xpEarned: 90, hasConvoyBonus: true },
    ]);
    expect((await leader.api.account.get()).xp).toBe(90);
  });

  test('there is no bonus for a stranger, or for missing a planned stop', async () => {
    const { id, leader } = await activeConvoyOf(server);
    expect(await uploadDrive(await server.signUp(), approach(Date.now()), id)).toMatchObject({
      xpEarned: 40,
      convoyId: null,
    });
    const finish = { ...destination, name: 'Pass' };
    await leader.api.convoys.changeCourse({
      id,
      destination: finish,
      plan: await planOf(leader, finish, [{ name: 'Lake', lat: 46.3, lon: 8.2 }], finish),
    });
    expect(await uploadDrive(leader, approach(Date.now()), id)).toMatchObject({ xpEarned: 40, convoyId: id });
  });
});

test('a rank far down the global board is right, and follows one’s own drives at once', async () => {
  const user = await server.signUp();
  const { pool } = server.infrastructure.database;
  await pool.query(
    `insert into leaderboard_entries (period, distance_m) select 'all', 3 * n from generate_series(1, 6000) n`,
  );
  for (const daysAgo of [3, 2]) {
    await uploadDrive(user, fixesOf(2500, { startTs: Date.now() - daysAgo * DAY_MS }));
    const { own } = await user.api.drives.leaderboard({ scope: 'global', period: 'all' });
    const { rowCount } = await pool.query(
      `select from leaderboard_entries where period = 'all' and distance_m > $1`,
      [own.distanceM],
    );
    expect(rowCount).toBeGreaterThan(4000);
    expect(own.rank).toBe(rowCount + 1);
  }
});
