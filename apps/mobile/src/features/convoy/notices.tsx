import type { Urgency } from '@convoy/client';
import { alertName, type Convoy, isAboard } from '@convoy/contract';
import { MINUTE_MS, OLD_AFTER_MS, SECOND_MS, type SharingStatus } from '@convoy/core';
import { formatDuration, t } from '@convoy/words';
import type { ComponentProps, ReactNode } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { askForBackground, askForLocation } from '@/features/phone-check/ask-location';
import { CAN_TRACK_IN_BACKGROUND } from '@/platform/location';
import { attempt, type ColorRole, Notice, RADIUS, SPACE, Text, Touchable, useColors, useNow } from '@/ui';

const RECEIPT_SHOWN_MS = MINUTE_MS;
const GROUNDS: Record<Urgency, ColorRole> = { danger: 'error', warning: 'tertiary', info: 'secondary' };

export function ConnectionNotice(): ReactNode {
  const isReconnecting = useStore(driver.live.state, ({ status }) => status === 'reconnecting');
  return isReconnecting ? <Notice tone="warning" icon="wifi-off" title="Reconnecting" /> : null;
}

export function BlockedNotice({ convoy }: { convoy: Convoy }): ReactNode {
  const hasBlocked = convoy.members.some(({ isBlocked, status }) => isBlocked && isAboard(status));
  return hasBlocked ? (
    <Notice
      icon="account-cancel-outline"
      message="A blocked person is in this convoy. You do not see or hear each other."
    />
  ) : null;
}

/** The most urgent alert or advice, and who has heard this driver's own alert. */
export function Bulletins({ convoy }: { convoy: Convoy }): ReactNode {
  const now = useNow(2 * SECOND_MS);
  const colors = useColors();
  // A request to join has a card of its own.
  const bulletin = useStore(driver.runDay.state, ({ notices }) =>
    notices.find(({ news }) => news.kind !== 'request'),
  );
  const receipt = useStore(driver.runDay.state, (state) => state.receipt);
  const isWaiting = useStore(driver.convoy.unsent, ({ actions }) =>
    actions.some(({ type }) => type === 'alert'),
  );
  const listenerCount = convoy.members.filter(({ status }) => isAboard(status)).length - 1;
  return (
    <>
      {bulletin && (
        <View role="alert">
          <Touchable
            accessibilityHint="Dismisses it"
            style={[styles.bulletin, { backgroundColor: colors[GROUNDS[bulletin.urgency]] }]}
            onPress={() => driver.runDay.dismiss(bulletin.id)}
          >
            <Text variant="headlineSmall" color="onPrimary" numberOfLines={3}>
              {bulletin.text}
            </Text>
            {now - bulletin.at > OLD_AFTER_MS && (
              <Text variant="titleMedium" color="onPrimary">
                {t('{time} ago', { time: formatDuration((now - bulletin.at) / SECOND_MS) })}
              </Text>
            )}
          </Touchable>
        </View>
      )}
      {isWaiting && <Notice tone="warning" icon="bullhorn" title="Alert not sent yet" />}
      {receipt && now - Date.parse(receipt.alert.sentAt) + driver.live.clockOffsetMs < RECEIPT_SHOWN_MS && (
        <Notice
          icon="check-all"
          title={t('{alert}: heard by {count} of {total}', {
            alert: alertName(receipt.alert.kind),
            count: receipt.heardByIds.length,
            total: listenerCount,
          })}
        />
      )}
    </>
  );
}

/** Why this phone is not sharing, or shares only while the app is open. */
export function SharingProblem({ convoy }: { convoy: Convoy }): ReactNode {
  const { convoyId, status, access } = useStore(driver.drive.state);
  const allow = { label: 'Allow', onPress: () => attempt(askForLocation()) };
  const settings = CAN_TRACK_IN_BACKGROUND
    ? { label: 'Settings', onPress: () => attempt(Linking.openSettings()) }
    : undefined;
  const takeOver = { label: 'Use this one', onPress: () => attempt(driver.convoy.takeOver(convoy.id)) };
  const notHere = { message: 'This phone is not sharing with this convoy.', action: takeOver };
  const toLobby = { label: 'Lobby', onPress: () => attempt(driver.convoy.setReady(convoy.id, false)) };
  const isOffline = useStore(driver.live.state, (live) => live.status === 'reconnecting');
  const isStarting = useStore(driver.convoy.unsent, ({ actions }) =>
    actions.some(({ type }) => type === 'start'),
  );
  // With no Start waiting, the lead has passed to a member who had set off.
  const start = { label: 'Start', onPress: () => attempt(driver.convoy.start(convoy.id)) };
  const leaderSetOff = !isStarting
    ? { message: 'The convoy has yet to start.', action: start }
    : isOffline
      ? { message: 'The convoy starts for the others once you have a signal.' }
      : undefined;
  const notices: Partial<Record<SharingStatus, ComponentProps<typeof Notice>>> = {
    waiting: { message: 'Waiting for the leader to let you in.' },
    'no-convoy': notHere,
    'other-device':
      convoy.drive === 'free'
        ? notHere
        : { message: 'Another of your devices is sharing.', action: takeOver },
    'set-off':
      convoy.role === 'leader'
        ? leaderSetOff
        : { message: 'Sharing begins once the leader’s Start comes through.', action: toLobby },
    'needs-permission': {
      title: 'Sharing needs your location',
      message: 'You can watch without it.',
      action: allow,
    },
    denied: {
      title: 'Sharing is unavailable',
      message: 'Location is denied for this app, so you can only watch. Allow it in your settings.',
      action: settings,
    },
    off: {
      title: 'Location is switched off',
      message: 'Turn it on to share and get directions.',
      action: Platform.OS === 'android' ? { ...allow, label: 'Turn on' } : settings,
    },
    approximate: {
      title: 'Your location is only approximate',
      message: 'Turn on precise location in your settings to share it.',
      action: settings,
    },
    'location-failed': { message: 'The GPS did not start.', action: { ...allow, label: 'Retry' } },
    // In a browser nothing can be done about it, and the badge says so instead.
    ...(access === 'foreground' &&
      CAN_TRACK_IN_BACKGROUND && {
        sharing: {
          message: 'Sharing works only while the app is open.',
          action: { label: 'Change', onPress: () => attempt(askForBackground()) },
        },
      }),
  };
  const notice =
    convoy.role === 'watcher' ? undefined : notices[convoyId === convoy.id ? status : 'no-convoy'];
  return notice ? <Notice tone="warning" {...notice} /> : null;
}

const styles = StyleSheet.create({
  bulletin: { borderRadius: RADIUS, paddingHorizontal: SPACE.m, paddingVertical: 10 },
});
