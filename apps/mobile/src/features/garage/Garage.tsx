import { FREE_CAR_LIMIT } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUser } from '@/data';
import { Button, EmptyState, Eyebrow, layout, Notice, QueryView } from '@/ui';
import { CarPlate, useCarsOf } from './CarPlate';

export function Garage({ userId }: { userId: string }): ReactNode {
  const user = useUser();
  const cars = useCarsOf(userId);
  const isOwn = user.id === userId;
  const add = { label: t('Add a car'), icon: 'plus', onPress: () => router.push('/garage/new') } as const;
  return (
    <QueryView query={cars}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="garage-variant"
            title={t('The garage is empty')}
            message={isOwn ? t('Add a car to tag it in posts and take it on convoys.') : undefined}
            actions={isOwn ? [add] : []}
          />
        ) : (
          <View style={layout.stack}>
            <Eyebrow>{t('{count, plural, one {# car} other {# cars}}', { count: items.length })}</Eyebrow>
            {items.map((car) => (
              <CarPlate key={car.id} car={car} />
            ))}
            {isOwn &&
              (user.isPremium || items.length < FREE_CAR_LIMIT ? (
                <Button kind="secondary" {...add} />
              ) : (
                <Notice
                  icon="garage-variant-lock"
                  message={t('A free garage holds {limit} cars.', { limit: FREE_CAR_LIMIT })}
                  action={{ label: t('Premium'), onPress: () => router.push('/premium') }}
                />
              ))}
          </View>
        )
      }
    </QueryView>
  );
}
