import { API_PREFIX } from '@convoy/contract';
import { type Bounds, MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import type { Feature } from 'geojson';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { queries, serverUrlOf } from '@/data';
import { driver } from '@/driver';
import { MapSurface } from '@/platform/map/MapSurface';
import { overlayLayers } from '@/platform/map/overlay-layers';
import type { MapHandle, MapSurfaceProps, Padding } from '@/platform/map/types';
import { EmptyState, SPACE, Text, useColors, useIsDark } from '@/ui';

interface Props extends Pick<MapSurfaceProps, 'onGesture' | 'onSettle' | 'onPressPin' | 'onLongPress'> {
  lines?: Feature[];
  pins?: Feature[];
  /** Shown whole, again whenever it changes. */
  fit?: Bounds | null;
  padding?: Padding;
  isInteractive?: boolean;
  /** Where the credit sits, when controls cover the bottom corner. */
  creditStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  onReady?: (map: MapHandle) => void;
}

const PADDING = { top: 40, right: 40, bottom: 40, left: 40 };
const NOTHING: Feature[] = [];

export function useMapStyleUrl(): string {
  return serverUrlOf(`${API_PREFIX}/maps/styles/${useIsDark() ? 'dark' : 'light'}`);
}

/** The one map of the app, on a phone and in a browser. */
export function MapView({
  lines = NOTHING,
  pins = NOTHING,
  fit,
  padding = PADDING,
  isInteractive = true,
  creditStyle,
  style,
  onReady,
  ...events
}: Props): ReactNode {
  const colors = useColors();
  const styleUrl = useMapStyleUrl();
  const layers = useMemo(() => overlayLayers(colors), [colors]);
  const [map, setMap] = useState<MapHandle | null>(null);
  const [hasStyleFailed, setStyleFailed] = useState(false);
  const coverage = useQuery(queries.geo.coverage.queryOptions({ staleTime: MINUTE_MS })).data;
  const fictional = coverage?.regions.find(({ isFictional }) => isFictional);
  const hasOnlyFiction = coverage?.regions.every(({ isFictional }) => isFictional);
  const credit = coverage?.attribution ?? '© OpenStreetMap contributors';
  const showAll = useEffectEvent(() => fit && map?.fit(withRoom(fit), padding));
  const fitKey = fit?.join();
  useEffect(() => map?.draw('route', lines), [map, lines]);
  useEffect(() => map?.draw('pins', pins), [map, pins]);
  useEffect(() => void showAll(), [map, fitKey]);
  useEffect(
    () =>
      driver.live.on('welcome', () => {
        setStyleFailed(false);
        map?.retryTiles?.();
      }),
    [map],
  );
  return (
    <View style={[styles.map, { backgroundColor: colors.surface }, style]}>
      <MapSurface
        styleUrl={hasStyleFailed ? null : styleUrl}
        onStyleFailure={() => setStyleFailed(true)}
        fallback={
          <EmptyState
            icon="map-marker-off"
            title={t('No map')}
            message={t('This browser could not load or draw the map.')}
          />
        }
        {...{ layers, isInteractive, ...events }}
        onReady={(handle) => {
          setMap(handle);
          onReady?.(handle);
        }}
      />
      <View style={[styles.credit, { backgroundColor: colors.background }, creditStyle]}>
        <Text muted allowFontScaling={false} style={styles.creditText}>
          {fictional
            ? `${t('{region} is fictional', { region: fictional.name })} · ${hasOnlyFiction ? 'GeoNames' : credit}`
            : credit}
        </Text>
      </View>
    </View>
  );
}

/** A single point would zoom in without end. */
function withRoom([west, south, east, north]: Bounds): Bounds {
  const room = Math.max(0, 0.004 - Math.max(east - west, north - south) / 2);
  return [west - room, south - room, east + room, north + room];
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.xs,
    borderRadius: 2,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 10, lineHeight: 14 },
});
