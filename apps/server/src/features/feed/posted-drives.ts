import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { PostedDrive } from '@convoy/contract';
import {
  decodePolyline,
  distanceM,
  encodePolyline,
  endsOf,
  type LatLon,
  MIN_DRIVE_M,
  outsideZones,
  pathLengthM,
  stretchesOf,
  thinPath,
  travel,
} from '@convoy/core';
import { t } from '@convoy/words';
import { and, eq, isNotNull } from 'drizzle-orm';
import { everyRow } from '../../database/paging';
import type { Infrastructure } from '../../infrastructure';
import { invalid } from '../../runtime/errors';
import { hiddenZones, posts } from '../../tables/feed';
import { lockUser } from '../account/people';
import { type Drives, trackOf } from '../drives/drives';

/** How far a zone's centre can be from a place that it hides. */
const MAX_OFFSET_M = 500;
/** Less than the limit, so that parking a street away still reuses the zone. */
const NEW_OFFSET_M = 350;
const MAX_TRACE_POINTS = 400;
const TRACES_AT_ONCE = 50;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  drives: Drives;
}

const totalLengthM = (stretches: LatLon[][]): number =>
  stretches.reduce((totalM, stretch) => totalM + pathLengthM(stretch), 0);

/** Null when too little is left to show. */
function withoutZones(trace: PostedDrive, zones: LatLon[]): PostedDrive | null {
  const before = trace.polylines.map(decodePolyline);
  const after = before.flatMap((stretch) => outsideZones(stretch, zones));
  // A trace cuts the road's corners, so it gives the share that is left and not the length.
  const leftM = Math.round((trace.distanceM * totalLengthM(after)) / totalLengthM(before));
  return leftM >= MIN_DRIVE_M ? { distanceM: leftM, polylines: after.map(encodePolyline) } : null;
}

/** Turns a drive into a trace that is safe to show, and keeps every posted trace out of all its owner's zones. */
export class PostedDrives {
  constructor(private readonly deps: Dependencies) {}

  trim(userId: string, driveId: string): Promise<PostedDrive> {
    const { database, drives } = this.deps;
    return database.transaction(async () => {
      await lockUser(database, userId);
      const track = trackOf(await drives.get(userId, driveId));
      const zones = await this.zonesCovering(userId, endsOf(track));
      const shown = stretchesOf(track).flatMap((stretch) => outsideZones(stretch, zones));
      const lengthM = totalLengthM(shown);
      const polylines = shown.map((stretch) => encodePolyline(thinPath(stretch, lengthM / MAX_TRACE_POINTS)));
      // Thinning can draw a line across a zone that the road went round.
      const trace = withoutZones({ distanceM: lengthM, polylines }, zones);
      if (!trace) throw invalid(t('This drive is too short to post once its ends are hidden'), 'driveId');
      return trace;
    });
  }

  /** For traces that were stored with only their own ends hidden. It runs before anything is served. */
  async checkStoredTraces(): Promise<void> {
    const { database } = this.deps;
    const isUnchecked = eq(posts.isTraceUnchecked, true);
    const authors = await database.db.selectDistinct({ id: posts.authorId }).from(posts).where(isUnchecked);
    for (const { id } of authors)
      await database.transaction(async () => {
        await lockUser(database, id);
        await this.hideInPosts(id, await this.zonesOf(id));
        await database.db
          .update(posts)
          .set({ isTraceUnchecked: false })
          .where(and(eq(posts.authorId, id), isUnchecked));
      });
  }

  private zonesOf(userId: string): Promise<LatLon[]> {
    return this.deps.database.db.select().from(hiddenZones).where(eq(hiddenZones.userId, userId));
  }

  /** All of an account's zones. A place keeps its first: fresh ones would average out to the true spot over many posts. */
  private async zonesCovering(userId: string, places: LatLon[]): Promise<LatLon[]> {
    const { database, clock } = this.deps;
    const earlier = await this.zonesOf(userId);
    const added: LatLon[] = [];
    for (const place of places) {
      if ([...earlier, ...added].some((zone) => distanceM(zone, place) <= MAX_OFFSET_M)) continue;
      const centre = travel(place, randomInt(360), NEW_OFFSET_M * Math.sqrt(randomInt(50, 1000) / 1000));
      await database.db.insert(hiddenZones).values({ userId, ...centre, createdAt: clock.now() });
      added.push(centre);
    }
    if (added.length > 0) await this.hideInPosts(userId, added);
    return [...earlier, ...added];
  }

  private async hideInPosts(authorId: string, zones: LatLon[]): Promise<void> {
    const { db } = this.deps.database;
    const rows = everyRow([posts.createdAt, posts.id], TRACES_AT_ONCE, (page) =>
      page(db.select().from(posts).$dynamic(), and(eq(posts.authorId, authorId), isNotNull(posts.drive))),
    );
    for await (const post of rows) {
      const drive = post.drive && withoutZones(post.drive, zones);
      if (!isDeepStrictEqual(drive, post.drive))
        await db.update(posts).set({ drive }).where(eq(posts.id, post.id));
    }
  }
}
