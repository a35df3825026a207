import type { Fix } from '../fix';
import { distanceM } from '../geometry';
import { secondsBetween } from './track';
import { noiseBetweenM } from './trail';

export const MAX_SPEED_MPS = 90;
/** Speed is derived over stretches this long, where a few metres of noise matter little. */
const STRETCH_S = 5;
/** A stretch can be this short once it is well clear of the noise. */
const CLEAR_STRETCH_S = 3;
const CONFIRMING_SHARE = 0.9;

/** The highest speed that held over three readings in a row, taking their middle or their lowest. */
class SustainedSpeed {
  /** Each is higher than the one before. */
  private readonly records: { ts: number; speedMps: number }[] = [];
  private recentMps: number[] = [];

  constructor(private readonly rank: 0 | 1) {}

  get topMps(): number {
    return this.records.at(-1)?.speedMps ?? 0;
  }

  add(ts: number, readingMps: number): void {
    this.recentMps = [...this.recentMps.slice(-2), readingMps];
    if (this.recentMps.length < 3) return;
    const speedMps = [...this.recentMps].sort((a, b) => a - b)[this.rank] ?? 0;
    if (speedMps > this.topMps) this.records.push({ ts, speedMps });
  }

  forgetSince(ts: number): void {
    while ((this.records.at(-1)?.ts ?? ts) > ts) this.records.pop();
    this.recentMps = [];
  }
}

/** Present and top speed, from what the device reports or else from its positions. */
export class Speedometer {
  speedMps = 0;
  private stretchStart: Fix | null = null;
  private topReportedInStretchMps = 0;
  private readonly reported = new SustainedSpeed(1);
  private readonly derived = new SustainedSpeed(0);
  /** Derived, but no faster than the device said wherever it said anything. */
  private readonly filledIn = new SustainedSpeed(0);

  get topMps(): number {
    // Where a device does report, Doppler speed is far better than positions. It may have been silent at the fastest.
    const [reportedMps, derivedMps] = [this.reported.topMps, this.derived.topMps];
    return reportedMps >= derivedMps / 2 ? Math.max(reportedMps, this.filledIn.topMps) : derivedMps;
  }

  restartAt(fix: Fix): void {
    this.stretchStart = fix;
  }

  forgetSince(ts: number): void {
    for (const speed of [this.reported, this.derived, this.filledIn]) speed.forgetSince(ts);
  }

  add(last: Fix, fix: Fix): void {
    const start = this.stretchStart ?? fix;
    const { ts, speedMps } = fix;
    const stretchM = distanceM(start, fix);
    const isClear = stretchM >= 2 * noiseBetweenM(start, fix);
    if (secondsBetween(start, fix) >= (isClear ? CLEAR_STRETCH_S : STRETCH_S)) {
      this.speedMps = stretchM > (fix.accuracyM ?? 0) ? stretchM / secondsBetween(start, fix) : 0;
      this.derived.add(ts, this.speedMps);
      this.filledIn.add(ts, Math.min(this.speedMps, this.topReportedInStretchMps || Infinity));
      this.stretchStart = fix;
      this.topReportedInStretchMps = 0;
    }
    // Android gives 0 for a speed that it does not know, so a 0 neither counts nor interrupts.
    if (!speedMps || speedMps < 0 || speedMps > MAX_SPEED_MPS) return this.confirm(last, fix);
    this.reported.add(ts, speedMps);
    this.topReportedInStretchMps = Math.max(this.topReportedInStretchMps, speedMps);
    this.speedMps = speedMps;
  }

  /** Where no reading follows one, the step after it can show that its speed held. */
  private confirm(last: Fix, fix: Fix): void {
    const [readingMps, stepMps] = [last.speedMps ?? 0, distanceM(last, fix) / secondsBetween(last, fix)];
    if (readingMps > 0 && stepMps >= CONFIRMING_SHARE * readingMps)
      this.reported.add(fix.ts, Math.min(readingMps, stepMps));
  }
}
