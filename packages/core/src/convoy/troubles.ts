import { distanceM, type LatLon } from '../geometry';
import { disagreement, OFF_ROUTE_M } from '../navigation/navigator';
import type { RouteLine } from '../navigation/route-line';
import { MINUTE_MS, SECOND_MS } from '../time';
import { type CarAdvice, type Trouble, TROUBLES } from './advice';
import { DeadZones } from './dead-zones';
import { hasArrived, isFresh, isOld } from './markers';
import { type CarPosition, isDriving, isOverdue } from '../navigation/position';
import type { RunningCar } from './road-order';
import { AT_STOP_WITHIN_M } from './roll-call';
import type { SplitWatch } from './splits';

const HELD_MS: Record<Trouble, number> = {
  'off-route': 15 * SECOND_MS,
  stopped: 30 * SECOND_MS,
  silent: 30 * SECOND_MS,
};
/** A car that is catching up alone meets red lights with no queue of its own convoy to show for it. */
const STOPPED_APART_HELD_MS = 2 * MINUTE_MS;
/** Cars follow each other into trouble, so a report waits up to this long to name them together. */
const GATHERED_WITHIN_MS = 40 * SECOND_MS;
const OVER_AFTER_MS = 15 * SECOND_MS;
/** Cars stopped this close together are in a queue. */
export const QUEUE_M = 150;
/** A car that stands this far short of cars that are waiting is not waiting with them. */
const LEFT_BEHIND_M = 1000;
const FOLLOWING_WITHIN_M = 25;
const TRAIL_STEP_M = 40;
const MAX_TRAIL_POINTS = 500;

/** Where the cars are meant to be. */
export interface Way {
  /** The shared route, then any other that is also right, such as one by way of a fuel stop. */
  lines: RouteLine[];
  stops: LatLon[];
  destination: LatLon;
  /** Whoever follows the leader is on the way, wherever that goes. */
  leaderId: string | null;
}

/** Stricter than being on the way, since a car on the hairpin below a route has not joined it, and so cannot leave it. */
function isFollowing(position: CarPosition, line: RouteLine | undefined): boolean {
  return (
    line?.matchesNear(position, FOLLOWING_WITHIN_M).some((match) => disagreement(position, match) < 0.25) ??
    false
  );
}

function mostDriveOn(cars: readonly CarPosition[]): boolean {
  return cars.length > 0 && 2 * cars.filter(isDriving).length >= cars.length;
}

/** Finds cars that leave the route, or stay stopped or silent while the rest drive on. */
export class TroubleWatch {
  private line: RouteLine | undefined;
  private readonly wasOnWay = new Set<string>();
  /** Such a car can stop or fall silent. One that was standing from the first has been told of before a restart. */
  private readonly wasDrivingOnWay = new Set<string>();
  private readonly foundOnWay = new WeakSet<CarPosition>();
  private leaderTrail: LatLon[] = [];
  private readonly offRouteIds = new Set<string>();
  /** In a car park or a side street there, from which the way on may be long. */
  private readonly besideStopIds = new Set<string>();
  private readonly deadZones = new DeadZones();
  private readonly suspected = new Map<string, { kind: Trouble; since: number }>();
  /** Since when each has been seen to be well, or Infinity. Whatever else befalls it meanwhile is the same incident. */
  private readonly reported = new Map<string, number>();

  constructor(private readonly formation: Pick<SplitWatch, 'includes' | 'hasIncluded'>) {}

  /** Such a car's gap to the others says nothing about a split. */
  isAstray(userId: string): boolean {
    return (
      this.reported.has(userId) ||
      this.besideStopIds.has(userId) ||
      this.suspected.get(userId)?.kind === 'off-route'
    );
  }

  isOffRoute(userId: string): boolean {
    return this.offRouteIds.has(userId) && this.reported.has(userId);
  }

  forgetSuspicions(): void {
    this.suspected.clear();
    for (const userId of this.reported.keys()) this.reported.set(userId, Infinity);
    this.deadZones.observe([]);
  }

  observe(cars: readonly RunningCar[], way: Way, now: number): CarAdvice[] {
    if (way.lines[0] !== this.line) this.wasOnWay.clear();
    this.line = way.lines[0];
    this.deadZones.observe(cars);
    this.traceLeader(cars.find(({ userId }) => userId === way.leaderId)?.position);
    const before = new Map(this.suspected);
    this.suspected.clear();
    this.offRouteIds.clear();
    this.besideStopIds.clear();
    for (const car of cars.filter(({ position }) => !hasArrived(position, way.destination))) {
      const { userId, position } = car;
      const kind = this.troubleOf(car, cars, way, now);
      if (kind === 'off-route') this.offRouteIds.add(userId);
      const [earlier, wellSince] = [before.get(userId), this.reported.get(userId)];
      if (wellSince === undefined) {
        const isWatched =
          this.formation.hasIncluded(userId) || (kind !== 'off-route' && this.wasDrivingOnWay.has(userId));
        if (kind && isWatched)
          this.suspected.set(userId, earlier?.kind === kind ? earlier : { kind, since: now });
      } else if (kind || position.isStopped || !isFresh(position, now) || this.besideStopIds.has(userId))
        this.reported.set(userId, Infinity);
      else if (now - wellSince >= OVER_AFTER_MS) this.reported.delete(userId);
      else this.reported.set(userId, Math.min(wellSince, now));
    }
    // A car may have driven on, or found the route again, since it was last heard.
    const unheardIds = new Set(
      cars
        .filter(({ position }) => isOld(position, now) || isOverdue(position, now))
        .map(({ userId }) => userId),
    );
    return TROUBLES.flatMap((kind) => this.report(kind, unheardIds, now));
  }

  private report(kind: Trouble, unheardIds: Set<string>, now: number): CarAdvice[] {
    const heldMs = (userId: string): number =>
      kind === 'stopped' && !this.formation.includes(userId) ? STOPPED_APART_HELD_MS : HELD_MS[kind];
    const suspects = [...this.suspected].filter(
      ([userId, suspicion]) => suspicion.kind === kind && (kind === 'silent' || !unheardIds.has(userId)),
    );
    const due = suspects.filter(([userId, { since }]) => now - since >= heldMs(userId));
    const mayWait =
      due.length < suspects.length && due.every(([, { since }]) => now - since < GATHERED_WITHIN_MS);
    if (due.length === 0 || mayWait) return [];
    const userIds = due.map(([userId]) => userId);
    for (const userId of userIds) this.reported.set(userId, Infinity);
    return [{ kind, userIds }];
  }

  private troubleOf(car: RunningCar, cars: readonly RunningCar[], way: Way, now: number): Trouble | null {
    const { userId, position } = car;
    const othersOf = (): CarPosition[] =>
      cars.filter((other) => other !== car).map((other) => other.position);
    const heardOf = (): CarPosition[] => othersOf().filter((other) => isFresh(other, now));
    const isAtStop = way.stops.some((stop) => distanceM(stop, position) <= AT_STOP_WITHIN_M);
    if (!isFresh(position, now)) {
      const isMissed = mostDriveOn(heardOf()) || (isDriving(position) && !isAtStop);
      return isMissed && !this.deadZones.explains(position, othersOf(), now) ? 'silent' : null;
    }
    const isOnWay = this.foundOnWay.has(position) || this.isOnWay(car, way);
    if (isOnWay) this.foundOnWay.add(position);
    else if (isAtStop) this.besideStopIds.add(userId);
    if (!isOnWay && !isAtStop && this.wasOnWay.has(userId)) return 'off-route';
    if (isOnWay && !this.wasOnWay.has(userId) && isFollowing(position, way.lines[0]))
      this.wasOnWay.add(userId);
    if (isOnWay && isDriving(position)) this.wasDrivingOnWay.add(userId);
    if (!position.isStopped) return null;
    const heard = heardOf();
    if (heard.some((other) => !isDriving(other) && distanceM(other, position) <= QUEUE_M)) return null;
    // A car that stands in front of the rest is waiting for them.
    const leadOf = (other: CarPosition): number =>
      (position.remainingM ?? 0) - (other.remainingM ?? Infinity);
    const ahead = heard.filter((other) => leadOf(other) > 0);
    const isLeftBehind = !isAtStop && ahead.some((other) => leadOf(other) > LEFT_BEHIND_M);
    return isLeftBehind || mostDriveOn(ahead) ? 'stopped' : null;
  }

  private isOnWay({ userId, position }: RunningCar, { lines, leaderId }: Way): boolean {
    return (
      lines[0]?.route.kind !== 'road' ||
      lines.some((line) => line.matchesNear(position, OFF_ROUTE_M).length > 0) ||
      (userId !== leaderId && this.leaderTrail.some((point) => distanceM(point, position) <= OFF_ROUTE_M))
    );
  }

  private traceLeader(position: LatLon | undefined): void {
    const last = this.leaderTrail[this.leaderTrail.length - 1];
    if (position && (!last || distanceM(last, position) >= TRAIL_STEP_M))
      this.leaderTrail = [...this.leaderTrail, position].slice(-MAX_TRAIL_POINTS);
  }
}
