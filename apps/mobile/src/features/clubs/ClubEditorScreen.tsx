import { type Club, ClubDetails } from '@convoy/contract';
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

const FIELDS: EditedFields<ClubValues> = {
  banner: singlePhotoField('Banner'),
  name: { label: 'Club name' },
  description: { label: 'Description' },
  isPrivate: { label: 'Privacy', describe: (isPrivate) => (isPrivate ? 'Private' : 'Public') },
};

const OPENING = {
  title: 'Make this club public?',
  message:
    'Anyone will see its members and all its posts, and can join and read its whole chat. Waiting requests are approved.',
  action: 'Make it public',
  isDestructive: true,
};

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
    fields: FIELDS,
    stored: club,
    valuesOf,
    load: ({ id }) => clubs.get({ id }),
    confirmSave: async ({ isPrivate }, before) => isPrivate || !before.isPrivate || confirm(OPENING),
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
    notSaved: 'Your club was not saved',
    href: club ? `/clubs/${club.id}/edit` : '/clubs/new',
  });
  const { control, change } = form;
  const [banner, isPrivate = false] = useWatch({ control, name: ['banner', 'isPrivate'] });
  return (
    <FormScreen
      title={club ? 'Edit club' : 'New club'}
      form={form}
      action={club ? 'Save' : 'Create club'}
      isDisabled={isPicking}
    >
      {isKeptFile(banner) ? (
        <KeptPhoto file={banner} focus={banner.focus} style={styles.banner} />
      ) : (
        banner && <Photo url={banner} alt="Banner" style={styles.banner} />
      )}
      <View style={layout.wrap}>
        <PhotoButtons
          value={banner}
          aspect={BANNER_ASPECT}
          words={{ pick: banner ? 'Change banner' : 'Add a banner', remove: 'Remove banner' }}
          onChange={(photo) => change('banner', photo)}
        />
      </View>
      <Field control={control} name="name" label="Club name" />
      <Field control={control} name="description" label="Description" multiline />
      <Section>
        <CheckRow
          title="Private"
          subtitle="People ask to join, and only members see its posts, events and members."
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
    <Latest title="Edit club" load={() => driver.api.clubs.get({ id })}>
      {(club) => <ClubEditor club={club} />}
    </Latest>
  ) : (
    <ClubEditor />
  );
}

const styles = StyleSheet.create({ banner: { aspectRatio: BANNER_ASPECT, borderRadius: RADIUS } });
