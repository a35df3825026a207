import type { Course } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { driver } from '@/driver';
import { CourseField, CourseSchema } from '@/features/navigation/CourseField';
import { attempt, confirm, FormSheet, useSchemaForm } from '@/ui';

/** The leader's way to change the destination or the stops, before or during the drive. */
export function CourseEditor({
  convoy,
  course,
  onClose,
}: {
  convoy: Convoy;
  course: Course;
  onClose: () => void;
}): ReactNode {
  const form = useSchemaForm(
    z.object({ course: CourseSchema }),
    { course },
    (values) => driver.convoy.changeCourse(convoy.id, values.course),
    { onSaved: onClose, notSaved: t('The route was not changed') },
  );
  const submit = async (): Promise<void> => {
    const question = {
      title: t('Replace everyone’s route?'),
      message: t('Every car is rerouted now, and any called stop is cancelled.'),
      action: t('Replace the route'),
    };
    if (convoy.state === 'lobby' || !(await form.trigger()) || (await confirm(question))) form.submit();
  };
  return (
    <FormSheet
      title={t('Change the route')}
      form={{ ...form, submit: () => attempt(submit()) }}
      action={t('Send to everyone')}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="course"
        render={({ field, fieldState }) => (
          <CourseField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
