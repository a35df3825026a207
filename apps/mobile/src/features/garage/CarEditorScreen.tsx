import { isApiError } from '@convoy/client';
import { type Car, CarDetails, MAX_CAR_PHOTOS, MAX_CAR_TAGS } from '@convoy/contract';
import { t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { queries, refresh, useUser } from '@/data';
import { driver } from '@/driver';
import { MediaTray, useIsPicking } from '@/features/media/MediaTray';
import { dropKeptFiles, TRAY_RULE, type TrayItem, uploadAll } from '@/features/media/uploads';
import {
  Button,
  confirm,
  type EditedFields,
  Field,
  FormScreen,
  goBack,
  Latest,
  layout,
  Segments,
  useEditForm,
} from '@/ui';
import { CAR_PHOTO_ASPECT, carRoleWords } from './CarPlate';
import { suggestMakes } from './makes';

const CarForm = CarDetails.omit({ mediaIds: true }).extend({
  year: z.string().transform(Number).pipe(CarDetails.shape.year),
  tags: z
    .string()
    .transform((text) =>
      text
        .split(/[,;\n]|(?:^|\s)#/)
        .map((tag) => tag.trim())
        .filter(Boolean),
    )
    .superRefine((tags, context) =>
      CarDetails.shape.tags.safeParse(tags).error?.issues.forEach(({ message }) => context.addIssue(message)),
    ),
  photos: z.custom<TrayItem[]>(),
});

type CarValues = z.input<typeof CarForm>;

const carFields = (): EditedFields<CarValues> => ({
  photos: { label: t('Photos'), ...TRAY_RULE },
  make: { label: t('Make|of a car') },
  model: { label: t('Model') },
  year: { label: t('Year') },
  nickname: { label: t('Nickname') },
  role: { label: t('Role'), describe: (role = 'daily') => carRoleWords()[role] },
  tags: { label: t('Tags') },
});

function valuesOf(car: Car | undefined): CarValues {
  return {
    make: car?.make ?? '',
    model: car?.model ?? '',
    year: String(car?.year ?? ''),
    nickname: car?.nickname ?? '',
    role: car?.role ?? 'daily',
    tags: car?.tags.join(', ') ?? '',
    photos: car?.photos ?? [],
  };
}

const reload = (): Promise<void> => refresh(queries.garage.key(), queries.posts.key());

function CarEditor({ car }: { car?: Car }): ReactNode {
  const { garage } = driver.api;
  const { isPremium } = useUser();
  const isPicking = useIsPicking();
  const form = useEditForm({
    schema: CarForm,
    fields: carFields(),
    stored: car,
    valuesOf,
    load: ({ id }) => garage.get({ id }),
    create: async ({ photos, ...details }, saving) =>
      garage.create({
        ...details,
        id: saving.id,
        mediaIds: await uploadAll(photos, CAR_PHOTO_ASPECT, saving),
      }),
    update: async ({ photos, ...changes }, { id, version }, saving) =>
      garage.edit({
        ...changes,
        id,
        version,
        mediaIds: photos && (await uploadAll(photos, CAR_PHOTO_ASPECT, saving)),
      }),
    refresh: reload,
    release: ({ photos = [] }) => dropKeptFiles(photos),
    onSaved: goBack,
    notSaved: t('Your car was not saved'),
    href: `/garage/${car?.id ?? 'new'}`,
  });
  const { control } = form;
  const remove = useMutation({
    mutationFn: (id: string) => garage.delete({ id }),
    onSuccess: () => (router.dismissTo('/me'), reload()),
  });
  const needsPremium = !car && !isPremium && isApiError(form.failure) && form.failure.status === 403;
  const make = useWatch({ control, name: 'make' });
  const askToDelete = async (id: string): Promise<void> => {
    if (
      await confirm({
        title: t('Delete this car?'),
        message: t('Its photos go too. Posts keep theirs and lose the tag.'),
        action: t('Delete'),
        isDestructive: true,
      })
    )
      remove.mutate(id);
  };
  return (
    <FormScreen
      title={car ? t('Edit car') : t('Add a car')}
      form={form}
      action={t('Save car')}
      isDisabled={isPicking}
      isGuarded={remove.isIdle || remove.isError}
      remedy={needsPremium ? { label: t('Premium'), onPress: () => router.push('/premium') } : undefined}
    >
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <MediaTray
            items={field.value}
            limit={MAX_CAR_PHOTOS}
            aspect={CAR_PHOTO_ASPECT}
            onChange={field.onChange}
          />
        )}
      />
      <Field control={control} name="make" label={t('Make|of a car')} autoCapitalize="words" />
      {suggestMakes(make).length > 0 && (
        <View style={layout.wrap}>
          {suggestMakes(make).map((name) => (
            <Button key={name} kind="secondary" label={name} onPress={() => form.change('make', name)} />
          ))}
        </View>
      )}
      <Field control={control} name="model" label={t('Model')} />
      <Field control={control} name="year" label={t('Year')} keyboardType="number-pad" />
      <Field control={control} name="nickname" label={t('Nickname')} hint={t('Optional')} />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <Segments
            label={t('Role')}
            options={carRoleWords()}
            value={field.value ?? 'daily'}
            onChange={field.onChange}
          />
        )}
      />
      <Field
        control={control}
        name="tags"
        label={t('Tags')}
        hint={t('Up to {limit}, with commas between', { limit: MAX_CAR_TAGS })}
        autoCapitalize="none"
      />
      {car && (
        <Button
          kind="danger"
          label={t('Delete car')}
          isBusy={remove.isPending}
          onPress={() => void askToDelete(car.id)}
        />
      )}
    </FormScreen>
  );
}

export function CarEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return id === 'new' ? (
    <CarEditor />
  ) : (
    <Latest title={t('Edit car')} load={() => driver.api.garage.get({ id })}>
      {(car) => <CarEditor car={car} />}
    </Latest>
  );
}
