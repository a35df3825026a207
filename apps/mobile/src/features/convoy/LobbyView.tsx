import { ownWishesIn } from '@convoy/client';
import type { Convoy } from '@convoy/contract';
import { t } from '@convoy/words';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useUnits } from '@/data';
import { driver } from '@/driver';
import { CourseMap } from '@/features/map/CourseMap';
import { OfflineStatus } from '@/features/navigation/OfflineStatus';
import { describeRoute } from '@/features/navigation/route-words';
import { useConvoyReadiness } from '@/features/navigation/offline-readiness';
import { LobbyCheck } from '@/features/phone-check/LobbyCheck';
import { OthersPhones } from '@/features/phone-check/OthersPhones';
import { askForLocation } from '@/features/phone-check/ask-location';
import { reportAction } from '@/features/safety/report';
import { unlockForDrive } from '@/platform/unlock';
import {
  attempt,
  Button,
  formatClock,
  formatDay,
  goBack,
  IconButton,
  layout,
  Menu,
  Row,
  Screen,
  Section,
  Text,
} from '@/ui';
import { CourseEditor } from './CourseEditor';
import { Invite } from './Invite';
import { LeaveSheet } from './LeaveSheet';
import { Members } from './Members';
import { OwnSettings } from './OwnSettings';
import { askToEnd } from './actions';
import { BlockedNotice, ConnectionNotice } from './notices';
import { useCourse, useOwnMember } from './use-convoy';

export function LobbyView({ convoy }: { convoy: Convoy }): ReactNode {
  const { id } = convoy;
  const units = useUnits();
  const own = useOwnMember(convoy);
  const course = useCourse(convoy);
  const offline = useConvoyReadiness(convoy);
  const [isEditing, setEditing] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const isLeader = convoy.role === 'leader';
  const isReady = useStore(
    driver.convoy.unsent,
    ({ actions }) => ownWishesIn(convoy, own?.userId ?? '', actions).isReady,
  );
  const isOffline = useStore(driver.live.state, ({ status }) => status === 'reconnecting');
  const goWith = (action: Promise<void>): void => {
    unlockForDrive();
    attempt(action.then(() => (own?.isPassenger ? undefined : askForLocation())));
  };
  const maySetOff = !isLeader && isReady && !own?.isPassenger;
  const setOff = (): void => goWith(driver.convoy.setOff(id));
  const actions = (
    <>
      <IconButton icon="message-outline" label={t('Chat')} onPress={() => router.push(`/threads/${id}`)} />
      <Menu
        title={convoy.name}
        actions={[
          isLeader && {
            label: t('Change the route'),
            icon: 'map-marker-path',
            onPress: () => setEditing(true),
          },
          // The leader may be the one with no signal.
          maySetOff && { label: t('Set off before Start'), icon: 'navigation', onPress: setOff },
          {
            label: t('Route sheet'),
            icon: 'printer-outline',
            onPress: () => router.push(`/convoys/${id}/sheet`),
          },
          !isLeader && reportAction('convoy', id),
          {
            label: t('Leave'),
            icon: 'exit-run',
            isDestructive: true,
            onPress: () => setLeaving(true),
          },
          isLeader && {
            label: t('Call it off'),
            icon: 'cancel',
            isDestructive: true,
            onPress: () => attempt(askToEnd(convoy)),
          },
        ]}
      />
    </>
  );
  const footer = isLeader ? (
    <Button label={t('Start|verb')} onPress={() => goWith(driver.convoy.start(id))} />
  ) : isReady ? (
    <View style={layout.row}>
      <Button
        kind="secondary"
        label={t('Not ready')}
        style={layout.fill}
        onPress={() => attempt(driver.convoy.setReady(id, false))}
      />
      {maySetOff && isOffline && (
        <Button icon="navigation" label={t('Set off')} style={layout.fill} onPress={setOff} />
      )}
    </View>
  ) : (
    <Button label={t('I’m ready')} onPress={() => goWith(driver.convoy.setReady(id, true))} />
  );
  return (
    <Screen title={convoy.name} actions={actions} footer={footer}>
      <ConnectionNotice />
      <BlockedNotice convoy={convoy} />
      <Text muted>
        {isOffline
          ? t(
              'You can set off with no signal. Directions and recording begin at once, and sharing when Start comes through.',
            )
          : t('Nobody sees anyone’s location until Start.')}
      </Text>
      {isLeader && <Invite convoy={convoy} />}
      {own && <LobbyCheck {...{ convoy, own, offline }} />}
      {isLeader ? <OthersPhones convoy={convoy} /> : <Invite convoy={convoy} />}
      <Members convoy={convoy} />
      {course && <CourseMap {...course} />}
      <Section>
        <Row
          icon="flag-checkered"
          title={convoy.destName}
          subtitle={
            course?.plan
              ? t('From {place} · {route}', {
                  place: course.plan.start.name,
                  route: describeRoute(course.plan.route, units),
                })
              : t('Destination')
          }
        />
        {convoy.scheduledAt && (
          <Row
            icon="calendar"
            title={`${formatDay(convoy.scheduledAt)}, ${formatClock(convoy.scheduledAt)}`}
            subtitle={t('Planned start')}
          />
        )}
        {offline.status !== 'missing' && <OfflineStatus {...offline} />}
      </Section>
      <OwnSettings convoy={convoy} />
      {isEditing && course && <CourseEditor {...{ convoy, course }} onClose={() => setEditing(false)} />}
      {isLeaving && <LeaveSheet convoy={convoy} onClose={() => setLeaving(false)} onLeft={goBack} />}
    </Screen>
  );
}
