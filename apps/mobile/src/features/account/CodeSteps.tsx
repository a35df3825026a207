import { isApiError } from '@convoy/client';
import { CodeRequest, CodeSignIn, PasswordReset } from '@convoy/contract';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { driver } from '@/driver';
import { Button, FormFailure, Screen, Text, toast, useSchemaForm } from '@/ui';
import { resendAction } from './account-sheets';
import { CodeField, EmailField, NewPasswordField, TermsLine } from './fields';

const purposeWords = (): Record<CodePurpose, { title: string; action: string }> => ({
  signIn: { title: t('Sign in with a code'), action: t('Continue') },
  reset: { title: t('Reset your password'), action: t('Set password') },
  delete: { title: t('Delete your account'), action: t('Delete for good') },
});

export type CodePurpose = 'signIn' | 'reset' | 'delete';

interface Props {
  purpose: CodePurpose;
  email: string;
  onCancel: () => void;
  onUseCode: (purpose: CodePurpose, email: string) => void;
}

/** A suspended account cannot reach Settings, so its refused sign-in offers the deletion. */
export function DeleteOffer({ failure, onPress }: { failure: unknown; onPress: () => void }): ReactNode {
  return (
    isApiError(failure) &&
    failure.status === 403 && <Button kind="danger" label={t('Delete this account')} onPress={onPress} />
  );
}

/** Signing in, resetting a password or deleting an account, with a code from an email. */
export function CodeSteps({ purpose, email, onCancel, onUseCode }: Props): ReactNode {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useSchemaForm(CodeRequest, { email }, async (values) => {
    await driver.api.auth.requestCode(values);
    setSentTo(values.email);
  });
  if (sentTo)
    return (
      <EnterCode
        purpose={purpose}
        email={sentTo}
        onUseCode={onUseCode}
        onDeleted={onCancel}
        onCancel={() => setSentTo(null)}
      />
    );
  return (
    <Screen title={purposeWords()[purpose].title} onBack={onCancel}>
      <Text muted>{t('We’ll email you a code that works once, for 10 minutes.')}</Text>
      <EmailField control={form.control} name="email" autoFocus onSubmitEditing={form.submit} />
      <FormFailure form={form} />
      <Button label={t('Send code')} isBusy={form.isSaving} onPress={form.submit} />
    </Screen>
  );
}

const CodeOnly = CodeSignIn.extend({ password: z.string() });

function EnterCode({
  purpose,
  email,
  onCancel,
  onUseCode,
  onDeleted,
}: Props & { onDeleted: () => void }): ReactNode {
  const isReset = purpose === 'reset';
  const { auth } = driver.api;
  const form = useSchemaForm(
    (isReset ? PasswordReset : CodeOnly).omit({ email: true }),
    { code: '', password: '' },
    async ({ code, password }) => {
      if (purpose === 'delete') {
        await auth.deleteAccount({ email, code });
        toast(t('The account is deleted'));
        return onDeleted();
      }
      const { token } = await (isReset
        ? auth.resetPassword({ email, code, password })
        : auth.signInWithCode({ email, code }));
      await driver.session.begin(token);
    },
  );
  return (
    <Screen title={t('Check your email')} onBack={onCancel}>
      <Text muted>{t('We sent a code to {email}.', { email })}</Text>
      <CodeField control={form.control} name="code" autoFocus onSubmitEditing={form.submit} />
      {isReset && <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submit} />}
      <FormFailure form={form} />
      <DeleteOffer failure={form.failure} onPress={() => onUseCode('delete', email)} />
      <Button
        kind={purpose === 'delete' ? 'danger' : 'primary'}
        label={purposeWords()[purpose].action}
        isBusy={form.isSaving}
        onPress={form.submit}
      />
      {purpose === 'signIn' && <TermsLine />}
      <Button kind="quiet" {...resendAction(email)} />
    </Screen>
  );
}
