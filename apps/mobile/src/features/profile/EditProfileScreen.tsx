import type { ReactNode } from 'react';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { HomeAreaFields } from '@/features/account/HomeAreaFields';
import { HandleField } from '@/features/account/fields';
import { useIdentityForm } from '@/features/account/identity-form';
import { Button, FormFailure, goBack, hasUnsavedWork, Screen, Text, useDiscardGuard } from '@/ui';
import { AvatarEditor } from './AvatarEditor';

async function reloadSelf(): Promise<void> {
  await Promise.all([driver.session.refreshUser(), refresh(queries.people.key(), queries.posts.key())]);
}

export function EditProfileScreen(): ReactNode {
  const form = useIdentityForm(async (changes) => {
    await driver.session.updateUser(changes);
    await reloadSelf();
    goBack();
  });
  useDiscardGuard(hasUnsavedWork(form));
  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" isBusy={form.formState.isSubmitting} onPress={form.submit} />}
    >
      <AvatarEditor onChanged={reloadSelf} />
      <HandleField control={form.control} name="handle" />
      <Text variant="headlineSmall">Home area</Text>
      <Text muted>It sets your Local feed, and only you can see it.</Text>
      <HomeAreaFields form={form} />
      <FormFailure form={form} />
    </Screen>
  );
}
