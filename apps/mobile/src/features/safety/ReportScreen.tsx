import { optionalText, type ReportKind } from '@convoy/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { driver } from '@/driver';
import { CheckRow, Field, FieldError, FormScreen, goBack, Section, toast, useSchemaForm } from '@/ui';

const REASONS = [
  'Spam',
  'Abuse or harassment',
  'Dangerous driving',
  'Sexual or violent content',
  'Something else',
];

const ReportForm = z.object({
  reason: z.string().min(1, 'Choose a reason'),
  details: optionalText('Details', 450),
});

export function ReportScreen(): ReactNode {
  const { kind, targetId } = useLocalSearchParams<{ kind: ReportKind; targetId: string }>();
  const form = useSchemaForm(
    ReportForm,
    { reason: '', details: '' },
    async ({ reason, details }) => {
      await driver.api.reports.create({ kind, targetId, reason: details ? `${reason}: ${details}` : reason });
      toast('Reported. A moderator will look at it.');
    },
    {
      onSaved: goBack,
      notSaved: 'Your report was not sent',
      href: `/report?kind=${kind}&targetId=${targetId}`,
    },
  );
  return (
    <FormScreen
      title="Report"
      form={form}
      action="Send report"
      isGuarded={Boolean(form.formState.dirtyFields.details)}
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <>
            <Section title="What is wrong?">
              {REASONS.map((reason) => (
                <CheckRow
                  key={reason}
                  role="radio"
                  title={reason}
                  isOn={field.value === reason}
                  onChange={() => field.onChange(reason)}
                />
              ))}
            </Section>
            <FieldError>{fieldState.error?.message}</FieldError>
          </>
        )}
      />
      <Field
        control={form.control}
        name="details"
        label="Details"
        hint="Optional. Nobody is told who sent a report."
        multiline
      />
    </FormScreen>
  );
}
