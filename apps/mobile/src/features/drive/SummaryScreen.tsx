import type { Convoy } from '@convoy/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { queries } from '@/data';
import { driver } from '@/driver';
import { roleWordOf } from '@/features/convoy/marker-look';
import { TurnCard } from '@/features/navigation/TurnCard';
import {
  attempt,
  Button,
  carName,
  goBack,
  layout,
  Notice,
  PersonRow,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '@/ui';
import { DriveMenu, SavedReport, UnsentReport } from './DriveReport';
import { nameOf, startOf } from './words';

function Actions({ driveId, isJustOver }: { driveId: string | undefined; isJustOver: boolean }): ReactNode {
  return (
    <View style={layout.wrap}>
      {isJustOver && (
        <Button kind="secondary" label="Done" style={styles.action} onPress={() => router.dismissTo('/')} />
      )}
      {driveId && (
        <Button
          icon="share-outline"
          label="Post this drive"
          style={styles.action}
          onPress={() => router.push({ pathname: '/posts/new', params: { driveId } })}
        />
      )}
    </View>
  );
}

export function DriveScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const finished = useStore(driver.recorder.state, (state) =>
    state.finished?.id === id ? state.finished : null,
  );
  const isQueued = useStore(driver.outbox.state, ({ items }) => items.some((item) => item.id === id));
  const query = useQuery(
    queries.drives.get.queryOptions({ input: { id }, enabled: !isQueued && finished?.isKept !== false }),
  );
  const drive = query.data;
  return (
    <Screen
      title="Summary"
      actions={drive && <DriveMenu drive={drive} onDeleted={goBack} />}
      footer={(finished ?? drive) && <Actions driveId={drive?.id} isJustOver={finished !== null} />}
    >
      {drive && (
        <View>
          <Text variant="headlineLarge">{nameOf(drive)}</Text>
          <Text muted>{startOf(drive)}</Text>
        </View>
      )}
      {finished && !drive ? (
        <UnsentReport finished={finished} />
      ) : (
        <QueryView query={query}>{(data) => <SavedReport drive={data} />}</QueryView>
      )}
      {drive?.convoyId && (
        <Section>
          <Row
            icon="account-group-outline"
            title="Members and chat"
            onPress={() => router.push(`/convoys/${drive.convoyId}`)}
          />
        </Section>
      )}
    </Screen>
  );
}

/** For a car that End found still on the road. */
function PrivateGuidance(): ReactNode {
  useEffect(() => driver.course.guidePrivately(), []);
  const carryOn = async (): Promise<void> => {
    await driver.solo.start(driver.guidance.state.getState().course);
    driver.course.state.setState({ isPrivate: false });
    router.replace('/drives/record');
  };
  return (
    <>
      <TurnCard />
      <Notice
        icon="eye-off-outline"
        message="Your guidance goes on. Nobody sees you."
        action={{ label: 'Stop', onPress: () => attempt(driver.course.stopGuiding()) }}
      />
      <Button
        kind="secondary"
        icon="navigation"
        label="Carry on as a solo drive"
        onPress={() => attempt(carryOn())}
      />
    </>
  );
}

/** `known` is the convoy as this phone last saw it, which serves with no signal. */
export function ConvoySummary({ id, known }: { id: string; known: Convoy | null }): ReactNode {
  const fetched = useQuery(queries.convoys.get.queryOptions({ input: { id }, enabled: !known })).data;
  const convoy = known ?? fetched;
  const isPrivate = useStore(
    driver.course.state,
    (state) => state.isPrivate && state.saved?.key.startsWith(id),
  );
  const finished = useStore(driver.recorder.state, (state) =>
    state.finished?.convoyId === id ? state.finished : null,
  );
  const isQueued = useStore(driver.outbox.state, ({ items }) =>
    items.some((item) => item.id === finished?.id),
  );
  const listed = useQuery(queries.drives.list.queryOptions({ input: { convoyId: id } }));
  // A drive whose dates fall outside the convoy's, by a wrong clock, is saved as a solo one.
  const driveId = listed.data?.items[0]?.id ?? (finished?.isKept && !isQueued ? finished.id : undefined);
  const drive = useQuery(
    queries.drives.get.queryOptions({ input: driveId ? { id: driveId } : skipToken }),
  ).data;
  const isFocused = useIsFocused();
  const hasEnded = convoy?.state === 'ended';
  return (
    <Screen
      title="Summary"
      actions={drive && <DriveMenu drive={drive} onDeleted={goBack} />}
      footer={<Actions driveId={isQueued ? undefined : drive?.id} isJustOver />}
    >
      {isPrivate && isFocused && <PrivateGuidance />}
      <View>
        <Text variant="headlineLarge">{convoy?.name ?? 'Convoy'}</Text>
        <Text
          muted
        >{`${hasEnded ? 'The convoy has ended' : 'You have left'}. Your location is no longer shared.`}</Text>
      </View>
      {drive && !isQueued ? (
        <SavedReport drive={drive} />
      ) : finished ? (
        <UnsentReport finished={finished} />
      ) : (
        listed.data && !driveId && <Notice message="No drive of yours was recorded in this convoy." />
      )}
      {convoy && convoy.role !== 'watcher' && (
        <Section>
          <Row icon="message-outline" title="Convoy chat" onPress={() => router.push(`/threads/${id}`)} />
        </Section>
      )}
      {convoy && (
        <Section title="Members">
          {convoy.members
            .filter(({ status }) => status !== 'removed' && status !== 'waiting')
            .map((member) => (
              <PersonRow
                key={member.userId}
                person={member.person}
                subtitle={
                  [
                    roleWordOf(convoy, member),
                    member.status === 'left' && 'Left',
                    member.car && carName(member.car),
                  ]
                    .filter(Boolean)
                    .join(' · ') || undefined
                }
              />
            ))}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
