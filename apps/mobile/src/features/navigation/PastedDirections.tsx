import { describeError, isRefused } from '@convoy/client';
import type { NamedPoint, PlaceQuery } from '@convoy/contract';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { queries } from '@/data';
import { Row, Section, Text } from '@/ui';

/** Offers every stop of a pasted link to directions, above its destination alone. */
export function PastedDirections({
  link,
  onChoose,
}: {
  link: PlaceQuery;
  onChoose: (stops: NamedPoint[]) => void;
}): ReactNode {
  const { data, error } = useQuery(
    queries.geo.directionsStops.queryOptions({ input: link, meta: { isSaved: false } }),
  );
  const stops = data?.items.map(({ name, lat, lon }) => ({ name, lat, lon })) ?? [];
  if (stops.length < 2) return isRefused(error) && <Text muted>{describeError(error)}</Text>;
  return (
    <Section>
      <Row
        icon="map-marker-path"
        title={t('Use all {count} places', { count: stops.length })}
        subtitle={stops.map(({ name }) => name).join(' › ')}
        trailing={null}
        onPress={() => onChoose(stops)}
      />
    </Section>
  );
}
