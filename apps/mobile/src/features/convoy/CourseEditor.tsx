import type { Course } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { driver } from '@/driver';
import { CourseField, CourseSchema } from '@/features/navigation/CourseField';
import { FormSheet, useSchemaForm } from '@/ui';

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
  return (
    <FormSheet title={t('Change the route')} form={form} action={t('Send to everyone')} onClose={onClose}>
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
