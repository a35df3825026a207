import type { ConvoyChannel, Course } from '@convoy/client';
import { boundsOf, decodePolyline, type LatLon, SECOND_MS, wrapDeg } from '@convoy/core';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import type { MapHandle, Padding } from '@/platform/map/types';
import { layout, SPACE, useColors } from '@/ui';
import { MapView } from './MapView';
import { CarScene } from './car-scene';
import { carFeature, coursePins, lineFeature, traceFeatures } from './features';

const FRAME_MS = 100;
const REDUCED_MOTION_FRAME_MS = 1000;
/** About the last half hour of a drive with no route. */
const TRACED_POINTS = 2000;
const ARROW_SIZE = 48;
/** The share of the free map that lies ahead of the car. */
const AHEAD_SHARE = 0.68;
/** The map turns towards the car's heading at this share of the difference each second. */
const TURN_RATE = 2.5;
/** Closer in town, wider at speed. */
const zoomFor = (speedMps: number): number => 16.6 - Math.min(2.2, speedMps / 12);

export type CameraMode = 'follow' | 'overview' | 'free';

interface Props {
  channel: ConvoyChannel | null;
  /** Drawn when this phone has no route of its own, as for a passenger. */
  course: Course | null;
  mode: CameraMode;
  /** What the panels cover. */
  padding: Padding;
  onGesture?: () => void;
  onLongPress?: (point: LatLon) => void;
}

/** The map of a drive: the route, every car gliding along it, and a camera that follows this one. */
export function DriveMap({ channel, course, mode, padding, onGesture, onLongPress }: Props): ReactNode {
  const colors = useColors();
  const [map, setMap] = useState<MapHandle | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [frameMs, setFrameMs] = useState(FRAME_MS);
  const line = useStore(driver.guidance.state, (state) => state.line);
  const hasOwnCar = useStore(driver.guidance.state, (state) => state.position !== null);
  const scene = useMemo(() => new CarScene(channel), [channel]);
  const planPath = useMemo(() => course?.plan && decodePolyline(course.plan.route.polyline), [course]);
  const pins = useMemo(() => (course ? coursePins(course) : []), [course]);
  const lines = useMemo(
    () => [
      ...(planPath ? [lineFeature(planPath, line ? 'other' : 'route')] : []),
      ...(line ? [lineFeature(line.path, 'route')] : []),
    ],
    [planPath, line],
  );
  const isFollowing = mode === 'follow' && hasOwnCar;
  const { top, right, bottom, left } = padding;
  const carX = (left + size.width - right) / 2;
  const carY = top + (size.height - top - bottom) * AHEAD_SHARE;

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (isReduced) => isReduced && setFrameMs(REDUCED_MOTION_FRAME_MS),
    );
  }, []);

  useEffect(() => {
    if (!map) return;
    let camera: { bearing: number; zoom: number } | null = null;
    let [fittedCount, tracedCount, drawn, drawnAt] = [-1, 0, '', 0];
    const drawFrame = (): void => {
      const now = (drawnAt = Date.now());
      const own = scene.ownPose(now + (isFollowing ? frameMs : 0));
      const trace = channel || course ? null : driver.recorder.track;
      const cars = [...scene.others(now), ...(own && !isFollowing ? [carFeature(own, { icon: 'own' })] : [])];
      // A parked convoy costs no drawing.
      const frame = JSON.stringify([cars, own, camera?.bearing.toFixed(), camera?.zoom.toFixed(2)]);
      if (frame === drawn) return;
      drawn = frame;
      map.draw('cars', cars);
      if (trace && trace.length !== tracedCount) {
        tracedCount = trace.length;
        map.draw('route', traceFeatures(trace.slice(-TRACED_POINTS)));
      }
      if (own && isFollowing) {
        const zoom = zoomFor(driver.guidance.state.getState().position?.speedMps ?? 0);
        const share = Math.min(1, (TURN_RATE * frameMs) / SECOND_MS);
        const durationMs = camera && frameMs === FRAME_MS ? frameMs : 0;
        camera = camera
          ? {
              bearing: camera.bearing + wrapDeg(own.heading - camera.bearing) * share,
              zoom: camera.zoom + ((zoom - camera.zoom) * share) / 8,
            }
          : { bearing: own.heading, zoom };
        const below = Math.max(0, size.height - 2 * carY);
        map.look({
          center: own,
          ...camera,
          durationMs,
          padding: { left, right, top: 2 * carY - size.height + below, bottom: below },
        });
      } else if (mode !== 'free' && cars.length !== fittedCount) {
        fittedCount = cars.length;
        const points = [
          ...scene.positions(),
          ...(own ? [own] : []),
          ...(line?.path ?? planPath ?? []),
          ...(course ? [course.destination] : []),
        ];
        if (points.length > 0)
          map.fit(boundsOf(points), {
            top: top + 30,
            right: right + 90,
            bottom: bottom + 30,
            left: left + 50,
          });
      }
    };
    drawFrame();
    const timer = setInterval(drawFrame, frameMs);
    // A locked iPhone stops timers while CarPlay still shows this map, so there each fix draws a frame.
    const stopListening = driver.guidance.state.subscribe(
      () => Date.now() - drawnAt > 2 * frameMs && drawFrame(),
    );
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [
    map,
    scene,
    channel,
    course,
    line,
    planPath,
    mode,
    isFollowing,
    frameMs,
    size.height,
    carY,
    top,
    right,
    bottom,
    left,
  ]);

  return (
    <View style={StyleSheet.absoluteFill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <MapView
        {...{ lines, pins, onGesture, onLongPress }}
        style={layout.fill}
        creditStyle={{ bottom, right: undefined, left: left + SPACE.s }}
        onReady={setMap}
      />
      {/* Drawn over the map and not in it, so that it holds perfectly still while the map moves under it. */}
      {isFollowing && (
        <View
          style={{
            position: 'absolute',
            pointerEvents: 'none',
            left: carX - ARROW_SIZE / 2,
            top: carY - ARROW_SIZE / 2,
          }}
        >
          <Svg width={ARROW_SIZE} height={ARROW_SIZE} viewBox="0 0 40 40">
            <Path
              d="M20 3 34 35 20 28 6 35Z"
              fill={colors.primary}
              stroke={colors.background}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      )}
    </View>
  );
}
