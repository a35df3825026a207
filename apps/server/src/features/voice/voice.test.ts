import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Transmitter } from '@convoy/client';
import { FRAMES_PER_ACK, VOICE_PATH } from '@convoy/contract';
import { levelDbOf, VOICE_FRAME_MS, VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from '@convoy/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { activeConvoyOf } from '../../../test/convoys';
import { say } from '../../../test/social';
import { useTestServer } from '../../../test/test-server';
import { unavailable } from '../../runtime/errors';
import { Floor } from './floor';

const server = useTestServer();
const tone = (amplitude) =>
  Float32Array.from({ length: VOICE_FRAME_SAMPLES }, (_, index) => amplitude * Math.sin(index / 4));

async function inVoice(user, id) {
  const { phone, driver } = await server.phoneOf(user);
  driver.convoy.open(id);
  await expect.poll(() => driver.voice.state.getState().status).toBe('live');
  return { phone, driver, voice: driver.voice, audio: phone.audio };
}

async function speak({ audio }, frames = 3, amplitude = 0.5) {
  for (let frame = 0; frame < frames; frame++) {
    audio.hear(tone(amplitude), VOICE_RATE_HZ);
    await setTimeout(VOICE_FRAME_MS);
  }
}

async function press(member) {
  member.voice.setPressed(true);
  await expect.poll(() => member.audio.isMicrophoneOpen).toBe(true);
}

/** A listener that records what the server sends and acknowledges nothing. */
async function rawVoice(user, id, token) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + VOICE_PATH);
  const frames = [];
  await once(socket, 'open');
  socket.send(token ?? (await user.api.voice.token({ id })).token);
  const [outcome] = await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  socket.on('message', (frame) => frames.push(frame));
  onTestFinished(() => socket.terminate());
  return { socket, frames, outcome: String(outcome) };
}

test('speech is heard hands-free and by push-to-talk, and not when muted or while the phone itself speaks', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  const [ana, ben] = await Promise.all([leader, ...members].map((user) => inVoice(user, id)));
  expect(ana.audio.isMicrophoneOpen).toBe(false);
  ana.voice.setMuted(false);
  await expect.poll(() => ana.audio.isMicrophoneOpen).toBe(true);
  await speak(ana, 3, 0.001);
  expect(ben.audio.played).toEqual([]);
  await speak(ana);
  await expect.poll(() => ben.audio.played).toHaveLength(4);
  expect(levelDbOf(ben.audio.played[3])).toBeCloseTo(levelDbOf(tone(0.5)), 0);
  expect(ben.voice.state.getState().speakingUserIds).toEqual([leader.id]);
  expect(ana.audio.played).toEqual([]);

  let finishSpeaking;
  vi.spyOn(ana.phone, 'speak').mockReturnValueOnce(new Promise((resolve) => (finishSpeaking = resolve)));
  ana.driver.announcer.say('Turn left');
  await speak(ana);
  finishSpeaking();
  ana.voice.setMuted(true);
  await expect.poll(() => ana.audio.isMicrophoneOpen).toBe(false);
  expect(ben.audio.played).toHaveLength(4);
  await press(ana);
  await speak(ana);
  await expect.poll(() => ben.audio.played).toHaveLength(7);
});

test('music mode needs Premium, silences voice, keeps the microphone shut and still speaks alerts', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  const [ana, ben] = await Promise.all([leader, ...members].map((user) => inVoice(user, id)));
  expect(() => ben.voice.setMusicMode(true)).toThrow(/Premium/);
  await server.services.premium.setGranted(members[0].id, true);
  await ben.driver.session.refreshUser();
  ben.voice.setMusicMode(true);
  ben.voice.setMuted(false);
  await press(ana);
  await speak(ana);
  await ana.driver.convoy.sendAlert(id, 'fuel');
  await expect.poll(() => ben.phone.spoken).toHaveLength(1);
  expect(ben.audio).toMatchObject({ played: [], isMicrophoneOpen: false });
  await press(ben);
  await speak(ben);
  await expect.poll(() => ana.audio.played).toHaveLength(3);
});

test.each(['leave', 'removal', 'end', 'sign-out', 'block'])(
  '%s cuts voice both ways on an open socket',
  async (how) => {
    const {
      id,
      leader,
      members: [member],
    } = await activeConvoyOf(server);
    const [front, back] = [await rawVoice(leader, id), await rawVoice(member, id)];
    const [frame] = new Transmitter().encode(tone(0.5), VOICE_RATE_HZ, 'open', 0);
    front.socket.send(frame);
    await expect.poll(() => back.frames).toHaveLength(1);
    // A client that ignores the server's close.
    back.socket.pause();
    await {
      leave: () => member.api.convoys.leave({ id }),
      removal: () => leader.api.convoys.remove({ id, userId: member.id }),
      end: () => leader.api.convoys.end({ id }),
      'sign-out': () => member.api.auth.signOut(),
      block: () => member.api.people.setBlock({ id: leader.id, isOn: true }),
    }[how]();
    for (const { socket } of [front, back]) socket.send(frame, () => {});
    await setTimeout(200);
    back.socket.resume();
    await setTimeout(100);
    expect([front.frames.length, back.frames.length]).toEqual([0, 1]);
  },
);

test('a token works once, and for a minute', async () => {
  const { id, leader } = await activeConvoyOf(server);
  const { token } = await leader.api.voice.token({ id });
  expect((await rawVoice(leader, id, token)).outcome).toBe('ready');
  expect((await rawVoice(leader, id, token)).outcome).toBe('4401');
  const stale = await leader.api.voice.token({ id });
  await server.advanceClock(61_000);
  expect((await rawVoice(leader, id, stale.token)).outcome).toBe('4401');
});

test('a stalled listener is sent a bounded backlog, delays nobody, and is live again once it answers', async () => {
  const { id, leader, members } = await activeConvoyOf(server, 2);
  const [speaker, stalled, attentive] = await Promise.all(
    [leader, ...members].map((user) => rawVoice(user, id)),
  );
  attentive.socket.on(
    'message',
    () => attentive.frames.length % FRAMES_PER_ACK === 0 && attentive.socket.send('ack'),
  );
  const [frame] = new Transmitter().encode(tone(0.5), VOICE_RATE_HZ, 'open', 0);
  for (let sent = 1; sent <= 167; sent++) {
    speaker.socket.send(frame);
    await once(attentive.socket, 'message');
  }
  expect(stalled.frames).toHaveLength(4 * FRAMES_PER_ACK);
  stalled.socket.send('ack');
  await expect
    .poll(() => (speaker.socket.send(frame), stalled.frames.length))
    .toBeGreaterThan(4 * FRAMES_PER_ACK);
});

test('a speaker whose backlog is over the limit can still hear', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  const [speaker, flooder] = await Promise.all([leader, ...members].map((user) => rawVoice(user, id)));
  flooder.socket.on(
    'message',
    () => flooder.frames.length % FRAMES_PER_ACK === 0 && flooder.socket.send('ack'),
  );
  const [frame] = new Transmitter().encode(tone(0.5), VOICE_RATE_HZ, 'open', 0);
  for (let sent = 0; sent < 3000; sent++) flooder.socket.send(frame);
  for (let round = 1; round <= 6; round++) {
    for (let sent = 0; sent < FRAMES_PER_ACK; sent++) speaker.socket.send(frame);
    await expect.poll(() => flooder.frames).toHaveLength(round * FRAMES_PER_ACK);
    flooder.socket.ping();
    await once(flooder.socket, 'pong');
  }
});

test('a second tab takes voice over, and the first waits to be asked before taking it back', async () => {
  const { id, leader } = await activeConvoyOf(server);
  const [first, second] = [await inVoice(leader, id), await inVoice(leader, id)];
  const statuses = () => [first, second].map(({ voice }) => voice.state.getState().status);
  await expect.poll(statuses).toEqual(['elsewhere', 'live']);
  first.voice.reconnect();
  await expect.poll(statuses).toEqual(['live', 'elsewhere']);
});

test('with no echo cancellation, hands-free waits while another is played, and Talk does not', async () => {
  const { id, leader, members } = await activeConvoyOf(server);
  const [ana, ben] = await Promise.all([leader, ...members].map((user) => inVoice(user, id)));
  const isSending = () => ben.voice.state.getState().speakingUserIds.includes(members[0].id);
  ben.audio.cancelsEcho = false;
  ben.voice.setMuted(false);
  await press(ana);
  await speak(ben, 3, 0.001);
  const outcomes = [];
  vi.spyOn(ben.audio, 'play').mockImplementationOnce(() => {
    for (const isPressed of [false, true]) {
      ben.voice.setPressed(isPressed);
      ben.audio.hear(tone(0.5), VOICE_RATE_HZ);
      outcomes.push(isSending());
    }
  });
  await speak(ana, 1);
  await expect.poll(() => outcomes).toEqual([false, true]);
});

test('a microphone that fails to open is closed again and reported', async () => {
  const { id, leader } = await activeConvoyOf(server);
  const { audio, voice } = await inVoice(leader, id);
  vi.spyOn(audio, 'openMicrophone').mockRejectedValueOnce(new Error('Not allowed'));
  const close = vi.spyOn(audio, 'closeMicrophone');
  voice.setMuted(false);
  await expect.poll(() => close.mock.calls).toHaveLength(1);
  expect(voice.state.getState()).toMatchObject({ hasMicrophoneFailed: true, isMuted: true });
});

test('of many speakers the four loudest are passed on, the leader always among them', () => {
  const floor = new Floor();
  floor.leaderSeat = 25;
  const round = (now) =>
    Array.from({ length: 25 }, (_, index) => index + 1).filter((seat) =>
      floor.admits(seat, seat === 25 ? 1 : 20 + 7 * seat, now),
    );
  round(0);
  round(60);
  expect(round(120)).toEqual([18, 19, 20, 25]);
  expect(floor.admits(22, 1, 1000)).toBe(true);
});

test('voice that fails says so and comes back by itself, and chat goes on', async () => {
  const { id, leader } = await activeConvoyOf(server);
  const failing = vi.spyOn(server.services.voice, 'issueToken').mockRejectedValue(unavailable('Down'));
  const { driver } = await server.phoneOf(leader);
  driver.convoy.open(id);
  await expect.poll(() => driver.voice.state.getState().status).toBe('unavailable');
  expect(await say(leader, id, 'Can you read this?')).toMatchObject({ seq: 1 });
  failing.mockRestore();
  await expect.poll(() => driver.voice.state.getState().status).toBe('live');
});
