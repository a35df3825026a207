import type { Fix } from '../fix';
import { distanceM } from '../geometry';
import { secondsBetween } from './trail';

export const MAX_SPEED_MPS = 90;
/** Speed is derived over stretches at least this long, where a few metres of noise matter little. */
const STRETCH_S = 5;

/** The highest speed that held over three readings in a row, taking their middle or their lowest. */
class SustainedSpeed {
  topMps = 0;
  private recentMps: number[] = [];

  constructor(private readonly rank: 0 | 1) {}

  add(speedMps: number): void {
    this.recentMps = [...this.recentMps.slice(-2), speedMps];
    if (this.recentMps.length < 3) return;
    this.topMps = Math.max(this.topMps, [...this.recentMps].sort((a, b) => a - b)[this.rank] ?? 0);
  }
}

/** Present and top speed, from what the device reports or else from its positions. */
export class Speedometer {
  speedMps = 0;
  private stretchStart: Fix | null = null;
  private readonly reported = new SustainedSpeed(1);
  private readonly derived = new SustainedSpeed(0);

  get topMps(): number {
    // Some devices report 0 throughout. Where they do report, Doppler speed is far better than positions.
    return (this.reported.topMps >= this.derived.topMps / 2 ? this.reported : this.derived).topMps;
  }

  restartAt(fix: Fix): void {
    this.stretchStart = fix;
  }

  add(fix: Fix): void {
    const start = this.stretchStart ?? fix;
    if (secondsBetween(start, fix) >= STRETCH_S) {
      const stretchM = distanceM(start, fix);
      this.speedMps = stretchM > (fix.accuracyM ?? 0) ? stretchM / secondsBetween(start, fix) : 0;
      this.derived.add(this.speedMps);
      this.stretchStart = fix;
    }
    if (fix.speedMps === null || fix.speedMps < 0 || fix.speedMps > MAX_SPEED_MPS) return;
    this.reported.add(fix.speedMps);
    if (fix.speedMps > 0) this.speedMps = fix.speedMps;
  }
}
