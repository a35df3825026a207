import type { Car } from './car';
import { metresBetween } from './road';
import type { Script, Stop, World } from './world';

const PATIENCE_S = 100;
const REST_S = 30;

/** From when the first car parks at a stop until all that are coming have rested there, or patience runs out. */
export function* gatherAt(world: World, stop: Stop, isComing: (car: Car) => boolean): Script {
  const isParked = ({ speedMps, moments }: Car): boolean =>
    speedMps === 0 && metresBetween(moments.at(-1) ?? stop, stop) < 280;
  const expected = (): Car[] => world.aboard.filter((car) => isComing(car) && car.roadM <= stop.roadM + 1);
  yield () => expected().length === 0 || expected().some(isParked);
  const untilS = world.second + PATIENCE_S;
  yield () => world.second >= untilS || expected().every(isParked);
  yield REST_S;
  world.note(`the cars leave ${stop.name}`);
}
