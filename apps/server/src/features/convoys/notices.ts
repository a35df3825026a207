import type { ConvoyDetails } from '@convoy/contract';
import type { Notifications } from '../notifications/notifications';
import type { ConvoyServices } from './convoy-services';

const byLeader = ({ id, leaderId }: ConvoyDetails): { subjectId: string; actorId?: string } => ({
  subjectId: id,
  actorId: leaderId ?? undefined,
});

/** Tells people of invitations, Start, End, their own removal and that they now lead. */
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
  hooks.started.add(({ convoy, memberIds }) =>
    notifications.send(memberIds, { kind: 'convoy-started', ...byLeader(convoy) }),
  );
  hooks.ended.add(async ({ convoy, memberIds }) => {
    await notifications.review({ subjectId: convoy.id });
    await notifications.withdraw(['convoy-started', 'convoy-handed-over'], convoy.id);
    const kind = convoy.startedAt ? 'convoy-ended' : 'convoy-called-off';
    await notifications.send(memberIds, { kind, ...byLeader(convoy) });
  });
}
