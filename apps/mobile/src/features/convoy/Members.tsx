import { ownWishesIn } from '@convoy/client';
import { type Convoy, type ConvoyMember, isAboard } from '@convoy/contract';
import { formatDistance, t } from '@convoy/words';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { describeMarker } from '@/features/map/marker-look';
import { attempt, Avatar, Button, carName, IconButton, layout, Row, Section, Tag } from '@/ui';
import { askToRemove } from './actions';
import { roleWordOf } from './words';

function MemberRow({
  convoy,
  member,
  onManage,
}: {
  convoy: Convoy;
  member: ConvoyMember;
  onManage?: () => void;
}): ReactNode {
  const units = useUnits();
  const { userId, person, car } = member;
  const status = useStore(driver.convoy.channel(convoy.id).markers, (markers) => {
    const marker = markers[userId];
    if (convoy.state !== 'active' || !marker) return '';
    const { remainingM = null } = marker.position ?? {};
    return (
      describeMarker(marker, units, Date.now()) +
      (remainingM === null
        ? ''
        : ` · ${t('{distance} to go', { distance: formatDistance(remainingM, units) })}`)
    );
  });
  const isSpeaking = useStore(driver.voice.state, ({ speakingUserIds }) => speakingUserIds.includes(userId));
  // One's own Ready shows at once, with or without a signal.
  const isReady = useStore(driver.convoy.unsent, ({ actions }) =>
    userId === driver.session.user?.id ? ownWishesIn(convoy, userId, actions).isReady : member.isReady,
  );
  const words = [
    roleWordOf(convoy, member),
    isSpeaking && t('Speaking'),
    status,
    car && carName(car),
    member.isBlocked && t('Blocked'),
    person.isSimulated && t('Simulated'),
  ];
  return (
    <Row
      leading={<Avatar person={person} />}
      title={`@${person.handle}`}
      subtitle={words.filter(Boolean).join(' · ')}
      trailing={
        <>
          {convoy.state === 'lobby' && userId !== convoy.leaderId && (
            <Tag
              label={isReady ? t('Ready') : t('Not ready yet')}
              color={isReady ? 'secondary' : undefined}
            />
          )}
          {onManage && (
            <IconButton
              icon="dots-horizontal"
              label={t('Manage @{handle}', { handle: person.handle })}
              onPress={onManage}
            />
          )}
        </>
      }
    />
  );
}

/** Everyone aboard, with the leader's controls. `onAsk` runs before a question, to close any sheet that holds the list. */
export function Members({ convoy, onAsk }: { convoy: Convoy; onAsk?: () => void }): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  const members = convoy.members.filter(({ status }) => isAboard(status));
  const canManage = convoy.role === 'leader' && convoy.state !== 'ended';
  return (
    <Section title={t('Members · {count}', { count: members.length })}>
      {members.map((member) => {
        const { userId } = member;
        const isSweep = userId === convoy.sweepId;
        const onManage =
          canManage && userId !== convoy.leaderId
            ? () => setOpenId(openId === userId ? null : userId)
            : undefined;
        return (
          <View key={userId}>
            <MemberRow {...{ convoy, member, onManage }} />
            {openId === userId && (
              <View style={[layout.wrap, layout.padded]}>
                {!member.isPassenger && (
                  <Button
                    kind="secondary"
                    label={isSweep ? t('No longer sweep') : t('Make sweep')}
                    onPress={() => attempt(driver.convoy.nameSweep(convoy.id, isSweep ? null : userId))}
                  />
                )}
                <Button
                  kind="danger"
                  label={t('Remove from convoy')}
                  onPress={() => (onAsk?.(), attempt(askToRemove(convoy, member)))}
                />
              </View>
            )}
          </View>
        );
      })}
    </Section>
  );
}
