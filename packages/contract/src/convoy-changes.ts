import { z } from 'zod';
import { Id } from './common';
import { Convoy, ConvoyMember } from './convoys';

/** How one viewer's copy of a convoy differs from the last that their socket was sent. */
export const ConvoyChanges = Convoy.omit({ members: true })
  .partial()
  .extend({
    revision: z.int(),
    /** A new member comes whole, and any other with only the fields that changed. */
    members: z.array(ConvoyMember.partial().required({ userId: true })).optional(),
    /** Those who are no longer listed for this viewer. */
    unlistedUserIds: z.array(Id).optional(),
  });
export type ConvoyChanges = z.output<typeof ConvoyChanges>;

/** Members who have not changed keep their identity, so that nothing redraws them. */
export function withChanges(convoy: Convoy, changes: ConvoyChanges): Convoy {
  const { members: changed = [], unlistedUserIds = [], ...fields } = changes;
  if (changed.length + unlistedUserIds.length === 0) return { ...convoy, ...fields };
  const byUserId = new Map(convoy.members.map((member) => [member.userId, member]));
  for (const userId of unlistedUserIds) byUserId.delete(userId);
  for (const member of changed)
    byUserId.set(member.userId, { ...byUserId.get(member.userId), ...member } as ConvoyMember);
  const members = [...byUserId.values()].sort((a, b) =>
    a.joinedAt === b.joinedAt ? a.seat - b.seat : a.joinedAt < b.joinedAt ? -1 : 1,
  );
  return { ...convoy, ...fields, members };
}
