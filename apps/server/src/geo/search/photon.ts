import { Lat, Lon, type PlaceQuery } from '@convoy/contract';
import { z } from 'zod';
import type { IndexedPlace } from '../atlas/place-rows';
import { jsonOf, type OutsideService } from '../outside/outside-service';

const TIMEOUT_MS = 4000;

const Reply = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.tuple([Lon, Lat]) }),
      properties: z
        .object({
          name: z.string(),
          street: z.string(),
          housenumber: z.string(),
          city: z.string(),
          state: z.string(),
          country: z.string(),
          osm_key: z.string(),
          osm_value: z.string(),
        })
        .partial(),
    }),
  ),
});

/** Asks a Photon server, which is told the searcher's place only to within a kilometre. */
export async function searchPhoton(
  service: OutsideService,
  { q, lat, lon }: PlaceQuery,
): Promise<IndexedPlace[]> {
  const query = new URLSearchParams({
    q,
    limit: '8',
    ...(lat !== undefined && lon !== undefined && { lat: lat.toFixed(2), lon: lon.toFixed(2) }),
  });
  const { features } = await service.ask({
    url: `${service.url.replace(/(\/api)?\/?$/, '')}/api?${query}`,
    signal: AbortSignal.timeout(TIMEOUT_MS),
    read: (status, body) => Reply.parse(jsonOf(status, body)),
  });
  return features.flatMap(({ geometry, properties }, rank) => {
    const { name, street, housenumber, city, state, country, osm_key: key, osm_value: value } = properties;
    const label = name ?? [housenumber, street].filter(Boolean).join(' ');
    const kind = !name
      ? 'address'
      : value === 'fuel' || value === 'cafe'
        ? value
        : key === 'place'
          ? 'town'
          : key === 'highway'
            ? 'street'
            : 'place';
    const area = [...new Set([city, state, country])].filter(Boolean).join(', ');
    return label
      ? [
          {
            name: label,
            kind,
            area,
            lat: geometry.coordinates[1],
            lon: geometry.coordinates[0],
            aliases: '',
            weight: 5 - rank / 2,
          },
        ]
      : [];
  });
}
