import type { Database } from './database/database';
import { exportChat } from './features/chat/export';
import { exportClubs } from './features/clubs/export';
import { exportConvoys } from './features/convoys/export';
import { exportDrives } from './features/drives/export';
import { exportEvents } from './features/events/export';
import { exportFeed } from './features/feed/export';
import { exportMedia } from './features/media/export';
import { exportReports } from './features/moderation/export';
import { exportSavedRoutes } from './features/navigation/export';
import { exportPeople } from './features/people/export';
import type { Services } from './services';

/** Wires the parts of an account's export that have queries of their own. A service adds what it can already list. */
export function addExportParts({ dataExport, media, mediaFiles }: Services, database: Database): void {
  exportPeople(dataExport, database);
  exportClubs(dataExport, database);
  exportConvoys(dataExport, database);
  exportEvents(dataExport, database);
  exportFeed(dataExport, database, media);
  exportChat(dataExport, database, media);
  exportReports(dataExport, database);
  exportMedia(dataExport, database, mediaFiles);
  exportSavedRoutes(dataExport, database);
  exportDrives(dataExport, database);
}
