import { clamp } from '../geometry';
import { SECOND_MS } from '../time';
import { MAX_AHEAD_S } from './glide';
import type { CarPosition } from '../navigation/position';

/** A router times a farm track or a toll booth at less than walking pace, which would make a car's length a minute. */
const SLOWEST_MPS = 5;

/** A position whose distance and time left can be compared with the other cars'. */
export interface AlignedPosition extends CarPosition {
  /** It is off the shared road. */
  isAside?: true;
}

export interface RunningCar {
  userId: string;
  position: AlignedPosition;
}

/** As it stands at the moment of the newest position of all. */
interface Place {
  remainingM: number;
  etaS: number;
}

export interface PlacedCar extends RunningCar, Place {
  /** To the car ahead; 0 for the first. */
  gapM: number;
  gapS: number;
}

export function secondsBetween(ahead: Place, behind: Place): number {
  return clamp(behind.etaS - ahead.etaS, 0, (behind.remainingM - ahead.remainingM) / SLOWEST_MPS);
}

/** Front to back. Positions differ in age, so each car is carried on as far as its marker glides. */
export function roadOrder(cars: readonly RunningCar[]): PlacedCar[] {
  const latestTs = Math.max(...cars.map(({ position }) => position.ts));
  return cars
    .flatMap(({ userId, position }) => {
      const { remainingM, etaS, speedMps, ts } = position;
      if (remainingM === null || etaS === null) return [];
      const movedM = (speedMps ?? 0) * Math.min(MAX_AHEAD_S, (latestTs - ts) / SECOND_MS);
      const shareLeft = remainingM > movedM ? 1 - movedM / remainingM : 0;
      return [{ userId, position, remainingM: remainingM * shareLeft, etaS: etaS * shareLeft }];
    })
    .sort((a, b) => a.remainingM - b.remainingM)
    .map((car, index, order) => {
      const ahead = order[index - 1] ?? car;
      return { ...car, gapM: car.remainingM - ahead.remainingM, gapS: secondsBetween(ahead, car) };
    });
}
