import { setImmediate } from 'node:timers/promises';
import type { ConvoyDetails, Drive, DriveCard, NewDrive, Page, PageQuery } from '@convoy/contract';
import {
  ARRIVED_WITHIN_M,
  breaksOf,
  cheapest,
  CONVOY_BONUS_XP,
  decodePolyline,
  distanceM,
  encodePolyline,
  type Fix,
  HOUR_MS,
  isKept,
  measureDrive,
  MINUTE_MS,
  type Odometer,
  SECOND_MS,
  thinPath,
  type TrackPoint,
  visitsInOrder,
  withBreaks,
  xpForDistance,
} from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, getTableColumns, gt, inArray, lt, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { pageByTime } from '../../database/paging';
import { conflict, notAllowed } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { Limit } from '../../throttle/throttle';
import { lockUser } from '../account/people';
import { users } from '../../tables/account';
import type { ConvoyPlans } from '../convoys/plans';
import { memberOf } from '../../access/roster';
import type { Rosters } from '../convoys/rosters';
import { convoys } from '../../tables/convoys';
import { splitByDay } from './calendar';
import { withoutMisdated } from './dating';
import type { Leaderboards } from './leaderboards';
import { type DriveRow, drives, driveUploads } from '../../tables/drives';

/** Recordings of one convoy that overlap or are this close make one drive. A longer gap may have been ridden as a passenger. */
const HANDOVER_MS = 20 * SECOND_MS;
/** How far a phone's clock may put a drive outside its convoy's hours. */
const CLOCK_ERROR_MS = 10 * MINUTE_MS;
const OUTLINE_POINTS = 60;
const DRIVES_PER_ACCOUNT: Limit = { name: 'drives-per-account', max: 300, windowMs: HOUR_MS };

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock' | 'throttle'> {
  leaderboards: Leaderboards;
  rosters: Rosters;
  plans: ConvoyPlans;
}

type DriveView = z.input<typeof Drive>;

/** A point at a time, so that a long drive can be streamed. */
export function* pointsOf({ path, pathBreaks, pathOffsetsMs, startedAt }: DriveRow): Iterable<TrackPoint> {
  // Spreading each point into a new object takes several times as long.
  for (const [index, point] of withBreaks(decodePolyline(path), pathBreaks).entries())
    yield Object.assign(point, { ts: startedAt.getTime() + (pathOffsetsMs[index] ?? 0) });
}

export function trackOf(drive: DriveRow): TrackPoint[] {
  return [...pointsOf(drive)];
}

/** A stored track as fixes again. Its points were all counted once, so they are marked as exact. */
function fixesOutside(drive: DriveRow, { startTs, endTs }: Odometer['span']): Fix[] {
  return trackOf(drive)
    .filter(({ ts }) => ts < startTs || ts > endTs)
    .map((point) => ({ ...point, accuracyM: 0, speedMps: null, heading: null }));
}

/** Recomputes each drive from its fixes, and keeps XP, total distance and leaderboards in step with them. */
export class Drives {
  constructor(private readonly deps: Dependencies) {}

  /** Null for a drive too short to keep. */
  async upload(userId: string, { id, convoyId, fixes }: NewDrive): Promise<DriveView | null> {
    const { database, clock, throttle } = this.deps;
    await throttle.spend([DRIVES_PER_ACCOUNT, userId]);
    const dated = withoutMisdated(fixes, clock.now().getTime());
    const odometer = measureDrive(dated);
    // Lets waiting positions and voice through between the two heavy steps.
    await setImmediate();

    const driveId = await database.transaction(async () => {
      await lockUser(this.deps.database, userId);
      const [earlier] = await database.db.select().from(driveUploads).where(eq(driveUploads.id, id));
      if (earlier && earlier.userId !== userId) throw conflict(t('That id belongs to another drive'), 'id');
      if (earlier) return earlier.driveId;
      const added = await this.add(
        userId,
        id,
        await this.convoyDrivenIn(userId, convoyId, odometer),
        dated,
        odometer,
      );
      if (added) await database.db.insert(driveUploads).values({ id, userId, driveId: added });
      return added;
    });
    return driveId ? this.get(userId, driveId) : null;
  }

  async get(userId: string, id: string): Promise<DriveRow & DriveView> {
    const [row] = await this.deps.database.db
      .select({ ...getTableColumns(drives), convoyName: convoys.name })
      .from(drives)
      .leftJoin(convoys, eq(convoys.id, drives.convoyId))
      .where(and(eq(drives.id, id), eq(drives.userId, userId)));
    if (!row) throw notAllowed(t('that drive is not yours, or was deleted'));
    return row;
  }

  async list(
    userId: string,
    query: PageQuery & { convoyId?: string },
  ): Promise<Page<z.input<typeof DriveCard>>> {
    const pager = pageByTime(query, [drives.startedAt, drives.id]);
    // eslint-disable-next-line @typescript-eslint/no-unused-vars -- a list leaves out the two large columns
    const { path, pathOffsetsMs, ...columns } = getTableColumns(drives);
    const { convoyId } = drives;
    const rows = await this.deps.database.db
      .select({
        ...columns,
        outline: sql<string>`coalesce(${drives.outline}, ${path})`,
        convoyName: convoys.name,
      })
      .from(drives)
      .leftJoin(convoys, eq(convoys.id, convoyId))
      .where(
        and(
          eq(drives.userId, userId),
          query.convoyId ? eq(convoyId, query.convoyId) : undefined,
          pager.where,
        ),
      )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.toPage(rows, (row) => [row.startedAt, row.id]);
  }

  delete(userId: string, id: string): Promise<void> {
    const { database } = this.deps;
    return database.transaction(async () => {
      await lockUser(this.deps.database, userId);
      await this.takeBack(await this.get(userId, id));
      await database.db.delete(drives).where(eq(drives.id, id));
    });
  }

  private async add(
    userId: string,
    id: string,
    convoy: ConvoyDetails | null,
    fixes: Fix[],
    measured: Odometer,
  ): Promise<string | null> {
    const { db } = this.deps.database;
    const { startTs, endTs } = measured.span;
    const neighbours = await db
      .select()
      .from(drives)
      .where(
        and(
          eq(drives.userId, userId),
          lt(drives.startedAt, new Date(endTs + HANDOVER_MS)),
          gt(drives.endedAt, new Date(startTs - HANDOVER_MS)),
        ),
      )
      .orderBy(drives.startedAt);
    const parts = neighbours.filter(({ convoyId }) => convoyId === convoy?.id);
    const odometer =
      parts.length > 0
        ? measureDrive([...fixes, ...parts.flatMap((part) => fixesOutside(part, measured.span))])
        : measured;
    const { stats, span, track } = odometer;
    if (!isKept(stats)) return null;
    if (
      neighbours.some(
        (other) =>
          !parts.includes(other) &&
          other.startedAt.getTime() < span.endTs &&
          other.endedAt.getTime() > span.startTs,
      )
    )
      throw conflict(t('You already have a drive recorded at this time'));

    for (const part of parts) await this.takeBack(part);
    const [kept, ...absorbed] = parts.map((part) => part.id);
    if (absorbed.length > 0) await db.delete(drives).where(inArray(drives.id, absorbed));
    const { xp, timeZone } = await lockUser(this.deps.database, userId);
    const hasConvoyBonus = convoy !== null && (await this.earnsBonus(userId, convoy, track, kept ?? id));
    const outline = thinPath(track, stats.distanceM / OUTLINE_POINTS);
    const row = {
      ...stats,
      id: kept ?? id,
      userId,
      convoyId: convoy?.id ?? null,
      startedAt: new Date(span.startTs),
      endedAt: new Date(span.endTs),
      topSpeedMps: Math.max(measured.stats.topSpeedMps, ...parts.map((part) => part.topSpeedMps)),
      xpEarned: xpForDistance(stats.distanceM) + (hasConvoyBonus ? CONVOY_BONUS_XP : 0),
      xpBefore: xp,
      hasConvoyBonus,
      path: encodePolyline(track),
      pathBreaks: breaksOf(track),
      outline: encodePolyline(outline),
      outlineBreaks: breaksOf(outline),
      pathOffsetsMs: track.map(({ ts }) => Math.round(ts - span.startTs)),
      metresByDay: splitByDay(track, stats.distanceM, timeZone),
    };
    await (kept ? db.update(drives).set(row).where(eq(drives.id, kept)) : db.insert(drives).values(row));
    await this.credit(row, 1);
    return row.id;
  }

  /** A convoy that the driver was not in at the time is ignored, so that the drive itself is never lost. */
  private async convoyDrivenIn(
    userId: string,
    convoyId: string | null | undefined,
    { span }: Odometer,
  ): Promise<ConvoyDetails | null> {
    const roster = convoyId ? await this.deps.rosters.find(convoyId) : null;
    const { startedAt, endedAt, expiresAt = '' } = roster?.details ?? {};
    if (!roster || !startedAt || !memberOf(roster, userId)?.wasAdmitted) return null;
    const isDuring =
      span.endTs + CLOCK_ERROR_MS > Date.parse(startedAt) &&
      span.startTs - CLOCK_ERROR_MS < Date.parse(endedAt ?? expiresAt);
    return isDuring ? roster.details : null;
  }

  private async earnsBonus(
    userId: string,
    convoy: ConvoyDetails,
    track: TrackPoint[],
    driveId: string,
  ): Promise<boolean> {
    const { database, plans } = this.deps;
    const destination = { lat: convoy.destLat, lon: convoy.destLon };
    const plan = await plans.find(convoy.id);
    // A loop drawn with no stops is completed by way of its far side.
    const isBareLoop = plan?.stops.length === 0 && distanceM(plan.start, destination) <= ARRIVED_WITHIN_M;
    const farSide = isBareLoop
      ? cheapest(decodePolyline(plan.route.polyline), (point) => -distanceM(point, destination))
      : null;
    const otherParts = await database.db
      .select()
      .from(drives)
      .where(and(eq(drives.userId, userId), eq(drives.convoyId, convoy.id), ne(drives.id, driveId)));
    if (otherParts.some((part) => part.hasConvoyBonus)) return false;
    const wholeTrack = [...otherParts.flatMap(trackOf), ...track].sort((a, b) => a.ts - b.ts);
    return visitsInOrder(wholeTrack, [...(farSide ? [farSide] : (plan?.stops ?? [])), destination]);
  }

  /** Later drives start from that much less XP, so that none goes on claiming a level that it no longer reaches. */
  private async takeBack(drive: DriveRow): Promise<void> {
    const ownXpBefore = sql`(select xp_before from ${drives} own where own.id = ${drive.id})`;
    await this.deps.database.db
      .update(drives)
      .set({ xpBefore: sql`greatest(0, ${drives.xpBefore} - ${drive.xpEarned})` })
      .where(and(eq(drives.userId, drive.userId), gt(drives.xpBefore, ownXpBefore)));
    await this.credit(drive, -1);
  }

  private async credit(
    { userId, xpEarned, distanceM: lengthM, metresByDay }: DriveRow,
    sign: 1 | -1,
  ): Promise<void> {
    const { database, leaderboards } = this.deps;
    await database.db
      .update(users)
      .set({
        xp: sql`${users.xp} + ${sign * xpEarned}`,
        totalDistanceM: sql`${users.totalDistanceM} + ${sign * lengthM}`,
      })
      .where(eq(users.id, userId));
    await leaderboards.credit(userId, metresByDay, sign);
  }
}
