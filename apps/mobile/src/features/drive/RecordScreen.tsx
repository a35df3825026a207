import { describeError } from '@convoy/client';
import { distanceForXp, type LatLon, levelForXp, type Route, xpForLevel } from '@convoy/core';
import { formatDistance, t } from '@convoy/words';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { CarSearch } from '@/features/navigation/CarSearch';
import { type CourseDraft, CourseField } from '@/features/navigation/CourseField';
import { DriveLayout, MapButton } from '@/features/navigation/DriveLayout';
import { NoticeStack } from '@/features/navigation/NoticeStack';
import { OfflineRow } from '@/features/navigation/OfflineStatus';
import { useSpareRoute } from '@/features/navigation/offline-readiness';
import { TapForSound } from '@/features/navigation/TapForSound';
import { askForBackground } from '@/features/phone-check/ask-location';
import { SOLO_MAP } from '@/features/navigation/offline-maps';
import { CAN_TRACK_IN_BACKGROUND } from '@/platform/location';
import { unlockForDrive } from '@/platform/unlock';
import { attempt, Button, Notice, Row, Screen, Section, SPACE, Text, useDiscardGuard } from '@/ui';
import { GpsNotice, LiveFigures, SkipNotice, SoloBadge, askToStopDrive, StorageNotice } from './SoloParts';

function SoloView(): ReactNode {
  const course = useStore(driver.guidance.state, (state) => state.course);
  const isForegroundOnly = useStore(driver.drive.state, ({ access }) => access === 'foreground');
  const [isSearching, setSearching] = useState(false);
  const notices = (
    <NoticeStack>
      <TapForSound />
      <StorageNotice />
      <GpsNotice />
      <SkipNotice />
      {isForegroundOnly && CAN_TRACK_IN_BACKGROUND && (
        <Notice
          tone="warning"
          message={t('Recording works only while the app is open.')}
          action={{ label: t('Change'), onPress: () => attempt(askForBackground()) }}
        />
      )}
    </NoticeStack>
  );
  const tools = <MapButton icon="magnify" label={t('Search')} onPress={() => setSearching(true)} />;
  return (
    <DriveLayout
      channel={null}
      badge={<SoloBadge />}
      {...{ course, notices, tools }}
      onHide={() => router.dismissTo('/drive')}
    >
      <View style={styles.stack}>
        <LiveFigures />
        <Button
          isLarge
          kind="danger"
          icon="stop"
          label={t('Stop|verb')}
          onPress={() => attempt(askToStopDrive())}
        />
      </View>
      {isSearching && <CarSearch onClose={() => setSearching(false)} />}
    </DriveLayout>
  );
}

async function routeFromHere(to: LatLon): Promise<Route | null> {
  const from = await driver.tracking.locate();
  return from && driver.api.geo.route({ from, to });
}

export function RecordScreen(): ReactNode {
  const isActive = useStore(driver.drive.state, ({ phase }) => phase === 'solo');
  const { xp, units } = useUser();
  const [draft, setDraft] = useState<CourseDraft>({ destination: null, plan: null });
  const [typed, setTyped] = useState('');
  const { destination, plan } = draft;
  const spare = useSpareRoute(destination, destination && !plan ? () => routeFromHere(destination) : null);
  const course = destination && { destination, plan, spare: plan ? null : spare.data };
  const start = useMutation({
    async mutationFn() {
      if (!destination && typed.trim())
        throw new Error(t('Pick a destination from the results, or clear the search'));
      await driver.drive.startSolo(course);
      if (CAN_TRACK_IN_BACKGROUND && driver.drive.state.getState().access === 'foreground')
        await askForBackground();
    },
    onError: () => {},
  });
  useDiscardGuard(plan !== null && (start.isIdle || start.isError));
  if (isActive) return <SoloView />;
  const nextLevel = levelForXp(xp) + 1;
  return (
    <Screen
      title={t('Drive solo')}
      footer={
        <Button
          isLarge
          icon="record-circle-outline"
          label={t('Start recording')}
          isBusy={start.isPending}
          onPress={() => (unlockForDrive(), start.mutate())}
        />
      }
    >
      {start.error && <Notice tone="error" message={describeError(start.error)} />}
      <Text muted>{t('Just drive, or add a destination for directions.')}</Text>
      <CourseField value={draft} onType={setTyped} onChange={setDraft} />
      <Section>
        {course && <OfflineRow owner={SOLO_MAP} {...{ course, spare }} />}
        <Row
          icon="chevron-double-up"
          title={t('{distance} to level {nextLevel}', {
            distance: formatDistance(distanceForXp(xpForLevel(nextLevel) - xp), units),
            nextLevel,
          })}
          subtitle={t('Distance earns XP. Speed never does.')}
        />
        <Row
          icon="eye-off-outline"
          title={t('Private')}
          subtitle={t('Nobody sees where you are, unless you make a watch link.')}
        />
        <Row
          icon="signal-off"
          title={t('Needs no signal')}
          subtitle={t('The drive is kept on this phone until it can be sent.')}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.s },
});
