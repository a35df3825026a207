import type { EventArea, EventCard } from '@convoy/contract';
import { type Bounds, wrapDeg } from '@convoy/core';
import { formatDate } from '@convoy/words';
import type { Feature } from 'geojson';
import { useMemo } from 'react';
import Supercluster from 'supercluster';
import { pinFeature } from '@/features/map/features';

/** Events at one place stay one pin however far the map is zoomed. */
const CLUSTERING = { radius: 48, maxZoom: 24 };

/** A map reports longitudes past 180 when it is dragged across that meridian. Edges are rounded outwards. */
export function toArea([west, south, east, north]: Bounds): EventArea {
  const [down, up] = [
    (value: number) => Math.floor(value * 100) / 100,
    (value: number) => Math.ceil(value * 100) / 100,
  ];
  const sides =
    east - west >= 359 ? { west: -180, east: 180 } : { west: wrapDeg(down(west)), east: wrapDeg(up(east)) };
  return { ...sides, south: Math.max(-90, down(south)), north: Math.min(90, up(north)) };
}

/** The map spans two weeks, so a weekday alone names more than one day. */
function dayOf({ startsAt, timeZone }: EventCard): string {
  const spell = (part: Intl.DateTimeFormatOptions): string => formatDate(startsAt, { timeZone, ...part });
  return `${spell({ weekday: 'short' })}\n${spell({ day: 'numeric' })}`;
}

interface EventPins {
  pins: Feature[];
  /** Soonest first. */
  eventsIn: (clusterId: number) => EventCard[];
  zoomThatSplits: (clusterId: number) => number;
}

export function useEventPins(events: EventCard[] | undefined, zoom: number): EventPins {
  const clusters = useMemo(
    () =>
      new Supercluster<{ event: EventCard }>(CLUSTERING).load(
        (events ?? []).map((event) => ({
          type: 'Feature',
          geometry: { type: 'Point', coordinates: [event.lon, event.lat] },
          properties: { event },
        })),
      ),
    [events],
  );
  const pins = useMemo(
    () =>
      clusters.getClusters([-180, -90, 180, 90], zoom).map(
        ({
          geometry: {
            coordinates: [lon = 0, lat = 0],
          },
          properties,
        }) =>
          'cluster' in properties
            ? pinFeature(
                { lat, lon },
                {
                  mark: String(properties.point_count),
                  radius: 20,
                  isMain: true,
                  clusterId: properties.cluster_id,
                },
              )
            : pinFeature(
                { lat, lon, name: properties.event.title },
                {
                  mark: dayOf(properties.event),
                  radius: 21,
                  eventId: properties.event.id,
                },
              ),
      ),
    [clusters, zoom],
  );
  return {
    pins,
    eventsIn: (clusterId) =>
      clusters
        .getLeaves(clusterId, Infinity)
        .map(({ properties }) => properties.event)
        .sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
    zoomThatSplits: (clusterId) => clusters.getClusterExpansionZoom(clusterId),
  };
}
