import { type ClubConvoy, isAboard, type MemberStatus } from '@convoy/contract';
import { and, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { type ConvoyRow, convoys } from '../tables/convoys';
import { maySeeClubContent, runsClub, runsEvent } from './clubs';
import { maySeeAuthor } from './people';

// Where a convoy, and its code, are offered to people who are not in it.

/** For a query on a club's `convoys`, by one of its members. Blocking its admins does not hide a convoy from them. */
export function isClubConvoyShownTo(viewerId: string): SQL | undefined {
  return or(
    isNull(convoys.leaderId),
    maySeeAuthor(viewerId, convoys.leaderId),
    runsClub(viewerId, convoys.clubId),
  );
}

interface ClubMemberAndConvoy {
  convoy: ConvoyRow;
  /** Null if they never joined it. */
  status: MemberStatus | null;
  seesLeader: boolean;
  wasInClubAtStart: boolean;
}

export function waysIntoClubConvoy({
  convoy,
  status,
  seesLeader,
  wasInClubAtStart,
}: ClubMemberAndConvoy): Pick<ClubConvoy, 'code' | 'isMember' | 'canWatch'> {
  const isOpenToClub = convoy.state === 'active' && convoy.visibility === 'members_club';
  return {
    code: seesLeader && status !== 'removed' ? convoy.code : null,
    isMember: status !== null && isAboard(status),
    canWatch: status === null && isOpenToClub && seesLeader && wasInClubAtStart,
  };
}

/** For a query on `convoys` that joins their `events`. A guest's own convoy is never opened to strangers. */
export function isEventConvoyOfferedTo(
  viewerId: string,
  viewerStatus: SQLWrapper,
  founderId: SQLWrapper,
): SQL | undefined {
  return and(
    runsEvent(founderId),
    sql`${viewerStatus} is distinct from 'removed'`,
    maySeeAuthor(viewerId, convoys.leaderId),
    maySeeClubContent(viewerId, convoys.clubId),
  );
}
