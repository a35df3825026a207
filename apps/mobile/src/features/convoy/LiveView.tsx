import { ALERT_WORDS, type Convoy, isAboard } from '@convoy/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { driver } from '@/driver';
import { useScreenAwake } from '@/platform/keep-awake';
import { Button, layout, Notice, Screen, Section, Sheet, toast } from '@/ui';
import { askToEnd, attempt, leave } from './actions';
import { GuidanceCard } from './GuidanceCard';
import { MemberProgress } from './MemberProgress';
import { ConnectionNotice, SharingNotice } from './notices';

const QUICK_ALERTS = ['fuel', 'police', 'pull-over', 'regroup'] as const;

export function LiveView({ convoy }: { convoy: Convoy }): ReactNode {
  const { id, members } = convoy;
  const isLeader = convoy.role === 'leader';
  const [isAlerting, setAlerting] = useState(false);
  useScreenAwake();
  useEffect(
    () =>
      driver.convoy.channel(id).state.subscribe(({ alerts }, before) => {
        const alert = alerts.at(-1);
        if (alert && alerts !== before.alerts) toast(`${ALERT_WORDS[alert.kind]} · @${alert.sender.handle}`);
      }),
    [id],
  );

  const controls = (
    <>
      <SharingNotice convoy={convoy} />
      <View style={layout.row}>
        <Button isLarge icon="bullhorn" label="Alert" style={layout.fill} onPress={() => setAlerting(true)} />
        <Button isLarge kind="secondary" label="Leave" onPress={() => attempt(leave(convoy))} />
        {isLeader && <Button isLarge kind="danger" label="End" onPress={() => attempt(askToEnd(convoy))} />}
      </View>
    </>
  );
  return (
    // No Back: who can see you stays on screen for as long as they can.
    <Screen title={convoy.name} onBack={null} footer={controls}>
      <ConnectionNotice />
      {isLeader &&
        members
          .filter(({ status }) => status === 'waiting')
          .map(({ userId, person }) => (
            <Notice
              key={userId}
              message={`@${person.handle} asks to join.`}
              action={{ label: 'Let in', onPress: () => attempt(driver.convoy.admit(id, userId)) }}
            />
          ))}
      <GuidanceCard convoy={convoy} />
      <Section>
        {members
          .filter(({ status }) => isAboard(status))
          .map((member) => (
            <MemberProgress key={member.userId} convoy={convoy} member={member} />
          ))}
      </Section>
      <Sheet title="Alert the convoy" isOpen={isAlerting} onClose={() => setAlerting(false)}>
        {QUICK_ALERTS.map((kind) => (
          <Button
            key={kind}
            isLarge
            kind="secondary"
            label={ALERT_WORDS[kind]}
            onPress={() => {
              setAlerting(false);
              attempt(driver.convoy.sendAlert(id, kind));
            }}
          />
        ))}
      </Sheet>
    </Screen>
  );
}
