import type { NamedPoint, RoutePlan } from '@convoy/contract';
import { boundsOf, RouteLine } from '@convoy/core';
import { type ReactNode, useMemo } from 'react';
import { RADIUS } from '@/ui';
import { MapView } from './MapView';
import { coursePins, routeFeatures } from './features';

/** A still picture of where a drive goes. */
export function CourseMap({
  destination,
  plan,
  height = 220,
}: {
  destination: NamedPoint;
  plan: RoutePlan | null;
  height?: number;
}): ReactNode {
  const { name, lat, lon } = destination;
  const drawing = useMemo(() => {
    const line = plan && new RouteLine(plan.route);
    return {
      lines: line ? routeFeatures(line) : [],
      pins: coursePins({ destination: { name, lat, lon }, plan }),
      fit: boundsOf([...(line?.path ?? []), { lat, lon }]),
    };
  }, [name, lat, lon, plan]);
  return <MapView {...drawing} isInteractive={false} style={{ height, borderRadius: RADIUS }} />;
}
