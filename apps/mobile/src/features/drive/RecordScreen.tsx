import { describeError } from '@convoy/client';
import { formatDuration, measureDistance, measureSpeed, SECOND_MS } from '@convoy/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { Badge, WatchLinkControls } from '@/features/convoy/SharingBadge';
import { confirmBackgroundUse } from '@/features/convoy/actions';
import { type CourseDraft, CourseField } from '@/features/navigation/CourseField';
import { DriveLayout } from '@/features/navigation/DriveLayout';
import { Readings } from '@/features/navigation/Readings';
import { CAN_TRACK_IN_BACKGROUND } from '@/platform/location';
import { attempt, Button, Notice, Screen, Sheet, SPACE, Stat, Text, useNow } from '@/ui';

export function StorageNotice(): ReactNode {
  const isFull = useStore(driver.recorder.state, (state) => state.isStorageFull);
  return isFull ? (
    <Notice
      tone="error"
      title="This phone’s storage is full"
      message="Keep the app open, or the rest of this drive will be lost."
    />
  ) : null;
}

async function askForSoloBackground(): Promise<void> {
  if (await confirmBackgroundUse()) await driver.solo.requestBackground();
}

async function stopDrive(): Promise<void> {
  const { recording } = driver.recorder.state.getState();
  await driver.solo.stop();
  if (recording) router.replace(`/drives/${recording.id}`);
}

export function SoloBadge(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const hasLink = useStore(driver.watchLink.state, ({ link }) => link !== null);
  const isForegroundOnly = useStore(driver.solo.state, ({ access }) => access === 'foreground');
  const words = `${hasLink ? 'Seen by your watch link' : 'Nobody sees you'}. Recording${isForegroundOnly ? ' while the app is open' : ''}.`;
  return (
    <Badge isSeen={hasLink} words={words} onPress={() => setOpen(true)}>
      <Sheet title="Who can see you" isOpen={isOpen} onClose={() => setOpen(false)}>
        <WatchLinkControls convoyId={null} />
      </Sheet>
    </Badge>
  );
}

function LiveFigures(): ReactNode {
  const units = useUnits();
  const { distanceM: lengthM, speedMps, recording } = useStore(driver.recorder.state);
  const hasCourse = useStore(driver.guidance.state, ({ course }) => course !== null);
  const elapsedS = Math.max(0, useNow(SECOND_MS) - (recording?.startedAt ?? 0)) / SECOND_MS;
  return (
    <View style={styles.stack}>
      <View style={styles.figures}>
        <Stat label="Distance" variant="displayMedium" {...measureDistance(lengthM, units)} />
        <Stat label="Time" variant="displayMedium" value={recording ? formatDuration(elapsedS) : '–'} />
        {!hasCourse && <Stat label="Speed" variant="displayMedium" {...measureSpeed(speedMps, units)} />}
      </View>
      {hasCourse && <Readings />}
    </View>
  );
}

function SoloView(): ReactNode {
  const course = useStore(driver.guidance.state, (state) => state.course);
  const isForegroundOnly = useStore(driver.solo.state, ({ access }) => access === 'foreground');
  const notices = (
    <>
      <StorageNotice />
      {isForegroundOnly && CAN_TRACK_IN_BACKGROUND && (
        <Notice
          tone="warning"
          message="Recording works only while the app is open."
          action={{ label: 'Change', onPress: () => attempt(askForSoloBackground()) }}
        />
      )}
    </>
  );
  return (
    <DriveLayout channel={null} badge={<SoloBadge />} {...{ course, notices }}>
      <View style={styles.stack}>
        <LiveFigures />
        <Button isLarge kind="danger" icon="stop" label="Stop" onPress={() => attempt(stopDrive())} />
      </View>
    </DriveLayout>
  );
}

export function RecordScreen(): ReactNode {
  const isActive = useStore(driver.solo.state, (state) => state.isActive);
  const [draft, setDraft] = useState<CourseDraft>({ destination: null, plan: null });
  const start = useMutation({
    async mutationFn() {
      await driver.solo.start(draft.destination && { destination: draft.destination, plan: draft.plan });
      if (CAN_TRACK_IN_BACKGROUND && driver.solo.state.getState().access === 'foreground')
        await askForSoloBackground();
    },
    onError: () => {},
  });
  if (isActive) return <SoloView />;
  return (
    <Screen
      title="Drive solo"
      footer={
        <Button
          isLarge
          icon="record-circle-outline"
          label="Start recording"
          isBusy={start.isPending}
          onPress={() => start.mutate()}
        />
      }
    >
      {start.error && <Notice tone="error" message={describeError(start.error)} />}
      <Text muted>
        Your distance earns XP. Nobody sees where you are unless you make a watch link. Add a destination if
        you want directions.
      </Text>
      <CourseField value={draft} onChange={setDraft} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.s },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.m },
});
