import { NewReport, type ReportKind } from '@convoy/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { driver } from '@/driver';
import { Button, CheckRow, Field, FormFailure, goBack, Screen, Section, toast, useSchemaForm } from '@/ui';

const REASONS = ['Spam', 'Abuse or harassment', 'Dangerous driving', 'Sexual or violent content'];

export function ReportScreen(): ReactNode {
  const { kind, targetId } = useLocalSearchParams<{ kind: ReportKind; targetId: string }>();
  const form = useSchemaForm(NewReport.pick({ reason: true }), { reason: '' }, async ({ reason }) => {
    await driver.api.reports.create({ kind, targetId, reason });
    toast('Reported. A moderator will look at it.');
    goBack();
  });
  const chosen = useWatch({ control: form.control, name: 'reason' });
  return (
    <Screen
      title="Report"
      footer={<Button label="Send report" isBusy={form.formState.isSubmitting} onPress={form.submit} />}
    >
      <Section>
        {REASONS.map((reason) => (
          <CheckRow
            key={reason}
            role="radio"
            title={reason}
            isOn={chosen === reason}
            onChange={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Section>
      <Field
        control={form.control}
        name="reason"
        label="Reason"
        hint="Only moderators see who reported it."
        multiline
      />
      <FormFailure form={form} />
    </Screen>
  );
}
