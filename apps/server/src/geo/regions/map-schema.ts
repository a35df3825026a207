import { MAX_TILE_ZOOM, type Style } from '../atlas/cells';
import type { Tags } from '../osm/elements';

// What is drawn and from which zoom, in the layers and classes of the OpenMapTiles schema.

export const FIRST_TILE_ZOOM = 6;
const ROAD_NAME_ZOOM = 13;
const SLIP_ROAD_ZOOM = 11;

export interface RoadStyles {
  open: Style;
  tunnel: Style;
  name: Style;
}

/** Every style that a region uses. */
export const STYLES: Style[] = [];

function style(
  layer: string,
  geometry: Style['geometry'],
  minZoom: number,
  properties: Style['properties'] = {},
): Style {
  const made = { layer, geometry, minZoom, properties };
  STYLES.push(made);
  return made;
}

function road(roadClass: string, minZoom: number): RoadStyles {
  return {
    open: style('transportation', 'line', minZoom, { class: roadClass }),
    tunnel: style('transportation', 'line', minZoom, { class: roadClass, brunnel: 'tunnel' }),
    name: style('transportation_name', 'line', Math.max(ROAD_NAME_ZOOM, minZoom), { class: roadClass }),
  };
}

const MAIN_ROAD_ZOOMS = { motorway: FIRST_TILE_ZOOM, trunk: 7, primary: 8, secondary: 9, tertiary: 11 };
const ROADS = new Map<string | undefined, RoadStyles>([
  ...Object.entries(MAIN_ROAD_ZOOMS).flatMap(([highway, minZoom]): [string, RoadStyles][] => [
    [highway, road(highway, minZoom)],
    [`${highway}_link`, road(highway, SLIP_ROAD_ZOOM)],
  ]),
  ['unclassified', road('minor', 12)],
  ['residential', road('minor', 12)],
  ['living_street', road('minor', 13)],
  ['service', road('service', 14)],
  ['track', road('track', 14)],
]);
/** A threefold population is about one rank better. The first style of each class is for a place that gives none. */
const LAST_RANK = 15;
const SETTLEMENTS = new Map<string | undefined, Style[]>(
  Object.entries({ city: FIRST_TILE_ZOOM, town: 8, village: 10, suburb: 12, hamlet: 12 }).map(
    ([place, minZoom]) => [
      place,
      Array.from({ length: LAST_RANK }, (_, size) =>
        style('place', 'point', minZoom, { class: place, rank: LAST_RANK - size }),
      ),
    ],
  ),
);
const PASS = style('mountain_peak', 'point', 11, { class: 'saddle' });
const RIVER = style('waterway', 'line', 9, { class: 'river' });
const STREAM = style('waterway', 'line', 13, { class: 'stream' });
const BORDER = style('boundary', 'line', FIRST_TILE_ZOOM, { admin_level: 2 });
const LAKE = style('water', 'polygon', 7, { class: 'lake' });
const WOOD = style('landcover', 'polygon', 10, { class: 'wood' });
const BUILDING = style('building', 'polygon', MAX_TILE_ZOOM);
export const SEA = style('water', 'polygon', 7, { class: 'ocean' });

export const roadOf = ({ highway }: Tags): RoadStyles | undefined => ROADS.get(highway);
export const isPass = (tags: Tags): boolean => Boolean(tags.mountain_pass) && tags.mountain_pass !== 'no';

export function settlementOf({ place, population = '' }: Tags): Style | undefined {
  const bySize = SETTLEMENTS.get(place);
  return bySize?.[Math.round(2 * Math.log10(parseInt(population.replace(/[ ,.]/g, ''))))] ?? bySize?.[0];
}

export function pointStyleOf(tags: Tags): Style | undefined {
  return settlementOf(tags) ?? (isPass(tags) ? PASS : undefined);
}

/** Of a way that is no road. */
export function lineStyleOf({ waterway, natural, boundary, admin_level: level }: Tags): Style | undefined {
  if (waterway === 'river' || natural === 'coastline') return RIVER;
  if (waterway === 'stream') return STREAM;
  return boundary === 'administrative' && level === '2' ? BORDER : undefined;
}

export function areaStyleOf({ natural, landuse, waterway, building }: Tags): Style | undefined {
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') return LAKE;
  if (natural === 'wood' || landuse === 'forest') return WOOD;
  return building && building !== 'no' ? BUILDING : undefined;
}
