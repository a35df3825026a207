import type { Club } from '@convoy/contract';
import { MINUTE_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { queries, useUser } from '@/data';
import { Photo } from '@/features/media/Photo';
import { Icon, Picker, plural, RADIUS, Row, useColors } from '@/ui';

/** Undefined until they are loaded, which is not the same as none. */
export function useOwnClubs(): Club[] | undefined {
  return useQuery(queries.clubs.ofUser.queryOptions({ input: { id: useUser().id }, staleTime: MINUTE_MS }))
    .data?.items;
}

export const BANNER_ASPECT = 2.4;

export function describeClub({ memberCount, isPrivate }: Club): string {
  return `${plural(memberCount, 'member')}${isPrivate ? ' · Private' : ''}`;
}

export function ClubRow({ club }: { club: Club }): ReactNode {
  const colors = useColors();
  const badge = club.bannerUrl ? (
    <Photo url={club.bannerUrl} size="thumb" alt="" style={styles.badge} />
  ) : (
    <View style={[styles.badge, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name={club.isPrivate ? 'shield-lock-outline' : 'shield-outline'} />
    </View>
  );
  const note =
    club.status === 'pending'
      ? ' · Requested'
      : club.pendingCount > 0
        ? ` · ${plural(club.pendingCount, 'request')}`
        : '';
  return (
    <Row
      leading={badge}
      title={club.name}
      subtitle={
        describeClub(club) +
        note +
        (club.role || !club.description ? '' : `\n${club.description.replace(/\s+/g, ' ')}`)
      }
      onPress={() => router.push(`/clubs/${club.id}`)}
    />
  );
}

export function ClubPicker({
  clubs,
  ...choice
}: {
  /** Undefined until they have loaded. */
  clubs: Club[] | undefined;
  value: string | null | undefined;
  onChange: (clubId: string | null) => void;
}): ReactNode {
  return (
    <Picker
      label={t('Club')}
      icon="shield-outline"
      none={t('No club')}
      unlisted={clubs ? t('A club that you are no longer in') : t('The club that you chose')}
      options={clubs ?? []}
      {...choice}
    />
  );
}

const styles = StyleSheet.create({
  badge: { width: 56, height: 44, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
