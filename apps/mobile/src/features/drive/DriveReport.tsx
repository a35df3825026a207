import type { FinishedDrive } from '@convoy/client';
import type { Drive } from '@convoy/contract';
import {
  boundsOf,
  CONVOY_BONUS_XP,
  decodePolyline,
  type DriveStats,
  type TracePoint,
  withBreaks,
  xpForDistance,
} from '@convoy/core';
import { formatDuration, formatNumber, measureDistance, measureSpeed, t } from '@convoy/words';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { downloadDocument, forget, queries, refresh, useUnits } from '@/data';
import { driver } from '@/driver';
import { MapView } from '@/features/map/MapView';
import { pinFeature, traceFeatures } from '@/features/map/features';
import { OutboxStatus } from '@/features/outbox/OutboxStatus';
import { attempt, confirm, Menu, Notice, RADIUS, SPACE, Stat, Text } from '@/ui';
import { explainTooShort } from './words';
import { XpBar } from './XpBar';

const MAP_SHARE = 0.33;

function Figures({
  path,
  stats,
  earnedXp,
}: {
  path: TracePoint[];
  stats: DriveStats;
  earnedXp: number;
}): ReactNode {
  const units = useUnits();
  const { height } = useWindowDimensions();
  const drawing = useMemo(
    () => ({
      lines: traceFeatures(path),
      pins: [...path.slice(0, 1), ...path.slice(-1)].map((end, index) =>
        pinFeature(end, { isMain: index > 0 }),
      ),
      fit: boundsOf(path),
    }),
    [path],
  );
  return (
    <>
      <MapView {...drawing} isInteractive={false} style={[styles.map, { height: height * MAP_SHARE }]} />
      <View style={styles.stats}>
        <View style={styles.stat}>
          <Stat label={t('Distance')} variant="displayLarge" {...measureDistance(stats.distanceM, units)} />
        </View>
        <View style={styles.stat}>
          <Stat
            label={t('Earned')}
            variant="displayLarge"
            color="primary"
            value={`+${formatNumber(earnedXp)}`}
            unit="XP"
          />
        </View>
      </View>
      <View style={[styles.stats, styles.lesser]}>
        <Stat label={t('Duration')} variant="headlineLarge" value={formatDuration(stats.durationS)} />
        <Stat
          label={t('Average')}
          variant="headlineLarge"
          {...measureSpeed(stats.distanceM / stats.durationS, units)}
        />
        <Stat label={t('Top speed')} variant="headlineLarge" {...measureSpeed(stats.topSpeedMps, units)} />
      </View>
      {path.some(({ isAfterBreak }) => isAfterBreak) && (
        <Text muted>
          {t(
            'Where the line breaks, the way was not recorded or was too fast for a car, and is not counted.',
          )}
        </Text>
      )}
    </>
  );
}

/** A drive that the server has. */
export function SavedReport({ drive }: { drive: Drive }): ReactNode {
  const path = useMemo(
    () => withBreaks(decodePolyline(drive.path), drive.pathBreaks),
    [drive.path, drive.pathBreaks],
  );
  return (
    <>
      <Figures path={path} stats={drive} earnedXp={drive.xpEarned} />
      {drive.hasConvoyBonus && (
        <Text muted>{t('Includes {bonus} XP for completing the convoy.', { bonus: CONVOY_BONUS_XP })}</Text>
      )}
      <XpBar fromXp={drive.xpBefore} xp={drive.xpBefore + drive.xpEarned} />
    </>
  );
}

/** A drive as this phone measured it, until the server has it. */
export function UnsentReport({ finished }: { finished: FinishedDrive }): ReactNode {
  const units = useUnits();
  if (!finished.isKept)
    return (
      <Notice tone="warning" title={t('Too short to keep')} message={explainTooShort(finished, units)} />
    );
  return (
    <>
      <Figures path={finished.path} stats={finished} earnedXp={xpForDistance(finished.distanceM)} />
      <OutboxStatus id={finished.id} />
    </>
  );
}

export function DriveMenu({ drive, onDeleted }: { drive: Drive; onDeleted: () => void }): ReactNode {
  const askToDelete = async (): Promise<void> => {
    if (
      !(await confirm({
        title: t('Delete this drive?'),
        message: t('Its {xpEarned, number} XP and its distance are taken back.', {
          xpEarned: drive.xpEarned,
        }),
        action: t('Delete'),
        isDestructive: true,
      }))
    )
      return;
    await driver.api.drives.delete({ id: drive.id });
    driver.recorder.state.setState(({ finished }) => ({
      finished: finished.filter(({ id }) => id !== drive.id),
    }));
    onDeleted();
    forget(queries.drives.key(), drive.id);
    await Promise.all([driver.session.refreshUser(), refresh(queries.drives.key())]);
  };
  return (
    <Menu
      title={t('This drive')}
      actions={[
        {
          label: t('Export GPX'),
          icon: 'export-variant',
          onPress: () =>
            attempt(downloadDocument(`/drives/${drive.id}/gpx`, `drive-${drive.startedAt.slice(0, 10)}.gpx`)),
        },
        {
          label: t('Delete drive'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => attempt(askToDelete()),
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 180, borderRadius: RADIUS },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  lesser: { justifyContent: 'space-between' },
  stat: { flexGrow: 1, maxWidth: '100%' },
});
