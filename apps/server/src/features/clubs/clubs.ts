import { randomBytes, randomUUID } from 'node:crypto';
import { type Based, type Club, type ClubDetails, Id, type Page, type PageQuery } from '@convoy/contract';
import { DAY_MS } from '@convoy/core';
import { t } from '@convoy/words';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import {
  clubFieldsHiddenFrom,
  maySeeClubContent,
  requireClubAdmin,
  requireMayDeleteClub,
} from '../../access/clubs';
import { requireMaySeePerson } from '../../access/people';
import { escapeLike, onlyRow } from '../../database/queries';
import { requireLatest, versionOf, withChanges } from '../../edits/versions';
import type { Devices } from '../../live/devices';
import { conflict, invalid, notFound } from '../../runtime/errors';
import { Hook } from '../../runtime/hook';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import type { Rosters } from '../convoys/rosters';
import type { MediaLibrary } from '../media/media-library';
import { clubApplicantIds, clubMemberIds } from './member-lists';
import { clubMembers, type ClubRow, clubs } from '../../tables/clubs';

const CLUBS_PER_ACCOUNT: Limit = { name: 'clubs-per-account', max: 20, windowMs: DAY_MS };
const MAX_CLUBS_LISTED = 200;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  devices: Devices;
  media: MediaLibrary;
  rosters: Rosters;
}

export type ClubView = z.input<typeof Club>;

const newInviteCode = (): string => randomBytes(12).toString('base64url');

function withVersion<Row extends ClubRow>(club: Row): Row & { version: string } {
  return { ...club, version: versionOf([club.name, club.description, club.isPrivate, club.bannerUrl]) };
}

/** Clubs themselves; who is in them is `ClubMembership`'s. */
export class Clubs {
  /** Each runs inside the change's transaction. */
  readonly created = new Hook<{ clubId: string; ownerId: string }>();
  readonly privacyChanged = new Hook<{ club: ClubRow }>();
  readonly deleting = new Hook<{ clubId: string }>();

  constructor(private readonly deps: Dependencies) {}

  async get(viewerId: string, id: string): Promise<ClubView> {
    const [club] = await this.find(viewerId, eq(clubs.id, id), 1);
    if (!club) throw notFound(t('This club no longer exists'));
    return club;
  }

  async search(viewerId: string, { q, limit, cursor }: PageQuery & { q: string }): Promise<Page<ClubView>> {
    const last = cursor
      ? z.tuple([z.coerce.number().int().min(0).max(1e9), Id]).safeParse(cursor.split('_'))
      : undefined;
    if (last?.error) throw invalid(t('That cursor did not come from this list'), 'cursor');
    const isMatch = q
      ? sql`unaccent(${clubs.name}) ilike '%' || unaccent(${escapeLike(q)}) || '%'`
      : undefined;
    const isBeyond =
      last && sql`(${clubs.memberCount}, ${clubs.id}) < (${last.data[0]}::int, ${last.data[1]}::uuid)`;
    const rows = await this.find(viewerId, and(isMatch, isBeyond), limit + 1);
    const end = rows.length > limit ? rows[limit - 1] : undefined;
    return { items: rows.slice(0, limit), nextCursor: end ? `${end.memberCount}_${end.id}` : null };
  }

  async ofUser(viewerId: string, userId: string): Promise<ClubView[]> {
    const { database } = this.deps;
    await requireMaySeePerson(database, viewerId, userId);
    const theirs = sql`select club_id from ${clubMembers} where user_id = ${userId} and status = 'active'`;
    return this.find(
      viewerId,
      and(sql`${clubs.id} in (${theirs})`, maySeeClubContent(viewerId, clubs.id)),
      MAX_CLUBS_LISTED,
    );
  }

  async create(
    ownerId: string,
    { id: clubId = randomUUID(), ...details }: ClubDetails & { id?: string },
  ): Promise<ClubView> {
    const { database, clock, throttle } = this.deps;
    await throttle.spend([CLUBS_PER_ACCOUNT, ownerId]);
    return database.transaction(async () => {
      const createdAt = clock.now();
      const { rowCount } = await database.db
        .insert(clubs)
        .values({ id: clubId, name: details.name, memberCount: 1, inviteCode: newInviteCode(), createdAt })
        .onConflictDoNothing();
      if (rowCount === 0) {
        if ((await this.get(ownerId, clubId)).ownerId !== ownerId) throw conflict(t('That already exists'));
        return this.update(ownerId, clubId, details);
      }
      await database.db.insert(clubMembers).values({
        clubId,
        userId: ownerId,
        role: 'owner',
        status: 'active',
        activeSince: createdAt,
        createdAt,
      });
      await this.created.run({ clubId, ownerId });
      return this.update(ownerId, clubId, details);
    });
  }

  update(userId: string, id: string, changes: Partial<ClubDetails> & Based): Promise<ClubView> {
    const { database, media } = this.deps;
    return this.change(id, async (before) => {
      await requireClubAdmin(database, userId, id);
      requireLatest(changes, withVersion(before));
      const { name, description, isPrivate } = withChanges(before, changes);
      const { bannerId } = changes;
      const owner = { kind: 'club', id } as const;
      const banner =
        bannerId === undefined
          ? null
          : await media.claim({ userId, owner, audience: owner, mediaIds: bannerId ? [bannerId] : [] });
      const club = await database.db
        .update(clubs)
        .set({ name, description, isPrivate, ...(banner && { bannerUrl: banner[0]?.url ?? null }) })
        .where(eq(clubs.id, id))
        .returning()
        .then(onlyRow);
      if (isPrivate !== before.isPrivate) await this.privacyChanged.run({ club });
      return this.get(userId, id);
    });
  }

  changeInvite(userId: string, id: string): Promise<ClubView> {
    const { database } = this.deps;
    return this.change(id, async () => {
      await requireClubAdmin(database, userId, id);
      await database.db.update(clubs).set({ inviteCode: newInviteCode() }).where(eq(clubs.id, id));
      return this.get(userId, id);
    });
  }

  delete(userId: string, id: string): Promise<void> {
    return this.change(id, async () => {
      await requireMayDeleteClub(this.deps.database, userId, id);
      await this.remove(id);
    });
  }

  /** Holds the club's row while `work` runs, so that counts and roles stay right when changes coincide. */
  change<Result>(clubId: string, work: (club: ClubRow) => Promise<Result>): Promise<Result> {
    return this.deps.database.transaction(async () => {
      const club = await this.lock(clubId);
      if (!club) throw notFound(t('This club no longer exists'));
      return work(club);
    });
  }

  /** Undefined for a club that has gone. */
  async lock(clubId: string): Promise<ClubRow | undefined> {
    return (
      await this.deps.database.db.select().from(clubs).where(eq(clubs.id, clubId)).for('no key update')
    )[0];
  }

  /** Has these people's open screens fetch the club again. */
  refreshFor(userIds: string[], clubId: string): void {
    for (const userId of new Set(userIds))
      this.deps.devices.sendToUser(userId, { type: 'club-changed', clubId });
  }

  /** With no checks. */
  remove(clubId: string): Promise<void> {
    const { database, media, rosters } = this.deps;
    return database.transaction(async () => {
      await this.lock(clubId);
      this.refreshFor(
        [...(await clubMemberIds(database, clubId)), ...(await clubApplicantIds(database, clubId))],
        clubId,
      );
      await this.deleting.run({ clubId });
      await media.release('club', [clubId]);
      // Members go first, so that those watching its convoys are cut off.
      await database.db.delete(clubMembers).where(eq(clubMembers.clubId, clubId));
      await rosters.refreshConvoysOfClub(clubId);
      await database.db.delete(clubs).where(eq(clubs.id, clubId));
    });
  }

  private async find(viewerId: string, condition: SQL | undefined, limit: number): Promise<ClubView[]> {
    const rows = await this.deps.database.db
      .select({
        ...getTableColumns(clubs),
        status: clubMembers.status,
        role: clubMembers.role,
        ownerId: sql<string>`(select m.user_id from ${clubMembers} m where m.club_id = ${clubs.id} and m.role = 'owner')`,
        pendingCount: sql<number>`(select count(*)::int from ${clubMembers} m where m.club_id = ${clubs.id} and m.status = 'pending')`,
      })
      .from(clubs)
      .leftJoin(clubMembers, and(eq(clubMembers.clubId, clubs.id), eq(clubMembers.userId, viewerId)))
      .where(condition)
      .orderBy(desc(clubs.memberCount), desc(clubs.id))
      .limit(limit);
    return rows.map((club) => {
      const role = club.status === 'active' ? club.role : null;
      return { ...withVersion(club), role, ...clubFieldsHiddenFrom(role, club.isPrivate) };
    });
  }
}
