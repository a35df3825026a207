import { PasswordChange } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { driver } from '@/driver';
import { Button, FormFailure, Screen, Text, useSchemaForm } from '@/ui';
import { NewPasswordField } from './fields';

export function NewPasswordView(): ReactNode {
  const form = useSchemaForm(PasswordChange, { password: '' }, async (values) => {
    await driver.api.auth.changePassword(values);
    await driver.session.refreshUser();
  });
  return (
    <Screen title={t('Choose a new password')} onBack={() => void driver.session.signOut()}>
      <Text muted>
        {t(
          'This is the first time that this email address has been confirmed. In case someone else signed up with it, the old password no longer works and other devices are signed out.',
        )}
      </Text>
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <FormFailure form={form} />
      <Button label={t('Set password')} isBusy={form.isSaving} onPress={form.submit} />
    </Screen>
  );
}
