import { eq, getTableColumns } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { clubMembers, clubs } from '../../tables/clubs';
import type { DataExport } from '../account/data-export';

export function exportClubs(dataExport: DataExport, { db }: Database): void {
  dataExport.add('clubs', (userId) =>
    db
      .select({ ...getTableColumns(clubMembers), name: clubs.name, description: clubs.description })
      .from(clubMembers)
      .innerJoin(clubs, eq(clubs.id, clubMembers.clubId))
      .where(eq(clubMembers.userId, userId))
      .orderBy(clubMembers.createdAt),
  );
}
