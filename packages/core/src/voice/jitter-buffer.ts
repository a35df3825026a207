import { clamp } from '../geometry';
import { SECOND_MS } from '../time';
import { VOICE_FRAME_MS } from './adpcm';

const FRAME_S = VOICE_FRAME_MS / SECOND_MS;
/** The wait before the first frame of a phrase, which grows when frames come too late for it. */
const LEAST_WAIT_S = 0.03;
const MOST_WAIT_S = 0.2;
const MAX_QUEUED_S = 0.35;
/** A frame that took this much longer than the quickest is old news. */
const LATE_MS = 600;
/** If frames stay late for this long, it is the speaker's clock or the network that has changed. */
const RELEARN_MS = 2 * SECOND_MS;

/** Decides when each of one speaker's frames is played, and drops those that are too old. */
export class JitterBuffer {
  private quickestMs = Infinity;
  private lateSince = Infinity;
  private nextAtS = 0;
  private waitS = LEAST_WAIT_S;
  private lastSeq = NaN;

  /** `transitMs` is the listener's clock less the speaker's. Gives a time on the output's clock, or null to drop. */
  schedule(seq: number, transitMs: number, now: number, outputS: number): number | null {
    if (transitMs < this.quickestMs || now - this.lateSince > RELEARN_MS) this.quickestMs = transitMs;
    const isLate = transitMs - this.quickestMs > LATE_MS;
    this.lateSince = isLate ? Math.min(this.lateSince, now) : Infinity;
    const isSamePhrase = seq === (this.lastSeq + 1) % 0x10000;
    this.lastSeq = seq;
    // More than can ever be queued: the output was closed, as music mode does, and its clock has started again.
    if (this.nextAtS - outputS > MAX_QUEUED_S + 2 * FRAME_S) this.nextAtS = -Infinity;
    if (isLate || this.nextAtS - outputS > MAX_QUEUED_S) return null;
    if (this.nextAtS < outputS) {
      this.waitS = clamp(
        isSamePhrase ? this.waitS + FRAME_S / 2 : this.waitS * 0.8,
        LEAST_WAIT_S,
        MOST_WAIT_S,
      );
      this.nextAtS = outputS + this.waitS;
    }
    const atS = this.nextAtS;
    this.nextAtS += FRAME_S;
    return atS;
  }
}
