import type { ConvoyChannel } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import type { LatLon } from '@convoy/core';
import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { queries, useIsAtTheWheel } from '@/data';
import { driver } from '@/driver';
import { ThreadView } from '@/features/chat/ThreadView';
import { StorageNotice } from '@/features/drive/SoloParts';
import { DriveLayout, MapButton } from '@/features/navigation/DriveLayout';
import { Readings } from '@/features/navigation/Readings';
import { DriveKey, MusicModeRow, MuteKey, TalkKey, VoiceNotice } from '@/features/voice/VoiceControls';
import { formatClock, layout, Row, Section, Sheet, Tag } from '@/ui';
import { Admissions } from './Admissions';
import { AlertSheet } from './AlertSheet';
import { ConvoyStrip } from './ConvoyStrip';
import { CourseEditor } from './CourseEditor';
import { Invite } from './Invite';
import { Members } from './Members';
import { OwnSettings } from './OwnSettings';
import { RollCallCard } from './RollCallCard';
import { SharingBadge } from './SharingBadge';
import { BlockedNotice, Bulletins, ConnectionNotice, SharingProblem } from './notices';
import { useCourse, usePlanLine } from './use-convoy';

type OpenSheet = 'alert' | 'chat' | 'convoy' | 'course' | LatLon | null;

export function GroupReadings({ channel }: { channel: ConvoyChannel }): ReactNode {
  return (
    <Readings
      groupArrivalAt={useStore(channel.group, ({ arrivalAt }) =>
        arrivalAt === null ? null : formatClock(arrivalAt),
      )}
    />
  );
}

function ChatButton({ convoy, onPress }: { convoy: Convoy; onPress: () => void }): ReactNode {
  const hasUnread = Boolean(
    useQuery(queries.chat.get.queryOptions({ input: { id: convoy.id } })).data?.unreadCount,
  );
  return (
    <MapButton
      icon={hasUnread ? 'message-badge' : 'message-outline'}
      color={hasUnread ? 'primary' : undefined}
      label="Chat"
      onPress={onPress}
    />
  );
}

function ChatDrawer({ convoy, onClose }: { convoy: Convoy; onClose: () => void }): ReactNode {
  const isAtTheWheel = useIsAtTheWheel();
  // A sheet would stay on top of the screen that a message's link opens.
  const isFocused = useIsFocused();
  return (
    <Sheet title="Chat" body="list" isOpen={isFocused} onClose={onClose}>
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
    nextStop?.isUnplanned && !isOwnCall ? nextStop.name : null,
  );
  const isSimulated = convoy.members.some(({ person }) => person.isSimulated);
  const notices = (
    <>
      <ConnectionNotice />
      <SharingProblem convoy={convoy} />
      <StorageNotice />
      <VoiceNotice />
      <BlockedNotice convoy={convoy} />
      <Admissions convoy={convoy} />
      <Bulletins convoy={convoy} />
      <RollCallCard convoy={convoy} />
      {isSimulated && (
        <View style={layout.row}>
          <Tag icon="robot-outline" label="Simulated drivers" color="onSurface" />
        </View>
      )}
    </>
  );
  const ownTools = (
    <>
      {isMember && <ChatButton convoy={convoy} onPress={() => setSheet('chat')} />}
      <MapButton icon="account-group-outline" label="Convoy" onPress={() => setSheet('convoy')} />
    </>
  );
  const keys = isMember && (
    <>
      <TalkKey />
      <DriveKey icon="bullhorn" label="Alert" ground="primary" onPress={() => setSheet('alert')} />
      <MuteKey />
    </>
  );
  return (
    <DriveLayout
      {...{ channel, course, notices, keys }}
      tools={ownTools}
      badge={<SharingBadge convoy={convoy} />}
      onLongPress={isMember ? setSheet : undefined}
    >
      <View>
        <GroupReadings channel={channel} />
        {convoy.role !== 'waiting' && <ConvoyStrip {...{ convoy, planLine }} />}
      </View>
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
                title={`Skip ${unplannedStop}`}
                trailing={null}
                onPress={() => (close(), driver.guidance.skipStop())}
              />
            )}
            <MusicModeRow onNeedsPremium={() => (close(), router.push('/premium'))} />
            {convoy.role === 'leader' && <ChangeCourseRow onPress={() => setSheet('course')} />}
            <Row
              icon="car-outline"
              title="Car display"
              subtitle="A landscape screen for the dash"
              onPress={() => (close(), router.push('/car'))}
            />
            <Row
              icon="printer-outline"
              title="Route sheet"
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
      title="Change the route"
      subtitle={isAtTheWheel ? 'Once you have stopped' : undefined}
      onPress={isAtTheWheel ? undefined : onPress}
    />
  );
}
