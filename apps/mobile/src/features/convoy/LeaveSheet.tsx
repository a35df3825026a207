import { heirsOf, orderOf } from '@convoy/client';
import type { Convoy, ConvoyMember } from '@convoy/contract';
import { t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { attempt, Avatar, Button, Row, Section, Sheet, Text } from '@/ui';
import { roleWordOf } from './words';

interface Props {
  convoy: Convoy;
  onClose: () => void;
  onLeft?: () => void;
}

/** Asks before leaving, and asks a leader who leads next. */
export function LeaveSheet({ convoy, onClose, onLeft }: Props): ReactNode {
  const channel = driver.convoy.channel(convoy.id);
  const { isLive, onlineUserIds } = useStore(channel.state);
  // Ranked as things stood on opening, so that the name cannot change under the leader's thumb.
  const [opening] = useState(() => ({ onlineUserIds, order: orderOf(channel.markers.getState()) }));
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isChoosing, setChoosing] = useState(false);
  const isLeader = convoy.role === 'leader';
  const heirs = isLeader ? heirsOf(convoy, opening.onlineUserIds, opening.order) : [];
  const heir = heirs.find(({ userId }) => userId === chosenId) ?? heirs[0];
  const rowOf = (member: ConvoyMember, onPress?: () => void): ReactNode => (
    <Row
      key={member.userId}
      leading={<Avatar person={member.person} />}
      title={`@${member.person.handle}`}
      subtitle={[
        roleWordOf(convoy, member),
        isLive && !onlineUserIds.includes(member.userId) && t('Not connected'),
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={onPress}
    />
  );
  if (isChoosing)
    return (
      <Sheet title={t('Who leads next?')} body="rows" isOpen onClose={() => setChoosing(false)}>
        {heirs.map((member) => rowOf(member, () => (setChosenId(member.userId), setChoosing(false))))}
      </Sheet>
    );
  const leave = (): void => {
    onClose();
    attempt(driver.convoy.leave(convoy.id, heir?.userId).then(onLeft));
  };
  return (
    <Sheet title={t('Leave the convoy?')} isOpen onClose={onClose}>
      {heir ? (
        <Section title={t('Who leads next?')}>
          {rowOf(heir, heirs.length > 1 ? () => setChoosing(true) : undefined)}
        </Section>
      ) : (
        <Text>
          {isLeader
            ? t('You are the last one in it, so it ends.')
            : convoy.state === 'active' && convoy.role !== 'waiting'
              ? t('You stop seeing and hearing each other, and your directions end.')
              : t('To come back, you will have to join again.')}
        </Text>
      )}
      <Button isLarge kind="danger" label={t('Leave convoy')} onPress={leave} />
      <Button isLarge kind="secondary" label={t('Stay')} onPress={onClose} />
    </Sheet>
  );
}
