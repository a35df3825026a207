import { gpxLines } from '@convoy/core';
import { t } from '@convoy/words';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { everyRow } from '../../database/paging';
import { streamText } from '../../runtime/streams';
import { convoys } from '../../tables/convoys';
import { type DriveRow, drives } from '../../tables/drives';
import type { DataExport } from '../account/data-export';
import { pointsOf } from './drives';

/** A day's drive is about a megabyte. */
const DRIVES_AT_ONCE = 2;

type NamedDrive = DriveRow & { convoyName: string | null };

export const dayOf = ({ startedAt }: DriveRow): string => startedAt.toISOString().slice(0, 10);

export const gpxOf = (drive: NamedDrive): Iterable<string> =>
  gpxLines(drive.convoyName ?? t('Drive|noun'), pointsOf(drive));

export function exportDrives(dataExport: DataExport, { db }: Database): void {
  async function* drivesOf(userId: string): AsyncIterable<NamedDrive & { file: string }> {
    const rows = everyRow([drives.startedAt, drives.id], DRIVES_AT_ONCE, (page) => {
      const query = db
        .select({ id: drives.id, createdAt: drives.startedAt, drive: drives, convoyName: convoys.name })
        .from(drives)
        .leftJoin(convoys, eq(convoys.id, drives.convoyId));
      return page(query.$dynamic(), eq(drives.userId, userId));
    });
    for await (const { drive, convoyName } of rows)
      yield { file: `drives/${dayOf(drive)}-${drive.id}.gpx`, convoyName, ...drive };
  }

  dataExport.add('drives', drivesOf);
  dataExport.addFiles(async function* (userId) {
    for await (const drive of drivesOf(userId)) yield { name: drive.file, content: streamText(gpxOf(drive)) };
  });
}
