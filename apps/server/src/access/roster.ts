import { type CalledStop, type ConvoyDetails, type ConvoyMember, isAboard } from '@convoy/contract';
import { t } from '@convoy/words';
import { conflict } from '../runtime/errors';
import type { AsLeft } from '../tables/convoys';

export interface RosterMember extends Omit<ConvoyMember, 'isBlocked' | 'isVisible'> {
  wasAdmitted: boolean;
  asLeft: AsLeft | null;
  driveSessionId: string | null;
}

/** All that decides who may see and do what in one convoy. Plain JSON, since it crosses the bus. */
export interface Roster {
  details: ConvoyDetails;
  revision: number;
  code: string | null;
  calledStop: CalledStop | null;
  /** Everyone who ever joined, earliest first. */
  members: RosterMember[];
  /** Where the convoy is open to its club: those who were in it before Start and never joined the convoy. */
  clubMemberIds: string[];
  /** Every block that involves a member. */
  blocks: [string, string][];
}

export function memberOf({ members }: Roster, userId: string): RosterMember | undefined {
  return members.find((member) => member.userId === userId);
}

export function membersAboard({ members }: Roster): RosterMember[] {
  return members.filter((member) => isAboard(member.status));
}

export function requireNotEnded({ details }: Roster): void {
  if (details.state === 'ended') throw conflict(t('This convoy has ended'));
}
