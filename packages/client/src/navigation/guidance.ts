import { type NamedPoint, ROUTE_TIMEOUT_MS } from '@convoy/contract';
import {
  advanceTrip,
  announcementAt,
  answerTrip,
  byTime,
  type CarPosition,
  changeCourse,
  type Fix,
  heedCall,
  isOffRoute,
  nextReading,
  type NextStop,
  nextStopOf,
  NO_ROUTE_PROGRESS,
  positionOf,
  type Reading,
  resumeTrip,
  type RouteAsk,
  type RouteLine,
  type RouteProgress,
  SECOND_MS,
  setDetour,
  skipStop,
  startTrip,
  type StopCall,
  type Trip,
  tripProgressOf,
  type Turn,
  turnsAhead,
} from '@convoy/core';
import { t } from '@convoy/words';
import { createStore } from 'zustand/vanilla';
import type { Announcer } from '../announcer';
import type { LiveSocket } from '../live/live-socket';
import type { Ports } from '../ports';
import type { Session } from '../session';
import {
  type PlaceOnTrip,
  storedTripCourse,
  storedTripPlace,
  storedTripRoute,
  type TripRoute,
} from '../storage/drive-values';
import type { Course, KeyedCourse } from './course';
import { speakAnnouncement } from './turn-words';

const SAVE_EVERY_MS = 5 * SECOND_MS;

export interface GuidanceState extends RouteProgress {
  course: Course | null;
  /** This car's own route, and the group's planned one. They are the same object while the car is on the plan. */
  line: RouteLine | null;
  planLine: RouteLine | null;
  alongM: number;
  turns: Turn[];
  nextStop: NextStop | null;
  isOffRoute: boolean;
  hasArrived: boolean;
  isAwaitingRoute: boolean;
  /** The car needs a new route and none could be had. The one before, if any, is still in use. */
  isUnavailable: boolean;
  /** This car, as it is drawn and shared. It is kept with or without a course. */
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
  isAwaitingRoute: false,
  isUnavailable: false,
  position: null,
};

interface Dependencies {
  ports: Pick<Ports, 'clock' | 'storage' | 'log'>;
  session: Session;
  live: LiveSocket;
  announcer: Announcer;
}

/** Runs this phone's trip: fetches its routes, shows it, speaks it and stores it. It carries on with no signal. */
export class Guidance {
  readonly state = createStore<GuidanceState>(() => IDLE);
  /** The fix behind `state.position`. */
  reading: Reading | null = null;
  private followed: KeyedCourse | null = null;
  private trip: Trip | null = null;
  private call: StopCall | null = null;
  /** The trip from before a kill, until its course is followed again. */
  private interrupted: (TripRoute & { place: PlaceOnTrip }) | null = null;
  /** The rank of the last announcement on this route. */
  private spokenRank = -1;
  private saved: { route: TripRoute | null; at: number } = { route: null, at: 0 };
  private readonly stored;

  constructor(private readonly deps: Dependencies) {
    const { storage } = deps.ports;
    this.stored = {
      course: storedTripCourse(storage),
      route: storedTripRoute(storage),
      place: storedTripPlace(storage),
    };
  }

  async restore(): Promise<void> {
    const report = this.deps.ports.log.failure('read the stored trip');
    const [followed, route, place] = await Promise.all([
      this.stored.course.readOrSetAside(report),
      this.stored.route.readOrSetAside(report),
      this.stored.place.readOrSetAside(report),
    ]);
    this.interrupted = route && place && { ...route, place };
    if (followed) this.follow(followed.key, followed.course);
  }

  /** Starts on a course, or changes the one under way. */
  follow(key: string, course: Course): void {
    const { trip, interrupted, reading } = this;
    if (key === this.followed?.key) return;
    this.followed = { key, course };
    this.interrupted = null;
    if (trip) return this.take(changeCourse(trip, course));
    const started =
      interrupted?.key === key ? resumeTrip(course, interrupted.route, interrupted.place) : startTrip(course);
    this.take(reading ? advanceTrip(started, reading.fix) : started);
  }

  /** The stop that the convoy has called, or null when this car has none to go to. */
  heed(call: StopCall | null): void {
    this.call = call;
    const trip = this.trip && heedCall(this.trip, call, this.deps.ports.clock.now());
    if (trip && trip !== this.trip) this.take(trip);
  }

  /** Goes by way of a place before carrying on. */
  addStop(stop: NamedPoint): void {
    if (this.trip) this.take(setDetour(this.trip, stop));
  }

  /** Carries on without `nextStop`, where that is skippable. It changes this car's route alone. */
  skipStop(): void {
    if (this.trip) this.take(skipStop(this.trip));
  }

  /** Gives the car's new position, or null if no fix was usable. A fault in navigating costs only its progress. */
  takeFixes(fixes: readonly Fix[]): CarPosition | null {
    const { ports, live } = this.deps;
    const usable = [...fixes].sort(byTime).filter((fix) => {
      const next = nextReading(this.reading, fix, ports.clock.now(), live.clockOffsetMs);
      return next && (this.reading = next);
    });
    if (!this.reading || usable.length === 0) return null;
    let position = positionOf(this.reading, NO_ROUTE_PROGRESS);
    try {
      const trip = this.trip && usable.reduce(advanceTrip, this.trip);
      if (trip) this.take(trip, (position = positionOf(this.reading, tripProgressOf(trip))));
      else this.state.setState({ position });
    } catch (error) {
      ports.log.note('navigate', error);
    }
    return position;
  }

  /** Forgets the trip and the car's position, here and in storage. */
  stop(): void {
    this.trip = this.followed = this.reading = this.call = this.interrupted = null;
    this.state.setState(IDLE);
    this.save(null);
  }

  private take(next: Trip, position = this.state.getState().position): void {
    const { ports, announcer } = this.deps;
    const before = this.trip;
    // A call waits for the car to have a route.
    const trip = (this.trip = this.call ? heedCall(next, this.call, ports.clock.now()) : next);
    const { line, planLine, navigation, ask, hasArrived, isUnavailable } = trip;
    if (line !== before?.line) this.spokenRank = -1;
    if (ask && ask !== before?.ask) void this.fetchRoute(ask);
    if (hasArrived && !before?.hasArrived) announcer.sayTurn(t('You have arrived'));
    if (line && navigation.fix && !hasArrived) this.announce(trip, line, position?.speedMps ?? 0);
    const isRerouted =
      line !== before?.line || trip.course !== before.course || trip.place.detour !== before.place.detour;
    const key = this.followed?.key ?? '';
    if (isRerouted) this.save(line && { key, route: line === planLine ? null : line.route });
    else if (Math.abs(ports.clock.now() - this.saved.at) >= SAVE_EVERY_MS) this.save(this.saved.route);
    this.state.setState({
      ...{ ...tripProgressOf(trip), line, planLine, position, hasArrived, isUnavailable },
      course: this.followed?.course ?? null,
      alongM: navigation.alongM,
      turns: line && !hasArrived ? turnsAhead(line, navigation.alongM) : [],
      nextStop: nextStopOf(trip),
      isOffRoute: isOffRoute(navigation) && !hasArrived,
      isAwaitingRoute: ask !== null,
    });
  }

  private announce({ navigation }: Trip, line: RouteLine, speedMps: number): void {
    const { session, announcer } = this.deps;
    const announcement = announcementAt(line, navigation, speedMps);
    if (!announcement || announcement.rank <= this.spokenRank) return;
    this.spokenRank = announcement.rank;
    announcer.sayTurn(speakAnnouncement(announcement, session.user?.units ?? 'km'));
  }

  /** Nothing waits for it: a slow router must never hold up this phone's position. */
  private async fetchRoute(ask: RouteAsk): Promise<void> {
    const { session, ports } = this.deps;
    const route = await session.api.geo
      .route({ ...ask.request, skipChecks: true }, { context: { timeoutMs: ROUTE_TIMEOUT_MS } })
      .catch(ports.log.failure('find a route'));
    const { trip, followed } = this;
    if (trip?.ask !== ask || !followed) return;
    // With no plan, the first route is the one that the offline map is kept along.
    if (route && !followed.course.plan && !followed.course.spare)
      this.followed = { ...followed, course: { ...followed.course, spare: route } };
    this.take(answerTrip(trip, route ?? null));
  }

  /** What fails is written at the next save. */
  private save(route: TripRoute | null): void {
    const { trip, followed, stored } = this;
    const { clock, log } = this.deps.ports;
    this.saved = { route, at: clock.now() };
    const place = trip && route && { ...trip.place, alongM: trip.navigation.alongM, isStale: trip.isStale };
    // A place means something only on its own route, so it follows that.
    Promise.all([stored.course.keep(followed), stored.route.keep(route)])
      .then(() => stored.place.keep(place))
      .catch(log.failure('store the trip'));
  }
}
