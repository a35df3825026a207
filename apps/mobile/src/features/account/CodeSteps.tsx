import { CodeRequest, CodeSignIn, PasswordReset } from '@convoy/contract';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { driver } from '@/driver';
import { Button, FormFailure, Screen, Text, toast, toastError, useSchemaForm } from '@/ui';
import { CodeField, EmailField, NewPasswordField, TermsLine } from './fields';

interface Props {
  purpose: 'signIn' | 'reset';
  email: string;
  onCancel: () => void;
}

/** Signing in, or resetting a password, with a code from an email. */
export function CodeSteps({ purpose, email, onCancel }: Props): ReactNode {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(CodeRequest, { email }, async (values) => {
    await driver.api.auth.requestCode(values);
    setSentTo(values.email);
  });
  if (sentTo) return <EnterCode purpose={purpose} email={sentTo} onCancel={() => setSentTo(null)} />;
  return (
    <Screen title={purpose === 'reset' ? 'Reset your password' : 'Sign in with a code'} onBack={onCancel}>
      <Text muted>We’ll email you a code that works once, for 10 minutes.</Text>
      <EmailField control={form.control} name="email" autoFocus onSubmitEditing={form.submit} />
      <FormFailure form={form} />
      <Button label="Send code" isBusy={form.formState.isSubmitting} onPress={form.submit} />
    </Screen>
  );
}

const CodeOnly = CodeSignIn.extend({ password: z.string() });

function EnterCode({ purpose, email, onCancel }: Props): ReactNode {
  const isReset = purpose === 'reset';
  const { auth } = driver.api;
  const form = useSchemaForm(
    (isReset ? PasswordReset : CodeOnly).omit({ email: true }),
    { code: '', password: '' },
    async ({ code, password }) => {
      const { token } = await (isReset
        ? auth.resetPassword({ email, code, password })
        : auth.signInWithCode({ email, code }));
      await driver.session.begin(token);
    },
  );
  const resend = (): void =>
    void auth.requestCode({ email }).then(() => toast('A new code is on its way'), toastError);
  return (
    <Screen title="Check your email" onBack={onCancel}>
      <Text muted>We sent a code to {email}.</Text>
      <CodeField control={form.control} name="code" autoFocus onSubmitEditing={form.submit} />
      {isReset && <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />}
      <FormFailure form={form} />
      <Button
        label={isReset ? 'Set password' : 'Continue'}
        isBusy={form.formState.isSubmitting}
        onPress={form.submit}
      />
      {!isReset && <TermsLine />}
      <Button kind="quiet" label="Send a new code" onPress={resend} />
    </Screen>
  );
}
