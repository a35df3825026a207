import pLimit from 'p-limit';
import { z } from 'zod';
import { jsonOf, OutsideError, type OutsideService } from '../outside/outside-service';
import type { Terms } from '../outside/terms';
import { openValhalla } from '../valhalla/valhalla';

const METHODS = {
  route: 'route',
  trace_route: 'traceRoute',
  trace_attributes: 'traceAttributes',
  locate: 'locate',
} as const;

export interface ValhallaService {
  /** Answers with null when it knows no such route. It rejects when it is down or refuses. */
  (action: keyof typeof METHODS, request: object, signal: AbortSignal): Promise<unknown>;
  /** Only an outside server has them. It is asked for routes alone, in OSRM's format. */
  limits?: Pick<Terms, 'maxLocations' | 'maxRetriesPerRoute'>;
}

/** Valhalla has two threads. The rest wait here, where one that is past its time is dropped. */
const inTurn = pLimit(2);

/** The second is how Valhalla fails on some points that a route is told to pass through. */
function meansNoRoute({ httpCode, message }: Error & { httpCode?: number }): boolean {
  return httpCode === 400 || message.includes('leg_shape_index');
}

export function embeddedValhalla(graphDir: string): ValhallaService {
  const actor = openValhalla(graphDir);
  return (action, request, signal) =>
    inTurn(() => {
      signal.throwIfAborted();
      return actor[METHODS[action]](request).catch((error: Error) =>
        meansNoRoute(error) ? null : Promise.reject(error),
      );
    });
}

const Routed = z.looseObject({ code: z.literal('Ok') });
const Declined = z.object({ code: z.string().optional() });
/** Of all that Valhalla answers with a 400, only these say anything about the roads. */
const NO_ROAD_CODES = ['NoRoute', 'NoSegment', 'BreakageDistanceExceeded'];

export function remoteValhalla(service: OutsideService): ValhallaService {
  const valhalla: ValhallaService = (action, request, signal) =>
    service.ask({
      url: `${service.url.replace(/\/$/, '')}/${action}`,
      json: request,
      signal,
      read(status, body) {
        if (status !== 400) return Routed.parse(jsonOf(status, body));
        const { code = '' } = Declined.parse(JSON.parse(body.toString()));
        const isTooFar = code === 'DistanceExceeded';
        // A track that gets no match is halved, which also brings it within a limit.
        if (NO_ROAD_CODES.includes(code) || (isTooFar && action === 'trace_route')) return null;
        throw new OutsideError(isTooFar ? 'too-far' : 'declined');
      },
    });
  valhalla.limits = service.terms;
  return valhalla;
}
