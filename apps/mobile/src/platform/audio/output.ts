import type { AudioDevice } from '@convoy/client';
import { VOICE_RATE_HZ } from '@convoy/core';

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
  close(): Promise<unknown>;
}

/** Plays voice through an audio graph, which mixes whatever overlaps. */
export function createOutput<
  Buffer extends { copyToChannel(samples: Float32Array<ArrayBuffer>, channel: number): void },
  Destination,
>(
  openContext: () => Context<Buffer, Destination>,
  onClosed?: () => unknown,
): Pick<AudioDevice, 'outputTimeS' | 'play' | 'closeOutput'> {
  let context: Context<Buffer, Destination> | null = null;
  return {
    outputTimeS() {
      context ??= openContext();
      if (context.state === 'running') return context.currentTime;
      // A browser plays nothing before the first tap, and a phone nothing during a call.
      context.resume().catch(() => {});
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
      context
        ?.close()
        .then(() => context ?? onClosed?.())
        .catch(() => {});
      context = null;
    },
  };
}
