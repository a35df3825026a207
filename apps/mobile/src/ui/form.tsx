import { describeError, isApiError, isTemporary, toApiError } from '@convoy/client';
import { t } from '@convoy/words';
import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { toastError } from '@/data/toasts';
import { driver } from '@/driver';
import type { Action } from './Button';
import { Notice } from './Notice';
import { failedSaveAt, forgetFailedSave, keepFailedSave, whileSaving } from './unfinished-saves';

export interface Form<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  submit: () => void;
  /** Sets a field as its user would have. */
  change: <Name extends FieldPath<Values> & keyof Values>(name: Name, value: Values[Name]) => void;
  isSaving: boolean;
  hasUnsavedWork: boolean;
  uploadedFraction: number;
  /** What went wrong that is no one field's fault; `FormFailure` shows it. */
  failure: unknown;
}

export interface Saving {
  /** The id for what the form creates. It is the same at every try. */
  id: string;
  onProgress: (uploadedFraction: number) => void;
}

export interface FormOptions<Values extends FieldValues, Result> {
  /** Leaves the form. It waits until the form is in view, and never runs for one that has closed. */
  onSaved?: (result: Result) => void;
  /** A last question before saving. */
  confirmSave?: (values: Values, before: Values) => Promise<boolean>;
  /** The headline for a save that fails after the form has closed. */
  notSaved?: string;
  /** Where the form opens, so that such a save can be taken up again. */
  href?: `/${string}`;
  /** Frees what values hold, such as picked files, once they are saved or given up. */
  release?: (values: Partial<Values>) => Promise<void>;
  /** The field for each of the server's inputs that goes by another name here. */
  fieldOfInput?: Record<string, FieldPath<Values>>;
}

/** A fault that saving finds is shown as the server's would be, beside its field. */
export function refuse(field: string, message: string): never {
  throw toApiError(400, { code: 'BAD_REQUEST', message, fields: { [field]: message } });
}

/** A form checked by a schema. Its save runs once at a time, and to its end even if the form closes. */
export function useSchemaForm<Values extends FieldValues, Output, Result>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  save: (values: Output, saving: Saving) => Promise<Result>,
  { onSaved, confirmSave, notSaved, href, release, fieldOfInput }: FormOptions<NoInfer<Values>, Result> = {},
): Form<Values, Output> {
  const [resumed] = useState(() => failedSaveAt(href));
  const [id] = useState(() => resumed?.id ?? driver.ports.randomUuid());
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: (resumed?.defaultValues as DefaultValues<Values> | undefined) ?? defaultValues,
  });
  const [failure, setFailure] = useState(resumed?.error);
  const [uploadedFraction, onProgress] = useState(0);
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const life = useRef({ isOpen: true, isSubmitting: false });

  const showFailure = (error: unknown): void => {
    const faults = Object.entries((isApiError(error) && error.data) || {}).flatMap(([input, message]) => {
      const name = fieldOfInput?.[input] ?? (input in form.getValues() && (input as FieldPath<Values>));
      return name ? [{ name, message }] : [];
    });
    for (const { name, message } of faults) form.setError(name, { message });
    if (faults.length === 0) setFailure(error);
  };
  const releaseValues = (): void => void release?.(form.getValues());

  const saveValid = async (output: Output): Promise<void> => {
    if (confirmSave && !(await confirmSave(form.getValues(), form.formState.defaultValues as Values))) return;
    const { token } = driver.session;
    setFailure(null);
    onProgress(0);
    try {
      const result = await whileSaving(save(output, { id, onProgress }));
      if (!life.current.isOpen) releaseValues();
      else if (onSaved) setSaved({ result });
    } catch (error) {
      if (life.current.isOpen) showFailure(error);
      // What one account typed must not be offered to the next.
      else if (token !== driver.session.token) releaseValues();
      else if (!notSaved) toastError(error);
      else
        keepFailedSave({
          ...{ id, error, href, title: notSaved, release: releaseValues },
          values: form.getValues(),
          defaultValues: form.formState.defaultValues,
        });
    }
  };
  const submit = (): void => {
    if (life.current.isSubmitting || saved) return;
    life.current.isSubmitting = true;
    void form
      .handleSubmit(saveValid)()
      .finally(() => (life.current.isSubmitting = false));
  };

  const open = useEffectEvent(() => {
    life.current.isOpen = true;
    if (resumed) {
      form.reset(resumed.values as Values, { keepDefaultValues: true });
      forgetFailedSave(resumed);
    }
    return () => {
      life.current.isOpen = false;
      if (!life.current.isSubmitting) releaseValues();
    };
  });
  useEffect(() => open(), []);

  const isFocused = useIsFocused();
  const leave = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => void (saved && isFocused && leave(saved.result)), [saved, isFocused]);

  const { isDirty, isSubmitting, isSubmitted } = form.formState;
  const isSaving = isSubmitting || saved !== null;
  return {
    ...form,
    ...{ submit, isSaving, uploadedFraction, failure },
    change: (name, value) => form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
    hasUnsavedWork: isDirty && !isSaving,
  };
}

interface FailureProps {
  form: { failure: unknown; submit: () => void };
  /** What can be done about a refusal. */
  remedy?: Action;
}

export function FormFailure({ form, remedy }: FailureProps): ReactNode {
  if (!form.failure) return null;
  const action = isTemporary(form.failure) ? { label: t('Retry'), onPress: form.submit } : remedy;
  return <Notice tone="error" message={describeError(form.failure)} action={action} />;
}
