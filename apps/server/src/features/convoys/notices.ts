import type { ConvoyDetails } from '@convoy/contract';
import type { Notifications } from '../notifications/notifications';
import type { ConvoyServices } from './convoy-services';
import { memberOf } from '../../access/roster';

// Not the join link, whose code may change before it is opened.
const convoyPath = (convoyId: string): string => `/convoys/${convoyId}`;

/** Tells people of invitations, Start and End. Destinations are not named, since one may be coordinates. */
export function notifyOfConvoys({ hooks, rosters }: ConvoyServices, notifications: Notifications): void {
  hooks.invited.add(async ({ convoy, inviterId, userIds }) => {
    const roster = await rosters.get(convoy.id);
    const body = `@${memberOf(roster, inviterId)?.person.handle} invites you to drive.`;
    await notifications.send(userIds, {
      topic: 'convoyInvites',
      title: convoy.name,
      body,
      path: convoyPath(convoy.id),
      actorId: inviterId,
    });
  });
  hooks.uninvited.add(({ convoyId, userId }) =>
    notifications.withdraw(convoyPath(convoyId), [userId], { topic: 'convoyInvites' }),
  );
  const tell = ({ id, name, leaderId }: ConvoyDetails, memberIds: string[], body: string): Promise<void> =>
    notifications.send(memberIds, {
      topic: 'convoyStatus',
      title: name,
      body,
      path: convoyPath(id),
      actorId: leaderId ?? undefined,
    });
  hooks.started.add(({ convoy, memberIds }) =>
    tell(convoy, memberIds, 'The convoy has started. Open it to share your location.'),
  );
  hooks.ended.add(({ convoy, memberIds }) =>
    tell(
      convoy,
      memberIds,
      convoy.startedAt ? 'The convoy has ended, and sharing has stopped.' : 'The convoy was called off.',
    ),
  );
}
