import type { Car, Page } from '@convoy/contract';
import { t } from '@convoy/words';
import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { queries, useFresh, useUser } from '@/data';
import { Gallery } from '@/features/media/Gallery';
import { reportAction } from '@/features/safety/report';
import { carName, Eyebrow, IconButton, layout, Menu, Panel, Picker, SPACE, Tag, Text, Touchable } from '@/ui';

export const CAR_PHOTO_ASPECT = 4 / 3;
export const carRoleWords = (): Record<Car['role'], string> => ({
  daily: t('Daily'),
  project: t('Project'),
  show: t('Show|kind of car'),
});

export function useCarsOf(userId: string): UseQueryResult<Page<Car>, unknown> {
  return useFresh(queries.garage.list.queryOptions({ input: { id: userId } }));
}

export function CarSpecs({ car }: { car: Car }): ReactNode {
  return (
    <View>
      <Eyebrow>{`${car.year} · ${car.make} · ${carRoleWords()[car.role]}`}</Eyebrow>
      <Text variant="headlineLarge">{car.model}</Text>
      {car.nickname && <Text muted>{t('“{nickname}”', { nickname: car.nickname })}</Text>}
      {car.tags.length > 0 && (
        <View style={[layout.wrap, styles.tags]}>
          {car.tags.map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </View>
      )}
    </View>
  );
}

export function CarActions({ car }: { car: Car }): ReactNode {
  return useUser().id === car.ownerId ? (
    <IconButton
      icon="pencil-outline"
      label={t('Edit {make} {model}', { make: car.make, model: car.model })}
      onPress={() => router.push(`/garage/${car.id}`)}
    />
  ) : (
    <Menu title={carName(car)} actions={[reportAction('car', car.id)]} />
  );
}

/** A car as its maker's plate. It opens the car's page. */
export function CarPlate({ car }: { car: Car }): ReactNode {
  return (
    <Panel testID="car">
      <Gallery media={car.photos} alt={carName(car)} aspect={CAR_PHOTO_ASPECT} />
      <View style={styles.plate}>
        <Touchable onPress={() => router.push(`/cars/${car.id}`)} style={styles.specs}>
          <CarSpecs car={car} />
        </Touchable>
        <CarActions car={car} />
      </View>
    </Panel>
  );
}

export function CarPicker({
  value,
  onChange,
}: {
  value: string | null | undefined;
  onChange: (carId: string | null) => void;
}): ReactNode {
  const { data, isError } = useCarsOf(useUser().id);
  const notLoaded = isError ? t('Your garage has not loaded') : t('Loading your garage');
  return (
    <Picker
      label={t('Car')}
      icon="car-side"
      none={!data ? notLoaded : data.items.length > 0 ? t('No car chosen') : t('No car in your garage')}
      unlisted={data ? t('A car that is no longer in your garage') : t('The car that you chose')}
      options={(data?.items ?? []).map((car) => ({ id: car.id, name: carName(car) }))}
      {...{ value, onChange }}
    />
  );
}

const styles = StyleSheet.create({
  plate: { flexDirection: 'row', padding: SPACE.xs },
  specs: { flex: 1, minWidth: 0, padding: SPACE.s },
  tags: { paddingTop: SPACE.s },
});
