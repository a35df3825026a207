import { MAX_TILE_ZOOM } from '../atlas/cells';
import { FIRST_TILE_ZOOM } from '../regions/map-schema';
import { MAX_WORLD_ZOOM } from '../world/world-atlas';

const PALETTES = {
  dark: {
    land: '#11161B',
    water: '#0A1E2B',
    wood: '#131D1B',
    building: '#1B222A',
    minor: '#2B343E',
    major: '#46525E',
    fast: '#5C6874',
    border: '#4A5560',
    label: '#A7B0B9',
    town: '#DDE1E4',
  },
  light: {
    land: '#ECE9E1',
    water: '#B9D3DE',
    wood: '#DBE2D0',
    building: '#DDD8CD',
    minor: '#FFFFFF',
    major: '#B9B3A5',
    fast: '#9F998B',
    border: '#9AA1A8',
    label: '#4D565F',
    town: '#12161A',
  },
};
export type MapTheme = keyof typeof PALETTES;

/** The world outline is too coarse for streets, and gives way to plain land between these zooms. */
const OUTLINE_FADE = [7, 9] as const;
const FONT = ['Noto Sans Regular'];

const LARGEST_FIRST = [
  '+',
  ['match', ['get', 'class'], 'city', 0, 'town', 100, 'village', 200, 300],
  ['to-number', ['get', 'rank']],
];

const byZoom = (...stops: (number | string)[]): unknown[] => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...stops,
];
const ofClass = (...classes: string[]): unknown[] => ['in', ['get', 'class'], ['literal', classes]];

/** A quiet map of the OpenMapTiles schema: grey roads, no points of interest. */
export function mapStyle(theme: MapTheme, mapsUrl: string): object {
  const colors = PALETTES[theme];
  const layer = (id: string, type: string, from: string, more: object): object => {
    const [source, sourceLayer] = from.split('/');
    return { id, type, source, 'source-layer': sourceLayer, ...more };
  };
  const fill = (id: string, from: string, color: string, more: object = {}): object =>
    layer(id, 'fill', from, { paint: { 'fill-color': color }, ...more });
  const road = (id: string, classes: string[], color: string, widthAt18: number, minzoom: number): object =>
    layer(id, 'line', 'streets/transportation', {
      minzoom,
      filter: ofClass(...classes),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': color,
        'line-width': byZoom(8, widthAt18 / 30, 18, widthAt18),
        'line-opacity': ['match', ['get', 'brunnel'], 'tunnel', 0.45, 1],
      },
    });
  const label = (id: string, from: string, color: string, layout: object, more: object = {}): object =>
    layer(id, 'symbol', from, {
      layout: { 'text-field': ['get', 'name'], 'text-font': FONT, 'text-size': 13, ...layout },
      paint: { 'text-color': color, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
      ...more,
    });
  const border = { 'line-color': colors.border, 'line-dasharray': [3, 2] };
  return {
    version: 8,
    glyphs: `${mapsUrl}/fonts/{fontstack}/{range}`,
    sprite: `${mapsUrl}/sprites/${theme}`,
    sources: {
      world: { type: 'vector', tiles: [`${mapsUrl}/world/{z}/{x}/{y}`], maxzoom: MAX_WORLD_ZOOM },
      streets: {
        type: 'vector',
        tiles: [`${mapsUrl}/streets/{z}/{x}/{y}`],
        minzoom: FIRST_TILE_ZOOM,
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: { 'background-color': byZoom(OUTLINE_FADE[0], colors.water, OUTLINE_FADE[1], colors.land) },
      },
      fill('land', 'world/land', colors.land, { maxzoom: OUTLINE_FADE[1] }),
      fill('lakes', 'world/lakes', colors.water, { maxzoom: OUTLINE_FADE[1] }),
      layer('world-borders', 'line', 'world/boundaries', { maxzoom: OUTLINE_FADE[0], paint: border }),
      fill('woods', 'streets/landcover', colors.wood, { filter: ofClass('wood') }),
      fill('water', 'streets/water', colors.water),
      layer('rivers', 'line', 'streets/waterway', {
        paint: { 'line-color': colors.water, 'line-width': byZoom(9, 1, 18, 8) },
      }),
      fill('buildings', 'streets/building', colors.building),
      layer('borders', 'line', 'streets/boundary', {
        minzoom: OUTLINE_FADE[0],
        filter: ['==', ['get', 'admin_level'], 2],
        paint: border,
      }),
      road('lanes', ['service', 'track'], colors.minor, 6, 14),
      road('streets', ['minor'], colors.minor, 16, 11),
      road('roads', ['tertiary', 'secondary'], colors.major, 20, 9),
      road('main-roads', ['primary', 'trunk', 'motorway'], colors.fast, 26, 6),
      label(
        'road-names',
        'streets/transportation_name',
        colors.label,
        { 'symbol-placement': 'line' },
        { minzoom: 13 },
      ),
      label('passes', 'streets/mountain_peak', colors.label, {}, { filter: ofClass('saddle') }),
      label(
        'world-towns',
        'world/towns',
        colors.label,
        { 'symbol-sort-key': ['-', ['get', 'population']], 'text-padding': 12 },
        { maxzoom: 11 },
      ),
      label(
        'towns',
        'streets/place',
        colors.town,
        {
          'text-size': ['match', ['get', 'class'], ['city', 'town'], 16, 13],
          'text-padding': 12,
          'symbol-sort-key': LARGEST_FIRST,
        },
        { filter: ofClass('city', 'town', 'village', 'suburb', 'hamlet') },
      ),
    ],
  };
}
