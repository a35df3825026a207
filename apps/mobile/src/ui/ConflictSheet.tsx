import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { CheckRow } from './Row';
import { Section } from './Section';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Conflict {
  clashes: { name: string; label: string; mine: string; theirs: string }[];
  /** Saves, with the user's own value in these fields and the stored one in the other clashes. */
  settle: (keptNames: string[]) => void;
  dismiss: () => void;
}

export function ConflictSheet({ clashes, settle, dismiss }: Conflict): ReactNode {
  const [keptNames, setKeptNames] = useState<string[]>([]);
  return (
    <Sheet title={t('Changed while you were editing')} isOpen onClose={dismiss}>
      <Text>{t('Choose which to keep. Your other changes are saved with it.')}</Text>
      {clashes.map(({ name, label, mine, theirs }) => (
        <Section key={name} title={label}>
          <CheckRow
            role="radio"
            isWhole
            title={theirs || t('Empty')}
            subtitle={t('As it is now')}
            isOn={!keptNames.includes(name)}
            onChange={() => setKeptNames(keptNames.filter((other) => other !== name))}
          />
          <CheckRow
            role="radio"
            isWhole
            title={mine || t('Empty')}
            subtitle={t('Your change')}
            isOn={keptNames.includes(name)}
            onChange={() => setKeptNames([...keptNames, name])}
          />
        </Section>
      ))}
      <Button label={t('Save these')} onPress={() => settle(keptNames)} />
    </Sheet>
  );
}
