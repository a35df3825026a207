import type { Convoy, ConvoyMember } from '@convoy/contract';
import { t } from '@convoy/words';
import { driver } from '@/driver';
import { confirm, listHandles } from '@/ui';

export async function askToEnd({ id, members, leaderId, state }: Convoy): Promise<void> {
  const { outUserIds } = driver.convoy.channel(id).group.getState();
  const out = members
    .filter(({ userId }) => userId !== leaderId && outUserIds.includes(userId))
    .map(({ person }) => person);
  const message =
    out.length > 0
      ? t('Still on the road: {people}. Their guidance goes on, unshared.', { people: listHandles(out, 8) })
      : state === 'lobby'
        ? t('It is called off for everyone who has joined.')
        : t('Sharing stops for everyone.');
  if (
    await confirm({
      title: t('End the convoy?'),
      message,
      action: t('End convoy'),
      isDestructive: true,
      isLarge: true,
    })
  )
    await driver.convoy.end(id);
}

export async function askToRemove({ id }: Convoy, { userId, person }: ConvoyMember): Promise<void> {
  const question = {
    title: t('Remove @{handle}?', { handle: person.handle }),
    message: t('They cannot rejoin, and the code changes.'),
  };
  if (await confirm({ ...question, action: t('Remove'), isDestructive: true }))
    await driver.convoy.remove(id, userId);
}

/** For the guidance that went on after End. */
export async function askToStopDirections(): Promise<void> {
  const question = {
    title: t('Stop the directions?'),
    message: t('The convoy has ended, so they cannot be started again.'),
    action: t('Stop the directions'),
    cancel: t('Keep driving'),
  };
  if (await confirm({ ...question, isDestructive: true, isLarge: true })) await driver.drive.stop();
}
