import { CodeRequest, EmailChange, EmailVerification, PasswordChange } from '@convoy/contract';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { driver } from '@/driver';
import { type Action, attempt, FormSheet, toast, useSchemaForm } from '@/ui';
import { CodeField, CurrentPasswordField, EmailField, NewPasswordField } from './fields';

interface Props {
  onClose: () => void;
}

export function resendAction(email: string): Action {
  return {
    label: t('Send a new code'),
    onPress: () =>
      attempt(driver.api.auth.requestCode({ email }).then(() => toast(t('A new code is on its way')))),
  };
}

export function PasswordSheet({ onClose }: Props): ReactNode {
  const form = useSchemaForm(
    PasswordChange,
    { currentPassword: '', password: '' },
    (change) => driver.api.auth.changePassword(change).then(() => toast(t('Password changed'))),
    { onSaved: onClose, notSaved: t('Your password was not changed') },
  );
  return (
    <FormSheet title={t('Change password')} form={form} action={t('Save password')} onClose={onClose}>
      <CurrentPasswordField control={form.control} name="currentPassword" />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

export function VerifySheet({ email, onClose }: Props & { email: string }): ReactNode {
  const form = useSchemaForm(
    EmailVerification,
    { code: '' },
    (values) => driver.api.auth.verifyEmail(values).then(() => driver.session.refreshUser()),
    { onSaved: onClose, notSaved: t('Your email was not verified') },
  );
  return (
    <FormSheet
      title={t('Verify your email')}
      form={form}
      action={t('Verify')}
      otherAction={resendAction(email)}
      onClose={onClose}
    >
      <CodeField
        control={form.control}
        name="code"
        hint={t('It was sent to {email}.', { email })}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

function ConfirmEmailSheet({ email, onClose }: Props & { email: string }): ReactNode {
  const form = useSchemaForm(
    EmailChange.omit({ email: true }),
    { code: '', currentPassword: '' },
    (proof) => driver.api.auth.changeEmail({ email, ...proof }).then(() => driver.session.refreshUser()),
    { onSaved: onClose, notSaved: t('Your email was not changed') },
  );
  return (
    <FormSheet
      title={t('Change email')}
      form={form}
      action={t('Save email')}
      otherAction={resendAction(email)}
      onClose={onClose}
    >
      <CodeField control={form.control} name="code" hint={t('It was sent to {email}.', { email })} />
      <CurrentPasswordField control={form.control} name="currentPassword" onSubmitEditing={form.submit} />
    </FormSheet>
  );
}

export function EmailSheet({ email, onClose }: Props & { email: string }): ReactNode {
  const [sentTo, setSentTo] = useState<string>();
  const form = useSchemaForm(CodeRequest, { email }, async (values) => {
    await driver.api.auth.requestCode(values);
    setSentTo(values.email);
  });
  if (sentTo) return <ConfirmEmailSheet email={sentTo} onClose={onClose} />;
  return (
    <FormSheet title={t('Change email')} form={form} action={t('Send code')} onClose={onClose}>
      <EmailField
        control={form.control}
        name="email"
        label={t('New email')}
        hint={t('We’ll send a code there, to check that it is yours.')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
