import type { ConvoyChannel, Course } from '@convoy/client';
import { type Bounds, decodePolyline, type LatLon, SECOND_MS, wrapDeg } from '@convoy/core';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStore, useStore } from 'zustand';
import { driver } from '@/driver';
import type { MapHandle, Padding } from '@/platform/map/types';
import { layout, SPACE, useColors } from '@/ui';
import { MapView } from './MapView';
import { CarScene } from './car-scene';
import { carFeature, coursePins, lineFeature, traceFeatures } from './features';
import { cornersOf, frameOf, middleOf, nameSideOf, withMargin } from './overview';

const FRAME_MS = 100;
const REDUCED_MOTION_FRAME_MS = 1000;
/** About the last half hour of a drive with no route. */
const TRACED_POINTS = 2000;
const ARROW_SIZE = 48;
/** Half of a car, and half of a place's name. */
const MARGIN = { car: 20, place: 64 };
/** The share of the free map that lies ahead of the car. */
const AHEAD_SHARE = 0.68;
/** The map turns towards the car's heading at this share of the difference each second. */
const TURN_RATE = 2.5;
/** Closer in town, wider at speed. */
const zoomFor = (speedMps: number): number => 16.6 - Math.min(2.2, speedMps / 12);

const NO_MARKERS: ConvoyChannel['markers'] = createStore(() => ({}));

export type CameraMode = 'follow' | 'overview' | 'free';

interface Props {
  channel: ConvoyChannel | null;
  /** Drawn when this phone has no route of its own, as for a passenger. */
  course: Course | null;
  mode: CameraMode;
  /** What the panels cover. */
  padding: Padding;
  /** The same with the notices and buttons, which an overview keeps clear of too. */
  clutter?: Padding;
  onGesture?: () => void;
  onLongPress?: (point: LatLon) => void;
}

/** The map of a drive: the route, every car gliding along it, and a camera that follows this one. */
export function DriveMap({
  channel,
  course,
  mode,
  padding,
  clutter = padding,
  onGesture,
  onLongPress,
}: Props): ReactNode {
  const colors = useColors();
  const [map, setMap] = useState<MapHandle | null>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [frameMs, setFrameMs] = useState(FRAME_MS);
  const line = useStore(driver.guidance.state, (state) => state.line);
  const hasOwnCar = useStore(driver.guidance.state, (state) => state.position !== null);
  const scene = useMemo(() => new CarScene(channel), [channel]);
  const planPath = useMemo(() => course?.plan && decodePolyline(course.plan.route.polyline), [course]);
  const isFollowing = mode === 'follow' && hasOwnCar;
  const hasOtherCars = useStore(channel?.markers ?? NO_MARKERS, (markers) =>
    Object.entries(markers).some(([userId, { position }]) => position && userId !== driver.session.user?.id),
  );
  const isFramingCars = hasOtherCars && !isFollowing && mode !== 'free';
  // A frame round the cars falls anywhere across the places, and would cut their names.
  const pins = useMemo(
    () =>
      (course ? coursePins(course) : []).map((pin) =>
        isFramingCars ? { ...pin, properties: { ...pin.properties, name: '' } } : pin,
      ),
    [course, isFramingCars],
  );
  const lines = useMemo(
    () => [
      ...(planPath ? [lineFeature(planPath, line ? 'other' : 'route')] : []),
      ...(line ? [lineFeature(line.path, 'route')] : []),
    ],
    [planPath, line],
  );
  const { top: clutterTop, right: clutterRight, bottom: clutterBottom } = clutter;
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
    let framed: Bounds | null = null;
    let [tracedCount, drawn, drawnAt] = [0, '', 0];
    const route =
      isFollowing || isFramingCars
        ? []
        : cornersOf([...(line?.path ?? planPath ?? []), ...(course ? [course.destination] : [])]);
    const drawFrame = (): void => {
      const now = (drawnAt = Date.now());
      const own = scene.ownPose(now + (isFollowing ? frameMs : 0));
      const trace = channel || course ? null : driver.recorder.track;
      const points =
        isFollowing || mode === 'free' ? [] : [...scene.positions(), ...(own ? [own] : []), ...route];
      const bounds = points.length > 0 ? frameOf(points, framed) : null;
      const middle = bounds ? middleOf(bounds) : own;
      const cars = [
        ...scene.others(now, (car) => nameSideOf(car, middle ?? car, camera?.bearing ?? 0)),
        ...(own && !isFollowing ? [carFeature(own, { icon: 'own' })] : []),
      ];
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
      } else if (bounds && bounds !== framed) {
        const covered = { top: clutterTop, right: clutterRight, bottom: clutterBottom, left };
        const [x, y] = isFramingCars ? [MARGIN.car, MARGIN.car] : [MARGIN.place, 2 * MARGIN.car];
        map.fit((framed = bounds), withMargin(covered, x, y, size.height));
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
    isFramingCars,
    clutterTop,
    clutterRight,
    clutterBottom,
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
