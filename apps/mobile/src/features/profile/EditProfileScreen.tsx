import type { User } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { driver } from '@/driver';
import { HomeAreaFields } from '@/features/account/HomeAreaFields';
import { HandleField } from '@/features/account/fields';
import { AVATAR_ASPECT, useIdentityForm } from '@/features/account/identity-form';
import { useIsPicking } from '@/features/media/MediaTray';
import { KeptPhoto } from '@/features/media/Photo';
import { PhotoButtons } from '@/features/media/PhotoButtons';
import { isKeptFile } from '@/features/media/uploads';
import { Avatar, FormScreen, goBack, Latest, layout, Text } from '@/ui';

const AVATAR_SIZE = 76;

function ProfileEditor({ user }: { user: User }): ReactNode {
  const form = useIdentityForm(user, {
    onSaved: goBack,
    notSaved: t('Your profile was not saved'),
    href: '/settings/profile',
  });
  const avatar = useWatch({ control: form.control, name: 'avatar' });
  return (
    <FormScreen title={t('Edit profile')} form={form} action={t('Save')} isDisabled={useIsPicking()}>
      <View style={layout.wrap}>
        {isKeptFile(avatar) ? (
          <KeptPhoto file={avatar} focus={avatar.focus} style={styles.avatar} />
        ) : (
          <Avatar person={{ ...user, avatarUrl: avatar }} size={AVATAR_SIZE} />
        )}
        <PhotoButtons
          value={avatar}
          aspect={AVATAR_ASPECT}
          words={{ pick: t('Change photo'), remove: t('Remove photo') }}
          cropsAtOnce
          onChange={(photo) => form.change('avatar', photo)}
        />
      </View>
      <HandleField control={form.control} name="handle" />
      <Text variant="headlineSmall">{t('Home area')}</Text>
      <Text muted>{t('It sets your Local feed, and only you can see it.')}</Text>
      <HomeAreaFields form={form} />
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  return (
    <Latest title={t('Edit profile')} load={() => driver.api.account.get()}>
      {(user) => <ProfileEditor user={user} />}
    </Latest>
  );
}

const styles = StyleSheet.create({
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 },
});
