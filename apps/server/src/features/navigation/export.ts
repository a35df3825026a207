import { decodePolyline, gpxLines } from '@convoy/core';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { everyRow } from '../../database/paging';
import { streamText } from '../../runtime/streams';
import { savedRoutes } from '../../tables/navigation';
import type { DataExport } from '../account/data-export';

const ROUTES_AT_ONCE = 5;

export function exportSavedRoutes(dataExport: DataExport, { db }: Database): void {
  async function* routesOf(
    userId: string,
  ): AsyncIterable<typeof savedRoutes.$inferSelect & { file: string }> {
    const rows = everyRow([savedRoutes.createdAt, savedRoutes.id], ROUTES_AT_ONCE, (page) =>
      page(db.select().from(savedRoutes).$dynamic(), eq(savedRoutes.userId, userId)),
    );
    for await (const route of rows) yield { file: `routes/${route.id}.gpx`, ...route };
  }

  dataExport.add('savedRoutes', routesOf);
  dataExport.addFiles(async function* (userId) {
    for await (const { file, name, plan } of routesOf(userId)) {
      const places = [plan.start, ...plan.stops, plan.destination];
      yield { name: file, content: streamText(gpxLines(name, decodePolyline(plan.route.polyline), places)) };
    }
  });
}
