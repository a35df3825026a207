import type { Car } from '../car';
import { metresBetween } from '../road';
import type { Truth } from './truth';

const TOLERANCE = 0.03;
/** A drive shorter than 200 m or 60 s is discarded, so one near that may or may not be saved. */
const SURELY_KEPT = { lengthM: 300, durationS: 90 };

/** Where the phone had no fixes, the least is the straight way and the most is the road. */
function drivenBy(car: Car, truth: Truth): { leastM: number; mostM: number; durationS: number } {
  const driven = { leastM: 0, mostM: 0, durationS: 0 };
  let lastFix = truth.at(car, 0);
  for (const [second, moment] of car.moments.entries()) {
    if (!moment.isAboard) continue;
    driven.mostM += moment.speedMps;
    if (!moment.hasFix || second > truth.world.endS) continue;
    if (!car.lostSeconds.has(second)) driven.leastM += metresBetween(lastFix, moment);
    if (moment.speedMps > 0) driven.durationS++;
    lastFix = moment;
  }
  return driven;
}

/** Every drive was saved once, and is as long as the way for which its phone had fixes. */
export async function checkDrives(truth: Truth): Promise<void> {
  const { world } = truth;
  for (const car of world.cars) {
    const { items } = await car.account.api.drives.list({ limit: 3 });
    const saved = items.filter(({ endedAt }) => Date.parse(endedAt) >= world.startedAtMs);
    const { leastM, mostM, durationS } = drivenBy(car, truth);
    const mayBeDiscarded = leastM < SURELY_KEPT.lengthM || durationS < SURELY_KEPT.durationS;
    const isRight = saved.every(
      ({ convoyId, distanceM }) =>
        convoyId === world.convoyId &&
        distanceM >= (1 - TOLERANCE) * leastM &&
        distanceM <= (1 + TOLERANCE) * mostM,
    );
    world.check(
      isRight && (saved.length === 1 || (saved.length === 0 && mayBeDiscarded)),
      () =>
        `${car.name} drove ${Math.round(leastM)} to ${Math.round(mostM)} m, and saved [${saved.map(({ distanceM, convoyId }) => `${distanceM} m${convoyId ? '' : ' alone'}`).join(', ')}]`,
    );
  }
}
