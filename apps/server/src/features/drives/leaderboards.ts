import type { Leaderboard, LeaderboardQuery, LeaderboardRow, Person } from '@convoy/contract';
import { DAILY_CAP_M } from '@convoy/core';
import { and, desc, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import { requireClubMember } from '../../access/clubs';
import { friendsOf, maySeePerson } from '../../access/people';
import { onlyRow } from '../../database/queries';
import type { Infrastructure } from '../../infrastructure';
import { personColumns } from '../account/people';
import { users } from '../../tables/account';
import { clubMembers } from '../../tables/clubs';
import { calendarOf, periodsOf } from './calendar';
import { GlobalRanks } from './global-ranks';
import { drivenDays, leaderboardEntries } from '../../tables/drives';

const entries = leaderboardEntries;

/** Running totals for each week, each month and all time, so that reading a board adds nothing up. */
export class Leaderboards {
  private readonly globalRanks: GlobalRanks;

  constructor(private readonly deps: Pick<Infrastructure, 'database' | 'clock'>) {
    this.globalRanks = new GlobalRanks(deps);
  }

  /** Adds a drive's days, or with `-1` takes them back. The caller holds the lock on the account's row. */
  async credit(userId: string, metresByDay: Record<string, number>, sign: 1 | -1): Promise<void> {
    const { db } = this.deps.database;
    for (const [day, lengthM] of Object.entries(metresByDay)) {
      const changeM = sign * lengthM;
      const { distanceM: dayM } = await db
        .insert(drivenDays)
        .values({ userId, day, distanceM: changeM })
        .onConflictDoUpdate({
          target: [drivenDays.userId, drivenDays.day],
          set: { distanceM: sql`${drivenDays.distanceM} + ${changeM}` },
        })
        .returning()
        .then(onlyRow);
      const cappedChangeM = Math.min(DAILY_CAP_M, dayM) - Math.min(DAILY_CAP_M, dayM - changeM);
      await db
        .insert(entries)
        .values(Object.values(periodsOf(day)).map((period) => ({ userId, period, distanceM: cappedChangeM })))
        .onConflictDoUpdate({
          target: [entries.userId, entries.period],
          set: { distanceM: sql`${entries.distanceM} + ${cappedChangeM}` },
        });
    }
  }

  async read(viewerId: string, query: LeaderboardQuery): Promise<Leaderboard> {
    const { database, clock } = this.deps;
    const viewer = onlyRow(
      await database.db
        .select({ ...personColumns, timeZone: users.timeZone })
        .from(users)
        .where(eq(users.id, viewerId)),
    );
    const period = periodsOf(calendarOf(viewer.timeZone)(clock.now().getTime()))[query.period];
    const isOnBoard = and(
      eq(entries.period, period),
      gt(entries.distanceM, 0),
      await this.scopeOf(viewerId, query),
    );
    const top = await database.db
      .select({ distanceM: entries.distanceM, person: personColumns })
      .from(entries)
      .leftJoin(users, and(eq(users.id, entries.userId), maySeePerson(viewerId)))
      .where(isOnBoard)
      .orderBy(desc(entries.distanceM))
      .limit(query.limit);
    const toRow = (rank: number, lengthM: number, person: Person | null): LeaderboardRow => ({
      rank,
      distanceM: lengthM,
      userId: person?.id ?? null,
      handle: person?.handle ?? null,
      avatarUrl: person?.avatarUrl ?? null,
      level: person?.id ? person.level : null,
    });
    const items = top.map((row) =>
      toRow(top.findIndex((other) => other.distanceM === row.distanceM) + 1, row.distanceM, row.person),
    );
    const [own] = await database.db
      .select()
      .from(entries)
      .where(and(isOnBoard, eq(entries.userId, viewerId)));
    const aheadCount =
      own &&
      (await (query.scope === 'global'
        ? this.globalRanks.countAhead(period, own.distanceM)
        : database.db.$count(entries, and(isOnBoard, gt(entries.distanceM, own.distanceM)))));
    return { items, nextCursor: null, own: own ? toRow((aheadCount ?? 0) + 1, own.distanceM, viewer) : null };
  }

  private async scopeOf(viewerId: string, { scope, clubId }: LeaderboardQuery): Promise<SQL | undefined> {
    const { database } = this.deps;
    if (scope === 'global') return undefined;
    if (scope === 'friends')
      return sql`${entries.userId} in (${friendsOf(viewerId)} union all select ${viewerId}::uuid)`;
    const isActive = eq(clubMembers.status, 'active');
    const [first] = await database.db
      .select()
      .from(clubMembers)
      .where(and(eq(clubMembers.userId, viewerId), isActive))
      .orderBy(clubMembers.activeSince)
      .limit(1);
    const chosenId = clubId ?? first?.clubId;
    if (!chosenId) return sql`false`;
    await requireClubMember(database, viewerId, chosenId);
    return inArray(
      entries.userId,
      database.db
        .select({ id: clubMembers.userId })
        .from(clubMembers)
        .where(and(eq(clubMembers.clubId, chosenId), isActive)),
    );
  }
}
