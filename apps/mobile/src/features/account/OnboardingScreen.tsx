import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { driver } from '@/driver';
import { Button, FormFailure, Screen, Text } from '@/ui';
import { HomeAreaFields } from './HomeAreaFields';
import { HandleField } from './fields';
import { useIdentityForm } from './identity-form';

const COUNTRIES_IN_MILES = ['US', 'GB', 'LR', 'MM'];

export function OnboardingScreen(): ReactNode {
  const form = useIdentityForm((changes) =>
    driver.session.updateUser({
      ...changes,
      timeZone: getCalendars()[0].timeZone ?? undefined,
      units: COUNTRIES_IN_MILES.includes(changes.homeCountry ?? getLocales()[0].regionCode ?? '')
        ? 'mi'
        : 'km',
    }),
  );
  return (
    <Screen
      title="Set up your profile"
      onBack={() => void driver.session.signOut()}
      footer={<Button label="Finish" isBusy={form.formState.isSubmitting} onPress={form.submit} />}
    >
      <HandleField control={form.control} name="handle" autoFocus />
      <Text variant="headlineSmall">Home area</Text>
      <Text muted>Optional. It sets your Local feed, and only you can see it.</Text>
      <HomeAreaFields form={form} />
      <FormFailure form={form} />
    </Screen>
  );
}
