// Two members use a server through its proxy. A program of its own, since Node reads extra authorities only at start.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Transmitter } from '@convoy/client';
import { MAX_CLIP_BYTES, type Media, VOICE_FIELD, VOICE_PATH } from '@convoy/contract';
import { VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from '@convoy/core';
import { ISLAND_PLACES } from '@convoy/sim';
import { WebSocket } from 'ws';
import { signUp, type TestUser } from '../../apps/server/test/accounts';
import { join, NEW_CONVOY } from '../../apps/server/test/convoys';
import { clipOf } from '../../apps/server/test/media';
import { TestSocket } from '../../apps/server/test/test-socket';

const CLIP_FRAMES = 50;

const url = process.argv[2] ?? '';
const [leader, member] = [await signUp(url, 'leader'), await signUp(url, 'member')];
const route = await leader.api.geo.route({ from: ISLAND_PLACES.harbour, to: ISLAND_PLACES.summit });
assert.equal(route.kind, 'road');

const { id, code } = await leader.api.convoys.create(NEW_CONVOY);
await join(member, code ?? '');
await leader.api.convoys.start({ id });
const [front, back] = [
  await TestSocket.inConvoy(url, leader.token, id),
  await TestSocket.inConvoy(url, member.token, id),
];
front.report(id, { lat: 46.5 });
while (back.latitudes.length === 0) await setTimeout(50);
assert.deepEqual(back.latitudes, [46.5]);

async function inVoice({ api }: TestUser): Promise<WebSocket> {
  const { token } = await api.voice.token({ id });
  const socket = new WebSocket(url.replace('http', 'ws') + VOICE_PATH);
  await once(socket, 'open');
  socket.send(token);
  await once(socket, 'message');
  return socket;
}

const [speaker, listener] = [await inVoice(leader), await inVoice(member)];
const tone = Float32Array.from({ length: VOICE_FRAME_SAMPLES }, (_, index) => Math.sin(index / 4) / 2);
const [spoken] = new Transmitter().encode(tone, VOICE_RATE_HZ, 'open', 0);
assert.ok(spoken);
speaker.send(spoken);
const [heard] = (await once(listener, 'message')) as [Buffer];
assert.deepEqual(heard.subarray(VOICE_FIELD.audio), Buffer.from(spoken).subarray(VOICE_FIELD.audio));
for (const socket of [front.raw, back.raw, speaker, listener]) socket.close();

// A VP8 frame's first bit says whether it is a key frame.
const frame = randomBytes((0.99 * MAX_CLIP_BYTES) / CLIP_FRAMES).fill(0, 0, 1);
const clip = await clipOf('vp8', { codec: 'vp8' }, Array<Buffer>(CLIP_FRAMES).fill(frame));
const body = new FormData();
body.append('file', new Blob([new Uint8Array(clip)]), 'clip.mp4');
const headers = { authorization: `Bearer ${member.token}` };
const upload = await fetch(`${url}/api/v1/media`, { method: 'POST', headers, body });
const media = (await upload.json()) as Media;
assert.ok(upload.ok, JSON.stringify(media));
const stored = await fetch(new URL(media.url, url), { headers });
const storedBytes = Buffer.from(await stored.arrayBuffer());
assert.ok(storedBytes.length > CLIP_FRAMES * frame.length && storedBytes.includes(frame));
