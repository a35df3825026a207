import { API_PREFIX, contract } from '@convoy/contract';
import { isContractProcedure } from '@orpc/contract';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../test/test-server';
import { TestSocket } from '../../../test/test-socket';
import { sendInput } from './walk';

const server = useTestServer();
const walks = Object.entries(import.meta.glob('./*.cases.ts', { eager: true, import: 'default' }));

/** These two hand on to the contract's endpoints and to the web app's files. */
const CATCH_ALLS = [`${API_PREFIX}/*`, '/*'];

function endpointsOf(node) {
  if (!isContractProcedure(node)) return Object.values(node).flatMap(endpointsOf);
  const { method, path } = node['~orpc'].route;
  return [`${method} ${path}`];
}

function rawRoutes() {
  return server.routes
    .filter(({ method, url }) => method !== 'HEAD' && !CATCH_ALLS.includes(url))
    .map(
      ({ method, url }) =>
        `${method} ${url.startsWith(API_PREFIX) ? url.slice(API_PREFIX.length) : `/${url}`}`,
    )
    .map((route) => route.replace(/:(\w+)/g, '{$1}'));
}

async function statusOf(route, walkCase, scene, user) {
  if (walkCase.send) return (await walkCase.send(scene, user?.token, server)).status;
  const [method, template] = route.split(' ');
  const input = { ...(await walkCase.input?.(scene, user ?? Object.values(scene.roles)[0])) };
  if (method === 'CHANNEL') {
    const socket = await TestSocket.open(server.url, user?.token);
    const answer = await socket.subscribe(`${template}:${input.id}`);
    socket.raw.close();
    return answer ? (answer.type === 'closed' ? 403 : 200) : (await socket.closed) - 4000;
  }
  return (await sendInput(server, route, input, user?.token)).status;
}

function expectedStatus({ allowed, allowedStatus = 200 }, role) {
  if (allowed === 'anyone') return allowedStatus;
  if (role === 'signedOut') return 401;
  return allowed === 'signed in' || allowed.includes(role) ? allowedStatus : 403;
}

test('every route and channel has a case, and every case a route', () => {
  const served = [
    ...endpointsOf(contract),
    ...rawRoutes(),
    ...server.services.gateway.channelKinds.map((kind) => `CHANNEL ${kind}`),
  ];
  const walked = new Set(walks.flatMap(([, walk]) => Object.keys(walk.cases)));
  expect([...walked].sort()).toEqual([...new Set(served)].sort());
});

test('the API’s description has every route, with text lengths and the polylines’ precision', async () => {
  const { paths } = await (await server.request('GET', '/openapi.json')).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  // A map's style leads to its own files, and the sockets have a page of the manual.
  const isApart = (route) => /^GET \/(\/|maps\/|live$|voice$|openapi.json$)/.test(route);
  expect(rawRoutes().filter((route) => !isApart(route) && !described.includes(route))).toEqual([]);

  const fieldsOf = ({ content }) => content['application/json'].schema.properties;
  expect(fieldsOf(paths['/posts'].post.requestBody).caption.maxLength).toBe(2000);
  expect(fieldsOf(paths['/convoys'].post.requestBody).name.maxLength).toBe(60);
  const polylines = [];
  JSON.stringify(
    paths,
    (name, value) => (/^(polylines?|outline)$/.test(name) && polylines.push(value), value),
  );
  polylines.push(fieldsOf(paths['/drives/{id}'].get.responses[200]).path);
  expect(polylines.filter((schema) => !JSON.stringify(schema).includes('precision 6'))).toEqual([]);
  expect(paths['/auth/sign-in'].post.security).toEqual([]);
});

describe.each(walks)('%s', (_file, walk) => {
  let scene;

  test.each(Object.entries(walk.cases))('%s', async (route, walkCase) => {
    scene ??= await walk.scene(server);
    const roles = ['signedOut', ...Object.keys(scene.roles)];
    const statuses = {};
    for (const role of roles) {
      scene ??= await walk.scene(server);
      const status = await statusOf(route, walkCase, scene, scene.roles[role]);
      statuses[role] = status < 300 ? 200 : status;
      if (walkCase.changesScene && status < 300) scene = undefined;
    }
    expect(statuses).toEqual(Object.fromEntries(roles.map((role) => [role, expectedStatus(walkCase, role)])));
  });
});
