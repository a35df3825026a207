import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Adpcm, ADPCM_BLOCK_BYTES, VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from './adpcm';
import { Framer } from './framer';
import { JitterBuffer } from './jitter-buffer';
import { levelDbOf, VoiceGate } from './voice-gate';

const tone = (hertz, amplitude, length, rateHz = VOICE_RATE_HZ) =>
  Float32Array.from({ length }, (_, index) => amplitude * Math.sin((2 * Math.PI * hertz * index) / rateHz));

test('a block decodes alone, close to what went in', () => {
  const [coder, block] = [new Adpcm(), new Uint8Array(ADPCM_BLOCK_BYTES)];
  const samples = tone(500, 0.5, VOICE_FRAME_SAMPLES);
  coder.encode(samples, block);
  coder.encode(samples, block);
  const error = new Adpcm().decode(block).map((sample, index) => sample - samples[index]);
  expect(levelDbOf(samples) - levelDbOf(error)).toBeGreaterThan(25);
});

test.each([8000, 44_100, 48_000])('buffers at %s Hz keep their pitch and length', (rateHz) => {
  const [framer, input] = [new Framer(), tone(500, 0.5, 3.01 * rateHz, rateHz)];
  const frames = Array.from({ length: Math.ceil(input.length / 333) }, (_, index) =>
    framer.push(input.subarray(index * 333, (index + 1) * 333), rateHz),
  ).flat();
  expect(frames).toHaveLength(50);
  const crossings = frames
    .flatMap((frame) => [...frame])
    .filter((sample, index, all) => sample > 0.1 && all[index - 1] <= 0.1);
  expect(Math.abs(crossings.length - 1500)).toBeLessThanOrEqual(1);
});

test('loud road noise never opens the gate, and speech over it does, with the frame before', () => {
  const gate = new VoiceGate();
  const noise = fc
    .sample(
      fc.array(fc.integer({ min: -1000, max: 1000 }), {
        minLength: VOICE_FRAME_SAMPLES,
        maxLength: VOICE_FRAME_SAMPLES,
      }),
      { seed: 1, numRuns: 100, unbiased: true },
    )
    .map((values) => Float32Array.from(values, (value) => value / 10_000));
  expect(noise.flatMap((frame) => gate.push(frame))).toEqual([]);
  const speech = tone(600, 0.6, VOICE_FRAME_SAMPLES);
  expect(gate.push(speech)).toEqual([noise.at(-1), speech]);
});

test('after a stall of 10 s, old frames are dropped and the next live one plays', () => {
  const buffer = new JitterBuffer();
  expect(buffer.schedule(0, 20, 0, 1)).toBeCloseTo(1.03);
  for (let seq = 1; seq < 64; seq++) expect(buffer.schedule(seq, 10_000 - 60 * seq, 10_000, 11)).toBeNull();
  expect(buffer.schedule(170, 25, 10_060, 11.06)).toBeLessThan(11.2);
});

test('a speaker is heard at once when the output is opened again after an hour of listening', () => {
  const buffer = new JitterBuffer();
  buffer.schedule(0, 20, 0, 3600);
  expect(buffer.schedule(500, 20, 30_000, 0)).toBeCloseTo(0.03);
});
