import type { PlanDraft } from '@convoy/client';
import { DAY_MS, toWallClock } from '@convoy/core';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import {
  Button,
  CheckRow,
  DateTimeField,
  deviceTimeZone,
  formatMoment,
  readWallClock,
  Row,
  Section,
  Sheet,
} from '@/ui';

const optionWords = (): Record<'isLoop' | 'avoidMotorways' | 'avoidTolls', string> => ({
  isLoop: t('Make it a loop'),
  avoidMotorways: t('Avoid motorways'),
  avoidTolls: t('Avoid tolls'),
});

interface DepartureProps {
  departAt: string | undefined;
  onChoose: (departAt: string | undefined) => void;
  onClose: () => void;
}

function DepartureSheet({ departAt, onChoose, onClose }: DepartureProps): ReactNode {
  const [clock, setClock] = useState(() =>
    departAt
      ? toWallClock(Date.parse(departAt), deviceTimeZone())
      : { ...toWallClock(Date.now() + DAY_MS, deviceTimeZone()), time: '09:00' },
  );
  const [error, setError] = useState<string>();
  const choose = (): void => {
    const read = readWallClock(clock, deviceTimeZone());
    if (typeof read === 'string') setError(read);
    else onChoose(new Date(read).toISOString());
  };
  return (
    <Sheet title={t('When do you set off?')} isOpen onClose={onClose}>
      <DateTimeField label={t('Departure')} value={clock} error={error} onChange={setClock} />
      <Button label={t('Plan for this date')} onPress={choose} />
      {departAt && <Button kind="quiet" label={t('Plan for now')} onPress={() => onChoose(undefined)} />}
    </Sheet>
  );
}

/** When a route is driven, and what it keeps off. */
export function RouteOptions({
  draft,
  onChange,
}: {
  draft: PlanDraft;
  onChange: (changes: Partial<PlanDraft>) => void;
}): ReactNode {
  const [isDating, setDating] = useState(false);
  const { departAt } = draft;
  return (
    <>
      <Section>
        <Row
          icon="calendar"
          title={
            departAt ? t('Setting off: {moment}', { moment: formatMoment(departAt) }) : t('Setting off now')
          }
          subtitle={t('The date decides which passes are open')}
          onPress={() => setDating(true)}
        />
        {(['isLoop', 'avoidMotorways', 'avoidTolls'] as const).map((option) => (
          <CheckRow
            key={option}
            title={optionWords()[option]}
            isOn={draft[option]}
            onChange={(isOn) => onChange({ [option]: isOn, ...(option === 'isLoop' && { name: undefined }) })}
          />
        ))}
      </Section>
      {isDating && (
        <DepartureSheet
          departAt={departAt}
          onChoose={(chosen) => (setDating(false), onChange({ departAt: chosen }))}
          onClose={() => setDating(false)}
        />
      )}
    </>
  );
}
