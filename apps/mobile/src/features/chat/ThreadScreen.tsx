import { t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { queries, refresh, startingFromList, useFresh, useIsAtTheWheel } from '@/data';
import { IconButton, Screen, toast } from '@/ui';
import { ThreadView } from './ThreadView';

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useFresh(
    startingFromList(queries.chat.get.queryOptions({ input: { id } }), id, queries.chat.inbox.key()),
  ).data;
  const isAtTheWheel = useIsAtTheWheel();
  const mute = useMutation(
    queries.chat.setMuted.mutationOptions({
      onSuccess(_reply, { isOn }) {
        if (isOn) toast(t('Muted. This chat sends you no notifications.'));
        return refresh(queries.chat.key());
      },
    }),
  );
  const path = thread?.peer
    ? (`/drivers/${thread.peer.id}` as const)
    : (`/${thread?.kind === 'club' ? 'clubs' : 'convoys'}/${id}` as const);
  const actions = thread && (
    <>
      <IconButton
        icon={thread.isMuted ? 'bell-off-outline' : 'bell-outline'}
        label={thread.isMuted ? t('Unmute') : t('Mute')}
        onPress={() => mute.mutate({ id, isOn: !thread.isMuted })}
      />
      <IconButton
        icon="information-outline"
        label={t('Open {title}', { title: thread.title })}
        onPress={() => router.navigate(path)}
      />
    </>
  );
  return (
    <Screen title={thread?.title ?? t('Chat')} body="list" actions={actions}>
      <ThreadView threadId={id} isAtTheWheel={isAtTheWheel} />
    </Screen>
  );
}
