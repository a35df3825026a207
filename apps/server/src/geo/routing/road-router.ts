import { ROUTE_TIMEOUT_MS, type RouteRequest } from '@convoy/contract';
import { decodePolyline, directRoute, drawnRoute, type LatLon, type Route, thinPath } from '@convoy/core';
import { unavailable } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Regions } from '../regions/regions';
import { TrackMatcher } from './match-track';
import { RouteSearch } from './route-search';
import { remoteValhalla, type ValhallaService } from './valhalla-service';

const MATCH_SPACING_M = 25;
/** Under the phone's own 8 s, so that it hears why. */
const DEADLINE_MS = ROUTE_TIMEOUT_MS - 500;

interface Dependencies extends Pick<Infrastructure, 'settings' | 'log'> {
  regions: Regions;
}

interface Source {
  valhalla: ValhallaService;
  covers: (point: LatLon) => boolean;
  /** How much of what was asked for it covers, from 0 to 1. */
  share: number;
}

/** Routes by a region that holds every point, else by the operator's Valhalla server, else by a direct line. */
export class RoadRouter {
  constructor(private readonly deps: Dependencies) {}

  async route(request: RouteRequest): Promise<Route> {
    const { from, stops = [], to } = request;
    const found = await this.askEach([from, ...stops, to], async ({ valhalla, share }, signal) =>
      share === 1 ? new RouteSearch(valhalla, signal).route(request) : null,
    );
    return found ?? directRoute(from, stops, to);
  }

  /** Lays a drawn line on the roads so that it gains turns. Where that fails it stays as drawn. */
  async match(polyline: string): Promise<Route> {
    const path = thinPath(decodePolyline(polyline), MATCH_SPACING_M);
    const matched = await this.askEach(path, ({ valhalla, covers }, signal) =>
      new TrackMatcher(valhalla, covers, signal).match(path),
    );
    return matched ?? drawnRoute(path);
  }

  private async askEach(
    points: LatLon[],
    ask: (source: Source, signal: AbortSignal) => Promise<Route | null>,
  ): Promise<Route | null> {
    const signal = AbortSignal.timeout(DEADLINE_MS);
    const sources = await this.sourcesFor(points);
    try {
      for (const source of sources) {
        const route = await ask(source, signal);
        if (route) return route;
      }
      return null;
    } catch (err) {
      this.deps.log.warn({ err }, 'routing failed');
      throw unavailable('Route unavailable');
    }
  }

  /** Those that cover most come first, and of those the regions. */
  private async sourcesFor(points: LatLon[]): Promise<Source[]> {
    const { regions, settings } = this.deps;
    const sources = (await regions.all()).flatMap((region): Source[] => {
      const covers = (point: LatLon): boolean => region.contains(point);
      const share = points.filter(covers).length / points.length;
      const valhalla = share > 0 && region.valhalla();
      return valhalla ? [{ valhalla, covers, share }] : [];
    });
    if (settings.VALHALLA_URL)
      sources.push({ valhalla: remoteValhalla(settings.VALHALLA_URL), covers: () => true, share: 1 });
    return sources.sort((a, b) => b.share - a.share);
  }
}
