import type { Car, Moment } from '../car';
import { metresBetween } from '../road';
import type { Stop, World } from '../world';

/** Whatever is shown or spoken must have been true at some moment in this many seconds before. */
export const WINDOW_S = 20;
/** The documented distances, plus what GPS error and one report's delay can add. */
const AT_STOP_M = { planned: 380, called: 380, finish: 580 };

/** Questions about what really happened, answered from the cars' own record and nothing of the product's. */
export class Truth {
  private readonly carsById: Map<string, Car>;

  constructor(readonly world: World) {
    this.carsById = new Map(world.cars.map((car) => [car.account.id, car]));
  }

  car(userId: string): Car {
    const car = this.carsById.get(userId);
    if (!car) throw new Error('A phone named someone who is not on this run');
    return car;
  }

  stop(name: string): Stop | undefined {
    return this.world.stops.find((stop) => stop.name === name);
  }

  at({ moments }: Car, second: number): Moment {
    return moments[Math.max(0, Math.min(second, moments.length - 1))] as Moment;
  }

  secondOf(epochMs: number): number {
    return Math.round((epochMs - this.world.startedAtMs) / 1000);
  }

  leaderAt(second: number): Car {
    return this.world.leaders[Math.max(0, second)] ?? this.world.leader;
  }

  sweepAt(second: number): Car | null {
    return this.world.sweeps[Math.max(0, Math.min(second, this.world.sweeps.length - 1))] ?? null;
  }

  ever(fromS: number, toS: number, holds: (second: number) => boolean): boolean {
    for (let second = toS; second >= fromS; second--) if (holds(second)) return true;
    return false;
  }

  always(fromS: number, toS: number, holds: (second: number) => boolean): boolean {
    return !this.ever(fromS, toS, (second) => !holds(second));
  }

  /** A second's record is made before what drivers do in it, so the next one counts too. */
  lately(second: number, holds: (second: number) => boolean): boolean {
    return this.ever(second - WINDOW_S, second + 1, holds);
  }

  isSharing(car: Car, second: number): boolean {
    const { isAboard, isPaused } = this.at(car, second);
    return isAboard && !isPaused && second >= this.world.startS && second <= this.world.endS;
  }

  /** Its position could reach the server. */
  isHeard(car: Car, second: number): boolean {
    const { isLinked, hasFix } = this.at(car, second);
    return isLinked && hasFix && this.isSharing(car, second);
  }

  reaches(car: Car, listener: Car, second: number): boolean {
    return this.isHeard(car, second) && this.at(listener, second).isLinked;
  }

  /** By the router's time, which is what a gap is given in. Nobody drives slower than 5 m/s for long. */
  gapS(ahead: Car, behind: Car, second: number): number {
    const [front, back] = [this.at(ahead, second), this.at(behind, second)];
    const [byRouterS, byLengthS] = [front.roadS - back.roadS, (front.roadM - back.roadM) / 5];
    return byRouterS > 0 ? Math.min(byRouterS, byLengthS) : Math.max(byRouterS, byLengthS);
  }

  inRoadOrder(cars: Car[], second: number): Car[] {
    return [...cars].sort((a, b) => this.at(b, second).roadM - this.at(a, second).roadM);
  }

  widestGapS(cars: Car[], second: number): number {
    const order = this.inRoadOrder(cars, second);
    return Math.max(0, ...order.map((car, index) => this.gapS(order[index - 1] ?? car, car, second)));
  }

  /** It has halted near the stop, and has not been away since. */
  isAt(stop: Stop, car: Car, second: number): boolean {
    for (let earlier = second; earlier >= 0; earlier--) {
      const moment = this.at(car, earlier);
      if (metresBetween(moment, stop) > AT_STOP_M[stop.kind]) return false;
      if (moment.speedMps === 0) return true;
    }
    return false;
  }

  /** So plainly there that nobody would call it missing. */
  isParkedAt(stop: Stop, car: Car, second: number): boolean {
    const moment = this.at(car, second);
    return (
      moment.speedMps === 0 && metresBetween(moment, stop) < 250 && Math.abs(moment.roadM - stop.roadM) < 250
    );
  }

  describe(car: Car, second: number): string {
    const { roadM, sideM, speedMps, isLinked, isPaused } = this.at(car, second);
    const more = [sideM > 0 && `${Math.round(sideM)} m aside`, !isLinked && 'unlinked', isPaused && 'paused'];
    return `${car.name} (${[`${Math.round(roadM)} m`, `${Math.round(speedMps)} m/s`, ...more].filter(Boolean).join(', ')})`;
  }
}
