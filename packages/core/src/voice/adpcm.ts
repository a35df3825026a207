import { clamp } from '../geometry';

export const VOICE_RATE_HZ = 16_000;
export const VOICE_FRAME_MS = 60;
export const VOICE_FRAME_SAMPLES = (VOICE_RATE_HZ * VOICE_FRAME_MS) / 1000;

// The two tables of the IMA ADPCM standard.
// prettier-ignore
const STEP_SIZES = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45, 50, 55, 60, 66, 73, 80, 88, 97, 107, 118,
  130, 143, 157, 173, 190, 209, 230, 253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963, 1060,
  1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327, 3660, 4026, 4428, 4871, 5358, 5894, 6484, 7132,
  7845, 8630, 9493, 10442, 11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794, 32767,
];
const INDEX_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const FULL_SCALE = 32_767;
const STATE_BYTES = 3;

export const ADPCM_BLOCK_BYTES = STATE_BYTES + VOICE_FRAME_SAMPLES / 2;

/** IMA ADPCM, four bits a sample. Each block starts with the coder's state, so that it decodes alone. */
export class Adpcm {
  private predicted = 0;
  private stepIndex = 0;

  encode(samples: Float32Array, block: Uint8Array): void {
    block.set([this.predicted >> 8, this.predicted, this.stepIndex]);
    const encodeOne = (sample = 0): number => {
      const error = clamp(sample, -1, 1) * FULL_SCALE - this.predicted;
      const code =
        Math.min(7, Math.floor((4 * Math.abs(error)) / (STEP_SIZES[this.stepIndex] ?? 1))) |
        (error < 0 ? 8 : 0);
      this.advance(code);
      return code;
    };
    for (let index = 0; index < VOICE_FRAME_SAMPLES; index += 2)
      block[STATE_BYTES + index / 2] = encodeOne(samples[index]) | (encodeOne(samples[index + 1]) << 4);
  }

  decode(block: Uint8Array): Float32Array<ArrayBuffer> {
    const [high = 0, low = 0, stepIndex = 0] = block;
    this.predicted = ((high << 24) >> 16) | low;
    this.stepIndex = Math.min(stepIndex, STEP_SIZES.length - 1);
    return Float32Array.from({ length: VOICE_FRAME_SAMPLES }, (_, index) => {
      this.advance(((block[STATE_BYTES + (index >> 1)] ?? 0) >> (4 * (index & 1))) & 15);
      return this.predicted / FULL_SCALE;
    });
  }

  private advance(code: number): void {
    const change = ((2 * (code & 7) + 1) * (STEP_SIZES[this.stepIndex] ?? 0)) >> 3;
    this.predicted = clamp(this.predicted + (code & 8 ? -change : change), -FULL_SCALE, FULL_SCALE);
    this.stepIndex = clamp(this.stepIndex + (INDEX_CHANGES[code & 7] ?? 0), 0, STEP_SIZES.length - 1);
  }
}
