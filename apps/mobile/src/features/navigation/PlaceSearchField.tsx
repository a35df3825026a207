import type { NamedPoint } from '@convoy/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { queries, useUser } from '@/data';
import { FieldLabel, IconButton, Input, layout, QueryView, Row, Section, Text } from '@/ui';

interface Props {
  label: string;
  value: NamedPoint | null;
  error?: string;
  onChange: (place: NamedPoint | null) => void;
}

export function PlaceSearchField({ label, value, error, onChange }: Props): ReactNode {
  const { homeLat, homeLon } = useUser();
  const [text, setText] = useState('');
  const isSearching = text.trim().length >= 2;
  const input = { q: text, lat: homeLat ?? undefined, lon: homeLon ?? undefined };
  const places = useQuery(
    queries.geo.searchPlaces.queryOptions({ input, enabled: isSearching, meta: { isSaved: false } }),
  );

  if (value) {
    const clear = <IconButton icon="close" label={`Change ${label}`} onPress={() => onChange(null)} />;
    return (
      <View>
        <FieldLabel>{label}</FieldLabel>
        <Section>
          <Row icon="map-marker" title={value.name} trailing={clear} />
        </Section>
      </View>
    );
  }
  return (
    <View style={layout.stack}>
      <Input
        label={label}
        icon="magnify"
        placeholder="A town, or coordinates"
        value={text}
        error={error}
        onChangeText={setText}
      />
      {isSearching && (
        <QueryView query={places}>
          {({ items }) =>
            items.length === 0 ? (
              <Text muted>Nothing found. Try a nearby town.</Text>
            ) : (
              <Section>
                {items.map(({ name, area, lat, lon }) => (
                  <Row
                    key={`${name}${lat},${lon}`}
                    title={name}
                    subtitle={area}
                    onPress={() => onChange({ name, lat, lon })}
                  />
                ))}
              </Section>
            )
          }
        </QueryView>
      )}
    </View>
  );
}
