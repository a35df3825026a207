import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { EmptyState, goBack, Loading, Screen } from '@/ui';
import { ConnectionNotice } from './notices';
import { LiveView } from './LiveView';
import { LobbyView } from './LobbyView';

/** One address for a convoy's whole life: lobby, live and over. */
export function ConvoyScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const channel = driver.convoy.channel(id);
  const convoy = useStore(channel.state, (state) => state.convoy);
  const isClosed = useStore(channel.state, (state) => state.closed !== null);
  useEffect(() => driver.convoy.open(id), [id]);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => void (state === 'active' && driver.convoy.recheckLocation()),
    );
    return () => subscription.remove();
  }, []);

  const hasEnded = convoy?.state === 'ended';
  if (hasEnded || isClosed || convoy?.role === 'left') {
    return (
      <Screen title={convoy?.name ?? 'Convoy'}>
        <EmptyState
          icon="flag-checkered"
          title={hasEnded ? 'The convoy has ended' : 'You are not in this convoy'}
          message="Your location is not being shared with it."
          actions={[{ label: 'Done', onPress: goBack }]}
        />
      </Screen>
    );
  }
  if (!convoy) {
    return (
      <Screen title="Convoy">
        <ConnectionNotice />
        <Loading />
      </Screen>
    );
  }
  return convoy.state === 'lobby' ? <LobbyView convoy={convoy} /> : <LiveView convoy={convoy} />;
}
