import { PHONE_CHECKS } from '@convoy/contract';
import { t } from '@convoy/words';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useInstall } from '@/features/notifications/InstallSteps';
import { onFocusGained } from '@/platform/focus';
import { isAlwaysAllowed, requestAlways } from '@/platform/location';
import { attempt, Button, Row, Sheet } from '@/ui';
import { FindingRow } from './FindingRow';
import { type Findings, useFindings } from './use-findings';

/** The one feature for which the system is asked for location "all the time". */
function AndroidAutoRow(): ReactNode {
  const [isAllowed, setAllowed] = useState(false);
  useEffect(() => {
    const read = (): void => attempt(isAlwaysAllowed().then(setAllowed));
    read();
    return onFocusGained(read);
  }, []);
  return (
    <Row
      isWhole
      icon={isAllowed ? 'check' : 'car-outline'}
      color={isAllowed ? 'secondary' : undefined}
      title={t('Android Auto')}
      subtitle={
        isAllowed
          ? t('A drive can start from the car.')
          : t('To start a drive with the app closed, it needs location all the time.')
      }
      trailing={
        !isAllowed && <Button kind="quiet" label={t('Allow')} onPress={() => attempt(requestAlways())} />
      }
    />
  );
}

function AllFindings({ more }: { more?: Findings }): ReactNode {
  const { install, steps } = useInstall();
  const findings = { ...useFindings(install), ...more };
  return (
    <>
      {PHONE_CHECKS.map((check) => (
        <FindingRow key={check} check={check} finding={findings[check]} />
      ))}
      {Platform.OS === 'android' && <AndroidAutoRow />}
      {steps}
    </>
  );
}

/** Opens every check of this phone, passed ones too. */
export function PhoneCheckRow({
  more,
  ...look
}: { more?: Findings } & Partial<ComponentProps<typeof Row>>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row
        isWhole
        icon="cellphone-check"
        title={t('Check this phone')}
        onPress={() => setOpen(true)}
        {...look}
      />
      <Sheet title={t('This phone')} body="rows" isOpen={isOpen} onClose={() => setOpen(false)}>
        <AllFindings more={more} />
      </Sheet>
    </>
  );
}
