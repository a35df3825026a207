import { type Club, ClubDetails, type Media } from '@convoy/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { pickAndUpload } from '@/features/media/uploads';
import { Photo } from '@/features/media/Photo';
import {
  Button,
  CheckRow,
  confirm,
  Field,
  FormFailure,
  goBack,
  hasUnsavedWork,
  layout,
  QueryScreen,
  RADIUS,
  Screen,
  Section,
  useDiscardGuard,
  useSchemaForm,
} from '@/ui';

export const BANNER_ASPECT = 2.4;

const OPENING = {
  title: 'Make this club public?',
  message:
    'Anyone will see its members and all its posts, and can join and read its whole chat. Waiting requests are approved.',
  action: 'Make it public',
  isDestructive: true,
};

function ClubEditor({ club }: { club?: Club }): ReactNode {
  const [bannerUrl, setBannerUrl] = useState(club?.bannerUrl ?? null);
  const form = useSchemaForm(
    ClubDetails,
    { name: club?.name ?? '', description: club?.description ?? '', isPrivate: club?.isPrivate ?? false },
    async (details) => {
      if (club?.isPrivate && !details.isPrivate && !(await confirm(OPENING))) return;
      const { id } = await (club
        ? driver.api.clubs.update({ ...details, id: club.id })
        : driver.api.clubs.create(details));
      await refresh(queries.clubs.key());
      if (club) goBack();
      else router.replace(`/clubs/${id}`);
    },
  );
  useDiscardGuard(hasUnsavedWork(form));
  const setBanner = (photo: Media | null): void => {
    form.setValue('bannerId', photo?.id ?? null, { shouldDirty: true });
    setBannerUrl(photo?.url ?? null);
  };
  const pick = useMutation({
    mutationFn: () => pickAndUpload(BANNER_ASPECT),
    onSuccess: (photo) => photo && setBanner(photo),
  });
  return (
    <Screen
      title={club ? 'Edit club' : 'New club'}
      footer={
        <Button
          label={club ? 'Save' : 'Create club'}
          isBusy={form.formState.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      {bannerUrl && (
        <Photo url={bannerUrl} alt="Banner" style={{ aspectRatio: BANNER_ASPECT, borderRadius: RADIUS }} />
      )}
      <View style={layout.wrap}>
        <Button
          kind="secondary"
          icon="image-plus"
          label={bannerUrl ? 'Change banner' : 'Add a banner'}
          isBusy={pick.isPending}
          onPress={() => pick.mutate()}
        />
        {bannerUrl && <Button kind="quiet" label="Remove banner" onPress={() => setBanner(null)} />}
      </View>
      <Field control={form.control} name="name" label="Club name" />
      <Field control={form.control} name="description" label="Description" multiline />
      <Section>
        <Controller
          control={form.control}
          name="isPrivate"
          render={({ field }) => (
            <CheckRow
              title="Private"
              subtitle="People ask to join, and only members see its posts, events and members."
              isOn={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <FormFailure form={form} />
    </Screen>
  );
}

export function ClubEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const club = useQuery(queries.clubs.get.queryOptions({ input: id ? { id } : skipToken }));
  return id ? (
    <QueryScreen title="Edit club" query={club}>
      {(data) => <ClubEditor club={data} />}
    </QueryScreen>
  ) : (
    <ClubEditor />
  );
}
