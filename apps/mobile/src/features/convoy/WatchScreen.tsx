import { isRefused } from '@convoy/client';
import { WATCH_INTERVAL_MS } from '@convoy/contract';
import { SECOND_MS, SIGNAL_LOST_AFTER_MS } from '@convoy/core';
import { formatDuration, t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { queries } from '@/data';
import { MapView } from '@/features/map/MapView';
import { carFeature } from '@/features/map/features';
import type { MapHandle } from '@/platform/map/types';
import { Button, EmptyState, formatClock, layout, Notice, QueryView, Screen, Stat } from '@/ui';

/** What a watch link opens. It needs no account. */
export function WatchScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useQuery(
    queries.watch.view.queryOptions({
      input: { token },
      refetchInterval: ({ state }) => !isRefused(state.error) && WATCH_INTERVAL_MS,
      meta: { isSaved: false },
    }),
  );
  const [map, setMap] = useState<MapHandle | null>(null);
  const [isFollowing, setFollowing] = useState(true);
  const { handle, destName, position } = query.data ?? {};
  const isLost = (position?.ageMs ?? 0) > SIGNAL_LOST_AFTER_MS;
  useEffect(() => {
    map?.draw(
      'cars',
      position ? [carFeature(position, { icon: isLost ? 'signal-lost' : 'own', label: `@${handle}` })] : [],
    );
    if (position && isFollowing) map?.look({ center: position, zoom: 13 });
  }, [map, position, handle, isLost, isFollowing]);

  if (isRefused(query.error))
    return (
      <Screen>
        <EmptyState
          icon="link-variant-off"
          title={t('This link has ended')}
          message={t('The drive is over, or its driver has stopped sharing.')}
        />
      </Screen>
    );
  const arrivalAt =
    position?.etaS == null ? null : query.dataUpdatedAt - position.ageMs + position.etaS * SECOND_MS;
  const footer = query.data && (
    <>
      {query.error && <Notice tone="warning" icon="wifi-off" title={t('Reconnecting')} />}
      {!position && <Notice message={t('No position is being shared right now.')} />}
      {position && isLost && (
        <Notice
          tone="warning"
          message={t('Last heard {duration} ago.', { duration: formatDuration(position.ageMs / SECOND_MS) })}
        />
      )}
      {arrivalAt !== null && (
        <Stat
          label={destName ? t('Arrives at {destName}', { destName }) : t('Arrives')}
          value={formatClock(arrivalAt)}
          variant="displayMedium"
        />
      )}
      {!isFollowing && (
        <Button
          kind="secondary"
          icon="crosshairs-gps"
          label={t('Recentre')}
          onPress={() => setFollowing(true)}
        />
      )}
    </>
  );
  return (
    <Screen
      title={handle ? t('@{handle} is driving', { handle }) : t('Watch a drive')}
      onBack={null}
      body="full"
      footer={footer}
    >
      <QueryView query={query}>
        {() => <MapView style={layout.fill} onReady={setMap} onGesture={() => setFollowing(false)} />}
      </QueryView>
    </Screen>
  );
}
