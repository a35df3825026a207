import { distanceM, travel } from '@convoy/core';
import { expect, test } from 'vitest';
import { AdjustableClock, SimulatedCar, SimulatedLocation } from '.';

const start = { lat: 46, lon: 8 };
const corner = travel(start, 0, 1000);
const end = travel(corner, 90, 1000);
const newCar = (options?) =>
  new SimulatedCar(
    { clock: new AdjustableClock(), location: new SimulatedLocation() },
    [start, corner, end],
    options,
  );

async function driveToEnd(car) {
  const log = [];
  while (!car.hasArrived) log.push({ fix: await car.tick(), truth: car.truePosition });
  return log;
}

test('a car cruises on the straight, brakes for the corner and stops at the end', async () => {
  const log = await driveToEnd(newCar());
  const nearCorner = log.filter(({ truth }) => distanceM(truth, corner) < 8);
  expect(Math.max(...log.map(({ fix }) => fix.speedMps))).toBeCloseTo(22);
  expect(Math.min(...nearCorner.map(({ fix }) => fix.speedMps))).toBeLessThan(7);
  expect(distanceM(log.at(-1).truth, end)).toBeLessThan(0.1);
  expect(log.at(-1).fix.speedMps).toBe(0);
});

test('noise has the size asked for, and repeats with its seed', async () => {
  const errors = async (seed) =>
    (await driveToEnd(newCar({ seed, noiseM: 5, cruiseMps: 3 }))).map(({ fix, truth }) =>
      distanceM(fix, truth),
    );
  const first = await errors(1);
  const perAxisM = Math.sqrt(first.reduce((sum, errorM) => sum + errorM ** 2, 0) / first.length / 2);
  expect(perAxisM).toBeGreaterThan(4);
  expect(perAxisM).toBeLessThan(6);
  expect(await errors(1)).toEqual(first);
  expect(await errors(2)).not.toEqual(first);
});

test('a car drives on through a tunnel with no fixes, and can take a wrong turn', async () => {
  const car = newCar();
  car.hasGps = false;
  expect(await car.tick()).toBeNull();
  expect(car.alongM).toBeGreaterThan(0);
  const deadEnd = travel(start, 270, 300);
  car.turnOnto([deadEnd]);
  await driveToEnd(car);
  expect(distanceM(car.truePosition, deadEnd)).toBeLessThan(0.1);
});

test('advancing the clock fires due timers in order, and no others', () => {
  const clock = new AdjustableClock();
  const fired = [];
  const cancels = [30, 10, 90, 20].map((seconds) => clock.after(seconds * 1000, () => fired.push(seconds)));
  cancels[3]();
  clock.advance(60_000);
  expect(fired).toEqual([10, 30]);
  cancels[2]();
});
