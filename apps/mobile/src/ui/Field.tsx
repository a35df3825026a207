import { createContext, type ReactNode, type Ref, type RefCallback, use, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { FONT } from './fonts';
import { Icon, type IconName } from './Icon';
import { HAIRLINE, RADIUS, SPACE, TARGET } from './layout';
import { Text } from './Text';
import { useColors } from './theme';

export interface InputProps extends TextInputProps {
  label: string;
  /** For search boxes and the like, whose placeholder says enough; the label is still read aloud. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  const borderColor = error ? colors.error : isFocused ? colors.primary : colors.outline;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        style={[styles.box, { borderColor, backgroundColor: colors.surface }, !trailing && styles.boxEnd]}
      >
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.outline}
          selectionColor={colors.primary}
          style={[styles.input, { color: colors.onSurface }, props.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError>{error}</FieldError>
      ) : hint ? (
        <Text variant="bodySmall" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="labelMedium" muted>
      {children}
    </Text>
  );
}

/** How a form learns where its errors are on screen. */
export const ErrorPlaces = createContext<RefCallback<View> | null>(null);

export function FieldError({ children }: { children?: string }): ReactNode {
  const place = use(ErrorPlaces);
  return children ? (
    <View ref={place}>
      <Text role="alert" variant="bodySmall" color="error">
        {children}
      </Text>
    </View>
  ) : null;
}

export interface FieldProps<Values extends FieldValues, Output> extends InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** An `Input` bound to a form. */
export function Field<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    borderWidth: HAIRLINE,
    borderRadius: RADIUS,
  },
  boxEnd: { paddingRight: SPACE.m },
  // The box's border shows focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET.parked,
    fontFamily: FONT.regular,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 104,
    maxHeight: 260,
    paddingVertical: SPACE.m,
    textAlignVertical: 'top',
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
