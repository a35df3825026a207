import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { queries, refresh, useUser } from '@/data';
import { driver } from '@/driver';
import { HomeAreaFields } from '@/features/account/HomeAreaFields';
import { HandleField } from '@/features/account/fields';
import { useIdentityForm } from '@/features/account/identity-form';
import { pickAndUpload } from '@/features/media/MediaTray';
import {
  Avatar,
  Button,
  FormFailure,
  goBack,
  hasUnsavedWork,
  layout,
  Screen,
  Text,
  useDiscardGuard,
} from '@/ui';

async function reloadSelf(): Promise<void> {
  await Promise.all([driver.session.refreshUser(), refresh(queries.people.key(), queries.posts.key())]);
}

export function EditProfileScreen(): ReactNode {
  const user = useUser();
  const form = useIdentityForm(async (changes) => {
    await driver.session.updateUser(changes);
    await reloadSelf();
    goBack();
  });
  useDiscardGuard(hasUnsavedWork(form));
  const avatar = useMutation({
    async mutationFn(change: 'choose' | 'remove') {
      const photo = change === 'choose' ? await pickAndUpload(1) : null;
      if (photo || change === 'remove') await driver.api.people.setAvatar({ mediaId: photo?.id ?? null });
    },
    onSuccess: reloadSelf,
  });
  return (
    <Screen
      title="Edit profile"
      footer={<Button label="Save" isBusy={form.formState.isSubmitting} onPress={form.submit} />}
    >
      <View style={layout.wrap}>
        <Avatar person={user} size={76} />
        <Button
          kind="secondary"
          label="Change photo"
          isBusy={avatar.isPending}
          onPress={() => avatar.mutate('choose')}
        />
        {user.avatarUrl && (
          <Button
            kind="quiet"
            label="Remove"
            accessibleName="Remove photo"
            onPress={() => avatar.mutate('remove')}
          />
        )}
      </View>
      <HandleField control={form.control} name="handle" />
      <Text variant="headlineSmall">Home area</Text>
      <Text muted>It sets your Local feed, and only you can see it.</Text>
      <HomeAreaFields form={form} />
      <FormFailure form={form} />
    </Screen>
  );
}
