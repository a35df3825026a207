import { distanceM, type LatLon } from '../geometry';
import { MINUTE_MS } from '../time';
import { SIGNAL_LOST_AFTER_MS } from './markers';
import { type CarPosition, isOverdue } from '../navigation/position';
import type { RunningCar } from './road-order';

const SAME_PLACE_M = 500;
/** A car may take this much longer through a dead zone than the slowest before it. */
const SLOWER_BY = 1.5;
/** How long cars that fell silent together are given while none has come out. */
const UNMEASURED_MS = 5 * MINUTE_MS;
const MAX_SILENCES = 200;

/** Learns where a tunnel or a valley silences every car, so that those are not reported one by one. */
export class DeadZones {
  private lastPositions = new Map<string, CarPosition>();
  private silences: { from: LatLon; durationMs: number }[] = [];

  /** A car that was missing from the last call had paused, or the watcher had no signal, which says nothing of the road. */
  observe(cars: readonly RunningCar[]): void {
    const before = this.lastPositions;
    this.lastPositions = new Map();
    for (const { userId, position } of cars) {
      const from = before.get(userId) ?? position;
      const durationMs = position.ts - from.ts;
      const drivenM = (from.remainingM ?? 0) - (position.remainingM ?? 0);
      // A phone that got no further in that time was indoors, which says nothing of the road.
      if (durationMs > SIGNAL_LOST_AFTER_MS && drivenM > SAME_PLACE_M / 2)
        this.silences = [...this.silences, { from, durationMs }].slice(-MAX_SILENCES);
      this.lastPositions.set(userId, position);
    }
  }

  explains(lastHeard: CarPosition, others: readonly CarPosition[], now: number): boolean {
    const isHere = (point: LatLon): boolean => distanceM(point, lastHeard) <= SAME_PLACE_M;
    const durationsMs = this.silences.filter(({ from }) => isHere(from)).map(({ durationMs }) => durationMs);
    const silentMs = now - lastHeard.ts;
    if (durationsMs.length > 0) return silentMs <= SLOWER_BY * Math.max(...durationsMs);
    return (
      silentMs <= UNMEASURED_MS &&
      others.some((other) => !other.isStopped && isOverdue(other, now) && isHere(other))
    );
  }
}
