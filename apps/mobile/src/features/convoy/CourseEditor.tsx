import type { Course } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { driver } from '@/driver';
import { CourseField, CourseSchema } from '@/features/navigation/CourseField';
import { Button, FormFailure, Sheet, useSchemaForm } from '@/ui';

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
  const form = useSchemaForm(z.object({ course: CourseSchema }), { course }, async (values) => {
    await driver.convoy.changeCourse(convoy.id, values.course);
    onClose();
  });
  return (
    <Sheet title="Change the route" isOpen onClose={onClose}>
      <Controller
        control={form.control}
        name="course"
        render={({ field, fieldState }) => (
          <CourseField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <FormFailure form={form} />
      <Button label="Send to everyone" isBusy={form.formState.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
