import { distanceM, type LatLon } from '../geometry';
import { OFF_ROUTE_M } from '../navigation/navigator';
import { cheapest, type RouteLine } from '../navigation/route-line';
import { SECOND_MS } from '../time';
import { arrivalTimeOf, ARRIVED_WITHIN_M, hasArrived, SIGNAL_LOST_AFTER_MS } from './markers';
import { type CarPosition, STOPPED_BELOW_MPS, STOPPED_INTERVAL_MS } from './position';

/** A gap of a minute is a split; one of half that has closed. Cars four seconds apart never come near either. */
const SPLIT_S = 60;
const CLOSED_S = 30;
const HELD_MS = 30 * SECOND_MS;
const OFF_ROUTE_HELD_MS = 15 * SECOND_MS;
/** Cars stopped this close together are in a queue. */
const QUEUE_M = 150;
const AT_STOP_WITHIN_M = 300;

export interface RunningCar {
  userId: string;
  position: CarPosition;
}

export interface PlacedCar extends RunningCar {
  /** To the car ahead; 0 for the first. */
  gapM: number;
  gapS: number;
}

/**
 * Front to back. Cars are compared by arrival time, which unlike distance holds still while a car is in a tunnel
 * and its last position ages.
 */
export function roadOrder(cars: readonly RunningCar[]): PlacedCar[] {
  const latestTs = Math.max(...cars.map(({ position }) => position.ts));
  // A standing car reports seldom, and has come no nearer since it did.
  const stoodMs = ({ ts, speedMps }: CarPosition): number =>
    speedMps !== null && speedMps < STOPPED_BELOW_MPS ? Math.min(latestTs - ts, STOPPED_INTERVAL_MS) : 0;
  const arrivalOf = ({ position }: RunningCar): number => (arrivalTimeOf(position) ?? 0) + stoodMs(position);
  return cars
    .filter(({ position }) => position.etaS !== null)
    .sort((a, b) => arrivalOf(a) - arrivalOf(b))
    .map((car, index, order) => {
      const ahead = order[index - 1] ?? car;
      const gapM = Math.max(0, (car.position.remainingM ?? 0) - (ahead.position.remainingM ?? 0));
      return { ...car, gapM, gapS: (arrivalOf(car) - arrivalOf(ahead)) / SECOND_MS };
    });
}

type Trouble = 'off-route' | 'stopped' | 'silent';

export type Advice =
  | { kind: 'split'; aheadId: string; carCount: number; gapS: number }
  | { kind: 'regrouped' }
  | { kind: Trouble; userId: string };

/** Watches a convoy for the leader, and reports each incident once. */
export class FormationWatch {
  private line: RouteLine | null = null;
  private readonly wasOnLine = new Set<string>();
  /** Those driving with the group. A late joiner, or a car already reported, makes no split until it is back. */
  private readonly inFormation = new Set<string>();
  private readonly troubles = new Map<string, { kind: Trouble; since: number; isTold: boolean }>();
  private splits: { behindIds: string[]; since: number; isTold: boolean }[] = [];

  /** `line` is the route that the cars are meant to be on. */
  observe(cars: readonly RunningCar[], line: RouteLine | null, destination: LatLon, now: number): Advice[] {
    if (line !== this.line) this.wasOnLine.clear();
    this.line = line;
    const out = cars.filter(({ position }) => !hasArrived(position, destination));
    const advice = out.flatMap((car) => this.observeCar(car, out, now));
    return [
      ...advice,
      ...this.observeGaps(
        out.filter(({ userId }) => !this.troubles.get(userId)?.isTold),
        out.length === cars.length,
        now,
      ),
    ];
  }

  private observeCar(car: RunningCar, cars: readonly RunningCar[], now: number): Advice[] {
    const { userId } = car;
    const kind = this.troubleOf(car, cars, now);
    const known = this.troubles.get(userId);
    if (!kind) this.troubles.delete(userId);
    // Whatever else befalls a car that was reported is part of the same incident.
    if (!kind || known?.isTold) return [];
    const trouble = known?.kind === kind ? known : { kind, since: now, isTold: false };
    this.troubles.set(userId, trouble);
    trouble.isTold = now - trouble.since >= (kind === 'off-route' ? OFF_ROUTE_HELD_MS : HELD_MS);
    if (!trouble.isTold) return [];
    this.inFormation.delete(userId);
    return [{ kind, userId }];
  }

  private troubleOf(
    { userId, position }: RunningCar,
    cars: readonly RunningCar[],
    now: number,
  ): Trouble | null {
    const isFresh = (car: CarPosition): boolean => now - car.ts <= SIGNAL_LOST_AFTER_MS;
    const others = cars
      .filter((car) => car.userId !== userId)
      .map((car) => car.position)
      .filter(isFresh);
    const restDriveOn = others.some(
      (other) => !other.isStopped && (other.speedMps ?? 0) >= STOPPED_BELOW_MPS,
    );
    const isKnown = this.inFormation.has(userId) || this.troubles.has(userId);
    if (!isFresh(position)) return restDriveOn && isKnown ? 'silent' : null;
    if (this.line?.route.kind === 'road') {
      if (this.line.matchesNear(position, OFF_ROUTE_M).length > 0) this.wasOnLine.add(userId);
      else if (this.wasOnLine.has(userId)) return 'off-route';
    }
    const isQueueing = others.some(
      (other) => (other.speedMps ?? 0) < STOPPED_BELOW_MPS && distanceM(other, position) <= QUEUE_M,
    );
    return position.isStopped && restDriveOn && !isQueueing && isKnown ? 'stopped' : null;
  }

  private observeGaps(cars: readonly RunningCar[], isEveryoneOut: boolean, now: number): Advice[] {
    this.admitStragglers(roadOrder(cars));
    const order = roadOrder(cars.filter(({ userId }) => this.inFormation.has(userId)));
    const advice: Advice[] = [];
    const before = this.splits;
    this.splits = [];
    order.forEach(({ gapS }, index) => {
      const [ahead, behind] = [order[index - 1], order.slice(index)];

      const behindIds = behind.map(({ userId }) => userId);
      // Overtaking changes who leads the group behind, so a split is known by any of its first few cars. But once most
      // of that group has caught up, a gap to the rest is another matter.
      const known = before.find(
        (split) =>
          !this.splits.includes(split) &&
          split.behindIds.slice(0, 3).includes(behindIds[0] ?? '') &&
          2 * behind.length > order.filter(({ userId }) => split.behindIds.includes(userId)).length,
      );
      if (!ahead || gapS < (known?.isTold ? CLOSED_S : SPLIT_S)) return;
      const split = Object.assign(known ?? { since: now, isTold: false }, { behindIds });
      this.splits.push(split);
      if (split.isTold || now - split.since < HELD_MS) return;
      split.isTold = true;
      advice.push({ kind: 'split', aheadId: ahead.userId, carCount: behind.length, gapS });
    });
    // A gap also vanishes when the cars in front arrive, and that is no regrouping.
    const hasClosed = before.some(({ isTold }) => isTold) && !this.splits.some(({ isTold }) => isTold);
    return hasClosed && isEveryoneOut ? [...advice, { kind: 'regrouped' }] : advice;
  }

  private admitStragglers(order: PlacedCar[]): void {
    const groups: string[][] = [];
    for (const { userId, gapS } of order) {
      if (gapS >= CLOSED_S || !groups[groups.length - 1]?.push(userId)) groups.push([userId]);
    }
    const joined = groups.filter((group) => group.some((userId) => this.inFormation.has(userId)));
    const largest = cheapest(groups, (group) => -group.length) ?? [];
    for (const userId of joined.length > 0 ? joined.flat() : largest) this.inFormation.add(userId);
  }
}

/** It states what happened and where to wait. It never tells anyone to hurry. */
export function describeAdvice(advice: Advice, nameOf: (userId: string) => string): string {
  switch (advice.kind) {
    case 'split': {
      const minutes = Math.round(advice.gapS / 60);
      const cars = `${advice.carCount} ${advice.carCount === 1 ? 'car' : 'cars'}`;
      return `Split behind ${nameOf(advice.aheadId)}: ${cars}, ${minutes} ${minutes === 1 ? 'minute' : 'minutes'} back. Wait at the next stop.`;
    }
    case 'regrouped':
      return 'The split has closed.';
    case 'off-route':
      return `${nameOf(advice.userId)} has left the route.`;
    case 'stopped':
      return `${nameOf(advice.userId)} has stopped.`;
    case 'silent':
      return `Nothing heard from ${nameOf(advice.userId)} for over a minute.`;
  }
}

/** A stop, or the finish, by how far and how long it is from there to the end. */
export interface Checkpoint {
  name: string;
  remainingM: number;
  remainingS: number;
}

export interface RollCall {
  checkpoint: Checkpoint;
  hereCount: number;
  /** With when each is due; null for a car with no position. */
  missing: { userId: string; dueAt: number | null }[];
}

export function callRoll(
  checkpoint: Checkpoint,
  cars: readonly { userId: string; position: CarPosition | null }[],
): RollCall {
  const withinM = checkpoint.remainingM === 0 ? ARRIVED_WITHIN_M : AT_STOP_WITHIN_M;
  const missing = cars
    .filter(({ position }) => (position?.remainingM ?? Infinity) > checkpoint.remainingM + withinM)
    .map(({ userId, position }) => {
      const arrivalAt = position && arrivalTimeOf(position);
      return { userId, dueAt: arrivalAt === null ? null : arrivalAt - checkpoint.remainingS * SECOND_MS };
    });
  return { checkpoint, hereCount: cars.length - missing.length, missing };
}

/** The checkpoint that a car is standing at or passing. */
export function checkpointAt(checkpoints: readonly Checkpoint[], remainingM: number): Checkpoint | null {
  return checkpoints.find((each) => Math.abs(remainingM - each.remainingM) <= AT_STOP_WITHIN_M) ?? null;
}
