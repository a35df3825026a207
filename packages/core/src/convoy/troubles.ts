import { distanceM, type LatLon } from '../geometry';
import { OFF_ROUTE_M } from '../navigation/navigator';
import type { RouteLine } from '../navigation/route-line';
import { MINUTE_MS, SECOND_MS } from '../time';
import { type CarAdvice, type Trouble, TROUBLES } from './advice';
import { DeadZones } from './dead-zones';
import { isFresh } from './markers';
import type { CarPosition } from './position';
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
const QUEUE_M = 150;
/** Faster than a queue creeps, or a phone is walked round a car park. */
const DRIVING_FROM_MPS = 3;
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

const isDriving = ({ speedMps }: CarPosition): boolean => (speedMps ?? 0) >= DRIVING_FROM_MPS;

function mostDriveOn(cars: readonly CarPosition[]): boolean {
  return cars.length > 0 && 2 * cars.filter(isDriving).length >= cars.length;
}

/** Finds cars that leave the route, or stay stopped or silent while the rest drive on. */
export class TroubleWatch {
  private line: RouteLine | undefined;
  private readonly wasOnWay = new Set<string>();
  private leaderTrail: LatLon[] = [];
  private readonly deadZones = new DeadZones();
  private readonly suspected = new Map<string, { kind: Trouble; since: number }>();
  /** When each was last seen to be in trouble. Whatever else befalls it until then is the same incident. */
  private readonly reported = new Map<string, number>();

  constructor(private readonly formation: Pick<SplitWatch, 'includes' | 'hasIncluded'>) {}

  /** Such a car's gap to the others says nothing about a split. */
  isAstray(userId: string): boolean {
    return this.reported.has(userId) || this.suspected.get(userId)?.kind === 'off-route';
  }

  forgetSuspicions(): void {
    this.suspected.clear();
  }

  observe(cars: readonly RunningCar[], way: Way, now: number): CarAdvice[] {
    if (way.lines[0] !== this.line) this.wasOnWay.clear();
    this.line = way.lines[0];
    this.deadZones.observe(cars);
    this.traceLeader(cars.find(({ userId }) => userId === way.leaderId)?.position);
    const before = new Map(this.suspected);
    this.suspected.clear();
    for (const car of cars) {
      const { userId, position } = car;
      const kind = this.troubleOf(car, cars, way, now);
      const [earlier, troubledAt] = [before.get(userId), this.reported.get(userId)];
      if (troubledAt === undefined) {
        if (kind && this.formation.hasIncluded(userId))
          this.suspected.set(userId, earlier?.kind === kind ? earlier : { kind, since: now });
      } else if (kind || position.isStopped || !isFresh(position, now)) this.reported.set(userId, now);
      else if (now - troubledAt >= OVER_AFTER_MS) this.reported.delete(userId);
    }
    return TROUBLES.flatMap((kind) => this.report(kind, now));
  }

  private report(kind: Trouble, now: number): CarAdvice[] {
    const heldMs = (userId: string): number =>
      kind === 'stopped' && !this.formation.includes(userId) ? STOPPED_APART_HELD_MS : HELD_MS[kind];
    const suspects = [...this.suspected].filter(([, suspicion]) => suspicion.kind === kind);
    const due = suspects.filter(([userId, { since }]) => now - since >= heldMs(userId));
    const mayWait =
      due.length < suspects.length && due.every(([, { since }]) => now - since < GATHERED_WITHIN_MS);
    if (due.length === 0 || mayWait) return [];
    const userIds = due.map(([userId]) => userId);
    for (const userId of userIds) this.reported.set(userId, now);
    return [{ kind, userIds }];
  }

  private troubleOf(car: RunningCar, cars: readonly RunningCar[], way: Way, now: number): Trouble | null {
    const { userId, position } = car;
    const others = cars.filter((other) => other !== car).map((other) => other.position);
    const heard = others.filter((other) => isFresh(other, now));
    if (!isFresh(position, now))
      return mostDriveOn(heard) && !this.deadZones.explains(position, others, now) ? 'silent' : null;
    if (this.isOnWay(car, way)) this.wasOnWay.add(userId);
    else if (this.wasOnWay.has(userId)) return 'off-route';
    if (!position.isStopped) return null;
    const isQueueing = heard.some((other) => !isDriving(other) && distanceM(other, position) <= QUEUE_M);
    // A car that stands in front of the rest is waiting for them.
    const ahead = heard.filter(({ remainingM }) => (remainingM ?? Infinity) < (position.remainingM ?? 0));
    return !isQueueing && mostDriveOn(ahead) ? 'stopped' : null;
  }

  private isOnWay({ userId, position }: RunningCar, { lines, stops, leaderId }: Way): boolean {
    return (
      lines[0]?.route.kind !== 'road' ||
      lines.some((line) => line.matchesNear(position, OFF_ROUTE_M).length > 0) ||
      stops.some((stop) => distanceM(stop, position) <= AT_STOP_WITHIN_M) ||
      (userId !== leaderId && this.leaderTrail.some((point) => distanceM(point, position) <= OFF_ROUTE_M))
    );
  }

  private traceLeader(position: LatLon | undefined): void {
    const last = this.leaderTrail[this.leaderTrail.length - 1];
    if (position && (!last || distanceM(last, position) >= TRAIL_STEP_M))
      this.leaderTrail = [...this.leaderTrail, position].slice(-MAX_TRAIL_POINTS);
  }
}
