import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Overlay } from './types';

export type OverlayLayer = (LineLayerSpecification | CircleLayerSpecification | SymbolLayerSpecification) & {
  source: Overlay;
};

type Colors = Record<'background' | 'onSurface' | 'outline' | 'primary' | 'secondary' | 'tertiary', string>;

const FONT_STACK = ['Noto Sans Regular'];

/** Later layers are drawn on top, and their labels are placed first. */
export function overlayLayers(colors: Colors): OverlayLayer[] {
  const line = (id: string, color: string, width: number, role: string): OverlayLayer => ({
    id,
    source: 'route',
    type: 'line',
    filter: ['==', ['get', 'role'], role],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], 9, width / 2, 15, width],
    },
  });
  const halo = { 'text-halo-color': colors.background, 'text-halo-width': 2 };
  return [
    line('other-line', colors.outline, 5, 'other'),
    line('route-casing', colors.background, 13, 'route'),
    line('warning-casing', colors.onSurface, 18, 'warning'),
    line('route-line', colors.secondary, 8, 'route'),
    line('bends-line', colors.primary, 8, 'bends'),
    line('trace-line', colors.primary, 6, 'trace'),
    {
      id: 'pin-discs',
      source: 'pins',
      type: 'circle',
      paint: {
        'circle-radius': ['get', 'radius'],
        'circle-color': ['case', ['get', 'isMain'], colors.primary, colors.onSurface],
        'circle-stroke-color': colors.background,
        'circle-stroke-width': 3,
      },
    },
    {
      id: 'pin-names',
      source: 'pins',
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': FONT_STACK,
        'text-size': 14,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 1.5,
      },
      paint: { 'text-color': colors.onSurface, ...halo },
    },
    {
      id: 'pin-marks',
      source: 'pins',
      type: 'symbol',
      layout: {
        'text-field': ['get', 'mark'],
        'text-font': FONT_STACK,
        'text-size': 14,
        'text-allow-overlap': true,
      },
      paint: {
        'text-color': colors.background,
        'text-halo-color': colors.background,
        'text-halo-width': 0.3,
      },
    },
    {
      id: 'car-bodies',
      source: 'cars',
      type: 'symbol',
      filter: ['!=', ['get', 'body'], ''],
      layout: {
        'icon-image': ['get', 'body'],
        'icon-size': ['interpolate', ['linear'], ['zoom'], 11, 0.7, 15, 1],
        'icon-rotate': ['get', 'heading'],
        'icon-rotation-alignment': 'map',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
        'symbol-sort-key': ['-', ['get', 'rank']],
      },
      paint: { 'icon-opacity': ['get', 'opacity'] },
    },
    {
      id: 'car-badges',
      source: 'cars',
      type: 'symbol',
      filter: ['get', 'hasBadge'],
      layout: {
        'icon-image': ['get', 'icon'],
        'icon-size': ['match', ['get', 'icon'], 'hazard', 0.9, 0.5],
        'icon-anchor': ['match', ['get', 'icon'], 'hazard', 'center', 'bottom-left'],
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: { 'icon-opacity': ['get', 'opacity'] },
    },
    {
      id: 'car-names',
      source: 'cars',
      type: 'symbol',
      // Where cars bunch, the names that matter least give way.
      layout: {
        'text-field': ['get', 'label'],
        'text-font': FONT_STACK,
        'text-size': 16,
        'text-anchor': [
          'match',
          ['get', 'nameRow'],
          'above',
          ['match', ['get', 'nameSide'], 'right', 'bottom-left', 'bottom-right'],
          'below',
          ['match', ['get', 'nameSide'], 'right', 'top-left', 'top-right'],
          ['match', ['get', 'nameSide'], 'right', 'left', 'right'],
        ],
        'text-justify': ['match', ['get', 'nameSide'], 'right', 'left', 'right'],
        'text-radial-offset': 1.25,
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: {
        'text-color': [
          'match',
          ['get', 'tone'],
          'warning',
          colors.tertiary,
          'speaking',
          colors.primary,
          colors.onSurface,
        ],
        'text-opacity': ['max', 0.75, ['get', 'opacity']],
        ...halo,
      },
    },
  ];
}

const LABELS_LAYER = 'road-names';

/** For when the real style cannot be had: nothing but the layer that lines go under. */
export const BARE_STYLE = {
  version: 8 as const,
  sources: {},
  layers: [{ id: LABELS_LAYER, type: 'background' as const, paint: { 'background-opacity': 0 } }],
};

/** Lines go under the base map's labels, and all else on top. */
export function layerAbove({ type }: OverlayLayer): string | undefined {
  return type === 'line' ? LABELS_LAYER : undefined;
}
