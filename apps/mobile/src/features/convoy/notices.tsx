import { type Convoy, isAboard } from '@convoy/contract';
import type { SharingStatus } from '@convoy/core';
import { t } from '@convoy/words';
import type { ComponentProps, ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { driver } from '@/driver';
import { askForBackground, askForLocation } from '@/features/phone-check/ask-location';
import { CAN_TRACK_IN_BACKGROUND } from '@/platform/location';
import { attempt, Notice } from '@/ui';

export function ConnectionNotice(): ReactNode {
  const isReconnecting = useStore(driver.live.state, ({ status }) => status === 'reconnecting');
  return isReconnecting ? <Notice tone="warning" icon="wifi-off" title={t('Reconnecting')} /> : null;
}

export function BlockedNotice({ convoy }: { convoy: Convoy }): ReactNode {
  const hasBlocked = convoy.members.some(({ isBlocked, status }) => isBlocked && isAboard(status));
  return hasBlocked ? (
    <Notice
      icon="account-cancel-outline"
      message={t('A blocked person is in this convoy. You do not see or hear each other.')}
    />
  ) : null;
}

/** In a browser nothing can be done about it, and the badge says so instead. */
export function ForegroundNotice(): ReactNode {
  const isSo = useStore(
    driver.drive.state,
    ({ status, access }) => status === 'sharing' && access === 'foreground',
  );
  const change = { label: t('Change'), onPress: () => attempt(askForBackground()) };
  return (
    isSo &&
    CAN_TRACK_IN_BACKGROUND && (
      <Notice tone="warning" message={t('Sharing works only while the app is open.')} action={change} />
    )
  );
}

/** Why this phone is not sharing. */
export function SharingProblem({ convoy }: { convoy: Convoy }): ReactNode {
  const { convoyId, status } = useStore(driver.drive.state);
  const allow = { label: t('Allow'), onPress: () => attempt(askForLocation()) };
  const settings = CAN_TRACK_IN_BACKGROUND
    ? { label: t('Settings'), onPress: () => attempt(Linking.openSettings()) }
    : undefined;
  const takeOver = { label: t('Use this one'), onPress: () => attempt(driver.convoy.takeOver(convoy.id)) };
  const notHere = { message: t('This phone is not sharing with this convoy.'), action: takeOver };
  const toLobby = { label: t('Lobby'), onPress: () => attempt(driver.convoy.setReady(convoy.id, false)) };
  const isOffline = useStore(driver.live.state, (live) => live.status === 'reconnecting');
  const isStarting = useStore(driver.convoy.unsent, ({ actions }) =>
    actions.some(({ type }) => type === 'start'),
  );
  // With no Start waiting, the lead has passed to a member who had set off.
  const start = { label: t('Start|verb'), onPress: () => attempt(driver.convoy.start(convoy.id)) };
  const leaderSetOff = !isStarting
    ? { message: t('The convoy has yet to start.'), action: start }
    : isOffline
      ? { message: t('The convoy starts for the others once you have a signal.') }
      : undefined;
  const notices: Partial<Record<SharingStatus, ComponentProps<typeof Notice>>> = {
    waiting: { message: t('Waiting for the leader to let you in.') },
    'no-convoy': notHere,
    'other-device':
      convoy.drive === 'free'
        ? notHere
        : { message: t('Another of your devices is sharing.'), action: takeOver },
    'set-off':
      convoy.role === 'leader'
        ? leaderSetOff
        : { message: t('Sharing begins once the leader’s Start comes through.'), action: toLobby },
    'needs-permission': {
      title: t('Sharing needs your location'),
      message: t('You can watch without it.'),
      action: allow,
    },
    denied: {
      title: t('Sharing is unavailable'),
      message: t('Location is denied for this app, so you can only watch. Allow it in your settings.'),
      action: settings,
    },
    off: {
      title: t('Location is switched off'),
      message: t('Turn it on to share and get directions.'),
      action: Platform.OS === 'android' ? { ...allow, label: t('Turn on') } : settings,
    },
    approximate: {
      title: t('Your location is only approximate'),
      message: t('Turn on precise location in your settings to share it.'),
      action: settings,
    },
    'location-failed': { message: t('The GPS did not start.'), action: { ...allow, label: t('Retry') } },
  };
  const notice =
    convoy.role === 'watcher' ? undefined : notices[convoyId === convoy.id ? status : 'no-convoy'];
  return notice ? <Notice tone="warning" {...notice} /> : null;
}
