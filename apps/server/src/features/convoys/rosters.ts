import { t } from '@convoy/words';
import { and, eq, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import { publishToRooms } from './rooms/bus-messages';
import { notAllowed } from '../../runtime/errors';
import { Hook } from '../../runtime/hook';
import type { Infrastructure } from '../../infrastructure';
import { personColumns } from '../account/people';
import { users } from '../../tables/account';
import { clubMembers, clubs } from '../../tables/clubs';
import { carLabelColumns } from '../garage/garage';
import { cars } from '../../tables/garage';
import type { Roster, RosterMember } from '../../access/roster';
import { type ConvoyMemberRow, convoyMembers, type ConvoyRow, convoys } from '../../tables/convoys';
import { toDetails } from './views';

function isMemberRow(convoyId: string, userId: string): SQL | undefined {
  return and(eq(convoyMembers.convoyId, convoyId), eq(convoyMembers.userId, userId));
}

/** Reads rosters, and is the one way to change a convoy, so that open sockets always hear of it. */
export class Rosters {
  /** A listener pushes onto `blocks` every block that involves one of `userIds`, as a pair in either order. */
  readonly findingBlocks = new Hook<{ userIds: string[]; blocks: [string, string][] }>();

  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'bus'>) {}

  async find(convoyId: string): Promise<Roster | null> {
    const [found] = await this.deps.database.db
      .select({ convoy: convoys, clubName: clubs.name })
      .from(convoys)
      .leftJoin(clubs, eq(clubs.id, convoys.clubId))
      .where(eq(convoys.id, convoyId));
    if (!found) return null;
    const { convoy, clubName } = found;
    const members = await this.membersOf(convoyId);
    const userIds = members.map((member) => member.userId);
    const blocks = await this.blocksOf(userIds);
    const clubMemberIds = (await this.clubAudienceOf(convoy)).filter((userId) => !userIds.includes(userId));
    return {
      details: toDetails(convoy, clubName),
      revision: convoy.revision,
      code: convoy.code,
      calledStop: convoy.calledStop,
      members,
      clubMemberIds,
      blocks,
    };
  }

  /** A convoy that does not exist is refused like any other that the caller is not in. */
  async get(convoyId: string): Promise<Roster> {
    const roster = await this.find(convoyId);
    if (!roster) throw notAllowed(t('you are not in this convoy'));
    return roster;
  }

  /** Runs `work` with the convoy locked against other changes, and publishes the result after commit. */
  change(convoyId: string, work: (before: Roster) => Promise<unknown>): Promise<Roster> {
    const { database, bus } = this.deps;
    return database.transaction(async () => {
      await database.db
        .update(convoys)
        .set({ revision: sql`${convoys.revision} + 1` })
        .where(eq(convoys.id, convoyId));
      await work(await this.get(convoyId));
      const roster = await this.get(convoyId);
      database.afterCommit(() => publishToRooms(bus, convoyId, { type: 'roster', roster }));
      return roster;
    });
  }

  /** For use inside `change`. */
  async writeConvoy(convoyId: string, columns: Partial<ConvoyRow>): Promise<void> {
    await this.deps.database.db.update(convoys).set(columns).where(eq(convoys.id, convoyId));
  }

  /** For use inside `change`. */
  async writeMember(convoyId: string, userId: string, columns: Partial<ConvoyMemberRow>): Promise<void> {
    await this.deps.database.db.update(convoyMembers).set(columns).where(isMemberRow(convoyId, userId));
  }

  /** For use inside `change`. */
  async deleteMember(convoyId: string, userId: string): Promise<void> {
    await this.deps.database.db.delete(convoyMembers).where(isMemberRow(convoyId, userId));
  }

  async blocksOf(userIds: string[]): Promise<Roster['blocks']> {
    const blocks: Roster['blocks'] = [];
    if (userIds.length > 0) await this.findingBlocks.run({ userIds, blocks });
    return blocks;
  }

  /** Call after a block between two people is made or lifted, with both. */
  async refreshConvoysOf(...userIds: string[]): Promise<void> {
    for (const id of await this.openConvoyIdsOf(userIds)) await this.change(id, async () => {});
  }

  /** Call after anyone stops being an active member of a club. */
  async refreshConvoysOfClub(clubId: string): Promise<void> {
    const isOpenToClub = and(eq(convoys.clubId, clubId), eq(convoys.visibility, 'members_club'));
    for (const id of await this.openConvoyIds(isOpenToClub)) await this.change(id, async () => {});
  }

  openConvoyIdsOf(userIds: string[]): Promise<string[]> {
    const { db } = this.deps.database;
    const theirs = db
      .select({ id: convoyMembers.convoyId })
      .from(convoyMembers)
      .where(inArray(convoyMembers.userId, userIds));
    return this.openConvoyIds(inArray(convoys.id, theirs));
  }

  /** In order of id, so that two transactions lock them in the same order. */
  private async openConvoyIds(condition: SQL | undefined): Promise<string[]> {
    const rows = await this.deps.database.db
      .select({ id: convoys.id })
      .from(convoys)
      .where(and(condition, ne(convoys.state, 'ended')))
      .orderBy(convoys.id);
    return rows.map(({ id }) => id);
  }

  private async membersOf(convoyId: string): Promise<RosterMember[]> {
    const rows = await this.deps.database.db
      .select({ member: convoyMembers, person: personColumns, car: carLabelColumns })
      .from(convoyMembers)
      .innerJoin(users, eq(users.id, convoyMembers.userId))
      .leftJoin(cars, eq(cars.id, convoyMembers.carId))
      .where(eq(convoyMembers.convoyId, convoyId))
      .orderBy(convoyMembers.joinedAt, convoyMembers.seat);
    // Named one by one, since every live convoy holds these in memory.
    return rows.map(({ member, person, car }) => ({
      userId: member.userId,
      seat: member.seat,
      carId: member.carId,
      status: member.status,
      isReady: member.isReady,
      isPaused: member.isPaused,
      isPassenger: member.isPassenger,
      visibility: member.visibility,
      visits: member.visits,
      failedChecks: member.failedChecks,
      wasAdmitted: member.wasAdmitted,
      driveSessionId: member.driveSessionId,
      person,
      car,
      joinedAt: member.joinedAt.toISOString(),
      leftAt: member.leftAt?.toISOString() ?? null,
      asLeft: member.asLeft,
    }));
  }

  private async clubAudienceOf({ clubId, visibility, state, startedAt }: ConvoyRow): Promise<string[]> {
    if (!clubId || visibility !== 'members_club' || state === 'ended') return [];
    const rows = await this.deps.database.db
      .select({ userId: clubMembers.userId })
      .from(clubMembers)
      .where(
        and(
          eq(clubMembers.clubId, clubId),
          eq(clubMembers.status, 'active'),
          startedAt ? lte(clubMembers.activeSince, startedAt) : undefined,
        ),
      );
    return rows.map(({ userId }) => userId);
  }
}
