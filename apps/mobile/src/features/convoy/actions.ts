import type { Convoy, ConvoyMember } from '@convoy/contract';
import { driver } from '@/driver';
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
