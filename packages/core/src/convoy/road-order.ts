import { SECOND_MS } from '../time';
import { MAX_AHEAD_S } from './glide';
import type { CarPosition } from './position';

export interface RunningCar {
  userId: string;
  position: CarPosition;
}

export interface PlacedCar extends RunningCar {
  /** As they stand at the moment of the newest position of all. */
  remainingM: number;
  etaS: number;
  /** To the car ahead; 0 for the first. */
  gapM: number;
  gapS: number;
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
      return { ...car, gapM: car.remainingM - ahead.remainingM, gapS: Math.max(0, car.etaS - ahead.etaS) };
    });
}
