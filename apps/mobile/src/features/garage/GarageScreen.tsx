import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { useUser } from '@/data';
import { Screen } from '@/ui';
import { useCarsOf } from './CarPlate';
import { Garage } from './Garage';

export function GarageScreen(): ReactNode {
  const { id } = useUser();
  return (
    <Screen title={t('Garage')} query={useCarsOf(id)}>
      <Garage userId={id} />
    </Screen>
  );
}
