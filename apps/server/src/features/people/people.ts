import {
  type ListedPerson,
  type Page,
  type PageQuery,
  type Person,
  type Profile,
  sizedUrl,
} from '@convoy/contract';
import { HOUR_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, desc, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { maySeeAuthor, maySeePerson, requireMaySeePerson } from '../../access/people';
import { pageByTime } from '../../database/paging';
import { escapeLike, onlyRow } from '../../database/queries';
import { requireLatest } from '../../edits/versions';
import { invalid } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import type { AccessVersions } from '../account/access-versions';
import { type Accounts, toUser } from '../account/accounts';
import { lockUser, personColumns } from '../account/people';
import { users } from '../../tables/account';
import { clubMembers } from '../../tables/clubs';
import type { Rosters } from '../convoys/rosters';
import type { MediaLibrary } from '../media/media-library';
import { blocks, follows } from '../../tables/people';

const MAX_SUGGESTIONS = 30;
const FOLLOWS_PER_ACCOUNT: Limit = { name: 'follows-per-account', max: 500, windowMs: HOUR_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  accessVersions: AccessVersions;
  accounts: Accounts;
  media: MediaLibrary;
  rosters: Rosters;
}

const isFollowing = (followerId: string | SQL, followeeId: string | SQL): SQL<boolean> =>
  sql`exists (select from ${follows} f where f.follower_id = ${followerId} and f.followee_id = ${followeeId})`;
/** Drizzle leaves the table's name out in a query on one table, where a subquery needs it. */
const USER_ID = sql`${users}.id`;
const listedColumns = (viewerId: string): typeof personColumns & { isFollowed: SQL<boolean> } => ({
  ...personColumns,
  isFollowed: isFollowing(viewerId, USER_ID),
});

/** Profiles, follows and blocks. */
export class People {
  constructor(private readonly deps: Dependencies) {
    const { db } = deps.database;
    deps.rosters.findingBlocks.add(async ({ userIds, blocks: found }) => {
      const rows = await db
        .select()
        .from(blocks)
        .where(or(inArray(blocks.blockerId, userIds), inArray(blocks.blockedId, userIds)));
      for (const { blockerId, blockedId } of rows) found.push([blockerId, blockedId]);
    });
  }

  async profile(viewerId: string, userId: string): Promise<Profile> {
    const { database } = this.deps;
    await requireMaySeePerson(database, viewerId, userId);
    return database.db
      .select({
        ...listedColumns(viewerId),
        xp: users.xp,
        totalDistanceM: users.totalDistanceM,
        followsYou: isFollowing(userId, viewerId),
        followerCount: database.db.$count(
          follows,
          and(eq(follows.followeeId, userId), maySeeAuthor(viewerId, follows.followerId)),
        ),
        followingCount: database.db.$count(
          follows,
          and(eq(follows.followerId, userId), maySeeAuthor(viewerId, follows.followeeId)),
        ),
      })
      .from(users)
      .where(eq(users.id, userId))
      .then(onlyRow);
  }

  search(viewerId: string, text: string): Promise<ListedPerson[]> {
    const wanted = text.replace(/^@/, '').toLowerCase();
    const handle = sql`lower(${users.handle})`;
    // Clubmates, followers and those whom one's follows follow come before the merely experienced.
    const acquaintances = sql`(select user_id from ${clubMembers} where status = 'active' and club_id =
        any(array(select club_id from ${clubMembers} where user_id = ${viewerId} and status = 'active')) limit 200)
      union (select follower_id from ${follows} where followee_id = ${viewerId} limit 200)
      union (select followee_id from ${follows} where follower_id = any(array(select followee_id from ${follows} where follower_id = ${viewerId})) limit 200)`;
    // `any(array(…))` keeps Postgres to its indexes, where `in` tempts it to scan in hope of an early match.
    const isSuggested = sql`${users.id} = any(array(${acquaintances} union (select id from ${users} order by xp desc limit 200))) and not ${isFollowing(viewerId, USER_ID)}`;
    // The index on parts of a handle needs three letters.
    const isMatch = sql`${handle} like ${`${wanted.length < 3 ? '' : '%'}${escapeLike(wanted)}%`}`;
    return this.deps.database.db
      .select(listedColumns(viewerId))
      .from(users)
      .where(
        and(
          users.hasChosenHandle,
          ne(users.id, viewerId),
          maySeePerson(viewerId),
          wanted ? isMatch : isSuggested,
        ),
      )
      .orderBy(
        ...(wanted
          ? [sql`strpos(${handle}, ${wanted})`, sql`length(${handle})`]
          : [sql`${users.id} in (${acquaintances}) desc`]),
        desc(users.xp),
      )
      .limit(MAX_SUGGESTIONS);
  }

  async follows(
    viewerId: string,
    userId: string,
    side: 'followers' | 'following',
    query: PageQuery,
  ): Promise<Page<ListedPerson>> {
    const { database } = this.deps;
    await requireMaySeePerson(database, viewerId, userId);
    const [own, other] =
      side === 'followers'
        ? [follows.followeeId, follows.followerId]
        : [follows.followerId, follows.followeeId];
    const pager = pageByTime(query, [follows.createdAt, other]);
    const rows = await database.db
      .select({ ...listedColumns(viewerId), at: follows.createdAt })
      .from(follows)
      .innerJoin(users, eq(users.id, other))
      .where(and(eq(own, userId), maySeePerson(viewerId), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.toPage(rows, (row) => [row.at, row.id]);
  }

  async setFollow(followerId: string, followeeId: string, isOn: boolean): Promise<void> {
    const { database, clock, throttle } = this.deps;
    if (!isOn)
      return void (await database.db
        .delete(follows)
        .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId))));
    if (followerId === followeeId) throw invalid(t('You cannot follow yourself'));
    await throttle.spend([FOLLOWS_PER_ACCOUNT, followerId]);
    await database.transaction(async () => {
      await this.lockPair(followerId, followeeId);
      await requireMaySeePerson(database, followerId, followeeId);
      await database.db
        .insert(follows)
        .values({ followerId, followeeId, createdAt: clock.now() })
        .onConflictDoNothing();
    });
  }

  async setBlock(blockerId: string, blockedId: string, isOn: boolean): Promise<void> {
    const { database, clock, accounts, rosters } = this.deps;
    if (blockerId === blockedId) throw invalid(t('You cannot block yourself'));
    await database.transaction(async () => {
      await this.lockPair(blockerId, blockedId);
      await accounts.get(blockedId);
      const both = [blockerId, blockedId];
      if (isOn) {
        await database.db
          .insert(blocks)
          .values({ blockerId, blockedId, createdAt: clock.now() })
          .onConflictDoNothing();
        await database.db
          .delete(follows)
          .where(and(inArray(follows.followerId, both), inArray(follows.followeeId, both)));
      } else
        await database.db
          .delete(blocks)
          .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
      this.deps.accessVersions.raise(both);
      await rosters.refreshConvoysOf(...both);
    });
  }

  async blocked(userId: string, query: PageQuery): Promise<Page<Person>> {
    const pager = pageByTime(query, [blocks.createdAt, blocks.blockedId]);
    const rows = await this.deps.database.db
      .select({ ...personColumns, at: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(and(eq(blocks.blockerId, userId), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.toPage(rows, (row) => [row.at, row.id]);
  }

  setAvatar(userId: string, mediaId: string | null, version?: string): Promise<void> {
    const { database, media, accounts } = this.deps;
    return database.transaction(async () => {
      requireLatest({ version }, toUser(await lockUser(database, userId)));
      const [photo] = await media.claim({
        userId,
        owner: { kind: 'avatar', id: userId },
        mediaIds: mediaId ? [mediaId] : [],
        audience: null,
      });
      await accounts.write(userId, { avatarUrl: photo ? sizedUrl(photo.url, 'thumb') : null });
    });
  }

  /** Without it, a follow sent at the moment of a block could outlive the block. */
  private async lockPair(...userIds: [string, string]): Promise<void> {
    await this.deps.database.db
      .select({ id: users.id })
      .from(users)
      .where(inArray(users.id, userIds))
      .orderBy(users.id)
      .for('no key update');
  }
}
