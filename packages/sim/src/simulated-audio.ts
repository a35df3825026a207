import type { AudioDevice } from '@convoy/client';
import { SECOND_MS } from '@convoy/core';

/** A microphone to speak into, and a loudspeaker that keeps what it was given. */
export class SimulatedAudio implements AudioDevice {
  cancelsEcho = true;
  readonly played: Float32Array[] = [];
  private onSamples: ((samples: Float32Array, rateHz: number) => void) | null = null;

  get isMicrophoneOpen(): boolean {
    return this.onSamples !== null;
  }

  hear(samples: Float32Array, rateHz: number): void {
    this.onSamples?.(samples, rateHz);
  }

  async openMicrophone(onSamples: (samples: Float32Array, rateHz: number) => void): Promise<void> {
    this.onSamples = onSamples;
  }

  async closeMicrophone(): Promise<void> {
    this.onSamples = null;
  }

  outputTimeS(): number {
    return performance.now() / SECOND_MS;
  }

  play(samples: Float32Array): void {
    if (this.played.push(samples) > MAX_KEPT_FRAMES) this.played.shift();
  }

  closeOutput(): void {}
}

const MAX_KEPT_FRAMES = 1000;
