import type { Club } from '@convoy/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/features/media/Photo';
import { Icon, plural, RADIUS, Row, useColors } from '@/ui';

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

const styles = StyleSheet.create({
  badge: { width: 56, height: 44, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
