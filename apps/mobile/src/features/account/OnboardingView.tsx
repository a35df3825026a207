import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { FormScreen, Text } from '@/ui';
import { HomeAreaFields } from './HomeAreaFields';
import { HandleField } from './fields';
import { useIdentityForm } from './identity-form';

export function OnboardingView(): ReactNode {
  const form = useIdentityForm(useUser());
  return (
    <FormScreen
      title={t('Set up your profile')}
      form={form}
      action={t('Finish')}
      isGuarded={false}
      onBack={() => void driver.session.signOut()}
    >
      <HandleField control={form.control} name="handle" autoFocus />
      <Text variant="headlineSmall">{t('Home area')}</Text>
      <Text muted>{t('Optional. It sets your Local feed, and only you can see it.')}</Text>
      <HomeAreaFields form={form} />
    </FormScreen>
  );
}
