import { type Convoy, type ConvoyMember, isAboard, PHONE_CHECKS } from '@convoy/contract';
import { formatList, t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { Avatar, Row, Section } from '@/ui';
import { nameOfCheck } from './finding';

const FIRST_SHOWN = 3;

/** Lower is worse. A phone that has said nothing comes after those known to lack location. */
function rankOf({ failedChecks }: ConvoyMember): number {
  return failedChecks ? PHONE_CHECKS.findIndex((check) => failedChecks.includes(check)) : 0.5;
}

function describePhone({ failedChecks }: ConvoyMember): string {
  return failedChecks
    ? formatList(PHONE_CHECKS.filter((check) => failedChecks.includes(check)).map(nameOfCheck))
    : t('Not checked yet');
}

/** For the leader: whose phone is not set up, the worst first. */
export function OthersPhones({ convoy }: { convoy: Convoy }): ReactNode {
  const [isWhole, setWhole] = useState(false);
  const members = convoy.members
    .filter(
      ({ userId, status, person, failedChecks }) =>
        userId !== convoy.leaderId && isAboard(status) && !person.isSimulated && failedChecks?.length !== 0,
    )
    .sort((one, other) => rankOf(one) - rankOf(other));
  if (members.length === 0) return null;
  const shown = isWhole ? members : members.slice(0, FIRST_SHOWN);
  return (
    <Section
      title={t('{count, plural, one {# phone is not set up} other {# phones are not set up}}', {
        count: members.length,
      })}
    >
      {shown.map((member) => (
        <Row
          key={member.userId}
          isWhole
          leading={<Avatar person={member.person} />}
          title={`@${member.person.handle}`}
          subtitle={describePhone(member)}
        />
      ))}
      {shown.length < members.length && (
        <Row
          icon="chevron-down"
          title={t('Show {count} more', { count: members.length - shown.length })}
          trailing={null}
          onPress={() => setWhole(true)}
        />
      )}
    </Section>
  );
}
