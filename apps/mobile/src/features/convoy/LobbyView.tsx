import { type Convoy, isAboard } from '@convoy/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { serverUrlOf, shareScreen, useUser } from '@/data';
import { driver } from '@/driver';
import { Avatar, Button, IconButton, layout, Panel, Row, Screen, Section, Stat, Tag, Text } from '@/ui';
import { askToRemove, attempt, leave } from './actions';
import { ConnectionNotice } from './notices';

export function LobbyView({ convoy }: { convoy: Convoy }): ReactNode {
  const user = useUser();
  const members = convoy.members.filter(({ status }) => isAboard(status));
  const isLeader = convoy.role === 'leader';
  const isReady = members.some((member) => member.userId === user.id && member.isReady);
  const go = async (): Promise<void> => {
    await (isLeader ? driver.convoy.start(convoy.id) : driver.convoy.setReady(convoy.id, !isReady));
    await driver.convoy.requestLocation('foreground');
  };
  const label = isLeader ? 'Start' : isReady ? 'Not ready' : 'I’m ready';
  return (
    <Screen
      title={convoy.name}
      actions={<Button kind="quiet" label="Leave" onPress={() => attempt(leave(convoy))} />}
      footer={
        <Button
          kind={isReady && !isLeader ? 'secondary' : 'primary'}
          label={label}
          onPress={() => attempt(go())}
        />
      }
    >
      <ConnectionNotice />
      <Text muted>To {convoy.destName}. Nobody sees anyone’s location until Start.</Text>
      {convoy.code && (
        <Panel style={[layout.padded, layout.row]}>
          <View style={[layout.fill, layout.stack]}>
            <Stat label="Invite code" value={convoy.code} variant="displayMedium" color="primary" />
            <Button
              kind="secondary"
              icon="share-variant"
              label="Share link"
              onPress={() => shareScreen(`Join ${convoy.name}:`, `/join/${convoy.code}`)}
            />
          </View>
          <QRCode value={serverUrlOf(`/join/${convoy.code}`)} size={128} quietZone={10} />
        </Panel>
      )}
      <Section title={`Members · ${members.length}`}>
        {members.map((member) => (
          <Row
            key={member.userId}
            leading={<Avatar person={member.person} />}
            title={`@${member.person.handle}`}
            trailing={
              member.userId === convoy.leaderId ? (
                <Tag label="Leader" color="primary" />
              ) : (
                <>
                  <Tag
                    label={member.isReady ? 'Ready' : 'Not ready yet'}
                    color={member.isReady ? 'secondary' : undefined}
                  />
                  {isLeader && (
                    <IconButton
                      icon="close"
                      label={`Remove @${member.person.handle}`}
                      onPress={() => attempt(askToRemove(convoy, member))}
                    />
                  )}
                </>
              )
            }
          />
        ))}
      </Section>
    </Screen>
  );
}
