import { type Convoy, ROUTE_TIMEOUT_MS } from '@convoy/contract';
import {
  decodePolyline,
  type Fix,
  isAccurate,
  isShareable,
  type LatLon,
  NO_ROUTE_PROGRESS,
  OFF_ROUTE_FIXES,
  OFF_ROUTE_M,
  placeOnLine,
  progressOf,
  type Route,
  type RouteProgress,
  SECOND_MS,
  supersedes,
} from '@convoy/core';
import { createStore } from 'zustand/vanilla';
import type { Api } from './api';
import type { DriveCompanion } from './convoy/companions';
import type { Clock } from './ports';

const MIN_REQUEST_GAP_MS = 10 * SECOND_MS;

export interface GuidanceState extends RouteProgress {
  route: Route | null;
  path: LatLon[];
  /** The last request failed; the route before it, if any, is still in use. */
  isUnavailable: boolean;
}

const IDLE: GuidanceState = { ...NO_ROUTE_PROGRESS, route: null, path: [], isUnavailable: false };

/** This phone's own route to the convoy's destination, rebuilt when the car strays. */
export class Guidance implements DriveCompanion {
  readonly state = createStore<GuidanceState>(() => IDLE);
  private trip: {
    to: LatLon;
    coveredM: number;
    strayFixes: number;
    askedAt: number;
    heardAt: number;
    fix: Fix | null;
  } | null = null;

  constructor(
    private readonly api: Api,
    private readonly clock: Clock,
  ) {}

  async begin({ destLat, destLon }: Convoy): Promise<void> {
    this.trip = {
      to: { lat: destLat, lon: destLon },
      coveredM: 0,
      strayFixes: 0,
      askedAt: -Infinity,
      heardAt: -Infinity,
      fix: null,
    };
    this.state.setState(IDLE);
  }

  async takeFixes(fixes: Fix[]): Promise<void> {
    const { trip } = this;
    const fix = fixes.filter(isShareable).sort((a, b) => b.ts - a.ts)[0];
    const now = this.clock.now();
    if (!trip || !fix || (trip.fix && !supersedes(fix.ts, trip.fix.ts, trip.heardAt, now))) return;
    trip.heardAt = now;
    trip.fix = fix;
    const offM = this.follow();
    if (isAccurate(fix)) trip.strayFixes = offM > OFF_ROUTE_M ? trip.strayFixes + 1 : 0;
    // Not awaited: a slow router must never hold up this phone's position.
    if (!this.state.getState().route || trip.strayFixes >= OFF_ROUTE_FIXES) void this.rebuild(fix);
  }

  async end(): Promise<void> {
    this.trip = null;
    this.state.setState(IDLE);
  }

  progress(): RouteProgress {
    const { remainingM, etaS, progress } = this.state.getState();
    return { remainingM, etaS, progress };
  }

  /** Updates progress from the latest fix, and gives how far that is from the line. */
  private follow(): number {
    const { route, path } = this.state.getState();
    if (!route || !this.trip?.fix) return 0;
    const place = placeOnLine(path, this.trip.fix);
    const remainingM = place.remainingM + (place.offM > OFF_ROUTE_M ? place.offM : 0);
    const etaS = route.distanceM > 0 ? (route.durationS * remainingM) / route.distanceM : 0;
    this.state.setState({
      remainingM,
      etaS,
      progress: progressOf(remainingM, this.trip.coveredM + route.distanceM),
    });
    return place.offM;
  }

  private async rebuild({ lat, lon }: Fix): Promise<void> {
    const { trip } = this;
    if (!trip || this.clock.now() - trip.askedAt < MIN_REQUEST_GAP_MS) return;
    trip.askedAt = this.clock.now();
    const request = { from: { lat, lon }, to: trip.to };
    const route = await this.api.geo
      .route(request, { context: { timeoutMs: ROUTE_TIMEOUT_MS } })
      .catch(() => null);
    if (trip !== this.trip) return;
    if (!route) return this.state.setState({ isUnavailable: true });

    // What was already covered stays in the total, so that progress does not fall back to 0.
    const before = this.state.getState();
    if (before.route)
      trip.coveredM += before.route.distanceM - placeOnLine(before.path, { lat, lon }).remainingM;
    trip.strayFixes = 0;
    this.state.setState({ route, path: decodePolyline(route.polyline), isUnavailable: false });
    this.follow();
  }
}
