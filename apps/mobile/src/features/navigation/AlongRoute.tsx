import type { NamedPoint, RoadsideKind } from '@convoy/contract';
import { encodePolyline } from '@convoy/core';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queries } from '@/data';
import { driver } from '@/driver';
import { QueryView, Text } from '@/ui';
import { PlaceRows } from './PlaceSearchField';

const noneOf = (): Record<RoadsideKind, string> => ({
  fuel: t('No fuel station is known along this route.'),
  charging: t('No charging station is known along this route.'),
  cafe: t('No café is known along this route.'),
  food: t('No place to eat is known along this route.'),
  toilets: t('No toilets are known along this route.'),
  parking: t('No car park is known along this route.'),
  viewpoint: t('No viewpoint is known along this route.'),
  pass: t('No mountain pass is known along this route.'),
});

/** Stops of one kind on the way. `polyline` is the part still to drive. */
export function AlongRoute({
  polyline,
  kind,
  onChoose,
}: {
  polyline: string;
  kind: RoadsideKind;
  onChoose: (place: NamedPoint) => void;
}): ReactNode {
  const places = useQuery(
    queries.geo.placesAlong.queryOptions({ input: { polyline, kind }, meta: { isSaved: false } }),
  );
  return (
    <QueryView query={places}>
      {({ items }) =>
        items.length === 0 ? (
          <Text muted>{noneOf()[kind]}</Text>
        ) : (
          <PlaceRows places={items} isAlong onChoose={onChoose} />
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
