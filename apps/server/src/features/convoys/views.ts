import type { Convoy, ConvoyDetails } from '@convoy/contract';
import { rosterSeenBy } from '../../access/as-left';
import {
  blockedWith,
  isAboardRole,
  membersListedFor,
  membersOpenTo,
  requireRole,
  visibleTo,
  watchersOf,
} from '../../access/convoys';
import type { Caller } from '../../access/caller';
import { memberOf, type Roster } from '../../access/roster';
import type { ConvoyRow } from '../../tables/convoys';

export function toDetails(convoy: ConvoyRow, clubName: string | null): ConvoyDetails {
  const { id, leaderId, name, destName, destLat, destLon, visibility, clubId, eventId, state } = convoy;
  return {
    ...{ id, leaderId, name, destName, destLat, destLon, visibility, clubId, clubName, eventId, state },
    sweepId: convoy.sweepId,
    planRevision: convoy.planRevision,
    hasPlan: convoy.hasPlan,
    scheduledAt: convoy.scheduledAt?.toISOString() ?? null,
    startedAt: convoy.startedAt?.toISOString() ?? null,
    endedAt: convoy.endedAt?.toISOString() ?? null,
    expiresAt: convoy.expiresAt.toISOString(),
  };
}

/** The roster cut down to what this caller may know. Refuses anyone with no role in it. */
export function toConvoy(current: Roster, { userId: viewerId, sessionId }: Caller): Convoy {
  const roster = rosterSeenBy(current, viewerId);
  const role = requireRole(roster, viewerId);
  const own = memberOf(roster, viewerId);
  const blocked = blockedWith(roster, viewerId);
  const visible = visibleTo(roster, viewerId);
  const open = new Set(membersOpenTo(roster, viewerId));
  // A leader may call a stop where they stand, which a watcher who cannot see them must not learn.
  const watchesCaller = [...open].some(({ userId }) => userId === roster.calledStop?.calledById);
  const holder = own?.driveSessionId;
  return {
    ...roster.details,
    revision: roster.revision,
    code: isAboardRole(role) ? roster.code : null,
    calledStop: isAboardRole(role) || watchesCaller ? roster.calledStop : null,
    role,
    drive: holder ? (holder === sessionId ? 'this-device' : 'other-device') : 'free',
    watcherCount: own && isAboardRole(role) ? watchersOf(roster, own).length : 0,
    // Field by field: `state` frames pass no schema that would drop the private ones.
    members: membersListedFor(roster, viewerId, role).map((member) => ({
      userId: member.userId,
      person: member.person,
      seat: member.seat,
      carId: member.carId,
      car: member.car,
      status: member.status,
      isReady: member.isReady,
      isPaused: member.isPaused,
      isPassenger: member.isPassenger,
      visibility: member.visibility,
      isBlocked: blocked.has(member.userId),
      isVisible: visible.has(member.userId),
      visits: open.has(member) ? member.visits : {},
      failedChecks: role === 'leader' || member === own ? member.failedChecks : null,
      joinedAt: member.joinedAt,
      leftAt: member.leftAt,
    })),
  };
}
