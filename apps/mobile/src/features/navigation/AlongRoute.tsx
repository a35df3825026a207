import type { NamedPoint } from '@convoy/contract';
import { encodePolyline } from '@convoy/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queries } from '@/data';
import { driver } from '@/driver';
import { QueryView, Text } from '@/ui';
import { PlaceRows } from './PlaceSearchField';

/** Fuel or coffee on the way. `line` is the part still to drive. */
export function AlongRoute({
  polyline,
  kind,
  onChoose,
}: {
  polyline: string;
  kind: 'fuel' | 'cafe';
  onChoose: (place: NamedPoint) => void;
}): ReactNode {
  const places = useQuery(
    queries.geo.placesAlong.queryOptions({ input: { polyline, kind }, meta: { isSaved: false } }),
  );
  return (
    <QueryView query={places}>
      {({ items }) =>
        items.length === 0 ? (
          <Text muted>No {kind === 'fuel' ? 'fuel station' : 'café'} is known along this route.</Text>
        ) : (
          <PlaceRows places={items} suffix=" along" onChoose={onChoose} />
        )
      }
    </QueryView>
  );
}

/** The rest of this car's route, or null when it has none. */
export function routeAhead(): string | null {
  const { line, alongM } = driver.guidance.state.getState();
  return line && encodePolyline(line.pathBetween(alongM, line.lengthM));
}
