import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { driver } from '@/driver';
import { CarPicker } from '@/features/garage/CarPlate';
import { attempt, CheckRow, Section } from '@/ui';
import { useOwnMember } from './use-convoy';

/** How this member takes part: in which car, as driver or passenger, and seen by whom. */
export function OwnSettings({ convoy }: { convoy: Convoy }): ReactNode {
  const own = useOwnMember(convoy);
  const update = (changes: Parameters<typeof driver.convoy.update>[1]): void =>
    attempt(driver.convoy.update(convoy.id, changes));
  if (!own) return null;
  return (
    <Section title={t('You')}>
      {!own.isPassenger && <CarPicker value={own.carId} onChange={(carId) => update({ carId })} />}
      <CheckRow
        icon="seat-passenger"
        title={t('Ride as a passenger')}
        subtitle={t('Watch, chat and talk, with no location or distance.')}
        isOn={own.isPassenger}
        onChange={(isPassenger) => update({ isPassenger })}
      />
      {convoy.visibility === 'members_club' && !own.isPassenger && (
        <CheckRow
          icon="eye-outline"
          title={t('Let {clubName} watch me', { clubName: convoy.clubName ?? '' })}
          isOn={own.visibility === 'members_club'}
          onChange={(isOn) => update({ visibility: isOn ? 'members_club' : 'members' })}
        />
      )}
    </Section>
  );
}
