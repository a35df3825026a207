import type { MapCoverage } from '@convoy/contract';

/** What an outside map service lets one client ask of it. */
export interface Terms {
  /** From the start of one request to the start of the next. */
  gapMs: number;
  atOnce: number;
  /** Of one routing request, with its two ends. */
  maxLocations: number;
  /** Further requests that one route may spend on looking for a way round a U-turn. */
  maxRetriesPerRoute: number;
  /** It is asked only for what our own data cannot find. */
  isLastResort: boolean;
  downloadLimit: MapCoverage['downloadLimit'];
}

/** A server that the operator runs or rents. Valhalla takes 20 locations unless it is told otherwise. */
const OPERATORS_OWN: Terms = {
  gapMs: 0,
  atOnce: 16,
  maxLocations: 20,
  maxRetriesPerRoute: 12,
  isLastResort: false,
  downloadLimit: null,
};

export const PUBLIC_MAPS = {
  VALHALLA_URL: 'https://valhalla1.openstreetmap.de',
  PHOTON_URL: 'https://photon.komoot.io',
  TILES_URL: 'https://tiles.openfreemap.org/planet',
};

/** A second, and some for requests that travel at different speeds. */
const ONE_A_SECOND_MS = 1100;

const PUBLIC_TERMS: [url: string, terms: Partial<Terms>][] = [
  [PUBLIC_MAPS.VALHALLA_URL, { gapMs: ONE_A_SECOND_MS, atOnce: 2, maxLocations: 10, maxRetriesPerRoute: 1 }],
  [PUBLIC_MAPS.PHOTON_URL, { gapMs: ONE_A_SECOND_MS, atOnce: 2, isLastResort: true }],
  [PUBLIC_MAPS.TILES_URL, { atOnce: 4, downloadLimit: { tiles: 3000, bytes: 50e6 } }],
];

export function termsOf(url: string): Terms {
  const known = PUBLIC_TERMS.find(([publicUrl]) => new URL(publicUrl).hostname === new URL(url).hostname);
  return { ...OPERATORS_OWN, ...known?.[1] };
}
