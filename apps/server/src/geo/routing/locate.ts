import type { LatLon } from '@convoy/core';
import { z } from 'zod';
import type { Roads } from './survey';

/** Valhalla packs a closure's dates into one number, with its first month in the four bits from this one. */
const FIRST_MONTH_BIT = 19;

const Closure = z.object({ car: z.literal(true), value: z.object({ time_domain: z.number() }) });
const Edge = z.object({
  correlated_lat: z.number(),
  correlated_lon: z.number(),
  access_restrictions: z.array(z.unknown()),
  edge_info: z.object({ way_id: z.number(), shape: z.string() }),
  edge: z.object({
    destination_only: z.boolean(),
    not_thru: z.boolean(),
    classification: z.object({ use: z.string(), surface: z.string() }),
  }),
});
const Located = z.array(z.object({ edges: z.array(Edge).nullish() }));

export interface RoadSpot extends LatLon {
  wayId: number;
  /** From the junction before it to the one after. */
  polyline: string;
  /** Paved, public, and no dead end. */
  leadsThrough: boolean;
  closes: 'seasonally' | 'at-times' | 'never';
}

/** The nearest road to each of Valhalla's locations, or null where there is none. */
export async function locate({ valhalla, signal }: Roads, locations: LatLon[]): Promise<(RoadSpot | null)[]> {
  const reply = await valhalla('locate', { locations, costing: 'auto', verbose: true }, signal);
  return Located.parse(reply ?? []).map(({ edges }) => {
    const nearest = edges?.[0];
    if (!nearest) return null;
    const directions = edges.filter((each) => each.edge_info.way_id === nearest.edge_info.way_id);
    const firstMonths = directions
      .flatMap((each) => each.access_restrictions)
      .flatMap((restriction) => Closure.safeParse(restriction).data?.value.time_domain ?? [])
      .map((packed) => Math.floor(packed / 2 ** FIRST_MONTH_BIT) % 16);
    const { use, surface } = nearest.edge.classification;
    return {
      lat: nearest.correlated_lat,
      lon: nearest.correlated_lon,
      wayId: nearest.edge_info.way_id,
      polyline: nearest.edge_info.shape,
      leadsThrough:
        use === 'road' &&
        surface.startsWith('paved') &&
        directions.every(({ edge }) => !edge.destination_only && !edge.not_thru),
      closes: firstMonths.some(Boolean) ? 'seasonally' : firstMonths.length > 0 ? 'at-times' : 'never',
    };
  });
}
