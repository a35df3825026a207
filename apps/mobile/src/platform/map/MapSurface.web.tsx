import { type Bounds, wrapDeg } from '@convoy/core';
import { t } from '@convoy/words';
import type * as MapLibre from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { log } from '../log';
import { readKeptMaps, throughKeptMaps } from './kept-map.web';
import { BARE_STYLE, layerAbove } from './overlay-layers';
import { type MapHandle, type MapSurfaceProps, MAX_FIT_ZOOM, OVERLAYS } from './types';

const LONG_PRESS_MS = 550;

declare global {
  interface Window {
    maplibre?: typeof MapLibre;
  }
}

let loading: Promise<typeof MapLibre> | undefined;

/** The library is as large as the app and its worker fails under Metro, so it is served apart and loaded when needed. */
function loadMapLibre(): Promise<typeof MapLibre> {
  return (loading ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), {
      type: 'module',
      src: '/maplibre/load.mjs',
    });
    script.onload = () => {
      if (!window.maplibre) return;
      readKeptMaps(window.maplibre);
      resolve(window.maplibre);
    };
    script.onerror = () => {
      loading = undefined;
      reject(new Error(t('The map could not be loaded')));
    };
    document.head.append(
      script,
      Object.assign(document.createElement('link'), { rel: 'stylesheet', href: '/maplibre/maplibre-gl.css' }),
    );
  }));
}

function handleOf(map: MapLibre.Map): MapHandle {
  const failedSourceIds = new Set<string>();
  map.on('error', (event) => 'sourceId' in event && failedSourceIds.add(String(event.sourceId)));
  return {
    retryTiles() {
      for (const id of failedSourceIds) map.refreshTiles(id);
      failedSourceIds.clear();
    },
    draw: (overlay, features) =>
      void map.getSource<MapLibre.GeoJSONSource>(overlay)?.setData({ type: 'FeatureCollection', features }),
    look: ({ center, durationMs = 0, ...camera }) =>
      void map.easeTo({
        ...camera,
        center: [center.lon, center.lat],
        duration: durationMs,
        easing: (share) => share,
      }),
    fit(bounds, padding) {
      map.jumpTo({ padding: { top: 0, right: 0, bottom: 0, left: 0 } });
      map.fitBounds(bounds, { padding, maxZoom: MAX_FIT_ZOOM, bearing: 0, animate: false });
    },
  };
}

export function MapSurface(props: MapSurfaceProps): ReactNode {
  const { styleUrl, layers, isInteractive } = props;
  const container = useRef<HTMLDivElement>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    let map: MapLibre.Map | undefined;
    let isMounted = true;
    let pressTimer: ReturnType<typeof setTimeout> | undefined;
    const create = (maplibre: typeof MapLibre): void => {
      if (!isMounted || !container.current) return;
      const options = {
        container: container.current,
        style: styleUrl ?? BARE_STYLE,
        transformRequest: throughKeptMaps,
        interactive: isInteractive,
        attributionControl: false,
        fadeDuration: 0,
        pitchWithRotate: false,
      } as const;
      const created = (map = new maplibre.Map(options));
      // Browser tests read what is drawn through this.
      Object.assign(container.current, { map });
      const longPress = ({ lngLat }: { lngLat: MapLibre.LngLat }): void =>
        latest().onLongPress?.({ lat: lngLat.lat, lon: wrapDeg(lngLat.lng) });
      const settle = (): void =>
        latest().onSettle?.({
          bounds: created.getBounds().toArray().flat() as Bounds,
          zoom: created.getZoom(),
        });
      created.on('error', ({ error }) => {
        log.note('load the map', error);
        if (!created.getSource(OVERLAYS[0])) latest().onStyleFailure();
      });
      created.on('style.load', () => {
        for (const overlay of OVERLAYS)
          created.addSource(overlay, {
            type: 'geojson',
            data: { type: 'FeatureCollection', features: [] },
            maxzoom: 15,
          });
        for (const layer of layers) created.addLayer(layer as MapLibre.AddLayerObject, layerAbove(layer));
        latest().onReady(handleOf(created));
        settle();
      });
      created.on('moveend', settle);
      for (const type of ['mousedown', 'touchstart', 'wheel'] as const)
        created.on(type, () => latest().onGesture?.());
      created.on(
        'click',
        'pin-discs',
        ({ features }) => features?.[0] && latest().onPressPin?.(features[0].properties),
      );
      for (const type of ['mousedown', 'touchstart'] as const) {
        created.on(type, (event) => {
          clearTimeout(pressTimer);
          pressTimer = setTimeout(() => longPress(event), LONG_PRESS_MS);
        });
      }
      for (const type of ['mouseup', 'touchend', 'touchcancel', 'movestart'] as const)
        created.on(type, () => clearTimeout(pressTimer));
    };
    loadMapLibre().then(create).catch(setFailure);
    return () => {
      isMounted = false;
      clearTimeout(pressTimer);
      map?.remove();
    };
  }, [styleUrl, layers, isInteractive]);

  if (failure) return props.fallback;
  return <div ref={container} data-testid="map" style={{ position: 'absolute', inset: 0 }} />;
}
