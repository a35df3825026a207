import type { Person } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from './Avatar';
import { Row } from './Row';

export function openProfile(userId: string): void {
  router.push(`/drivers/${userId}`);
}

/** A driver in a list; it opens their profile. */
export function PersonRow({
  person,
  subtitle,
  trailing,
}: {
  person: Person;
  subtitle?: string;
  trailing?: ReactNode;
}): ReactNode {
  const words = [
    subtitle ?? t('Level {level}', { level: person.level }),
    person.isSimulated && t('Simulated'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row
      leading={<Avatar person={person} />}
      title={`@${person.handle}`}
      subtitle={words}
      trailing={trailing}
      onPress={() => openProfile(person.id)}
    />
  );
}
