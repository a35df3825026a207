import type { ConvoyDetails } from '@convoy/contract';
import { sql, type SQL } from 'drizzle-orm';
import { type AsLeft, convoyMembers, convoys } from '../tables/convoys';
import { memberOf, membersAboard, type Roster, type RosterMember } from './roster';

// Someone who has gone sees a convoy as it was then. All that they learn afterwards is that it started and ended.

export function asLeftNow(roster: Roster): AsLeft {
  const { destName, destLat, destLon, planRevision, hasPlan, leaderId, sweepId } = roster.details;
  const seatOf = (userId: string | null): number | null => memberOf(roster, userId ?? '')?.seat ?? null;
  return {
    course: { destName, destLat, destLon, planRevision, hasPlan },
    seats: { leaderId: seatOf(leaderId), sweepId: seatOf(sweepId) },
    memberCount: membersAboard(roster).length,
  };
}

/** Whether they were ready, paused or sharing is not kept, and is shown as nothing. */
function memberAt(moment: string, member: RosterMember): RosterMember {
  const hadGone = member.leftAt !== null && member.leftAt <= moment;
  return {
    ...member,
    status: hadGone ? 'left' : 'joined',
    leftAt: hadGone ? member.leftAt : null,
    isReady: false,
    isPaused: false,
  };
}

/** Its code, and asking to come back, show them no newer course either. */
export function detailsOfferedTo(roster: Roster, viewerId: string): ConvoyDetails {
  return { ...roster.details, ...memberOf(roster, viewerId)?.asLeft?.course };
}

export function rosterSeenBy(roster: Roster, viewerId: string): Roster {
  const { status, leftAt, asLeft } = memberOf(roster, viewerId) ?? {};
  if (status === 'waiting') return { ...roster, details: detailsOfferedTo(roster, viewerId) };
  if (status !== 'left' || !leftAt) return roster;
  const idAt = (seat: number | null): string | null =>
    roster.members.find((member) => member.seat === seat)?.userId ?? null;
  const then = asLeft && {
    ...asLeft.course,
    leaderId: idAt(asLeft.seats.leaderId),
    sweepId: idAt(asLeft.seats.sweepId),
  };
  return {
    ...roster,
    details: { ...roster.details, ...then },
    members: roster.members.map((member) => memberAt(leftAt, member)),
  };
}

/** For a query on `convoys` that joins the viewer's row of `convoyMembers`. */
export function holderSeen(role: keyof AsLeft['seats']): SQL<string | null> {
  return sql`(case when ${convoyMembers.asLeft} is null then ${convoys[role]} else (select user_id from ${convoyMembers} holder
    where holder.convoy_id = ${convoys.id} and holder.seat = (${convoyMembers.asLeft} -> 'seats' ->> ${role}::text)::int) end)`;
}
