import type { SharingStatus } from '@convoy/client';
import { type Convoy, isAboard } from '@convoy/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUser } from '@/data';
import { driver } from '@/driver';
import { Notice } from '@/ui';
import { attempt, handlesOf } from './actions';

export function ConnectionNotice(): ReactNode {
  const isReconnecting = useStore(driver.live.state, ({ status }) => status === 'reconnecting');
  return isReconnecting ? <Notice tone="warning" icon="wifi-off" title="Reconnecting" /> : null;
}

/** Who can see this driver, or why nobody can. */
export function SharingNotice({ convoy }: { convoy: Convoy }): ReactNode {
  const user = useUser();
  const { convoyId, status } = useStore(driver.convoy.sharing);
  const others = convoy.members.filter(
    (member) => isAboard(member.status) && member.userId !== user.id && !member.isBlocked,
  );
  const allow = { label: 'Allow', onPress: () => attempt(driver.convoy.requestLocation('foreground')) };
  const takeOver = { label: 'Use this one', onPress: () => attempt(driver.convoy.takeOver(convoy.id)) };
  const setPaused = (isPaused: boolean): void => attempt(driver.convoy.setPaused(convoy.id, isPaused));
  const watchers = convoy.watcherCount > 0 ? ` and ${convoy.watcherCount} in the club` : '';

  const notices: Record<SharingStatus, ComponentProps<typeof Notice>> = {
    sharing: {
      tone: 'info',
      icon: 'eye-outline',
      message: `Seen by ${handlesOf(others) || 'no member yet'}${watchers}, while the app is open.`,
      action: { label: 'Pause', onPress: () => setPaused(true) },
    },
    paused: {
      message: 'Paused. Nobody sees you.',
      action: { label: 'Resume', onPress: () => setPaused(false) },
    },
    lobby: { tone: 'info', message: 'Nobody sees you until Start.' },
    waiting: { message: 'Waiting for the leader to let you in.' },
    'no-convoy': { message: 'This phone is not sharing with this convoy.', action: takeOver },
    'other-device': { message: 'Another of your devices is sharing.', action: takeOver },
    'needs-permission': {
      title: 'Sharing needs your location',
      message: 'You can watch without it.',
      action: allow,
    },
    denied: {
      title: 'Sharing is unavailable',
      message: 'Location is denied for this app, so you can only watch. Allow it in your settings.',
    },
    approximate: {
      title: 'Your location is only approximate',
      message: 'Turn on precise location in your settings to share it.',
    },
    'location-failed': { message: 'The GPS did not start.', action: { ...allow, label: 'Retry' } },
  };
  return <Notice tone="warning" {...notices[convoyId === convoy.id ? status : 'no-convoy']} />;
}
