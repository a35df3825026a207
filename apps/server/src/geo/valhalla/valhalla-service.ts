import pLimit from 'p-limit';
import { openValhalla } from '../valhalla/valhalla';

/** Answers in OSRM's format, or with null when it knows no such route. It rejects when it is down. */
export type ValhallaService = (
  action: 'route' | 'trace_route',
  request: object,
  signal: AbortSignal,
) => Promise<unknown>;

/** Routes run on Node's pool of four threads, and more than two would keep file reads waiting. */
const inTurn = pLimit(2);

export function embeddedValhalla(graphDir: string): ValhallaService {
  const actor = openValhalla(graphDir);
  return (action, request, signal) =>
    inTurn(() => {
      signal.throwIfAborted();
      return (action === 'route' ? actor.route(request) : actor.traceRoute(request)).catch(
        (error: Error & { httpCode?: number }) => (error.httpCode === 400 ? null : Promise.reject(error)),
      );
    });
}

export function remoteValhalla(baseUrl: string): ValhallaService {
  return async (action, request, signal) => {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-client-id': 'car-convoy-social' },
      body: JSON.stringify(request),
      signal,
    });
    if (response.ok) return response.json();
    await response.body?.cancel();
    if (response.status === 400) return null;
    throw new Error(`Valhalla answered ${response.status}`);
  };
}
