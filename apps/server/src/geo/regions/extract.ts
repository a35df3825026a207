import { basename } from 'node:path';
import { type Bounds, boundsOf, type LatLon } from '@convoy/core';
import type { Feature, Geometry, Position } from 'geojson';
import { OperatorError } from '../../runtime/errors';
import type { IndexedPlace } from '../search/place-index';
import { worldTowns } from '../search/world-towns';
import {
  areaProperties,
  lineProperties,
  type MapProperties,
  pointProperties,
  roadOf,
  SEA,
} from './map-schema';
import { joinRings, ringContains } from './multipolygon';
import { NodeStore } from './node-store';
import { readOsm, type Tags } from './osm-file';
import { PlaceCollector } from './place-collector';
import { seaAround } from './sea';

export type MapFeature = Feature<Geometry, MapProperties>;

export interface Extract {
  /** Of its roads. */
  bounds: Bounds;
  features: MapFeature[];
  places: IndexedPlace[];
}

/** Reads what the map and the search need. Without `withMap` it keeps far less in memory. */
export async function readExtract(
  file: string,
  withMap: boolean,
  onProgress: (fraction: number) => void,
): Promise<Extract> {
  const nodes = new NodeStore();
  const places = new PlaceCollector();
  const features: MapFeature[] = [];
  const wayRefs = new Map<number, number[]>();
  const coastWays: Position[][] = [];
  let corners: LatLon[] = [];
  const draw = (geometry: Geometry, properties: MapProperties | null): void =>
    void (withMap && properties && features.push({ type: 'Feature', geometry, properties }));

  function addWay(id: number, refs: number[], tags: Tags): void {
    if (withMap && !tags.building) wayRefs.set(id, refs);
    const coordinates = nodes.positionsOf(refs);
    const [lon, lat] = coordinates[coordinates.length >> 1] ?? [];
    if (coordinates.length < 2 || lon === undefined || lat === undefined) return;
    places.add({ lat, lon }, tags);
    if (withMap && tags.natural === 'coastline') coastWays.push(coordinates);
    for (const properties of lineProperties(tags)) draw({ type: 'LineString', coordinates }, properties);
    if (refs[0] === refs.at(-1) && coordinates.length === refs.length)
      draw({ type: 'Polygon', coordinates: [coordinates] }, areaProperties(tags));
    if (!roadOf(tags)) return;
    const [west, south, east, north] = boundsOf([
      ...corners,
      ...coordinates.map(([x, y]) => ({ lat: y, lon: x })),
    ]);
    corners = [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ];
  }

  function addArea(members: { type: string; ref: number; role: string }[], properties: MapProperties): void {
    const ringsOf = (isInner: boolean): Position[][] =>
      joinRings(
        members
          .filter(({ type, role }) => type === 'way' && (role === 'inner') === isInner)
          .map(({ ref }) => wayRefs.get(ref) ?? []),
      )
        .map((ring) => nodes.positionsOf(ring))
        .filter((ring) => ring.length >= 4);
    const holes = ringsOf(true);
    for (const outer of ringsOf(false))
      draw(
        {
          type: 'Polygon',
          coordinates: [outer, ...holes.filter(([point]) => point && ringContains(outer, point))],
        },
        properties,
      );
  }

  await readOsm(
    file,
    (element) => {
      const { id, tags } = element;
      if (element.type === 'node') {
        nodes.add(id, element);
        if (!tags) return;
        places.add(element, tags);
        draw({ type: 'Point', coordinates: [element.lon, element.lat] }, pointProperties(tags));
      } else if (element.type === 'way') addWay(id, element.refs, tags ?? {});
      else if (withMap && tags?.type === 'multipolygon') {
        const properties = areaProperties(tags);
        if (properties) addArea(element.members, properties);
      }
    },
    onProgress,
  );
  if (corners.length === 0) throw new OperatorError(`${basename(file)} holds no roads. It may be cut off.`);
  const [bounds, found] = [boundsOf(corners), places.finish()];
  const streets = found.filter(({ kind }) => kind === 'street');
  for (const coordinates of seaAround(coastWays, bounds, streets, worldTowns()))
    draw({ type: 'Polygon', coordinates }, SEA);
  return { bounds, features, places: found };
}
