import pLimit from 'p-limit';
import { create } from 'zustand';
import { driver } from '@/driver';
import { log } from '@/platform/log';
import {
  askForPushes,
  nameChannels,
  readPushPermission,
  registerForPushes,
  stopPushes,
} from '@/platform/push';
import type { PushPermission } from '@/platform/push-types';
import { topicNames } from './topics';

/** `on` only once the server has this device's address, and `failed` when it is allowed but could not be set up. */
export type PushStatus = Exclude<PushPermission, 'granted'> | 'checking' | 'on' | 'failed';

export const usePushStatus = create<PushStatus>(() => 'checking');

const inTurn = pLimit(1);

// Whoever signs in next must not find, or be sent, the last person's messages.
driver.session.onSignOut(() => {
  usePushStatus.setState('checking');
  return stopPushes().catch(log.failure('stop pushes'));
});

/** Registers this device if it is allowed and not yet registered. It asks the user nothing. */
export function checkPushes(): Promise<void> {
  return inTurn(async () => {
    const permission = await readPushPermission();
    if (permission !== 'granted') return usePushStatus.setState(permission);
    // The language may have changed.
    await nameChannels(topicNames());
    if (usePushStatus.getState() === 'on') return;
    usePushStatus.setState('checking');
    try {
      await registerForPushes(driver.api.notifications);
      usePushStatus.setState('on');
    } catch (error) {
      usePushStatus.setState('failed');
      throw error;
    }
  });
}

/** Call it straight from a tap. A failure shows in the status. */
export function enablePushes(): Promise<void> {
  return askForPushes(topicNames()).then(checkPushes).catch(log.failure('turn on pushes'));
}
