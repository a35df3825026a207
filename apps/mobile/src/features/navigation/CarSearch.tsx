import type { CarPlace, CarQuestion } from '@convoy/client';
import { t } from '@convoy/words';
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
  fuel: { label: () => t('Fuel'), icon: 'gas-station' },
  cafe: { label: () => t('Coffee'), icon: 'coffee' },
} as const;

interface RowProps {
  label: string;
  detail: string;
  isDestructive?: boolean;
  onPress: () => void;
}

function CarRow({ label, detail, isDestructive, onPress }: RowProps): ReactNode {
  return (
    <Touchable style={styles.place} onPress={onPress}>
      <Text variant="headlineLarge" color={isDestructive ? 'error' : undefined} numberOfLines={2}>
        {label}
      </Text>
      {detail ? (
        <Text variant="headlineSmall" muted numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function CarSearch({ onClose }: { onClose: () => void }): ReactNode {
  const [text, setText] = useState('');
  const [stop, setStop] = useState<keyof typeof STOPS | null>(null);
  const [question, setQuestion] = useState<CarQuestion | null>(null);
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
        <CarRow
          key={`${name}${lat},${lon}`}
          label={name}
          detail={detail}
          onPress={() => {
            if (!stop) remember({ name, lat, lon });
            attempt(choose().then((asked) => (asked ? setQuestion(asked) : onClose())));
          }}
        />
      ))}
    </Section>
  );
  if (question)
    return (
      <Sheet title={question.title} isOpen onClose={onClose}>
        {question.choices.map(({ choose, ...choice }) => (
          <Section key={choice.label}>
            <CarRow {...choice} onPress={() => attempt(Promise.resolve(choose()).then(onClose))} />
          </Section>
        ))}
      </Sheet>
    );
  return (
    <Sheet title={stop ? STOPS[stop].label() : t('Where to?')} isOpen onClose={onClose}>
      {!isAtTheWheel && !stop && (
        <Input
          label={t('Destination')}
          isLabelHidden
          icon="magnify"
          placeholder={t('Search')}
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
                {t('Nothing found.')}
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
                icon={STOPS[kind].icon}
                label={STOPS[kind].label()}
                style={layout.fill}
                onPress={() => setStop(kind)}
              />
            ))}
          </View>
          {recents.length > 0 &&
            list(
              recents.map((place) => ({ ...place, detail: '', choose: () => carPresenter.goTo(place) })),
              t('Recent'),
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
