import { isDeepStrictEqual } from 'node:util';
import type { Convoy, ConvoyChanges } from '@convoy/contract';
import type { Roster } from '../../../access/roster';

function changedFields<Fields extends object>(
  before: Fields | undefined,
  after: Fields,
): Partial<Fields> | null {
  let changed: Partial<Fields> | null = null;
  for (const key in after) {
    if (before?.[key] !== after[key] && !isDeepStrictEqual(before?.[key], after[key]))
      (changed ??= {} as Partial<Fields>)[key] = after[key];
  }
  return changed;
}

/** What `withChanges` needs to turn one view of a convoy into another. */
export function changesBetween(
  { members: earlier, ...before }: Convoy,
  { members: listed, ...after }: Convoy,
): ConvoyChanges {
  const unlisted = new Map(earlier.map((member) => [member.userId, member]));
  const members: ConvoyChanges['members'] = [];
  for (const member of listed) {
    const fields = changedFields(unlisted.get(member.userId), member);
    if (fields) members.push({ ...fields, userId: member.userId });
    unlisted.delete(member.userId);
  }
  return {
    ...changedFields(before, after),
    revision: after.revision,
    ...(members.length > 0 && { members }),
    ...(unlisted.size > 0 && { unlistedUserIds: [...unlisted.keys()] }),
  };
}

/** Keeps the earlier object for each member who has not changed, so that every listener's comparison is quick. */
export function reusingMembersOf(earlier: Roster, roster: Roster): Roster {
  const bySeat = new Map(earlier.members.map((member) => [member.seat, member]));
  const members = roster.members.map((member) => {
    const same = bySeat.get(member.seat);
    return same && isDeepStrictEqual(same, member) ? same : member;
  });
  return { ...roster, members };
}
