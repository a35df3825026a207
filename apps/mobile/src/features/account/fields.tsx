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
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  return <Field label="6-digit code" inputMode="numeric" autoComplete="one-time-code" {...props} />;
}

export function HandleField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const hint = '3 to 20 letters, digits or underscores. Others see it on the map.';
  return <Field label="Handle" icon="at" hint={hint} autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output> & { isNew?: boolean }): ReactNode {
  const [isShown, setShown] = useState(false);
  return (
    <Field
      label="Password"
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? 'Hide what I type' : 'Show what I type'}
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
  return <PasswordField label="New password" isNew {...props} />;
}

export function CurrentPasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return (
    <PasswordField
      label="Current password"
      hint="Leave it empty if you have only ever used codes."
      {...props}
    />
  );
}

/** Goes beside every button that can create an account. */
export function TermsLine(): ReactNode {
  const colors = useColors();
  return (
    <Text variant="bodySmall" muted style={layout.centredText}>
      By continuing you accept the{' '}
      <Link href="/terms" style={{ color: colors.primary, textDecorationLine: 'underline' }}>
        terms of use
      </Link>
      .
    </Text>
  );
}
