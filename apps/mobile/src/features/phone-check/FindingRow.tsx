import type { PhoneCheck } from '@convoy/contract';
import { t } from '@convoy/words';
import type { ReactNode } from 'react';
import { Button, Row } from '@/ui';
import { CHECK_ICONS, type Finding, nameOfCheck } from './finding';

const COLORS = { passed: 'secondary', failed: 'tertiary', noted: undefined } as const;

export function FindingRow({ check, finding }: { check: PhoneCheck; finding?: Finding }): ReactNode {
  if (!finding) return null;
  const { result, message, action } = finding;
  const name = nameOfCheck(check);
  return (
    <Row
      isWhole
      icon={result === 'passed' ? 'check' : CHECK_ICONS[check]}
      color={COLORS[result]}
      title={name}
      subtitle={message}
      trailing={
        action && (
          <Button
            kind={result === 'failed' ? 'secondary' : 'quiet'}
            accessibleName={t('{name}: {action}', { name, action: action.label })}
            {...action}
          />
        )
      }
    />
  );
}
