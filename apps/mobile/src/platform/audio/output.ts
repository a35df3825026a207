import type { AudioDevice } from '@convoy/client';
import { VOICE_RATE_HZ } from '@convoy/core';
import { log } from '../log';

/** What the browser's Web Audio and the phone's library of the same shape have in common. */
interface Context<Buffer, Destination> {
  readonly currentTime: number;
  readonly state: string;
  readonly destination: Destination;
  createBuffer(channels: number, length: number, rateHz: number): Buffer;
  createBufferSource(): {
    buffer: NoInfer<Buffer> | null;
    connect(to: NoInfer<Destination>): unknown;
    start(atS: number): void;
  };
  resume(): Promise<unknown>;
}

interface Speaker<Buffer, Destination> {
  open(): Context<Buffer, Destination>;
  close(): Promise<unknown>;
  /** Whether it is paused for a moment, and must not be resumed. What is played meanwhile waits. */
  isHeld?(): boolean;
}

/** Plays voice through an audio graph, which mixes whatever overlaps. */
export function createOutput<
  Buffer extends { copyToChannel(samples: Float32Array<ArrayBuffer>, channel: number): void },
  Destination,
>(speaker: Speaker<Buffer, Destination>): Pick<AudioDevice, 'outputTimeS' | 'play' | 'closeOutput'> {
  let context: Context<Buffer, Destination> | null = null;
  return {
    outputTimeS() {
      context ??= speaker.open();
      if (context.state === 'running' || speaker.isHeld?.()) return context.currentTime;
      // A browser plays nothing before the first tap, and a phone nothing during a call.
      context.resume().catch(log.failure('play voices'));
      return null;
    },
    play(samples, atS) {
      if (!context) return;
      const buffer = context.createBuffer(1, samples.length, VOICE_RATE_HZ);
      buffer.copyToChannel(samples, 0);
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(context.destination);
      // On a whole sample, so that one frame meets the next without a click.
      source.start(Math.round(atS * VOICE_RATE_HZ) / VOICE_RATE_HZ);
    },
    closeOutput() {
      if (context) speaker.close().catch(log.failure('stop playing voices'));
      context = null;
    },
  };
}
