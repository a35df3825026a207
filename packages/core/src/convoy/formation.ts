import { SECOND_MS } from '../time';
import type { Advice } from './advice';
import { hasArrived } from './markers';
import type { RunningCar } from './road-order';
import { SplitWatch } from './splits';
import { TroubleWatch, type Way } from './troubles';

/** After a longer break, such as the watcher's own loss of signal, nothing is known to have held throughout. */
const LONGEST_BREAK_MS = 20 * SECOND_MS;

/** Watches a convoy for the leader, and reports each incident once. */
export class FormationWatch {
  private readonly splits = new SplitWatch();
  private readonly troubles = new TroubleWatch(this.splits);
  private observedAt = -Infinity;

  /** True from when it is reported until it is back on the way. */
  isOffRoute(userId: string): boolean {
    return this.troubles.isOffRoute(userId);
  }

  observe(cars: readonly RunningCar[], way: Way, now: number): Advice[] {
    const { splits, troubles } = this;
    if (now - this.observedAt > LONGEST_BREAK_MS)
      for (const watch of [splits, troubles]) watch.forgetSuspicions();
    this.observedAt = now;
    const out = cars.filter(({ position }) => !hasArrived(position, way.destination));
    const advice = troubles.observe(cars, way, now);
    for (const userId of advice.flatMap(({ userIds }) => userIds)) splits.exclude(userId);
    const onWay = out.filter(({ userId }) => !troubles.isAstray(userId));
    // Once some have arrived, the rest closing up does not make the convoy whole.
    return [
      ...advice,
      ...splits.observe(onWay, now).filter(({ kind }) => kind !== 'regrouped' || out.length === cars.length),
    ];
  }
}
