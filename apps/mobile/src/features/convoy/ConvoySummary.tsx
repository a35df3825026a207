import type { Convoy, ConvoyMember } from '@convoy/contract';
import { t } from '@convoy/words';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { queries, useFresh, useUser } from '@/data';
import { driver } from '@/driver';
import { askToStopDirections } from './actions';
import { roleWordOf } from './words';
import { TurnCard } from '@/features/navigation/TurnCard';
import { attempt, Button, carName, goBack, Notice, PersonRow, Row, Screen, Section, Text } from '@/ui';
import { ConvoyParts, useConvoyParts } from '@/features/drive/ConvoyParts';
import { DriveMenu } from '@/features/drive/DriveReport';
import { SummaryActions } from '@/features/drive/SummaryActions';

/** For a car that End found still on the road. */
function PrivateGuidance(): ReactNode {
  const carryOn = async (): Promise<void> => {
    await driver.drive.carryOn();
    router.replace('/drives/record');
  };
  return (
    <>
      <TurnCard />
      <Notice
        icon="eye-off-outline"
        message={t('Your guidance goes on. Nobody sees you.')}
        action={{ label: t('Stop|verb'), onPress: () => attempt(askToStopDirections()) }}
      />
      <Button
        kind="secondary"
        icon="navigation"
        label={t('Carry on as a solo drive')}
        onPress={() => attempt(carryOn())}
      />
    </>
  );
}

/** `known` is the convoy as this phone last saw it, which serves with no signal. */
export function ConvoySummary({
  id,
  known,
  wasRemoved,
}: {
  id: string;
  known: Convoy | null;
  wasRemoved: boolean;
}): ReactNode {
  const fetched = useFresh(
    queries.convoys.get.queryOptions({ input: { id }, enabled: !known && !wasRemoved }),
  ).data;
  const convoy = wasRemoved ? null : (known ?? fetched);
  const last = useStore(driver.drive.state, ({ lastConvoy }) => (lastConvoy?.id === id ? lastConvoy : null));
  const isGuided = useStore(driver.drive.state, ({ phase }) => phase === 'alone' && last !== null);
  const isLeaveUnsent = useStore(driver.convoy.unsent, ({ actions }) =>
    actions.some(({ type, convoyId }) => type === 'leave' && convoyId === id),
  );
  const parts = useConvoyParts(id);
  const only = parts.saved.length === 1 && parts.unsent.length === 0 ? parts.saved[0] : undefined;
  const isFocused = useIsFocused();
  const isOffered = last !== null && !isGuided && isFocused;
  useEffect(() => (isOffered ? () => attempt(driver.drive.dismissLastConvoy()) : undefined), [isOffered]);
  const hasEnded = convoy?.state === 'ended' || last?.ending === 'ended' || last?.ending === 'expired';
  const ownId = useUser().id;
  // This phone's copy of a convoy that it has left is from just before.
  const hasLeft = ({ userId, status }: ConvoyMember): boolean =>
    status === 'left' || (userId === ownId && !hasEnded);
  const ending = wasRemoved
    ? t('You were removed from this convoy. Your location is no longer shared.')
    : hasEnded
      ? t('The convoy has ended. Your location is no longer shared.')
      : isLeaveUnsent
        ? t('You have left. This phone has stopped sending, and tells the convoy when it has a signal.')
        : t('You have left. Your location is no longer shared.');
  return (
    <Screen
      title={t('Summary')}
      actions={only && <DriveMenu drive={only} onDeleted={goBack} />}
      footer={<SummaryActions driveId={only?.id} isJustOver />}
    >
      {isGuided && isFocused && <PrivateGuidance />}
      <View>
        <Text variant="headlineLarge">
          {(known ?? convoy ?? last)?.name ?? parts.saved[0]?.convoyName ?? t('Convoy')}
        </Text>
        <Text muted>{ending}</Text>
      </View>
      <ConvoyParts {...parts} />
      {convoy && convoy.role !== 'watcher' && (
        <Section>
          <Row
            icon="message-outline"
            title={t('Convoy chat')}
            onPress={() => router.push(`/threads/${id}`)}
          />
        </Section>
      )}
      {convoy && (
        <Section title={t('Members')}>
          {convoy.members
            .filter(({ status }) => status !== 'removed' && status !== 'waiting')
            .map((member) => (
              <PersonRow
                key={member.userId}
                person={member.person}
                subtitle={
                  [
                    hasLeft(member) ? t('Left|has left') : roleWordOf(convoy, member),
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
