import type { Club } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/features/media/Photo';
import { Icon, RADIUS, Row, useColors } from '@/ui';

export const BANNER_ASPECT = 2.4;

export function describeClub({ memberCount, isPrivate }: Club): string {
  const members = t('{count, plural, one {# member} other {# members}}', { count: memberCount });
  return isPrivate ? `${members} · ${t('Private')}` : members;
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
      ? ` · ${t('Requested')}`
      : club.pendingCount > 0
        ? ` · ${t('{count, plural, one {# request} other {# requests}}', { count: club.pendingCount })}`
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
