import { wrapDeg } from '@convoy/core';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
} from '@maplibre/maplibre-react-native';
import type { Feature } from 'geojson';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { BARE_STYLE, layerAbove } from './overlay-layers';
import { type MapSurfaceProps, type Overlay, OVERLAYS } from './types';

type Drawings = StoreApi<Record<Overlay, Feature[]>>;

/** Only the overlay that changed is drawn again. */
function OverlaySource({
  overlay,
  drawings,
  layers,
  onPressPin,
}: { overlay: Overlay; drawings: Drawings } & Pick<MapSurfaceProps, 'layers' | 'onPressPin'>): ReactNode {
  const features = useStore(drawings, (all) => all[overlay]);
  return (
    <GeoJSONSource
      id={overlay}
      data={{ type: 'FeatureCollection', features }}
      onPress={
        overlay === 'pins'
          ? ({ nativeEvent }) => onPressPin?.(nativeEvent.features[0]?.properties ?? {})
          : undefined
      }
    >
      {layers
        .filter(({ source }) => source === overlay)
        .map((layer) => (
          <Layer key={layer.id} {...layer} beforeId={layerAbove(layer)} />
        ))}
    </GeoJSONSource>
  );
}

export function MapSurface({
  styleUrl,
  layers,
  isInteractive,
  onReady,
  onStyleFailure,
  onGesture,
  onSettle,
  onPressPin,
  onLongPress,
}: MapSurfaceProps): ReactNode {
  const camera = useRef<CameraRef>(null);
  const [drawings] = useState((): Drawings => createStore(() => ({ route: [], pins: [], cars: [] })));
  const handOver = (): void =>
    onReady({
      draw: (overlay, features) => drawings.setState({ [overlay]: features }),
      look: ({ center, durationMs = 0, ...rest }) =>
        camera.current?.easeTo({
          ...rest,
          center: [center.lon, center.lat],
          duration: durationMs,
          easing: 'linear',
        }),
      fit: (bounds, padding) => camera.current?.fitBounds(bounds, { padding, bearing: 0, duration: 0 }),
    });
  return (
    <NativeMap
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      mapStyle={styleUrl ?? BARE_STYLE}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      onDidFinishLoadingStyle={handOver}
      onDidFailLoadingMap={onStyleFailure}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGesture?.()}
      onRegionDidChange={({ nativeEvent }) => onSettle?.(nativeEvent)}
      onLongPress={({ nativeEvent: { lngLat } }) =>
        onLongPress?.({ lat: lngLat[1], lon: wrapDeg(lngLat[0]) })
      }
    >
      <Camera ref={camera} maxZoom={18} />
      {OVERLAYS.map((overlay) => (
        <OverlaySource key={overlay} {...{ overlay, drawings, layers, onPressPin }} />
      ))}
    </NativeMap>
  );
}
