import type { ConvoyChannel, Course } from '@convoy/client';
import type { LatLon } from '@convoy/core';
import { useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { type CameraMode, DriveMap } from '@/features/map/DriveMap';
import { useScreenAwake } from '@/platform/keep-awake';
import { AtTheWheel, HAIRLINE, IconButton, layout, SPACE, TARGET, useColors } from '@/ui';
import { TurnCard } from './TurnCard';

const SIDE_WIDTH = 370;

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
  /** The panel of readings and controls. */
  children: ReactNode;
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
}: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [mode, setMode] = useState<CameraMode>('follow');
  const [covered, setCovered] = useState({ top: 0, bottom: 0 });
  const areTurnsMuted = useStore(driver.announcer.state, (state) => state.areTurnsMuted);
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
          <View style={styles.notices}>{notices}</View>
          <View style={[styles.buttons, { top: covered.top }, isWide && { marginBottom: insets.bottom }]}>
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
            {course && !isCarSize && (
              <MapButton
                icon={areTurnsMuted ? 'volume-off' : 'volume-high'}
                label={areTurnsMuted ? 'Speak turns' : 'Silence turns'}
                onPress={() => driver.announcer.state.setState({ areTurnsMuted: !areTurnsMuted })}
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
  buttons: {
    position: 'absolute',
    left: SPACE.s,
    right: SPACE.s,
    bottom: SPACE.l + SPACE.xs,
    // On a short screen they form a second column, and never cover the turn card.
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
});
