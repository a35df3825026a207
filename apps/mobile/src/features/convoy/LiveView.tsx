import { type Convoy, stopName } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { t } from '@convoy/words';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { queries, useIsAtTheWheel } from '@/data';
import { driver } from '@/driver';
import { ThreadView } from '@/features/chat/ThreadView';
import { DriveLayout, MapButton } from '@/features/navigation/DriveLayout';
import { Speakers } from '@/features/voice/Speakers';
import { DriveKey, MusicModeRow, MuteKey, TalkKey } from '@/features/voice/VoiceControls';
import { Row, Section, Sheet, Tag } from '@/ui';
import { AlertSheet } from './AlertSheet';
import { CourseEditor } from './CourseEditor';
import { Invite } from './Invite';
import { Members } from './Members';
import { OwnSettings } from './OwnSettings';
import { RunNotices } from './RunNotices';
import { RunPanel } from './RunPanel';
import { SharingBadge } from './SharingBadge';
import { useCourse, usePlanLine } from './use-convoy';

type OpenSheet = 'alert' | 'chat' | 'convoy' | 'course' | LatLon | null;

function ChatButton({ convoy, onPress }: { convoy: Convoy; onPress: () => void }): ReactNode {
  const hasUnread = Boolean(
    useQuery(queries.chat.get.queryOptions({ input: { id: convoy.id } })).data?.unreadCount,
  );
  return (
    <MapButton
      icon={hasUnread ? 'message-badge' : 'message-outline'}
      color={hasUnread ? 'primary' : undefined}
      label={t('Chat')}
      onPress={onPress}
    />
  );
}

function ChatDrawer({ convoy, onClose }: { convoy: Convoy; onClose: () => void }): ReactNode {
  const isAtTheWheel = useIsAtTheWheel();
  // A sheet would stay on top of the screen that a message's link opens.
  const isFocused = useIsFocused();
  return (
    <Sheet title={t('Chat')} body="list" isOpen={isFocused} onClose={onClose}>
      <ThreadView threadId={convoy.id} isAtTheWheel={isAtTheWheel} />
    </Sheet>
  );
}

export function LiveView({ convoy }: { convoy: Convoy }): ReactNode {
  const channel = driver.convoy.channel(convoy.id);
  const course = useCourse(convoy);
  const planLine = usePlanLine(course);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const close = (): void => setSheet(null);
  const isMember = convoy.role === 'leader' || convoy.role === 'member';
  // The leader cancels a called stop for everyone, on its roll call.
  const isOwnCall = convoy.role === 'leader' && convoy.calledStop !== null;
  const unplannedStop = useStore(driver.guidance.state, ({ nextStop }) =>
    nextStop?.isUnplanned && !isOwnCall ? stopName(nextStop.name) : null,
  );
  const isSimulated = convoy.members.some(({ person }) => person.isSimulated);
  const plates = (
    <>
      <Speakers convoy={convoy} />
      {isSimulated && <Tag icon="robot-outline" label={t('Simulated drivers')} color="onSurface" />}
    </>
  );
  const ownTools = (
    <>
      {isMember && <ChatButton convoy={convoy} onPress={() => setSheet('chat')} />}
      <MapButton icon="account-group-outline" label={t('Convoy')} onPress={() => setSheet('convoy')} />
    </>
  );
  const keys = isMember && (
    <>
      <TalkKey />
      <DriveKey icon="bullhorn" label={t('Alert')} ground="primary" onPress={() => setSheet('alert')} />
      <MuteKey />
    </>
  );
  return (
    <DriveLayout
      {...{ channel, course, plates, keys }}
      notices={<RunNotices convoy={convoy} />}
      onHide={() => router.dismissTo('/drive')}
      tools={ownTools}
      badge={<SharingBadge convoy={convoy} />}
      onLongPress={isMember ? setSheet : undefined}
    >
      <RunPanel {...{ convoy, planLine }} />
      {sheet === 'alert' && <AlertSheet convoy={convoy} onClose={close} />}
      {sheet && typeof sheet === 'object' && <AlertSheet convoy={convoy} pin={sheet} onClose={close} />}
      {sheet === 'chat' && <ChatDrawer convoy={convoy} onClose={close} />}
      {sheet === 'course' && course && <CourseEditor {...{ convoy, course }} onClose={close} />}
      <Sheet title={convoy.name} isOpen={sheet === 'convoy'} onClose={close}>
        {isMember && (
          <Section>
            {unplannedStop !== null && (
              <Row
                icon="map-marker-off"
                title={t('Skip {unplannedStop}', { unplannedStop })}
                trailing={null}
                onPress={() => (close(), driver.guidance.skipStop())}
              />
            )}
            <MusicModeRow onNeedsPremium={() => (close(), router.push('/premium'))} />
            {convoy.role === 'leader' && <ChangeCourseRow onPress={() => setSheet('course')} />}
            <Row
              icon="car-outline"
              title={t('Car display')}
              subtitle={t('A landscape screen for the dash')}
              onPress={() => (close(), router.push('/car'))}
            />
            <Row
              icon="printer-outline"
              title={t('Route sheet')}
              onPress={() => (close(), router.push(`/convoys/${convoy.id}/sheet`))}
            />
          </Section>
        )}
        <Members convoy={convoy} onAsk={close} />
        <Invite convoy={convoy} />
        {isMember && <OwnSettings convoy={convoy} />}
      </Sheet>
    </DriveLayout>
  );
}

function ChangeCourseRow({ onPress }: { onPress: () => void }): ReactNode {
  const isAtTheWheel = useIsAtTheWheel();
  return (
    <Row
      icon="map-marker-path"
      title={t('Change the route')}
      subtitle={isAtTheWheel ? t('Once you have stopped') : undefined}
      onPress={isAtTheWheel ? undefined : onPress}
    />
  );
}
