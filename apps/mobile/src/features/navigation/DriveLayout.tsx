import type { ConvoyChannel, Course } from '@convoy/client';
import type { LatLon } from '@convoy/core';
import { useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type CameraMode, DriveMap } from '@/features/map/DriveMap';
import { useScreenAwake } from '@/platform/keep-awake';
import { AtTheWheel, HAIRLINE, IconButton, layout, SPACE, TARGET, useColors } from '@/ui';
import { SpeedPlate } from './Readings';
import { TapForSound } from './TapForSound';
import { TurnCard } from './TurnCard';

const SIDE_WIDTH = 360;
const ABOVE_CREDIT = 20;

interface Props {
  channel: ConvoyChannel | null;
  course: Course | null;
  /** Who can see this driver. */
  badge?: ReactNode;
  notices?: ReactNode;
  /** Beside the map's own buttons. */
  tools?: ReactNode;
  isCarSize?: boolean;
  onLongPress?: (point: LatLon) => void;
  /** The panel of readings, which scrolls if it must. */
  children: ReactNode;
  /** Below the panel and never scrolled: on iOS the least scroll or bounce ends a press of Talk. */
  keys?: ReactNode;
}

export function MapButton({
  isCarSize,
  ...props
}: ComponentProps<typeof IconButton> & { isCarSize?: boolean }): ReactNode {
  const colors = useColors();
  const size = isCarSize ? TARGET.driving : 56;
  return (
    <IconButton
      {...props}
      style={{
        width: size,
        height: size,
        borderWidth: HAIRLINE,
        backgroundColor: colors.surface,
        borderColor: colors.outlineVariant,
      }}
    />
  );
}

/** The frame of every driving screen: a map from edge to edge, with panels above and below it, or beside it in landscape. */
export function DriveLayout({
  channel,
  course,
  badge,
  notices,
  tools,
  isCarSize,
  onLongPress,
  children,
  keys,
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [mode, setMode] = useState<CameraMode>('follow');
  const [covered, setCovered] = useState({ top: 0, bottom: 0 });
  const isFocused = useIsFocused();
  useScreenAwake();
  const isWide = width > height;
  const measure = (side: 'top' | 'bottom') => (event: { nativeEvent: { layout: { height: number } } }) => {
    const measured = Math.round(event.nativeEvent.layout.height);
    setCovered((before) => ({ ...before, [side]: measured }));
  };
  const padding = isWide
    ? {
        top: insets.top + covered.top,
        right: insets.right,
        bottom: insets.bottom,
        left: insets.left + SIDE_WIDTH,
      }
    : { top: insets.top + covered.top, right: 0, bottom: covered.bottom, left: 0 };
  const panel = isWide
    ? {
        width: insets.left + SIDE_WIDTH,
        paddingLeft: insets.left,
        paddingTop: insets.top,
        borderRightWidth: HAIRLINE,
      }
    : { maxHeight: height / 2, borderTopWidth: HAIRLINE };
  return (
    <AtTheWheel value>
      <View style={[layout.fill, isWide && styles.wide]}>
        {isFocused && (
          <DriveMap {...{ channel, course, mode, padding, onLongPress }} onGesture={() => setMode('free')} />
        )}
        <View style={[styles.overMap, { marginTop: insets.top, marginRight: insets.right }]}>
          <View style={styles.top} onLayout={measure('top')}>
            {!isWide && <TurnCard />}
            {badge}
          </View>
          <View style={styles.notices}>
            <TapForSound />
            {notices}
          </View>
          <View style={[styles.corner, isWide && { marginBottom: insets.bottom }]}>
            {course && <SpeedPlate />}
          </View>
          <View style={[styles.buttons, isWide && { paddingBottom: insets.bottom }]}>
            {mode === 'follow' ? (
              <MapButton
                isCarSize={isCarSize}
                icon="map-outline"
                label="Overview"
                onPress={() => setMode('overview')}
              />
            ) : (
              <MapButton
                isCarSize={isCarSize}
                icon="crosshairs-gps"
                label="Recentre"
                color="primary"
                onPress={() => setMode('follow')}
              />
            )}
            {tools}
          </View>
        </View>
        <View
          onLayout={measure('bottom')}
          style={[
            panel,
            {
              paddingBottom: insets.bottom,
              backgroundColor: colors.background,
              borderColor: colors.outlineVariant,
            },
          ]}
        >
          <ScrollView contentContainerStyle={styles.panel}>
            {isWide && <TurnCard />}
            {children}
          </ScrollView>
          {keys ? <View style={styles.keys}>{keys}</View> : null}
        </View>
      </View>
    </AtTheWheel>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row-reverse' },
  overMap: { flex: 1, minWidth: 0, paddingHorizontal: SPACE.s, pointerEvents: 'box-none' },
  top: { gap: SPACE.xs, paddingTop: SPACE.s, paddingBottom: SPACE.xs },
  notices: { gap: SPACE.xs, zIndex: 1, pointerEvents: 'box-none' },
  corner: { position: 'absolute', left: SPACE.s, bottom: ABOVE_CREDIT, pointerEvents: 'none' },
  buttons: {
    flex: 1,
    minHeight: 0,
    marginBottom: ABOVE_CREDIT,
    // Where notices leave too little height, they form a second column.
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    gap: SPACE.s,
    pointerEvents: 'box-none',
  },
  panel: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  keys: { flexDirection: 'row', gap: SPACE.xl, paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
});
