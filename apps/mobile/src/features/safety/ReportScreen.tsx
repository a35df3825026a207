import { optionalText, type ReportKind } from '@convoy/contract';
import { t } from '@convoy/words';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import { driver } from '@/driver';
import { CheckRow, Field, FieldError, FormScreen, goBack, Section, toast, useSchemaForm } from '@/ui';

/** Each is sent in English, whatever its sender reads. */
const reasonWords = (): Record<string, string> => ({
  Spam: t('Spam'),
  'Abuse or harassment': t('Abuse or harassment'),
  'Dangerous driving': t('Dangerous driving'),
  'Sexual or violent content': t('Sexual or violent content'),
  'Something else': t('Something else'),
});

const ReportForm = z.object({
  reason: z.string().min(1, { error: () => t('Choose a reason') }),
  details: optionalText(450),
});

export function ReportScreen(): ReactNode {
  const { kind, targetId } = useLocalSearchParams<{ kind: ReportKind; targetId: string }>();
  const form = useSchemaForm(
    ReportForm,
    { reason: '', details: '' },
    async ({ reason, details }) => {
      await driver.api.reports.create({ kind, targetId, reason: details ? `${reason}: ${details}` : reason });
      toast(t('Reported. A moderator will look at it.'));
    },
    {
      onSaved: goBack,
      notSaved: t('Your report was not sent'),
      href: `/report?kind=${kind}&targetId=${targetId}`,
    },
  );
  return (
    <FormScreen
      title={t('Report')}
      form={form}
      action={t('Send report')}
      isGuarded={Boolean(form.formState.dirtyFields.details)}
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <>
            <Section title={t('What is wrong?')}>
              {Object.entries(reasonWords()).map(([reason, title]) => (
                <CheckRow
                  key={reason}
                  role="radio"
                  title={title}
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
        label={t('Details')}
        hint={t('Optional. Nobody is told who sent a report.')}
        multiline
      />
    </FormScreen>
  );
}
