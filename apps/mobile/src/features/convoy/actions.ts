import type { Convoy, ConvoyMember } from '@convoy/contract';
import { driver } from '@/driver';
import { CAN_TRACK_IN_BACKGROUND } from '@/platform/location';
import { confirm, listHandles } from '@/ui';

export async function askToEnd({ id, members, leaderId }: Convoy): Promise<void> {
  const { outUserIds } = driver.convoy.channel(id).group.getState();
  const out = members
    .filter(({ userId }) => userId !== leaderId && outUserIds.includes(userId))
    .map(({ person }) => person);
  const message =
    out.length > 0
      ? `Still on the road: ${listHandles(out, 8)}. Their guidance goes on, unshared.`
      : 'Sharing stops for everyone.';
  if (
    await confirm({
      title: 'End the convoy?',
      message,
      action: 'End convoy',
      isDestructive: true,
      isLarge: true,
    })
  )
    await driver.convoy.end(id);
}

export async function askToRemove({ id }: Convoy, { userId, person }: ConvoyMember): Promise<void> {
  const question = {
    title: `Remove @${person.handle}?`,
    message: 'They cannot rejoin, and the code changes.',
  };
  if (await confirm({ ...question, action: 'Remove', isDestructive: true }))
    await driver.convoy.remove(id, userId);
}

/** The stores require this explanation before the system's own prompt. */
export function confirmBackgroundUse(): Promise<boolean> {
  return confirm({
    title: 'Keep going with the screen off?',
    message:
      'Car Convoy Social uses your location in the background to guide you, record your drive and show you to your convoy, even when the app is closed or not in use. It stops when you leave or the drive ends.',
    action: 'Continue',
    cancel: 'Only while open',
  });
}

export async function askForBackground(): Promise<void> {
  if (await confirmBackgroundUse()) await driver.drive.requestLocation('background');
}

export async function askForLocation(): Promise<void> {
  if ((await driver.drive.requestLocation('foreground')) === 'foreground' && CAN_TRACK_IN_BACKGROUND)
    await askForBackground();
}
