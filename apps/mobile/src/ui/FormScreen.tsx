import { t } from '@convoy/words';
import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type Action, Button } from './Button';
import { ConflictSheet } from './ConflictSheet';
import { useDiscardGuard } from './discard-guard';
import type { EditForm } from './edit-form';
import { FormFailure } from './form';
import { FormBody } from './FormBody';
import { ProgressBar } from './ProgressBar';
import { Screen } from './Screen';

interface Props<Values extends FieldValues, Output> extends Pick<
  ComponentProps<typeof Screen>,
  'title' | 'actions' | 'onBack' | 'children'
> {
  form: EditForm<Values, Output>;
  /** The verb on the button that saves. */
  action: string;
  isDisabled?: boolean;
  /** False where leaving loses nothing, as with a draft that is kept. */
  isGuarded?: boolean;
  remedy?: Action;
}

/** A screen that is one form: it asks before it is left unsaved, and shows progress, failure and conflicts. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  action,
  isDisabled,
  isGuarded = true,
  remedy,
  children,
  ...screen
}: Props<Values, Output>): ReactNode {
  useDiscardGuard(isGuarded && form.hasUnsavedWork);
  const footer = (
    <>
      <FormFailure {...{ form, remedy }} />
      {form.isSaving && form.uploadedFraction > 0 && (
        <ProgressBar label={t('Upload')} fraction={form.uploadedFraction} />
      )}
      <Button label={action} isDisabled={isDisabled} isBusy={form.isSaving} onPress={form.submit} />
    </>
  );
  return (
    <Screen {...screen} body="list" footer={footer}>
      <FormBody form={form}>{children}</FormBody>
      {form.conflict && <ConflictSheet {...form.conflict} />}
    </Screen>
  );
}
