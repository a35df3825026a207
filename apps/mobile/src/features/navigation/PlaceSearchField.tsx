import { describeError, isRefused, measuredFrom, roughly } from '@convoy/client';
import type { NamedPoint, Place } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { formatDistance, t } from '@convoy/words';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { queries, useUnits } from '@/data';
import { IconButton, Input, layout, QueryView, Row, Section, Text, useDebounced } from '@/ui';
import { PastedDirections } from './PastedDirections';
import { useNearby } from './near';
import { KINDS } from './place-kinds';
import { useRecentPlaces } from './recent-places';

export function PlaceRows({
  places,
  isAlong,
  onChoose,
}: {
  places: Place[];
  /** The distances are along a route. */
  isAlong?: boolean;
  onChoose: (place: NamedPoint) => void;
}): ReactNode {
  const units = useUnits();
  const describeDistance = (awayM: number): string => {
    const distance = formatDistance(awayM, units);
    return isAlong ? t('{distance} along', { distance }) : distance;
  };
  if (places.length === 0)
    return <Text muted>{t('Nothing found. Try a nearby town, or paste coordinates.')}</Text>;
  return (
    <Section>
      {places.map(({ name, kind, area, lat, lon, distanceM: awayM }) => (
        <Row
          key={`${name}${kind}${lat},${lon}`}
          icon={KINDS[kind].icon}
          title={name}
          subtitle={[KINDS[kind].word(), area, awayM !== null && describeDistance(awayM)]
            .filter(Boolean)
            .join(' · ')}
          trailing={null}
          onPress={() => onChoose({ name, lat, lon })}
        />
      ))}
    </Section>
  );
}

interface SearchProps {
  label: string;
  error?: string;
  autoFocus?: boolean;
  /** Nearer results come first; by default, nearer to the user. */
  near?: LatLon | null;
  /** Leaves out everything but towns. */
  isForTowns?: boolean;
  /** Where room is short: recents and results show only while it is open, which a tap on the field asks for. */
  compact?: { isOpen: boolean; open: () => void; close: () => void };
  /** For a form in which the place is optional, and which must not take a typed name for none. */
  onType?: (text: string) => void;
  onChoose: (place: NamedPoint) => void;
  /** With this, a pasted link to directions offers all its stops. */
  onChooseDirections?: (stops: NamedPoint[]) => void;
}

export function PlaceSearch({
  label,
  error,
  autoFocus,
  near,
  isForTowns,
  compact,
  onType,
  onChoose,
  onChooseDirections,
}: SearchProps): ReactNode {
  const [text, showText] = useState('');
  const setText = (typed: string): void => {
    showText(typed);
    onType?.(typed);
  };
  const q = useDebounced(text.trim());
  const nearby = useNearby();
  const origin = near ?? nearby;
  const input = { q, ...roughly(origin), kind: isForTowns ? ('town' as const) : undefined };
  const { recents, remember } = useRecentPlaces();
  const isSearching = text.trim().length >= 2;
  const places = useQuery(
    queries.geo.searchPlaces.queryOptions({
      input,
      enabled: q.length >= 2,
      placeholderData: keepPreviousData,
      meta: { isSaved: false },
    }),
  );
  const choose = (place: NamedPoint): void => {
    if (!isForTowns) remember(place);
    setText('');
    onChoose(place);
  };
  return (
    <View style={layout.stack}>
      <Input
        {...{ label, error, autoFocus }}
        icon="magnify"
        autoCorrect={false}
        placeholder={isForTowns ? t('Your town') : t('Town, address, fuel or coordinates')}
        value={text}
        returnKeyType="search"
        onFocus={compact?.open}
        onChangeText={(typed) => {
          setText(typed);
          compact?.open();
        }}
        trailing={
          (compact?.isOpen || text !== '') && (
            <IconButton
              icon="close-circle"
              label={t('Stop searching')}
              color="onSurfaceVariant"
              onPress={() => {
                setText('');
                compact?.close();
              }}
            />
          )
        }
      />
      {onChooseDirections && isSearching && compact?.isOpen !== false && /https?:/.test(q) && (
        <PastedDirections
          link={input}
          onChoose={(stops) => {
            setText('');
            onChooseDirections(stops);
          }}
        />
      )}
      {compact?.isOpen === false ? null : isSearching && isRefused(places.error) ? (
        <Text muted>{describeError(places.error)}</Text>
      ) : isSearching ? (
        <QueryView query={places}>
          {({ items }) => <PlaceRows places={measuredFrom(origin, items)} onChoose={choose} />}
        </QueryView>
      ) : (
        !isForTowns &&
        recents.length > 0 && (
          <Section title={t('Recent')}>
            {recents.map((place) => (
              <Row
                key={`${place.lat},${place.lon}`}
                icon="history"
                title={place.name}
                trailing={null}
                onPress={() => choose(place)}
              />
            ))}
          </Section>
        )
      )}
    </View>
  );
}

interface FieldProps extends Omit<SearchProps, 'onChoose'> {
  value: NamedPoint | null;
  /** Names the button that clears it. */
  changeLabel: string;
  onChange: (place: NamedPoint | null) => void;
}

export function PlaceSearchField({ value, changeLabel, onChange, ...search }: FieldProps): ReactNode {
  if (!value) return <PlaceSearch {...search} onChoose={onChange} />;
  return (
    <Section title={search.label}>
      <Row
        icon="map-marker"
        title={value.name}
        trailing={<IconButton icon="close" label={changeLabel} onPress={() => onChange(null)} />}
      />
    </Section>
  );
}
