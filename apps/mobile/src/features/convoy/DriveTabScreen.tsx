import type { ConvoyCard } from '@convoy/contract';
import { formatDistance, t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { queries, refresh, useFresh, useUser } from '@/data';
import { InboxButtons } from '@/features/chat/InboxButtons';
import { XpBar } from '@/features/drive/XpBar';
import { Button, IconButton, layout, Panel, QueryView, Row, Screen, Section } from '@/ui';
import { describeConvoy } from './words';

export function DriveTabScreen(): ReactNode {
  const user = useUser();
  const convoys = useFresh(queries.convoys.mine.queryOptions({ input: { limit: 100 } }));
  const invites = useFresh(queries.convoys.invites.queryOptions({ input: {} })).data?.items ?? [];
  const past =
    useFresh(queries.convoys.mine.queryOptions({ input: { scope: 'past', limit: 5 } })).data?.items.filter(
      ({ startedAt }) => startedAt,
    ) ?? [];
  const decline = useMutation(
    queries.convoys.declineInvite.mutationOptions({
      onSuccess: () => refresh(queries.convoys.invites.key()),
    }),
  );
  const rowOf = (convoy: ConvoyCard): ReactNode => (
    <Row
      key={convoy.id}
      icon={convoy.state === 'active' ? 'navigation' : convoy.endedAt ? 'flag-checkered' : 'clock-outline'}
      title={convoy.name}
      subtitle={describeConvoy(convoy)}
      onPress={() => router.push(`/convoys/${convoy.id}`)}
    />
  );
  return (
    <Screen title={t('Drive')} isTab query={convoys} actions={<InboxButtons />}>
      <Button
        isLarge
        icon="flag-checkered"
        label={t('Start a convoy')}
        onPress={() => router.push('/convoys/new')}
      />
      <View style={layout.row}>
        <Button
          kind="secondary"
          label={t('Join with a code')}
          style={layout.fill}
          onPress={() => router.push('/join')}
        />
        <Button
          kind="secondary"
          label={t('Drive solo')}
          style={layout.fill}
          onPress={() => router.push('/drives/record')}
        />
      </View>
      {invites.length > 0 && (
        <Section title={t('Invitations')}>
          {invites.map((invite) => (
            <Row
              key={invite.id}
              icon="email-outline"
              title={invite.name}
              subtitle={describeConvoy(invite)}
              trailing={
                <IconButton
                  icon="close"
                  label={t('Decline {name}', { name: invite.name })}
                  onPress={() => decline.mutate({ id: invite.id })}
                />
              }
              onPress={() => router.push(`/join/${invite.code}`)}
            />
          ))}
        </Section>
      )}
      <QueryView query={convoys}>
        {({ items }) => items.length > 0 && <Section title={t('Your convoys')}>{items.map(rowOf)}</Section>}
      </QueryView>
      <Panel style={layout.padded}>
        <XpBar xp={user.xp} />
      </Panel>
      <Section>
        <Row
          icon="history"
          title={t('Your drives')}
          subtitle={t('{distance} in all', { distance: formatDistance(user.totalDistanceM, user.units) })}
          onPress={() => router.push('/drives')}
        />
        <Row icon="podium" title={t('Leaderboards')} onPress={() => router.push('/leaderboards')} />
        <Row
          icon="car-outline"
          title={t('Car display')}
          subtitle={t('A landscape screen for the dash')}
          onPress={() => router.push('/car')}
        />
      </Section>
      {past.length > 0 && <Section title={t('Recent convoys')}>{past.map(rowOf)}</Section>}
    </Screen>
  );
}
