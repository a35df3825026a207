import { and, eq, getTableColumns } from 'drizzle-orm';
import { maySeePerson } from '../../access/people';
import type { Database } from '../../database/database';
import { users } from '../../tables/account';
import { reports } from '../../tables/moderation';
import type { DataExport } from '../account/data-export';

/** The open reports that an account made. Those about it would tell who made them. */
export function exportReports(dataExport: DataExport, { db }: Database): void {
  dataExport.add('reports', (userId) =>
    db
      .select({ ...getTableColumns(reports), authorHandle: users.handle })
      .from(reports)
      .leftJoin(users, and(eq(users.id, reports.authorId), maySeePerson(userId)))
      .where(eq(reports.reporterId, userId)),
  );
}
