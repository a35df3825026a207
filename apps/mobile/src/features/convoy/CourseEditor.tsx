import { type Course, destinationOf } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { type CourseDraft, CourseField, CourseSchema, describePlan } from '@/features/navigation/CourseField';
import { nameOf } from '@/features/navigation/RouteKeeping';
import { confirm, FormSheet, Notice, Sheet, useEditForm } from '@/ui';

type Revision = Course & Pick<Convoy, 'id' | 'planRevision'>;

/** The revision is read first, so that it is never newer than its plan. */
async function loadRevision({ id }: Revision): Promise<Revision> {
  const convoy = await driver.api.convoys.get({ id });
  const { plan } = await driver.api.convoys.plan({ id });
  return { id, planRevision: convoy.planRevision, destination: destinationOf(convoy), plan };
}

async function send({ id, planRevision }: Revision, { destination, plan }: Course): Promise<Revision> {
  const convoy = await driver.convoy.changeCourse(id, { destination, plan, planRevision });
  return { id, planRevision: convoy.planRevision, destination, plan };
}

const confirmRerouting = (): Promise<boolean> =>
  confirm({
    title: t('Replace everyone’s route?'),
    message: t('Every car is rerouted now, and any called stop is cancelled.'),
    action: t('Replace the route'),
  });

function CourseForm({
  opened,
  isUnderWay,
  onClose,
}: {
  opened: Revision;
  isUnderWay: boolean;
  onClose: () => void;
}): ReactNode {
  const units = useUnits();
  const describe = ({ destination, plan }: CourseDraft): string =>
    plan ? `${nameOf(plan)} · ${describePlan(plan, units)}` : (destination?.name ?? '');
  const form = useEditForm({
    schema: z.object({ course: CourseSchema }),
    fields: { course: { label: t('Route'), describe } },
    stored: opened,
    valuesOf: ({ destination, plan }: Revision | undefined = opened) => ({ course: { destination, plan } }),
    load: loadRevision,
    confirmSave: isUnderWay ? confirmRerouting : undefined,
    create: ({ course }) => send(opened, course),
    update: ({ course }, latest) => send(latest, course ?? latest),
    onSaved: onClose,
    notSaved: t('The route was not changed'),
  });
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

/** The leader's way to change the destination or the stops, before or during the drive. */
export function CourseEditor({
  convoy: { id, planRevision, hasPlan, state },
  course,
  onClose,
}: {
  convoy: Convoy;
  course: Course;
  onClose: () => void;
}): ReactNode {
  const [opened, setOpened] = useState<Revision>();
  // Opened before its plan has loaded, it would send the destination alone and erase everyone's stops.
  if (!opened && (course.plan || !hasPlan)) setOpened({ ...course, id, planRevision });
  if (opened) return <CourseForm {...{ opened, onClose }} isUnderWay={state !== 'lobby'} />;
  return (
    <Sheet title={t('Change the route')} isOpen onClose={onClose}>
      <Notice message={t('Waiting for the planned route to reach this phone.')} />
    </Sheet>
  );
}
