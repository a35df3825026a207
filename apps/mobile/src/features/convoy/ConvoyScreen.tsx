import type { ChannelState } from '@convoy/client';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { queries } from '@/data';
import { driver } from '@/driver';
import { ConvoySummary } from '@/features/drive/SummaryScreen';
import { EmptyState, goBack, Loading, Screen } from '@/ui';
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

/** One address for a convoy's whole life: lobby, live and summary. */
export function ConvoyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { convoy, closed } = useOpenConvoy(id);
  const hasSetOff = useStore(
    driver.drive.state,
    ({ membership }) => membership?.convoyId === id && membership.setOffAt !== null,
  );
  const ending = useStore(driver.drive.state, ({ lastConvoy }) => lastConvoy?.id === id && lastConvoy.ending);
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
