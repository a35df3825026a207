import { and, eq, getTableColumns } from 'drizzle-orm';
import { maySeePerson } from '../../access/people';
import type { Database } from '../../database/database';
import { everyRow } from '../../database/paging';
import { users } from '../../tables/account';
import { blocks, follows } from '../../tables/people';
import { type DataExport, EXPORT_PAGE_SIZE } from '../account/data-export';

export function exportPeople(dataExport: DataExport, { db }: Database): void {
  for (const [name, own, other] of [
    ['follows', follows.followerId, follows.followeeId],
    ['followers', follows.followeeId, follows.followerId],
  ] as const)
    dataExport.add(name, (userId) =>
      everyRow([follows.createdAt, other], EXPORT_PAGE_SIZE, (page) => {
        const query = db
          .select({ ...getTableColumns(follows), id: other, handle: users.handle })
          .from(follows)
          .leftJoin(users, and(eq(users.id, other), maySeePerson(userId)));
        return page(query.$dynamic(), eq(own, userId));
      }),
    );

  dataExport.add('blocks', (userId) =>
    db
      .select({ ...getTableColumns(blocks), handle: users.handle })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.blockerId, userId)),
  );
}
