const SILENCE_DB = -100;
/** Speech stands this far above the cabin's noise, and is never quieter than the second figure. */
const ABOVE_NOISE_DB = 9;
const QUIETEST_SPEECH_DB = -48;
/** Speech has gaps within any 1.5 s, so the quietest frame in that time is the noise. */
const NOISE_FRAMES = 25;
/** Stays open through the pauses between words. */
const HANGOVER_FRAMES = 8;
/** Cuts the engine and tyre rumble below about 300 Hz from the measurement. */
const HIGH_PASS = 0.89;

/** A frame's loudness in the band of speech, in dB below full scale. */
export function levelDbOf(frame: Float32Array): number {
  let [energy, filtered, previous] = [0, 0, frame[0] ?? 0];
  for (const sample of frame) {
    filtered = HIGH_PASS * (filtered + sample - previous);
    previous = sample;
    energy += filtered * filtered;
  }
  return Math.max(SILENCE_DB, 10 * Math.log10(energy / frame.length));
}

/** Passes speech and holds back steady noise, however loud. */
export class VoiceGate {
  private readonly recentDb: number[] = [];
  private openFrames = 0;
  private preRoll: Float32Array[] = [];

  /** The frames to send now. On opening, the frame before comes too, so that the first syllable is whole. */
  push(frame: Float32Array): Float32Array[] {
    const levelDb = levelDbOf(frame);
    if (this.recentDb.push(levelDb) > NOISE_FRAMES) this.recentDb.shift();
    const isSpeech = levelDb > Math.max(QUIETEST_SPEECH_DB, Math.min(...this.recentDb) + ABOVE_NOISE_DB);
    this.openFrames = isSpeech ? HANGOVER_FRAMES : Math.max(0, this.openFrames - 1);
    const frames = this.openFrames > 0 ? [...this.preRoll, frame] : [];
    this.preRoll = this.openFrames > 0 ? [] : [frame];
    return frames;
  }
}
