import { type Bounds, boundsOf, type LatLon, MINUTE_MS, travel } from '@convoy/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queries, useUser } from '@/data';
import { driver } from '@/driver';

/** Where searches are made from: the car if it is under way, else the phone if it may say, else the home area. Send it only `roughly`. */
export function useNearby(): LatLon | null {
  const { homeLat, homeLon } = useUser();
  const here = useQuery({
    queryKey: ['nearby'],
    meta: { isSaved: false },
    staleTime: MINUTE_MS,
    gcTime: MINUTE_MS,
    async queryFn() {
      const point = driver.guidance.state.getState().position ?? (await driver.tracking.locate());
      return point && { lat: point.lat, lon: point.lon };
    },
  }).data;
  return useMemo(
    () => here ?? (homeLat === null || homeLon === null ? null : { lat: homeLat, lon: homeLon }),
    [here, homeLat, homeLon],
  );
}

/** What a map opens on when it has nothing of its own to show. */
export function useHomeBounds(): Bounds {
  const near = useNearby();
  const region = useQuery(queries.geo.coverage.queryOptions({ staleTime: MINUTE_MS })).data?.regions[0];
  return near
    ? boundsOf([45, 225].map((heading) => travel(near, heading, 30_000)))
    : (region?.bounds ?? [-130, -40, 150, 65]);
}
