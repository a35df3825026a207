import { t } from '@convoy/words';
import { Link } from 'expo-router';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type FieldProps, IconButton, layout, Text, useColors } from '@/ui';

type Props<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'label'> & {
  label?: string;
};

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  return (
    <Field
      label={t('Email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  return <Field label={t('6-digit code')} inputMode="numeric" autoComplete="one-time-code" {...props} />;
}

export function HandleField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const hint = t('3 to 20 letters, digits or underscores. Others see it on the map.');
  return (
    <Field label={t('Handle')} icon="at" hint={hint} autoCapitalize="none" autoCorrect={false} {...props} />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output> & { isNew?: boolean }): ReactNode {
  const [isShown, setShown] = useState(false);
  return (
    <Field
      label={t('Password')}
      hint={isNew ? t('At least 8 characters.') : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? t('Hide what I type') : t('Show what I type')}
          color="onSurfaceVariant"
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return <PasswordField label={t('New password')} isNew {...props} />;
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return (
    <PasswordField
      label={t('Current password')}
      hint={t('Leave it empty if you have only ever used codes.')}
      {...props}
    />
  );
}

/** Holds the link's place in a translated sentence. */
const LINK_MARK = '\uFFFC';

/** Goes beside every button that can create an account. */
export function TermsLine(): ReactNode {
  const colors = useColors();
  const [before, after] = t('By continuing you accept the {terms}.', { terms: LINK_MARK }).split(LINK_MARK);
  return (
    <Text variant="bodySmall" muted style={layout.centredText}>
      {before}
      <Link href="/terms" style={{ color: colors.primary, textDecorationLine: 'underline' }}>
        {t('terms of use')}
      </Link>
      {after}
    </Text>
  );
}
