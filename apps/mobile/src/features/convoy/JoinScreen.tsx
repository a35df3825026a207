import { JoinConvoy } from '@convoy/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { driver } from '@/driver';
import { Button, Field, FormFailure, Screen, useSchemaForm } from '@/ui';

export function JoinScreen(): ReactNode {
  const form = useSchemaForm(JoinConvoy.pick({ code: true }), { code: '' }, async ({ code }) => {
    await driver.api.convoys.preview({ code });
    router.replace(`/join/${code}`);
  });
  return (
    <Screen title="Join a convoy">
      <Field
        control={form.control}
        name="code"
        label="Convoy code"
        hint="The 6 characters from its leader, or its link."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button label="Find convoy" isBusy={form.formState.isSubmitting} onPress={form.submit} />
    </Screen>
  );
}
