import type { ConvoyDetails } from '@convoy/contract';
import type { Notifications } from '../notifications/notifications';
import type { ConvoyServices } from './convoy-services';

/** Tells people of invitations, Start, End, and each change to their own place or role. */
export function notifyOfConvoys({ hooks, rosters }: ConvoyServices, notifications: Notifications): void {
  hooks.invited.add(({ convoy, inviterId, userIds }) =>
    notifications.send(userIds, { kind: 'convoy-invited', subjectId: convoy.id, actorId: inviterId }),
  );
  hooks.uninvited.add(({ convoyId, userId }) =>
    notifications.review({ subjectId: convoyId, userIds: [userId] }),
  );
  for (const hook of [hooks.joined, hooks.left])
    hook.add(({ convoy, userId }: { convoy: ConvoyDetails; userId: string }) =>
      notifications.review({ subjectId: convoy.id, userIds: [userId] }),
    );
  hooks.left.add(async ({ convoy: { id, name }, userId, wasRemoved }) => {
    if (wasRemoved)
      await notifications.send([userId], { kind: 'convoy-removed', subjectId: id, facts: { name } });
  });
  hooks.left.add(async ({ convoy, userId }) => {
    if (convoy.leaderId !== userId) return;
    const { leaderId } = (await rosters.get(convoy.id)).details;
    if (leaderId && leaderId !== userId)
      await notifications.send([leaderId], { kind: 'convoy-handed-over', subjectId: convoy.id });
  });
  hooks.answered.add(({ convoy: { id: subjectId, name }, userId, isAdmitted }) =>
    notifications.send(
      [userId],
      isAdmitted
        ? { kind: 'convoy-admitted', subjectId }
        : { kind: 'convoy-turned-away', subjectId, facts: { name } },
    ),
  );
  hooks.sweepNamed.add(async ({ convoy: { id: subjectId, sweepId } }) => {
    await notifications.review({ subjectId });
    if (sweepId) await notifications.send([sweepId], { kind: 'convoy-sweep', subjectId });
  });
  hooks.started.add(({ convoy, memberIds }) =>
    notifications.send(memberIds, {
      kind: 'convoy-started',
      subjectId: convoy.id,
      actorId: convoy.leaderId ?? undefined,
    }),
  );
  hooks.ended.add(async ({ convoy, memberIds, endedById }) => {
    await notifications.review({ subjectId: convoy.id });
    await notifications.withdraw(['convoy-started', 'convoy-admitted', 'convoy-handed-over'], convoy.id);
    const kind = convoy.startedAt ? 'convoy-ended' : 'convoy-called-off';
    await notifications.send(memberIds, { kind, subjectId: convoy.id, actorId: endedById });
  });
}
