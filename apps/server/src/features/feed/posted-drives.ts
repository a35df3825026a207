import { randomInt } from 'node:crypto';
import type { PostedDrive } from '@convoy/contract';
import {
  distanceM,
  encodePolyline,
  type LatLon,
  MIN_DRIVE_M,
  pathLengthM,
  thinPath,
  travel,
} from '@convoy/core';
import { eq } from 'drizzle-orm';
import { invalid } from '../../runtime/errors';
import type { Infrastructure } from '../../infrastructure';
import type { DataExport } from '../account/data-export';
import { lockUser } from '../account/people';
import { type Drives, trackOf } from '../drives/drives';
import { hiddenZones } from '../../tables/feed';

/** A circle of this radius, centred up to 500 m from a drive's end, hides between 0.5 and 1.5 km around it. */
const ZONE_RADIUS_M = 1000;
const MAX_OFFSET_M = 500;
/** Less than the limit, so that parking a street away still reuses the zone. */
const NEW_OFFSET_M = 350;
const MAX_TRACE_POINTS = 400;

interface Dependencies extends Pick<Infrastructure, 'database' | 'clock'> {
  dataExport: DataExport;
  drives: Drives;
}

/** Turns a drive into a trace that is safe to show. */
export class PostedDrives {
  constructor(private readonly deps: Dependencies) {
    deps.dataExport.add('hiddenZones', (userId) =>
      deps.database.db.select().from(hiddenZones).where(eq(hiddenZones.userId, userId)),
    );
  }

  trim(userId: string, driveId: string): Promise<PostedDrive> {
    const { database, drives } = this.deps;
    return database.transaction(async () => {
      await lockUser(database, userId);
      const track = trackOf(await drives.get(userId, driveId));
      const zones: LatLon[] = [];
      for (const end of [...track.slice(0, 1), ...track.slice(-1)])
        zones.push(await this.zoneAround(userId, end));
      const stretches: LatLon[][] = [[]];
      for (const point of track) {
        if (zones.some((zone) => distanceM(zone, point) <= ZONE_RADIUS_M)) stretches.push([]);
        else stretches.at(-1)?.push(point);
      }
      const shown = stretches.filter((stretch) => stretch.length >= 2);
      const lengthM = Math.round(shown.reduce((totalM, stretch) => totalM + pathLengthM(stretch), 0));
      if (lengthM < MIN_DRIVE_M)
        throw invalid('This drive is too short to post: about a kilometre is hidden at each end', 'driveId');
      return {
        distanceM: lengthM,
        polylines: shown.map((stretch) => encodePolyline(thinPath(stretch, lengthM / MAX_TRACE_POINTS))),
      };
    });
  }

  /** The same zone each time for one place. Fresh ones would average out to the true spot over many posts. */
  private async zoneAround(userId: string, end: LatLon): Promise<LatLon> {
    const { database, clock } = this.deps;
    const zones = await database.db
      .select()
      .from(hiddenZones)
      .where(eq(hiddenZones.userId, userId))
      .orderBy(hiddenZones.createdAt);
    const earlier = zones.find((zone) => distanceM(zone, end) <= MAX_OFFSET_M);
    if (earlier) return earlier;
    const centre = travel(end, randomInt(360), NEW_OFFSET_M * Math.sqrt(randomInt(50, 1000) / 1000));
    await database.db.insert(hiddenZones).values({ userId, ...centre, createdAt: clock.now() });
    return centre;
  }
}
