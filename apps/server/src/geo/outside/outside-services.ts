import { DAY_MS, HOUR_MS, MINUTE_MS } from '@convoy/core';
import type { Infrastructure } from '../../infrastructure';
import { OutsideService } from './outside-service';
import { termsOf } from './terms';
import { userAgent } from './user-agent';

/** Null where the operator has set none. */
export type OutsideServices = Record<'routing' | 'search' | 'tiles', OutsideService | null>;

export function outsideServicesOf({
  settings,
  log,
}: Pick<Infrastructure, 'settings' | 'log'>): OutsideServices {
  const shared = { log, userAgent: userAgent(settings.PUBLIC_URL) };
  const at = (url: string | undefined, keepForMs: number, keepBytes: number): OutsideService | null =>
    url ? new OutsideService({ ...shared, url, terms: termsOf(url), keepForMs, keepBytes }) : null;
  return {
    // A route starts where a car is, so it is kept only long enough to answer a repeat.
    routing: at(settings.VALHALLA_URL, MINUTE_MS, 8e6),
    search: at(settings.PHOTON_URL, HOUR_MS, 4e6),
    // Room for a whole offline map, so that a convoy's cars cost the service one download between them.
    tiles: at(settings.TILES_URL, DAY_MS, 64e6),
  };
}
