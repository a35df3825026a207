import { CarPresenter } from '@convoy/client';
import { VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from '@convoy/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { activeConvoyOf, join, NEW_CONVOY } from '../../../apps/server/test/convoys';
import { useTestServer } from '../../../apps/server/test/test-server';
import { carOf } from './cars';

const server = useTestServer();
const CAFE = { name: 'Café', lat: 46.1, lon: 8.1 };

async function twoCars() {
  const { id, code, leader, members } = await activeConvoyOf(server);
  const [a, b] = await Promise.all([leader, ...members].map((user) => carOf(server, user, id)));
  for (const car of [a, b]) {
    await car.moveTo(46);
    await expect.poll(() => car.guidance().line).not.toBeNull();
    await expect.poll(() => voiceOf(car).status).toBe('live');
  }
  return { id, code, a, b };
}

const voiceOf = (car) => car.driver.voice.state.getState();
const speak = (car) => car.phone.audio.hear(new Float32Array(VOICE_FRAME_SAMPLES), VOICE_RATE_HZ);
const isOnAir = (car) => (speak(car), voiceOf(car).speakingUserIds.includes(car.user.id));

function secondsUntil(car, isSo) {
  for (let seconds = 0.5; seconds < 60; seconds += 0.5) {
    car.clock.advance(500);
    if (isSo()) return seconds;
  }
  return Infinity;
}

function displayOf(car) {
  const presenter = new CarPresenter(car.driver);
  onTestFinished(presenter.connect());
  return presenter;
}

const choose = (choices, label) => choices.find((choice) => choice.label === label).choose();

test('over a connection that dies unclosed, Talk is off air in 3 s and the phone is reconnecting in 10 s', async () => {
  const { a, b } = await twoCars();
  a.driver.voice.setPressed(true);
  await expect.poll(() => isOnAir(a)).toBe(true);
  a.phone.network.losesFrames = true;
  const offAirS = secondsUntil(a, () => !isOnAir(a));
  expect(offAirS).toBeLessThanOrEqual(3);
  expect(offAirS + secondsUntil(a, () => (speak(a), !a.driver.live.isLive))).toBeLessThanOrEqual(10);
  expect(voiceOf(a).status).toBe('unavailable');
  a.phone.network.losesFrames = false;
  await expect.poll(() => isOnAir(a), { timeout: 10_000 }).toBe(true);

  b.phone.network.losesFrames = true;
  await b.moveTo(46.0005);
  expect(secondsUntil(b, () => !b.driver.live.isLive)).toBeLessThanOrEqual(10);
});

test('a quiet connection that still answers is kept', async () => {
  const { a } = await twoCars();
  const [onPong, onStatus] = [vi.fn(), vi.fn()];
  a.driver.live.on('pong', onPong);
  a.driver.live.state.subscribe(onStatus);
  a.driver.live.doubt();
  await expect.poll(() => onPong).toHaveBeenCalled();
  for (let tick = 0; tick < 40; tick++) a.clock.advance(500);
  expect(onStatus).not.toHaveBeenCalled();
});

test('music mode leaves the microphone shut, survives a restart, and ends with Premium', async () => {
  const { b } = await twoCars();
  const setPremium = async (isOn) => {
    await server.services.premium.setGranted(b.user.id, isOn);
    await b.driver.session.refreshUser();
  };
  await setPremium(true);
  b.driver.voice.setMuted(false);
  b.driver.voice.setMusicMode(true);
  b.driver.voice.setMusicMode(false);
  expect(voiceOf(b).isMuted).toBe(true);

  choose(displayOf(b).driveChoices(), 'Music mode');
  await b.relaunch();
  await expect.poll(() => voiceOf(b)).toMatchObject({ status: 'live', isMusicMode: true });
  await setPremium(false);
  expect(voiceOf(b)).toMatchObject({ isMusicMode: false, isMuted: true });
});

test('a place picked on the car display changes no route until the driver has said how', async () => {
  const { id, a, b } = await twoCars();
  const destName = async () => (await b.user.api.convoys.get({ id })).destName;
  const display = displayOf(b);
  const asked = await display.goTo(CAFE);
  expect(b.guidance()).toMatchObject({ nextStop: null, isAwaitingRoute: false });
  choose(asked.choices, 'Stop there on the way');
  expect(b.phone.spoken).toContain('Café is your next stop.');
  await b.moveTo(46.0005);
  await expect.poll(() => b.guidance().nextStop?.name).toBe('Café');
  choose(display.driveChoices(), 'Skip the next stop');
  await b.moveTo(46.001);
  await expect.poll(() => b.guidance().nextStop).toBeNull();

  const { choices } = await displayOf(a).goTo(CAFE);
  expect(await destName()).toBe(NEW_CONVOY.destName);
  await choose(choices, 'Replace everyone’s route');
  expect(await destName()).toBe('Café');

  await b.driver.convoy.leave(id);
  expect(await display.goTo(CAFE)).toBeNull();
  const solo = await display.goTo({ ...CAFE, name: 'Lake', lat: 46.2 });
  expect(b.guidance().course.destination.name).toBe('Café');
  await choose(solo.choices, 'Replace the route');
  expect(b.guidance().course.destination.name).toBe('Lake');
});

test('the leader lets a latecomer in from the car display, and a member cannot', async () => {
  const { id, code, a, b } = await twoCars();
  const [ours, theirs, late] = [displayOf(a), displayOf(b), await server.signUp('late')];
  await join(late, code);
  await expect.poll(() => ours.driveChoices()).toHaveLength(1);
  expect(theirs.driveChoices()).toEqual([]);
  await choose(ours.driveChoices(), `Let @${late.handle} in`);
  expect((await late.api.convoys.get({ id })).role).toBe('member');
});
