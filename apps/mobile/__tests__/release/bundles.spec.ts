import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Script } from 'node:vm';
import { VOICE_PATH } from '@convoy/contract';
import { RouteLine } from '@convoy/core';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { TEST_PASSWORD } from '../../../server/test/accounts';
import { createContent } from './content';
import { AppProcess } from './phone/app-process';
import { watchThrows } from './phone/caught-errors';
import { CAR_ROOT } from './phone/display';
import { hasApi, MISSING_FROM_HERMES } from './phone/hermes';
import { System } from './phone/system';
import { addressOf, ROUTES, wordsOn } from './routes';

const EXPORT_DIR = 'apps/mobile/.cache/native';
const PHONE_SOURCE = ['apps/mobile/src', 'packages/core/src', 'packages/contract/src', 'packages/client/src'];
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const SPEED_MPS = 20;
/** A few seconds before the first turn is spoken. */
const SET_OFF_M = 250;

const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 50 });

function bundlePathOf(platform) {
  const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT_DIR, 'metadata.json'), 'utf8'));
  return join(EXPORT_DIR, fileMetadata[platform].bundle);
}

function filesThatUse(api) {
  const name = api.replace(/.*prototype(\.\w+)/, '$1').replaceAll('.', '\\.');
  const use = new RegExp(`${name}[(.]`);
  return PHONE_SOURCE.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((path) => join(folder, path)),
  )
    .filter((path) => /(?<!\.web|\.test)\.tsx?$/.test(path) && use.test(readFileSync(path, 'utf8')))
    .map((path) => `${path} uses ${api}`);
}

// One phone's day, in order.
describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  const system = new System(platform);
  const filename = bundlePathOf(platform);
  let bundle, content, app, setOffAt, stopWatching;

  const shows = (words) => eventually(() => expect(app.display.text()).toContain(words));
  const press = async (name) => (await eventually(() => app.display.hold(name)))();
  const type = (label, text) => eventually(() => app.display.type(label, text));
  const sendAlert = (kind) =>
    content.friend.api.convoys.sendAlert({ id: content.convoy.id, alertId: randomUUID(), kind });

  async function sayAsFriend(frames) {
    const { token } = await content.friend.api.voice.token({ id: content.convoy.id });
    const socket = new WebSocket(process.env.E2E_URL.replace('http', 'ws') + VOICE_PATH);
    await once(socket, 'open');
    socket.send(token);
    await once(socket, 'message');
    for (const frame of frames) socket.send(frame);
    socket.close();
  }

  function driveUntil(check) {
    const line = new RouteLine(content.plan.route);
    const step = async () => {
      const ts = Date.now();
      const alongM = SET_OFF_M + (SPEED_MPS * (ts - (setOffAt ??= ts))) / 1000;
      await app.deliverFix({ ...line.at(alongM), ts, accuracyM: 5, speedMps: SPEED_MPS, heading: 90 });
      await check();
    };
    return vi.waitFor(step, { timeout: 30_000, interval: 500 });
  }

  function driveUntilSeen() {
    const since = Date.now();
    return driveUntil(async () => {
      const { items } = await content.friend.api.convoys.positions({ id: content.convoy.id });
      expect(items.find(({ userId }) => userId === content.me.id)?.ts).toBeGreaterThanOrEqual(since);
    });
  }

  beforeAll(async () => {
    process.on('unhandledRejection', system.noteFault);
    stopWatching = watchThrows(filename, system.noteFault);
    bundle = new Script(readFileSync(filename, 'utf8'), { filename });
    content = await createContent(process.env.E2E_URL);
    app = new AppProcess(system, bundle);
  });

  afterEach(() => {
    expect([...new Set(system.faults.splice(0))]).toEqual([]);
    expect(system.storage.get('log') ?? '').not.toMatch(/TypeError|ReferenceError/);
  });

  afterAll(() => {
    app?.kill();
    stopWatching();
    process.off('unhandledRejection', system.noteFault);
  });

  test('finds the server and signs in', async () => {
    await type('Server address', process.env.E2E_URL);
    await press('Connect');
    await press('I have an account');
    await shows('Sign in');
    await type('Email', content.me.email);
    await type('Password', TEST_PASSWORD);
    await press('Sign in');
    await shows(content.post.caption);
    expect(system.keychain.get('session')).toContain(content.me.id);
  });

  test('uses nothing that Hermes lacks, even on a path that does not run here', () => {
    expect(MISSING_FROM_HERMES.filter((api) => !hasApi(app.realm, api)).flatMap(filesThatUse)).toEqual([]);
  });

  test.each(ROUTES)('opens %s', async (route) => {
    app.openLink('/nowhere');
    await shows('Dead end');
    app.openLink(addressOf(route, content));
    await eventually(async () => {
      const text = app.display.text();
      expect(text).toMatch(wordsOn(route, content) ?? /\w/);
      expect(text).not.toMatch(/Dead end|broke down|^Loading$/m);
      await sleep(50);
      expect([app.network.requestsInFlight, app.display.text()]).toEqual([0, text]);
    });
  });

  test('gets ready, and shares, guides and speaks alerts from a pocket', async () => {
    const { convoy, friend } = content;
    // With a second realm each throw stops the debugger for long. From here the phone's log tells what was caught.
    stopWatching();
    app.kill();
    app = new AppProcess(system, bundle);
    await shows(content.post.caption);
    app.openLink(`/convoys/${convoy.id}`);
    await press('I’m ready');
    await press('Continue');
    await eventually(() => expect(system.location.registered).not.toBeNull());
    app.setOnScreen(false);
    await friend.api.convoys.start({ id: convoy.id });
    await driveUntilSeen();
    await driveUntil(() => expect(system.spoken.join()).toMatch(/roundabout/i));
    await sendAlert('hazard');
    await driveUntil(() => expect(system.spoken.join()).toMatch(/hazard/i));
  });

  test('connects a car, which draws the map, the next turn and an alert', async () => {
    app.car.emit('didConnect');
    await driveUntil(() => expect(app.car.hasMap).toBe(true));
    app.showCarMap();
    await sendAlert('pull-over');
    await driveUntil(() => {
      expect(JSON.stringify(app.car.trip)).toContain(content.convoy.destName);
      expect(app.car.maneuvers[0].travelEstimates.distanceRemaining.value).toBeGreaterThan(0);
      expect(JSON.stringify(app.car.alerts)).toContain('Pull over');
      expect(app.display.views(CAR_ROOT).map(({ name }) => name)).toContain('MLRNMapView');
    });
    app.car.emit('didDisconnect');
  });

  test('is killed and opened, takes up the drive, talks and listens', async () => {
    app.kill();
    system.location.setOnScreen(true);
    app = new AppProcess(system, bundle);
    await shows(content.post.caption);
    app.openLink(`/convoys/${content.convoy.id}`);
    const release = await eventually(() => app.display.hold('Talk'));
    await eventually(() => (app.audio.hum(), expect(app.network.voiceFramesSent.length).toBeGreaterThan(2)));
    release();
    await eventually(() => expect(app.audio.isRecording).toBe(false));
    app.setOnScreen(false);
    await sayAsFriend(app.network.voiceFramesSent);
    await eventually(() => expect(app.audio.framesPlayed).toBeGreaterThan(0));
    await driveUntilSeen();
  });

  test('is started with no screen for a fix, shares, and stops at End', async () => {
    app.kill();
    system.location.isAlwaysAllowed = true;
    app = new AppProcess(system, bundle);
    await driveUntilSeen();
    await content.friend.api.convoys.end({ id: content.convoy.id });
    await driveUntil(() => expect(system.location.registered).toBeNull());
  });
});

// It has no build for Arm Linux.
test.skipIf(process.platform === 'linux' && process.arch !== 'x64').each(['android', 'ios'])(
  'Hermes’s own compiler accepts the %s bundle',
  (platform) => {
    const args = [
      '-w',
      '-O0',
      '-emit-binary',
      '-out',
      join(EXPORT_DIR, `${platform}.hbc`),
      bundlePathOf(platform),
    ];
    expect(spawnSync(HERMES_COMPILER, args, { encoding: 'utf8' })).toMatchObject({ status: 0, stderr: '' });
  },
);
