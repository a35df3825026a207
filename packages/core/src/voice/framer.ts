import { VOICE_FRAME_SAMPLES, VOICE_RATE_HZ } from './adpcm';

/** Turns a microphone's buffers, of any rate and length, into frames at the voice rate. */
export class Framer {
  private frame = new Float32Array(VOICE_FRAME_SAMPLES);
  private filled = 0;
  private sum = 0;
  private weight = 0;

  /** Each output sample is the average of the input that it spans, which also filters out what would alias. */
  push(samples: Float32Array, rateHz: number): Float32Array[] {
    const frames: Float32Array[] = [];
    for (const sample of samples) {
      for (let left = VOICE_RATE_HZ / rateHz; left > 0;) {
        const taken = Math.min(left, 1 - this.weight);
        this.sum += sample * taken;
        this.weight += taken;
        left -= taken;
        if (this.weight < 1) break;
        this.frame[this.filled++] = this.sum;
        this.sum = this.weight = 0;
        if (this.filled < VOICE_FRAME_SAMPLES) continue;
        frames.push(this.frame);
        this.frame = new Float32Array(VOICE_FRAME_SAMPLES);
        this.filled = 0;
      }
    }
    return frames;
  }
}
