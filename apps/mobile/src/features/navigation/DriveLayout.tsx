import type { ConvoyChannel, Course } from '@convoy/client';
import type { LatLon } from '@convoy/core';
import { t } from '@convoy/words';
import { useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type CameraMode, DriveMap } from '@/features/map/DriveMap';
import { useScreenAwake } from '@/platform/keep-awake';
import { AtTheWheel, HAIRLINE, IconButton, layout, Panel, SPACE, TARGET, useColors } from '@/ui';
import { NoticeRoom } from './NoticeStack';
import { SpeedPlate } from './Readings';
import { TurnCard } from './TurnCard';

const SIDE_WIDTH = 360;
const ABOVE_CREDIT = 20;

interface Props {
  channel: ConvoyChannel | null;
  course: Course | null;
  /** Who can see this driver. */
  badge?: ReactNode;
  /** Puts the drive away, to reach the tabs. */
  onHide?: () => void;
  /** A `NoticeStack`, which gets half of the map at most. */
  notices?: ReactNode;
  /** Beside the speed. */
  plates?: ReactNode;
  /** Beside the map's own buttons. */
  tools?: ReactNode;
  isCarSize?: boolean;
  onLongPress?: (point: LatLon) => void;
  /** The panel of readings, which scrolls if it must. */
  children: ReactNode;
  /** Below the panel and never scrolled: on iOS the least scroll or bounce ends a press of Talk. */
  keys?: ReactNode;
}

const buttonSizeOf = (isCarSize?: boolean): number => (isCarSize ? TARGET.driving : 56);

export function MapButton({
  isCarSize,
  ...props
}: ComponentProps<typeof IconButton> & { isCarSize?: boolean }): ReactNode {
  const colors = useColors();
  const size = buttonSizeOf(isCarSize);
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
  onHide,
  notices,
  plates,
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
  const [heights, setHeights] = useState({ top: 0, map: 0, notices: 0, bottom: 0 });
  const isFocused = useIsFocused();
  useScreenAwake();
  const isWide = width > height;
  const measure =
    (part: keyof typeof heights) => (event: { nativeEvent: { layout: { height: number } } }) => {
      const measured = Math.round(event.nativeEvent.layout.height);
      setHeights((before) => ({ ...before, [part]: measured }));
    };
  const padding = isWide
    ? {
        top: insets.top + heights.top,
        right: insets.right,
        bottom: insets.bottom,
        left: insets.left + SIDE_WIDTH,
      }
    : { top: insets.top + heights.top, right: 0, bottom: heights.bottom, left: 0 };
  const buttonsWidth = buttonSizeOf(isCarSize) + SPACE.xs;
  const clutter = {
    ...padding,
    top: padding.top + heights.notices,
    right: padding.right + SPACE.s + buttonsWidth,
    bottom: padding.bottom + ABOVE_CREDIT,
  };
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
          <DriveMap
            {...{ channel, course, mode, padding, clutter, onLongPress }}
            onGesture={() => setMode('free')}
          />
        )}
        <View style={[styles.overMap, { marginTop: insets.top, marginRight: insets.right }]}>
          <View style={styles.top} onLayout={measure('top')}>
            {!isWide && <TurnCard />}
            <View style={styles.badge}>
              {onHide && (
                <Panel style={styles.hide}>
                  <IconButton icon="chevron-down" label={t('Hide the map')} onPress={onHide} />
                </Panel>
              )}
              <View style={layout.fill}>{badge}</View>
            </View>
          </View>
          <View
            testID="open-map"
            style={[styles.openMap, isWide && { marginBottom: insets.bottom }]}
            onLayout={measure('map')}
          >
            <View style={[styles.notices, { marginRight: buttonsWidth }]} onLayout={measure('notices')}>
              <NoticeRoom value={heights.map / 2}>{notices}</NoticeRoom>
            </View>
            <View style={[styles.corner, { right: buttonsWidth }]}>
              {course && mode === 'follow' && <SpeedPlate />}
              <View style={styles.plates}>{plates}</View>
            </View>
            <View style={styles.buttons}>
              {mode === 'follow' ? (
                <MapButton
                  isCarSize={isCarSize}
                  icon="map-outline"
                  label={t('Overview')}
                  onPress={() => setMode('overview')}
                />
              ) : (
                <MapButton
                  isCarSize={isCarSize}
                  icon="crosshairs-gps"
                  label={t('Recentre')}
                  color="primary"
                  onPress={() => setMode('follow')}
                />
              )}
              {tools}
            </View>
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
  badge: { flexDirection: 'row', gap: SPACE.xs },
  hide: { justifyContent: 'center' },
  openMap: { flex: 1, minHeight: 0, pointerEvents: 'box-none' },
  notices: { zIndex: 1, pointerEvents: 'box-none' },
  corner: {
    position: 'absolute',
    left: 0,
    bottom: ABOVE_CREDIT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.xs,
    pointerEvents: 'none',
  },
  plates: { ...layout.fill, alignItems: 'flex-start', gap: SPACE.xs },
  buttons: {
    ...StyleSheet.absoluteFill,
    bottom: ABOVE_CREDIT,
    // On the lowest screens they form a second column.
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
