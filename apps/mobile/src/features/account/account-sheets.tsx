import { EmailVerification, PasswordChange } from '@convoy/contract';
import { type ReactNode } from 'react';
import { driver } from '@/driver';
import { attempt, Button, FormFailure, Sheet, toast, useSchemaForm } from '@/ui';
import { CodeField, NewPasswordField, PasswordField } from './fields';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useSchemaForm(PasswordChange, { currentPassword: '', password: '' }, async (change) => {
    await driver.api.auth.changePassword(change);
    onClose();
    toast('Password changed');
  });
  return (
    <Sheet title="Change password" isOpen onClose={onClose}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        hint="Leave it empty if you have only ever used codes."
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
      <FormFailure form={form} />
      <Button label="Save password" isBusy={form.formState.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}

export function VerifySheet({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const form = useSchemaForm(EmailVerification, { code: '' }, async (values) => {
    await driver.api.auth.verifyEmail(values);
    await driver.session.refreshUser();
    onClose();
  });
  return (
    <Sheet title="Verify your email" isOpen onClose={onClose}>
      <CodeField
        control={form.control}
        name="code"
        hint={`It was sent to ${email}.`}
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button label="Verify" isBusy={form.formState.isSubmitting} onPress={form.submit} />
      <Button
        kind="quiet"
        label="Send a new code"
        onPress={() => attempt(driver.api.auth.requestCode({ email }).then(() => toast('Code sent')))}
      />
    </Sheet>
  );
}
