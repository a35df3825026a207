import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  API_PREFIX,
  CODEC_IMA_ADPCM,
  contract,
  convoyChannel,
  encodeReport,
  POS_HEADER_BYTES,
  PositionReport,
  REPORT_BYTES,
  RouteFile,
  VOICE_FRAME_BYTES,
  VOICE_PATH,
} from '@convoy/contract';
import { toGpx } from '@convoy/core';
import { isContractProcedure } from '@orpc/contract';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { activeConvoyOf } from '../../../test/convoys';
import { fixesOf } from '../../../test/drives';
import { useTestServer } from '../../../test/test-server';
import { TestSocket } from '../../../test/test-socket';
import { readRouteFile, RouteFileError } from '../../geo/route-files/read-route-file';
import { MAX_JSON_BYTES } from '../../http-server';
import { sendInput } from './walk';
const server = useTestServer();
const walks = Object.entries(import.meta.glob('./*.cases.ts', { eager: true, import: 'default' }));
const RUNS = process.env.LONG_TESTS ? 300 : 8;

const nasty = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.constantFrom(
    '',
    '\0',
    '\ud800',
    "'; --",
    '%',
    '__proto__',
    '../..',
    'x'.repeat(5000),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59Z',
    '2027-01-01T00:00:00.000Z_x',
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e308,
    -1e308,
    90,
    -180,
    null,
    [],
    {},
  ),
);

/** Every place in a value that can be replaced. */
function pathsOf(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value).slice(0, 12) : [];
  return children.flatMap(([key, child]) => [[...path, key], ...pathsOf(child, [...path, key])]);
}

/** The names of an endpoint's inputs, which include those that its case leaves out. */
function inputNamesOf(route, node = contract) {
  if (!isContractProcedure(node)) return Object.values(node).flatMap((child) => inputNamesOf(route, child));
  const { route: own, inputSchema } = node['~orpc'];
  return `${own.method} ${own.path}` === route ? Object.keys(inputSchema?.shape ?? {}) : [];
}

describe.each(walks)('%s', (_file, walk) => {
  test('no input, however wrong, gets a server error', async () => {
    let scene = await walk.scene(server);
    const faults = [];
    for (const [route, walkCase] of Object.entries(walk.cases)) {
      if (walkCase.send || route.startsWith('CHANNEL') || route.includes('//')) continue;
      const user =
        scene.roles[Array.isArray(walkCase.allowed) ? walkCase.allowed[0] : Object.keys(scene.roles).at(-1)];
      const valid = { ...(await walkCase.input?.(scene, user)) };
      const paths = [...pathsOf(valid), ...inputNamesOf(route).map((name) => [name])];
      for (const [path, value] of paths.length > 0
        ? fc.sample(fc.tuple(fc.constantFrom(...paths), nasty), { seed: route.length, numRuns: RUNS })
        : []) {
        const input = structuredClone(valid);
        path.slice(0, -1).reduce((parent, key) => parent[key], input)[path.at(-1)] = value;
        const response = await sendInput(server, route, input, user.token);
        const body = await response.text();
        if (response.status >= 500)
          faults.push(
            `${route} ${path.join('.')}=${JSON.stringify(value).slice(0, 60)}: ${body.slice(0, 80)}`,
          );
      }
      if (walkCase.changesScene) scene = await walk.scene(server);
    }
    expect(faults).toEqual([]);
  });
});

test('bodies that are nested, huge or not JSON are refused', async () => {
  const { token } = await server.signUp();
  const statusOf = async (body) =>
    (
      await fetch(`${server.url}${API_PREFIX}/posts`, {
        method: 'POST',
        body,
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      })
    ).status;
  const nested = '['.repeat(200_000) + ']'.repeat(200_000);
  for (const body of [nested, `{"caption":${nested}}`, `{"mediaIds":${nested}}`, '{"a', '{"__proto__":{}}'])
    expect(await statusOf(body)).toBe(400);
  expect(await statusOf(`"${'x'.repeat(MAX_JSON_BYTES)}"`)).toBe(413);
});

test('no drive, however wrong its fixes, gets a server error', async () => {
  const number = (usual) =>
    fc.oneof({ weight: 8, arbitrary: usual }, fc.double({ noNaN: true, noDefaultInfinity: true }));
  const fix = fc.record({
    ts: number(fc.double({ min: 1.7e12, max: 1.7e12 + 1e6, noNaN: true })),
    lat: number(fc.double({ min: 46, max: 46.02, noNaN: true })),
    lon: number(fc.constant(8)),
    accuracyM: number(fc.constant(5)),
    speedMps: number(fc.constant(20)),
  });
  for (const fixes of fc.sample(fc.array(fix, { minLength: 5, maxLength: 60 }), {
    seed: 4,
    numRuns: RUNS * 2,
  })) {
    const { token } = await server.signUp();
    expect(
      (await server.request('POST', '/drives', { token, body: { id: randomUUID(), fixes } })).status,
    ).toBeLessThan(500);
  }
});

test('no mangled route file fails without a message for its user', () => {
  const gpx = Buffer.from(toGpx('Run', fixesOf(100), [{ name: 'Café', lat: 46, lon: 8 }]));
  const originals = [
    gpx,
    Buffer.from(
      zipSync({
        'doc.kml': Buffer.from(
          '<kml><Placemark><LineString><coordinates>8,46 9,47</coordinates></LineString></Placemark></kml>',
        ),
      }),
    ),
  ];
  fc.assert(
    fc.property(
      fc.constantFrom(...originals),
      fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 }),
      (original, changes) => {
        const bytes = Buffer.from(original);
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        let outcome;
        try {
          outcome = readRouteFile(bytes);
        } catch (error) {
          outcome = error;
        }
        expect(outcome instanceof RouteFileError || RouteFile.safeParse(outcome).success).toBe(true);
      },
    ),
    { seed: 5, numRuns: RUNS * 40 },
  );
});

test('no frame on either socket upsets the server or the convoy', async () => {
  const {
    id,
    leader,
    members: [member],
  } = await activeConvoyOf(server);
  const errors = vi.spyOn(server.infrastructure.log, 'error');
  const bystander = await TestSocket.inConvoy(server.url, leader.token, id);
  const header = encodeReport(id, PositionReport.parse({ lat: 0, lon: 0, ts: 0 })).subarray(
    0,
    POS_HEADER_BYTES,
  );
  const exactly = (length) => fc.uint8Array({ minLength: length, maxLength: length });
  const frame = fc.oneof(
    fc.uint8Array({ maxLength: 5000, size: 'max' }),
    fc.json(),
    fc
      .record({
        type: fc.constantFrom('hello', 'subscribe', 'unsubscribe', 'pong'),
        channel: nasty,
        token: nasty,
      })
      .map((value) => JSON.stringify(value)),
    exactly(REPORT_BYTES - POS_HEADER_BYTES).map((rest) => Buffer.concat([header, rest])),
    exactly(VOICE_FRAME_BYTES - 1).map((rest) => Buffer.concat([Buffer.of(CODEC_IMA_ADPCM), rest])),
  );
  for (const frames of fc.sample(fc.array(frame, { minLength: 1, maxLength: 5 }), {
    seed: 6,
    numRuns: RUNS * 3,
  })) {
    const live = (await TestSocket.inConvoy(server.url, member.token, id)).raw;
    const voice = new WebSocket(server.url.replace('http', 'ws') + VOICE_PATH);
    await once(voice, 'open');
    voice.send((await member.api.voice.token({ id })).token);
    await once(voice, 'message');
    await Promise.all(
      [live, voice].map(
        (socket) => (frames.forEach((each) => socket.send(each)), socket.close(), once(socket, 'close')),
      ),
    );
  }
  expect(await bystander.subscribe(convoyChannel(id))).toMatchObject({ type: 'state' });
  expect(errors).not.toHaveBeenCalled();
});
