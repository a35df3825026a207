import { describeError, isApiError, isTemporary } from '@convoy/client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { holdPage } from '@/platform/leaving';
import { Notice } from './Notice';
import { goBack } from './Screen';
import { confirm } from './confirm';

export interface Form<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  submit: () => void;
  /** What went wrong that is no one field's fault; `FormFailure` shows it. */
  failure: unknown;
}

/** A form checked by one of the contract's schemas. The server's complaints appear beside their fields. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  save: (values: Output) => Promise<unknown>,
): Form<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useState<unknown>(null);
  const submit = form.handleSubmit(async (values) => {
    setFailure(null);
    try {
      await save(values);
    } catch (error) {
      const fields = Object.entries((isApiError(error) && error.data) || {}).filter(
        ([name]) => name in form.getValues(),
      );
      for (const [name, message] of fields) form.setError(name as FieldPath<Values>, { message });
      if (fields.length === 0) setFailure(error);
    }
  });
  return { ...form, failure, submit: () => void submit() };
}

export function FormFailure({ form }: { form: { failure: unknown; submit: () => void } }): ReactNode {
  if (!form.failure) return null;
  const retry = isTemporary(form.failure) ? { label: 'Retry', onPress: form.submit } : undefined;
  return <Notice tone="error" message={describeError(form.failure)} action={retry} />;
}

export function hasUnsavedWork({
  formState,
}: {
  formState: { isDirty: boolean; isSubmitting: boolean };
}): boolean {
  return formState.isDirty && !formState.isSubmitting;
}

/** Asks before Back throws away what was typed. */
export function useDiscardGuard(isGuarded: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => (isGuarded && isFocused ? holdPage(goBack) : undefined), [isGuarded, isFocused]);
  usePreventRemove(isGuarded, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      action: 'Discard',
      cancel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
