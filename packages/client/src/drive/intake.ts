import { type Fix, HOUR_MS, SECOND_MS } from '@convoy/core';

/** A receiver that is running gives fixes closer together than this. */
const RUNNING_MS = 10 * SECOND_MS;

/** Decides which of the fixes that a device hands over belong to a recording. */
export class Intake {
  private readonly times: Set<number>;
  private previousTs = -Infinity;

  constructor(
    private readonly startedAt: number,
    recorded: readonly Fix[],
  ) {
    this.times = new Set(recorded.map(({ ts }) => ts));
  }

  /** `fixes` are in time order. */
  admit(fixes: readonly Fix[], now: number): Fix[] {
    const unseen = fixes.filter(({ ts }) => ts < now + HOUR_MS && !this.times.has(ts) && this.times.add(ts));
    return unseen.filter(({ ts }, index) => {
      const nearestMs = Math.min(Math.abs(ts - this.previousTs), (unseen[index + 1]?.ts ?? Infinity) - ts);
      this.previousTs = ts;
      // A lone fix from before Start is the last known place. A run of them means that the phone's clock is fast.
      return ts > this.startedAt - (nearestMs <= RUNNING_MS ? HOUR_MS : RUNNING_MS);
    });
  }
}
