import type { Tags } from './osm-file';

// What is drawn and from which zoom, in the layers and classes of the OpenMapTiles schema.

export const MAX_TILE_ZOOM = 14;

export interface MapProperties extends Record<string, string | number | undefined> {
  layer: string;
  minZoom: number;
}

export const SEA: MapProperties = { layer: 'water', minZoom: 7, class: 'ocean' };

const ROADS: Record<string, [roadClass: string, minZoom: number]> = {
  motorway: ['motorway', 6],
  trunk: ['trunk', 7],
  primary: ['primary', 8],
  secondary: ['secondary', 9],
  tertiary: ['tertiary', 11],
  unclassified: ['minor', 12],
  residential: ['minor', 12],
  living_street: ['minor', 13],
  service: ['service', 14],
  track: ['track', 14],
};
const SETTLEMENT_ZOOMS: Record<string, number> = { city: 6, town: 8, village: 10, suburb: 12, hamlet: 12 };

export function roadOf({ highway = '' }: Tags): (typeof ROADS)[string] | undefined {
  const kind = highway.replace(/_link$/, '');
  return Object.hasOwn(ROADS, kind) ? ROADS[kind] : undefined;
}

export function settlementZoomOf({ place = '' }: Tags): number | undefined {
  return Object.hasOwn(SETTLEMENT_ZOOMS, place) ? SETTLEMENT_ZOOMS[place] : undefined;
}

export function pointProperties(tags: Tags): MapProperties | null {
  const { name, place } = tags;
  const minZoom = settlementZoomOf(tags);
  if (name && minZoom) return { layer: 'place', minZoom, class: place, name };
  return name && tags.mountain_pass ? { layer: 'mountain_peak', minZoom: 11, class: 'saddle', name } : null;
}

export function lineProperties(tags: Tags): MapProperties[] {
  const road = roadOf(tags);
  if (road) {
    const [roadClass, minZoom] = road;
    const line = {
      layer: 'transportation',
      minZoom,
      class: roadClass,
      ...(tags.tunnel === 'yes' && { brunnel: 'tunnel' }),
    };
    const name = tags.name ?? tags.ref;
    return name
      ? [line, { layer: 'transportation_name', minZoom: Math.max(12, minZoom), class: roadClass, name }]
      : [line];
  }
  if (tags.waterway === 'river' || tags.natural === 'coastline')
    return [{ layer: 'waterway', minZoom: 9, class: 'river' }];
  if (tags.waterway === 'stream') return [{ layer: 'waterway', minZoom: 13, class: 'stream' }];
  return tags.boundary === 'administrative' && tags.admin_level === '2'
    ? [{ layer: 'boundary', minZoom: 6, admin_level: 2 }]
    : [];
}

export function areaProperties({ natural, landuse, waterway, building }: Tags): MapProperties | null {
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir')
    return { layer: 'water', minZoom: 8, class: 'lake' };
  if (natural === 'wood' || landuse === 'forest') return { layer: 'landcover', minZoom: 10, class: 'wood' };
  return building && building !== 'no' ? { layer: 'building', minZoom: MAX_TILE_ZOOM } : null;
}
