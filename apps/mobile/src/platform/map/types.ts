import type { Bounds, LatLon } from '@convoy/core';
import type { Feature } from 'geojson';
import type { ReactNode } from 'react';
import type { OverlayLayer } from './overlay-layers';

/** What the app draws over the base map. Each is one GeoJSON source. */
export const OVERLAYS = ['route', 'pins', 'cars'] as const;
export type Overlay = (typeof OVERLAYS)[number];

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  draw(overlay: Overlay, features: Feature[]): void;
  /** Moves at a steady speed, so that one call follows another smoothly. */
  look(camera: {
    center: LatLon;
    zoom?: number;
    bearing?: number;
    padding?: Padding;
    durationMs?: number;
  }): void;
  fit(bounds: Bounds, padding: Padding): void;
  /** Asks again for tiles that failed. The phones' library does so by itself. */
  retryTiles?(): void;
}

export interface MapSurfaceProps {
  /** Null draws the overlays on nothing. */
  styleUrl: string | null;
  onStyleFailure: () => void;
  /** Shown in a browser that cannot draw a map. */
  fallback: ReactNode;
  layers: OverlayLayer[];
  /** False for a picture inside a page that scrolls. */
  isInteractive: boolean;
  /** Called again with a new handle whenever the style has been replaced. */
  onReady: (map: MapHandle) => void;
  onGesture?: () => void;
  onSettle?: (view: { bounds: Bounds; zoom: number }) => void;
  onPressPin?: (properties: Record<string, unknown>) => void;
  onLongPress?: (point: LatLon) => void;
}

export const MAX_FIT_ZOOM = 15;
