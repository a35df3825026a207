import { CodeRequest, EmailChange, EmailVerification, PasswordChange } from '@convoy/contract';
import { type ReactNode, useState } from 'react';
import { driver } from '@/driver';
import { type Action, attempt, FormSheet, toast, useSchemaForm } from '@/ui';
import { CodeField, CurrentPasswordField, EmailField, NewPasswordField } from './fields';

interface Props {
  onClose: () => void;
}

export function resendAction(email: string): Action {
  return {
    label: 'Send a new code',
    onPress: () =>
      attempt(driver.api.auth.requestCode({ email }).then(() => toast('A new code is on its way'))),
  };
}

export function PasswordSheet({ onClose }: Props): ReactNode {
  const form = useSchemaForm(
    PasswordChange,
    { currentPassword: '', password: '' },
    (change) => driver.api.auth.changePassword(change).then(() => toast('Password changed')),
    { onSaved: onClose, notSaved: 'Your password was not changed' },
  );
  return (
    <FormSheet title="Change password" form={form} action="Save password" onClose={onClose}>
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
    { onSaved: onClose, notSaved: 'Your email was not verified' },
  );
  return (
    <FormSheet
      title="Verify your email"
      form={form}
      action="Verify"
      otherAction={resendAction(email)}
      onClose={onClose}
    >
      <CodeField
        control={form.control}
        name="code"
        hint={`It was sent to ${email}.`}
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
    { onSaved: onClose, notSaved: 'Your email was not changed' },
  );
  return (
    <FormSheet
      title="Change email"
      form={form}
      action="Save email"
      otherAction={resendAction(email)}
      onClose={onClose}
    >
      <CodeField control={form.control} name="code" hint={`It was sent to ${email}.`} />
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
    <FormSheet title="Change email" form={form} action="Send code" onClose={onClose}>
      <EmailField
        control={form.control}
        name="email"
        label="New email"
        hint="We’ll send a code there, to check that it is yours."
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
