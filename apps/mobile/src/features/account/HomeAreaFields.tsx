import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { queries } from '@/data';
import { PlaceSearchField } from '@/features/navigation/PlaceSearchField';
import { Button, Field, layout, Row, Section } from '@/ui';
import { CountrySheet } from './CountrySheet';
import type { IdentityForm } from './identity-form';

const SHORTEST_POSTAL_CODE = 3;

export function HomeAreaFields({ form: { control, change } }: { form: IdentityForm }): ReactNode {
  const home = useWatch({ control, name: 'home' });
  const { country: code, postal, town } = home;
  const [isChoosing, setChoosing] = useState(false);
  const [prefersTown, setPrefersTown] = useState(town !== null);
  const countries = useQuery(queries.postal.countries.queryOptions());
  const country = countries.data?.items.find((each) => each.code === code);
  const found = useQuery(
    queries.postal.lookUp.queryOptions({
      input: { country: code, postal },
      enabled: postal.trim().length >= SHORTEST_POSTAL_CODE,
      meta: { isSaved: false },
    }),
  ).data?.places[0];

  const choose = (next: string): void => {
    if (next !== code) change('home', { country: next, postal: '', town: null, typedTown: '' });
    setChoosing(false);
  };
  const asksForTown = town !== null || prefersTown || country?.hasPostalTable === false;
  const askOtherWay = (): void => {
    change('home', { country: code, postal: '', town: null, typedTown: '' });
    setPrefersTown(!asksForTown);
  };
  return (
    <View style={layout.stack}>
      <Section>
        <Row
          icon="earth"
          title={country?.name ?? code}
          subtitle={t('Country')}
          onPress={() => setChoosing(true)}
        />
      </Section>
      {asksForTown ? (
        <Controller
          control={control}
          name="home.typedTown"
          render={({ field, fieldState }) => (
            <PlaceSearchField
              key={code}
              label={t('Town')}
              changeLabel={t('Change town')}
              isForTowns
              value={town}
              error={fieldState.error?.message}
              onType={field.onChange}
              onChange={(place) => change('home', { ...home, town: place, typedTown: '' })}
            />
          )}
        />
      ) : (
        <Field
          control={control}
          name="home.postal"
          label={t('Postal code')}
          autoComplete="postal-code"
          autoCapitalize="characters"
          hint={found && [found['place name'], found.state].filter(Boolean).join(', ')}
        />
      )}
      {country?.hasPostalTable && (
        <Button
          kind="quiet"
          label={asksForTown ? t('Enter a postal code instead') : t('Pick a town instead')}
          onPress={askOtherWay}
        />
      )}
      <CountrySheet
        countries={countries}
        isOpen={isChoosing}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}
