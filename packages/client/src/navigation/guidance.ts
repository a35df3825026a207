import { type NamedPoint, ROUTE_TIMEOUT_MS, type RouteRequest, RouteSchema } from '@convoy/contract';
import {
  announcementAt,
  byTime,
  type CarPosition,
  type Fix,
  isOffRoute,
  isShareable,
  motionOf,
  NO_ROUTE_PROGRESS,
  type Route,
  type RouteLine,
  type RouteProgress,
  SECOND_MS,
  STOPPED_BELOW_MPS,
  supersedes,
  type Turn,
  turnsAhead,
} from '@convoy/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Announcer } from '../announcer';
import type { Ports } from '../ports';
import type { Session } from '../session';
import { StoredValue } from '../stored-value';
import { type Course, Trip, TripPlace } from './trip';

const SAVE_EVERY_MS = 5 * SECOND_MS;

export interface GuidanceState extends RouteProgress {
  course: Course | null;
  /** This car's own route, and the group's planned one. They are the same object while the car is on the plan. */
  line: RouteLine | null;
  planLine: RouteLine | null;
  alongM: number;
  turns: Turn[];
  nextStop: Trip['nextStop'];
  isOffRoute: boolean;
  hasArrived: boolean;
  /** The last request failed; the route before it, if any, is still in use. */
  isUnavailable: boolean;
  /** This car, for drawing it. It is kept with or without a course. */
  position: CarPosition | null;
}

const IDLE: GuidanceState = {
  ...NO_ROUTE_PROGRESS,
  course: null,
  line: null,
  planLine: null,
  alongM: 0,
  turns: [],
  nextStop: null,
  isOffRoute: false,
  hasArrived: false,
  isUnavailable: false,
  position: null,
};

/** `key` names the drive and the version of its course, so that a stored route is never used for another. */
const SavedRoute = z.object({ key: z.string(), route: RouteSchema.nullable() });

/** Turn-by-turn guidance for this phone. It carries on with no signal, and after a kill. */
export class Guidance {
  readonly state = createStore<GuidanceState>(() => IDLE);
  private trip: Trip | null = null;
  private key = '';
  private last: { fix: Fix; heardAt: number } | null = null;
  private saved = { line: null as RouteLine | null, at: 0 };
  private readonly storedRoute;
  private readonly storedPlace;

  constructor(
    private readonly ports: Pick<Ports, 'clock' | 'storage'>,
    private readonly session: Session,
    private readonly announcer: Announcer,
  ) {
    this.storedRoute = new StoredValue(ports.storage, 'guidance-route', SavedRoute);
    this.storedPlace = new StoredValue(ports.storage, 'guidance-place', TripPlace);
  }

  /** Starts on a course, or changes the one under way. */
  async follow(key: string, course: Course): Promise<void> {
    if (key === this.key) return;
    this.key = key;
    if (this.trip) {
      this.trip.changeCourse(course);
      return this.show();
    }
    const [saved, place] = await Promise.all([this.storedRoute.read(), this.storedPlace.read()]).catch(
      () => [],
    );
    if (key !== this.key) return;
    const fetchRoute = (request: RouteRequest): Promise<Route> =>
      this.session.api.geo.route(request, { context: { timeoutMs: ROUTE_TIMEOUT_MS } });
    const trip = (this.trip = new Trip(course, fetchRoute, () => trip === this.trip && this.show()));
    if (saved?.key === key && place) trip.resume(saved.route, place);
    if (this.last) trip.takeFix(this.last.fix, this.last.fix.ts);
    this.show();
  }

  /** Goes by way of a place before carrying on. */
  addStop(stop: NamedPoint): void {
    this.trip?.setDetour(stop);
  }

  /** Carries on without the place that `addStop` added. */
  skipStop(): void {
    this.trip?.setDetour(null);
  }

  takeFixes(fixes: Fix[]): void {
    const now = this.ports.clock.now();
    for (const fix of fixes.filter(isShareable).sort(byTime)) {
      if (this.last && !supersedes(fix.ts, this.last.fix.ts, this.last.heardAt, now)) continue;
      const motion = motionOf(fix, this.last?.fix ?? null);
      const heading = motion.heading ?? this.state.getState().position?.heading ?? null;
      this.last = { fix, heardAt: now };
      this.trip?.takeFix(fix, fix.ts);
      const position = {
        lat: fix.lat,
        lon: fix.lon,
        ...motion,
        heading,
        ...this.progress(),
        ts: now,
        isStopped: (motion.speedMps ?? 0) < STOPPED_BELOW_MPS,
      };
      this.state.setState({ position });
    }
    this.show();
  }

  progress(): RouteProgress {
    return this.trip?.progress ?? NO_ROUTE_PROGRESS;
  }

  async stop(): Promise<void> {
    this.trip = this.last = this.saved.line = null;
    this.key = '';
    this.state.setState(IDLE);
    await Promise.all([this.storedRoute.remove(), this.storedPlace.remove()]);
  }

  private show(): void {
    const { trip } = this;
    if (!trip) return;
    const { course, line, planLine, navigation, nextStop, hasArrived, isUnavailable } = trip;
    const { alongM } = navigation;
    if (hasArrived && !this.state.getState().hasArrived) this.announcer.sayTurn('You have arrived');
    const turns = line && !hasArrived ? turnsAhead(line, alongM) : [];
    this.state.setState({
      ...trip.progress,
      course,
      line,
      planLine,
      alongM,
      turns,
      nextStop,
      hasArrived,
      isUnavailable,
      isOffRoute: isOffRoute(navigation) && !hasArrived,
    });
    if (!line) return;
    const speedMps = this.state.getState().position?.speedMps ?? 0;
    const announcement =
      navigation.fix && !hasArrived
        ? announcementAt(line, navigation, speedMps, this.session.user?.units ?? 'km')
        : null;
    if (announcement && announcement.rank > trip.spokenRank) {
      trip.spokenRank = announcement.rank;
      this.announcer.sayTurn(announcement.text);
    }
    // A failed write costs only a new route after a kill.
    this.save(trip, line).catch(() => {});
  }

  private async save(trip: Trip, line: RouteLine): Promise<void> {
    const now = this.ports.clock.now();
    const isNewLine = line !== this.saved.line;
    if (!isNewLine && Math.abs(now - this.saved.at) < SAVE_EVERY_MS) return;
    this.saved = { line, at: now };
    await Promise.all([
      this.storedPlace.write(trip.saved),
      isNewLine &&
        this.storedRoute.write({ key: this.key, route: line === trip.planLine ? null : line.route }),
    ]);
  }
}
