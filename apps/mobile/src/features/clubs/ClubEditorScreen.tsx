import { type Club, ClubDetails } from '@convoy/contract';
import { t } from '@convoy/words';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { driver } from '@/driver';
import { useIsPicking } from '@/features/media/MediaTray';
import { KeptPhoto, Photo } from '@/features/media/Photo';
import { PhotoButtons } from '@/features/media/PhotoButtons';
import {
  dropKeptFiles,
  isKeptFile,
  type SinglePhoto,
  singlePhotoField,
  uploadSingle,
} from '@/features/media/uploads';
import {
  CheckRow,
  confirm,
  type EditedFields,
  Field,
  FormScreen,
  goBack,
  Latest,
  layout,
  RADIUS,
  Section,
  useEditForm,
} from '@/ui';
import { reloadClubs } from './actions';
import { BANNER_ASPECT } from './ClubRow';

const ClubForm = ClubDetails.omit({ bannerId: true }).extend({ banner: z.custom<SinglePhoto>() });
type ClubValues = z.input<typeof ClubForm>;

const clubFields = (): EditedFields<ClubValues> => ({
  banner: singlePhotoField(t('Banner')),
  name: { label: t('Club name') },
  description: { label: t('Description') },
  isPrivate: { label: t('Privacy'), describe: (isPrivate) => (isPrivate ? t('Private') : t('Public')) },
});

const confirmOpening = (): Promise<boolean> =>
  confirm({
    title: t('Make this club public?'),
    message: t(
      'Anyone will see its members and all its posts, and can join and read its whole chat. Waiting requests are approved.',
    ),
    action: t('Make it public'),
    isDestructive: true,
  });

function valuesOf(club: Club | undefined): ClubValues {
  return {
    banner: club?.bannerUrl ?? null,
    name: club?.name ?? '',
    description: club?.description ?? '',
    isPrivate: club?.isPrivate ?? false,
  };
}

function ClubEditor({ club }: { club?: Club }): ReactNode {
  const { clubs } = driver.api;
  const isPicking = useIsPicking();
  const form = useEditForm({
    schema: ClubForm,
    fields: clubFields(),
    stored: club,
    valuesOf,
    load: ({ id }) => clubs.get({ id }),
    confirmSave: async ({ isPrivate }, before) => isPrivate || !before.isPrivate || confirmOpening(),
    create: async ({ banner, ...details }, saving) =>
      clubs.create({
        ...details,
        id: saving.id,
        bannerId: await uploadSingle(banner, BANNER_ASPECT, saving),
      }),
    update: async ({ banner, ...changes }, { id, version }, saving) =>
      clubs.edit({ ...changes, id, version, bannerId: await uploadSingle(banner, BANNER_ASPECT, saving) }),
    refresh: reloadClubs,
    release: ({ banner }) => dropKeptFiles([banner]),
    onSaved: ({ id }) => (club ? goBack() : router.replace(`/clubs/${id}`)),
    notSaved: t('Your club was not saved'),
    href: club ? `/clubs/${club.id}/edit` : '/clubs/new',
  });
  const { control, change } = form;
  const [banner, isPrivate = false] = useWatch({ control, name: ['banner', 'isPrivate'] });
  return (
    <FormScreen
      title={club ? t('Edit club') : t('New club')}
      form={form}
      action={club ? t('Save') : t('Create club')}
      isDisabled={isPicking}
    >
      {isKeptFile(banner) ? (
        <KeptPhoto file={banner} focus={banner.focus} style={styles.banner} />
      ) : (
        banner && <Photo url={banner} alt={t('Banner')} style={styles.banner} />
      )}
      <View style={layout.wrap}>
        <PhotoButtons
          value={banner}
          aspect={BANNER_ASPECT}
          words={{ pick: banner ? t('Change banner') : t('Add a banner'), remove: t('Remove banner') }}
          onChange={(photo) => change('banner', photo)}
        />
      </View>
      <Field control={control} name="name" label={t('Club name')} />
      <Field control={control} name="description" label={t('Description')} multiline />
      <Section>
        <CheckRow
          title={t('Private')}
          subtitle={t('People ask to join, and only members see its posts, events and members.')}
          isOn={isPrivate}
          onChange={(isOn) => change('isPrivate', isOn)}
        />
      </Section>
    </FormScreen>
  );
}

export function ClubEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return id ? (
    <Latest title={t('Edit club')} load={() => driver.api.clubs.get({ id })}>
      {(club) => <ClubEditor club={club} />}
    </Latest>
  ) : (
    <ClubEditor />
  );
}

const styles = StyleSheet.create({ banner: { aspectRatio: BANNER_ASPECT, borderRadius: RADIUS } });
