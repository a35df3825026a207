import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type Action, Button } from './Button';
import { ConflictSheet } from './ConflictSheet';
import { confirmDiscard } from './discard-guard';
import type { EditForm } from './edit-form';
import { FormFailure } from './form';
import { Sheet } from './Sheet';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: EditForm<Values, Output>;
  /** The verb on the button that saves. */
  action: string;
  otherAction?: Action;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. It asks before it is closed unsaved. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  action,
  otherAction,
  onClose,
  children,
}: Props<Values, Output>): ReactNode {
  const close = async (): Promise<void> => {
    if (!form.hasUnsavedWork || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet title={title} isOpen onClose={() => void close()}>
      {children}
      <FormFailure form={form} />
      <Button label={action} isBusy={form.isSaving} onPress={form.submit} />
      {otherAction && <Button kind="quiet" {...otherAction} />}
      {form.conflict && <ConflictSheet {...form.conflict} />}
    </Sheet>
  );
}
