import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createApi } from '@convoy/client';
import { API_PREFIX } from '@convoy/contract';
import { ISLAND_PLACES } from '@convoy/sim';
import { expect, test, vi } from 'vitest';
import { activeConvoyOf, NEW_CONVOY } from '../test/convoys';
import { planOf } from '../test/plans';
import { useIslandServer } from '../test/regions';
import { newEvent } from '../test/social';
import { TestSocket } from '../test/test-socket';

const server = useIslandServer();
const { harbour, summit, eastTown } = ISLAND_PLACES;

const asking = (languages, user) =>
  createApi({
    serverUrl: () => server.url,
    token: () => user?.token ?? null,
    fetch: (request) => (request.headers.set('accept-language', languages), fetch(request)),
  });

test('requests that run together are each refused in their own language, with the same code', async () => {
  const user = await server.signUp();
  const refusals = await Promise.all(
    ['de-CH', 'it, fr;q=0.8, en;q=0.5', 'es-419', 'ja', '*', 'not a, language;q='].map((languages) =>
      asking(languages, user)
        .convoys.start({ id: randomUUID() })
        .catch(({ code, message }) => `${code} ${message}`),
    ),
  );
  expect(refusals).toEqual([
    'FORBIDDEN Nicht erlaubt: Du bist nicht in diesem Konvoi',
    'FORBIDDEN Non autorisé\u00a0: vous n’êtes pas dans ce convoi',
    'FORBIDDEN No permitido: no estás en este convoy',
    ...Array(3).fill('FORBIDDEN Not allowed: you are not in this convoy'),
  ]);
});

test('a bad input is explained in that language, by our rule or by the library’s', async () => {
  const user = await server.signUp();
  const faultsIn = (language) =>
    asking(language, user)
      .convoys.create({ ...NEW_CONVOY, name: '', destLat: 91 })
      .catch(({ data }) => data);
  expect(await faultsIn('de')).toEqual({
    name: 'Gib dem Konvoi einen Namen',
    destLat: expect.stringMatching(/^destLat: Zu groß/),
  });
  expect(await faultsIn('en')).toEqual({
    name: 'Convoy name is required',
    destLat: expect.stringMatching(/^destLat: Too big/),
  });
});

test('so is a file that another thread reads', async () => {
  const body = new FormData();
  body.append('file', new Blob(['a shopping list']));
  const headers = { authorization: `Bearer ${(await server.signUp()).token}`, 'accept-language': 'de' };
  const response = await fetch(`${server.url}${API_PREFIX}/routes/import`, { method: 'POST', headers, body });
  expect((await response.json()).message).toBe('Das ist keine GPX-, KML- oder KMZ-Datei');
});

test('a route planned in English has Spanish turns wherever it is returned', async () => {
  const user = await server.signUp();
  const plan = await planOf(user, harbour, [summit], eastTown);
  const spanish = asking('es', user);
  const convoy = await user.api.convoys.create({ ...NEW_CONVOY, plan });
  const event = await user.api.events.create(newEvent({ plan }));
  const saved = await user.api.savedRoutes.save({ name: 'Over the pass', plan });
  const routes = [
    await spanish.geo.route({ from: harbour, stops: [summit], to: eastTown, avoidMotorways: true }),
    (await spanish.convoys.plan({ id: convoy.id })).plan.route,
    (await spanish.events.get({ id: event.id })).plan.route,
    (await spanish.savedRoutes.get({ id: saved.id })).route,
  ];
  expect(plan.route.steps[1].instruction).toBe('Enter the roundabout and take the 2nd exit onto Pass Road');
  for (const { steps } of routes)
    expect(steps.map(({ instruction }) => instruction)).toEqual(
      expect.arrayContaining([
        'Dirígete al este por High Street',
        'En la rotonda, toma la segunda salida por Pass Road',
        'Llegas a tu parada',
        'Llegas a tu destino',
      ]),
    );
});

test('an alert tapped in German is data on the socket, and French in a French reader’s thread', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  const socket = await TestSocket.open(server.url, members[0].token);
  await asking('de', leader).convoys.sendAlert({ id, alertId: randomUUID(), kind: 'pull-over' });
  await expect
    .poll(() => socket.frames.find(({ type }) => type === 'message')?.message)
    .toMatchObject({ alertKind: 'pull-over', body: 'Pull over' });
  socket.raw.close();
  const { chat } = asking('fr', members[0]);
  expect((await chat.messages({ id })).items).toMatchObject([{ body: 'Arrêtez-vous' }]);
  expect((await chat.get({ id })).preview).toBe(`@${leader.handle}: Arrêtez-vous`);
});

test('the English that 0.1.0 stored for alerts and signposts becomes data', async () => {
  const { id, leader } = await activeConvoyOf(server, 0);
  const plan = await planOf(leader, harbour, [], summit);
  const saved = await leader.api.savedRoutes.save({ name: 'Old', plan });
  await leader.api.chat.send({ id, messageId: randomUUID(), body: 'Fuel stop' });
  await leader.api.convoys.sendAlert({ id, alertId: randomUUID(), kind: 'fuel' });
  const { pool } = server.infrastructure.database;
  Object.assign(plan.route.steps[1], {
    type: 'off ramp',
    modifier: 'slight right',
    instruction: 'Take exit 12 on the right toward Bern/Thun.',
  });
  await pool.query('update saved_routes set plan = $1 where id = $2', [plan, saved.id]);
  await pool.query(`update messages set body = 'Fuel stop', alert_kind = null where thread_id = $1`, [id]);

  const migration = await readFile(new URL('../migrations/0013_words_as_data.sql', import.meta.url), 'utf8');
  await pool.query(migration.replace(/^ALTER TABLE.*/, ''));

  const german = asking('de', leader);
  expect((await german.chat.messages({ id })).items.map(({ body }) => body)).toEqual([
    'Tankstopp',
    'Fuel stop',
  ]);
  expect((await german.savedRoutes.get({ id: saved.id })).route.steps[1].instruction).toBe(
    'Rechts die Ausfahrt 12 nehmen, Richtung Bern, Thun',
  );
});

test('countries are named, and typed coordinates read, in the reader’s language', async () => {
  const user = await server.signUp();
  const first = async (language, q) => (await asking(language, user).geo.searchPlaces({ q })).items[0];
  expect((await asking('de').postal.countries()).items).toContainEqual(
    expect.objectContaining({ code: 'AT', name: 'Österreich' }),
  );
  expect(await first('fr', 'Innsbruck')).toMatchObject({ area: 'Autriche' });
  expect(await first('de', '47,5° N 8,5° O')).toMatchObject({ lat: 47.5, lon: 8.5 });
  expect(await first('es', '40,5° N 3,5° O')).toMatchObject({ lat: 40.5, lon: -3.5 });
});

test('a code is mailed in the language that it was asked for in', async () => {
  const { email } = await server.signUp();
  const send = vi.spyOn(server.infrastructure.mailer, 'send');
  await asking('de').auth.requestCode({ email });
  await expect
    .poll(() => send.mock.lastCall?.[0])
    .toEqual({
      to: email,
      subject: expect.stringMatching(/^\d{6} ist dein Code/),
      text: expect.stringMatching(/^Dein Code lautet \d{6}\.\n\n/),
    });
});
