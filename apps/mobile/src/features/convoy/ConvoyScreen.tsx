import type { ChannelState } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { queries } from '@/data';
import { driver } from '@/driver';
import { EmptyState, goBack, Loading, Screen } from '@/ui';
import { ConvoySummary } from './ConvoySummary';
import { LiveView } from './LiveView';
import { LobbyView } from './LobbyView';
import { ConnectionNotice } from './notices';

export function useOpenConvoy(id: string): Pick<ChannelState, 'convoy' | 'closed'> {
  useEffect(() => driver.convoy.open(id), [id]);
  return useStore(
    driver.convoy.channel(id).state,
    useShallow(({ convoy, closed }) => ({ convoy, closed })),
  );
}

/** For a convoy that this person never drove in, which has no Summary. */
function NoConvoy({
  convoy,
  title,
  hasChat,
}: {
  convoy: Convoy | null;
  title: string;
  hasChat?: boolean;
}): ReactNode {
  const chat = { label: t('Convoy chat'), onPress: () => router.push(`/threads/${convoy?.id}`) };
  return (
    <Screen title={convoy?.name ?? t('Convoy')}>
      <EmptyState
        icon="flag-off-outline"
        title={title}
        message={t('Your location is not being shared with it.')}
        actions={[{ label: t('Done'), onPress: goBack }, ...(hasChat ? [chat] : [])]}
      />
    </Screen>
  );
}

/** One address for a convoy's whole life: lobby, live and summary. */
export function ConvoyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { convoy, closed } = useOpenConvoy(id);
  const hasSetOff = useStore(
    driver.drive.state,
    ({ membership }) => membership?.convoyId === id && membership.setOffAt !== null,
  );
  const ending = useStore(driver.drive.state, ({ lastConvoy }) => lastConvoy?.id === id && lastConvoy.ending);
  const hasDriven = useStore(driver.recorder.state, ({ finished }) =>
    finished.some(({ convoyId }) => convoyId === id),
  );
  const invites = useQuery(
    queries.convoys.invites.queryOptions({
      input: { limit: 100 },
      enabled: closed === 'not-allowed',
      gcTime: 0,
      meta: { isSaved: false },
    }),
  );
  const invite = closed === 'not-allowed' && invites.data?.items.find((each) => each.id === id);
  if (invite) return <Redirect href={`/join/${invite.code}`} />;
  if (closed === 'ended')
    return <NoConvoy convoy={convoy} title={t('The convoy ended before you were let in')} />;
  if (closed === 'removed' && convoy?.role === 'waiting')
    return <NoConvoy convoy={convoy} title={t('You were not let in')} />;
  // Someone who had set off with no signal has a drive to show all the same.
  if (convoy?.state === 'ended' && !convoy.startedAt && !hasDriven)
    return <NoConvoy convoy={convoy} title={t('This convoy was called off')} hasChat />;
  if (closed === 'left' || closed === 'removed' || convoy?.state === 'ended' || convoy?.role === 'left')
    return <ConvoySummary id={id} known={convoy} wasRemoved={closed === 'removed'} />;
  if (closed && !invites.isLoading) {
    return (
      <Screen title={convoy?.name ?? t('Convoy')}>
        <EmptyState
          icon="account-off-outline"
          title={t('Not allowed')}
          message={t('You are not in this convoy, and your location is not being shared with it.')}
          actions={[{ label: t('Done'), onPress: goBack }]}
        />
      </Screen>
    );
  }
  // With no signal, only the phone knows: it was opened again since, or the 12 hours ran out.
  if (ending) return <ConvoySummary id={id} known={convoy} wasRemoved={ending === 'removed'} />;
  if (!convoy || closed) {
    return (
      <Screen title={t('Convoy')}>
        <ConnectionNotice />
        <Loading />
      </Screen>
    );
  }
  return convoy.state === 'lobby' && !hasSetOff ? (
    <LobbyView convoy={convoy} />
  ) : (
    <LiveView convoy={convoy} />
  );
}
