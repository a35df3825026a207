import { NamedPoint, NewConvoy } from '@convoy/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { driver } from '@/driver';
import { PlaceSearchField } from '@/features/navigation/PlaceSearchField';
import { Button, Field, FormFailure, Notice, Screen, useSchemaForm } from '@/ui';

const Setup = NewConvoy.pick({ name: true }).extend({
  destination: NamedPoint.nullable().refine((place) => place !== null, 'Pick a destination from the results'),
});

export function SetupScreen(): ReactNode {
  const form = useSchemaForm(Setup, { name: '', destination: null }, async ({ name, destination }) => {
    if (!destination) return;
    const { name: destName, lat: destLat, lon: destLon } = destination;
    const { id } = await driver.convoy.create({ name, destName, destLat, destLon });
    router.replace(`/convoys/${id}`);
  });
  return (
    <Screen
      title="Start a convoy"
      footer={<Button label="Create convoy" isBusy={form.formState.isSubmitting} onPress={form.submit} />}
    >
      <Field control={form.control} name="name" label="Convoy name" placeholder="Sunday run" />
      <Controller
        control={form.control}
        name="destination"
        render={({ field, fieldState }) => (
          <PlaceSearchField
            label="Destination"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Notice
        icon="eye-outline"
        message="From Start until you leave or it ends, its members see your location. Nobody else does."
      />
      <FormFailure form={form} />
    </Screen>
  );
}
