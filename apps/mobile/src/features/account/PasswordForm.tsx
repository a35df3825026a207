import { SignIn, SignUp } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { driver } from '@/driver';
import { Button, FormFailure, layout, useSchemaForm } from '@/ui';
import { type CodePurpose, DeleteOffer } from './CodeSteps';
import { EmailField, PasswordField, TermsLine } from './fields';

interface Props {
  mode: 'signUp' | 'signIn';
  onUseCode: (purpose: CodePurpose, email: string) => void;
}

export function PasswordForm({ mode, onUseCode }: Props): ReactNode {
  const isNew = mode === 'signUp';
  const form = useSchemaForm(isNew ? SignUp : SignIn, { email: '', password: '' }, async (values) => {
    const { token } = await driver.api.auth[mode](values);
    await driver.session.begin(token);
  });
  return (
    <View style={layout.stack}>
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <PasswordField control={form.control} name="password" isNew={isNew} onSubmitEditing={form.submit} />
      <FormFailure form={form} />
      <DeleteOffer failure={form.failure} onPress={() => onUseCode('delete', form.getValues('email'))} />
      <Button
        label={isNew ? t('Create account') : t('Sign in')}
        isBusy={form.isSaving}
        onPress={form.submit}
      />
      {isNew && <TermsLine />}
      <Button
        kind="secondary"
        label={t('Email me a code instead')}
        onPress={() => onUseCode('signIn', form.getValues('email'))}
      />
      {!isNew && (
        <Button
          kind="quiet"
          label={t('Forgot password')}
          onPress={() => onUseCode('reset', form.getValues('email'))}
        />
      )}
    </View>
  );
}
