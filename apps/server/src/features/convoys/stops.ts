import type { CalledStop, Visits } from '@convoy/contract';
import type { Visit } from '@convoy/core';
import { t } from '@convoy/words';
import type { Caller } from '../../access/caller';
import { isSharing, requireLeader, requireMaySendPosition } from '../../access/convoys';
import { memberOf, type Roster, type RosterMember } from '../../access/roster';
import { conflict } from '../../runtime/errors';
import type { Rosters } from './rosters';

/**
 * A called stop is over when every car has gone on, or when the last car there follows the leader.
 * A leader who only overshoots it has not ended it.
 */
function endsCalledStop(roster: Roster, userId: string, visits: Visits): boolean {
  const stopId = roster.calledStop?.id;
  if (!stopId || visits[stopId] !== 'gone-on') return false;
  const visitOf = (car: RosterMember): Visit | undefined =>
    (car.userId === userId ? visits : car.visits)[stopId];
  const cars = roster.members.filter((member) => isSharing(roster, member));
  const hasGoneOn = (car: RosterMember): boolean => visitOf(car) === 'gone-on';
  const wasLastThere =
    memberOf(roster, userId)?.visits[stopId] === 'here' && !cars.some((car) => visitOf(car) === 'here');
  return (
    cars.every(hasGoneOn) ||
    (wasLastThere && cars.some((car) => car.userId === roster.details.leaderId && hasGoneOn(car)))
  );
}

/** What the whole group must agree on about its stops: the one that is called, and who has reached each. */
export class ConvoyStops {
  constructor(private readonly deps: { rosters: Rosters }) {}

  /** Replaces any earlier one. It does nothing if its caller has lost the lead meanwhile. */
  async call(convoyId: string, calledStop: CalledStop): Promise<void> {
    const { rosters } = this.deps;
    await rosters.change(convoyId, async ({ details }) => {
      if (details.leaderId === calledStop.calledById && details.state !== 'ended')
        await rosters.writeConvoy(convoyId, { calledStop });
    });
  }

  cancel(leaderId: string, convoyId: string, stopId: string): Promise<Roster> {
    const { rosters } = this.deps;
    return rosters.change(convoyId, async (roster) => {
      requireLeader(roster, leaderId);
      if (roster.calledStop?.id === stopId) await rosters.writeConvoy(convoyId, { calledStop: null });
    });
  }

  /** Each car answers for itself, since only its phone knows its own route. */
  async answerRollCall({ userId, sessionId }: Caller, convoyId: string, visits: Visits): Promise<void> {
    const { rosters } = this.deps;
    await rosters.change(convoyId, async (roster) => {
      requireMaySendPosition(roster, userId);
      if ((memberOf(roster, userId)?.driveSessionId ?? sessionId) !== sessionId)
        throw conflict(t('Another of your devices is sharing your location, and answers for your car.'));
      await rosters.writeMember(convoyId, userId, { visits });
      if (endsCalledStop(roster, userId, visits)) await rosters.writeConvoy(convoyId, { calledStop: null });
    });
  }
}
