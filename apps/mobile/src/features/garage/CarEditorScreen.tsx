import { type Car, CarDetails, MAX_CAR_PHOTOS, MAX_CAR_TAGS } from '@convoy/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { queries, refresh } from '@/data';
import { driver } from '@/driver';
import { MediaTray, useIsPicking } from '@/features/media/MediaTray';
import { dropKeptFiles, type TrayItem, uploadAll } from '@/features/media/uploads';
import {
  Button,
  confirm,
  Field,
  FormFailure,
  goBack,
  hasUnsavedWork,
  layout,
  ProgressBar,
  QueryScreen,
  Screen,
  Segments,
  useDiscardGuard,
  useSchemaForm,
} from '@/ui';
import { CAR_PHOTO_ASPECT, ROLE_WORDS } from './CarPlate';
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

const reload = (): Promise<void> => refresh(queries.garage.key(), queries.posts.key());

function CarEditor({ car }: { car?: Car }): ReactNode {
  const [id] = useState(() => car?.id ?? driver.ports.randomUuid());
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const isPicking = useIsPicking();
  const defaults = {
    make: car?.make ?? '',
    model: car?.model ?? '',
    year: String(car?.year ?? ''),
    nickname: car?.nickname ?? '',
    role: car?.role ?? 'daily',
    tags: car?.tags.join(', ') ?? '',
    photos: car?.photos ?? [],
  };
  const form = useSchemaForm(CarForm, defaults, async ({ photos, ...details }) => {
    const mediaIds = await uploadAll(photos, CAR_PHOTO_ASPECT, setUploadedFraction);
    await driver.api.garage[car ? 'update' : 'create']({ ...details, id, mediaIds });
    await reload();
    goBack();
  });
  const { control, formState, getValues } = form;
  useEffect(() => () => void dropKeptFiles(getValues('photos')), [getValues]);
  const remove = useMutation({
    mutationFn: () => driver.api.garage.delete({ id }),
    onSuccess: () => (router.dismissTo('/me'), reload()),
  });
  useDiscardGuard(hasUnsavedWork(form) && remove.isIdle);
  const make = useWatch({ control, name: 'make' });
  const askToDelete = async (): Promise<void> => {
    if (
      await confirm({
        title: 'Delete this car?',
        message: 'Its photos go too. Posts keep theirs and lose the tag.',
        action: 'Delete',
        isDestructive: true,
      })
    )
      remove.mutate();
  };
  return (
    <Screen
      title={car ? 'Edit car' : 'Add a car'}
      footer={
        <>
          <FormFailure form={form} />
          {formState.isSubmitting && uploadedFraction > 0 && (
            <ProgressBar label="Upload" fraction={uploadedFraction} />
          )}
          <Button
            label="Save car"
            isDisabled={isPicking}
            isBusy={formState.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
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
      <Field control={control} name="make" label="Make" autoCapitalize="words" />
      {suggestMakes(make).length > 0 && (
        <View style={layout.wrap}>
          {suggestMakes(make).map((name) => (
            <Button
              key={name}
              kind="secondary"
              label={name}
              onPress={() => form.setValue('make', name, { shouldValidate: true, shouldDirty: true })}
            />
          ))}
        </View>
      )}
      <Field control={control} name="model" label="Model" />
      <Field control={control} name="year" label="Year" keyboardType="number-pad" />
      <Field control={control} name="nickname" label="Nickname" hint="Optional" />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <Segments
            label="Role"
            options={ROLE_WORDS}
            value={field.value ?? 'daily'}
            onChange={field.onChange}
          />
        )}
      />
      <Field
        control={control}
        name="tags"
        label="Tags"
        hint={`Up to ${MAX_CAR_TAGS}, with commas between`}
        autoCapitalize="none"
      />
      {car && (
        <Button
          kind="danger"
          label="Delete car"
          isBusy={remove.isPending}
          onPress={() => void askToDelete()}
        />
      )}
    </Screen>
  );
}

export function CarEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const car = useQuery(
    queries.garage.get.queryOptions({ input: id === 'new' ? skipToken : { id }, gcTime: 0 }),
  );
  return id === 'new' ? (
    <CarEditor />
  ) : (
    <QueryScreen title="Edit car" query={car}>
      {(data) => <CarEditor car={data} />}
    </QueryScreen>
  );
}
