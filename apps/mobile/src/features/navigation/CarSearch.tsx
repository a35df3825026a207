import type { CarPlace } from '@convoy/client';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAtTheWheel } from '@/data';
import { carPresenter } from '@/driver';
import {
  attempt,
  Button,
  Input,
  layout,
  QueryView,
  Section,
  Sheet,
  SPACE,
  TARGET,
  Text,
  Touchable,
  useDebounced,
} from '@/ui';
import { useRecentPlaces } from './recent-places';

const STOPS = {
  fuel: { label: 'Fuel', icon: 'gas-station' },
  cafe: { label: 'Coffee', icon: 'coffee' },
} as const;

export function CarSearch({ onClose }: { onClose: () => void }): ReactNode {
  const [text, setText] = useState('');
  const [stop, setStop] = useState<keyof typeof STOPS | null>(null);
  const isAtTheWheel = useIsAtTheWheel();
  const { recents, remember } = useRecentPlaces();
  const q = useDebounced(text.trim());
  const isSearching = stop !== null || q.length >= 2;
  const found = useQuery({
    queryKey: ['car-search', stop, q],
    queryFn: () => (stop ? carPresenter.findStops(stop) : carPresenter.search(q)),
    enabled: isSearching,
    // The car moves, so an earlier answer is wrong.
    gcTime: 0,
    meta: { isSaved: false },
  });
  const list = (places: CarPlace[], title?: string): ReactNode => (
    <Section title={title}>
      {places.map(({ name, lat, lon, detail, choose }) => (
        <Touchable
          key={`${name}${lat},${lon}`}
          style={styles.place}
          onPress={() => {
            if (!stop) remember({ name, lat, lon });
            attempt(choose().then(onClose));
          }}
        >
          <Text variant="headlineLarge" numberOfLines={1}>
            {name}
          </Text>
          {detail ? (
            <Text variant="headlineSmall" muted numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </Section>
  );
  return (
    <Sheet title={stop ? STOPS[stop].label : 'Where to?'} isOpen onClose={onClose}>
      {!isAtTheWheel && !stop && (
        <Input
          label="Destination"
          isLabelHidden
          icon="magnify"
          placeholder="Search"
          style={styles.input}
          value={text}
          onChangeText={setText}
        />
      )}
      {isSearching ? (
        <QueryView query={found}>
          {(places) =>
            places.length > 0 ? (
              list(places)
            ) : (
              <Text variant="headlineSmall" muted>
                Nothing found.
              </Text>
            )
          }
        </QueryView>
      ) : (
        <>
          <View style={styles.stops}>
            {(['fuel', 'cafe'] as const).map((kind) => (
              <Button
                key={kind}
                isLarge
                kind="secondary"
                {...STOPS[kind]}
                style={layout.fill}
                onPress={() => setStop(kind)}
              />
            ))}
          </View>
          {recents.length > 0 &&
            list(
              recents.map((place) => ({ ...place, detail: '', choose: () => carPresenter.goTo(place) })),
              'Recent',
            )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TARGET.driving, fontSize: 28 },
  stops: { flexDirection: 'row', gap: SPACE.xl },
  place: {
    minHeight: TARGET.driving,
    justifyContent: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
  },
});
