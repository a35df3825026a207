import { stopName } from '@convoy/contract';
import { formatStopwatch, isPrecise, SECOND_MS } from '@convoy/core';
import { measureDistance, measureSpeed, t } from '@convoy/words';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { Readings } from '@/features/navigation/Readings';
import { confirm, Notice, Sheet, SPACE, Stat, useNow } from '@/ui';
import { Badge, WatchLinkControls } from './Badge';

const GPS_LOST_MS = 10 * SECOND_MS;

function useIsGpsLost(): boolean {
  const since = useStore(driver.recorder.state, ({ fixedAt, recording }) => fixedAt ?? recording?.startedAt);
  return useNow(SECOND_MS) - (since ?? Infinity) > GPS_LOST_MS;
}

export function StorageNotice(): ReactNode {
  const isFull = useStore(driver.drive.state, ({ failing }) => failing.some((step) => step !== 'gps'));
  return isFull ? (
    <Notice
      tone="error"
      title={t('This phone’s storage is full')}
      message={t('Keep the app open, or the rest of this drive will be lost.')}
    />
  ) : null;
}

export async function askToStopDrive(): Promise<void> {
  const question = {
    title: t('Stop this drive?'),
    message: t('Recording and directions end.'),
    action: t('Stop drive'),
    cancel: t('Keep driving'),
  };
  if (!(await confirm({ ...question, isDestructive: true, isLarge: true }))) return;
  // A convoy may have started while the question was open.
  if (driver.drive.state.getState().phase !== 'solo') return;
  const { recording } = driver.recorder.state.getState();
  await driver.drive.stop();
  if (recording) router.replace(`/drives/${recording.id}`);
}

export function SoloBadge(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const { link, isRevoking } = useStore(driver.watchLink.state);
  const isForegroundOnly = useStore(driver.drive.state, ({ access }) => access === 'foreground');
  const audience = link
    ? t('Seen by your watch link.')
    : isRevoking
      ? t('This phone has stopped sending.')
      : t('Nobody sees you.');
  const words = `${audience} ${isForegroundOnly ? t('Recording while the app is open.') : t('Recording.')}`;
  return (
    <Badge isSeen={link !== null} words={words} onPress={() => setOpen(true)}>
      <Sheet title={t('Who can see you')} isOpen={isOpen} onClose={() => setOpen(false)}>
        <WatchLinkControls convoyId={null} />
      </Sheet>
    </Badge>
  );
}

export function GpsNotice({ isBrief }: { isBrief?: boolean }): ReactNode {
  const isLost = useIsGpsLost();
  const { access, failing } = useStore(driver.drive.state);
  if (access === 'off')
    return <Notice tone="error" title={t('Not recording')} message={t('Turn Location on.')} />;
  if (!isPrecise(access))
    return (
      <Notice
        tone="error"
        title={t('Not recording')}
        message={t('Allow precise location in your settings.')}
      />
    );
  if (failing.includes('gps'))
    return <Notice tone="error" title={t('Not recording')} message={t('The GPS did not start.')} />;
  return isLost && !isBrief ? (
    <Notice tone="warning" icon="crosshairs-off" title={t('Waiting for GPS')} />
  ) : null;
}

/** For a stop that the driver added, or one that a lone car is led to before it is on its plan. */
export function SkipNotice({ except }: { except?: string }): ReactNode {
  const name = useStore(driver.guidance.state, ({ nextStop }) =>
    nextStop?.isSkippable && nextStop.name !== except ? stopName(nextStop.name) : null,
  );
  const action = { label: t('Skip'), onPress: () => driver.guidance.skipStop() };
  return name === null ? null : (
    <Notice icon="map-marker" title={t('Next stop: {name}', { name })} action={action} />
  );
}

export function LiveFigures(): ReactNode {
  const units = useUnits();
  const { distanceM: lengthM, speedMps, recording } = useStore(driver.recorder.state);
  const hasCourse = useStore(driver.guidance.state, ({ course }) => course !== null);
  const now = useNow(SECOND_MS);
  const time = formatStopwatch(Math.max(0, now - (recording?.startedAt ?? now)) / SECOND_MS);
  const speed = measureSpeed(speedMps, units);
  const isLost = useIsGpsLost();
  return (
    <>
      <View style={styles.figures}>
        <Stat label={t('Distance')} variant="displayMedium" {...measureDistance(lengthM, units)} />
        <Stat label={t('Time')} variant="displayMedium" value={time} />
        {!hasCourse && <Stat label={speed.unit} variant="displayMedium" value={isLost ? '–' : speed.value} />}
      </View>
      {hasCourse && <Readings />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
});
