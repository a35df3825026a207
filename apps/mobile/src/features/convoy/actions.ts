import type { Convoy, ConvoyMember } from '@convoy/contract';
import { driver } from '@/driver';
import { confirm, goBack, toastError } from '@/ui';

export function attempt(action: Promise<unknown>): void {
  action.catch(toastError);
}

export async function leave({ id }: Convoy): Promise<void> {
  await driver.convoy.leave(id);
  goBack();
}

export async function askToEnd({ id, members, leaderId }: Convoy): Promise<void> {
  const { outUserIds } = driver.convoy.channel(id).group.getState();
  const out = members.filter(({ userId }) => userId !== leaderId && outUserIds.includes(userId));
  const message = out.length > 0 ? `Still on the road: ${handlesOf(out)}.` : 'Sharing stops for everyone.';
  if (await confirm({ title: 'End the convoy?', message, action: 'End convoy', isDestructive: true }))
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

export function handlesOf(members: Pick<ConvoyMember, 'person'>[]): string {
  return members.map(({ person }) => `@${person.handle}`).join(', ');
}
