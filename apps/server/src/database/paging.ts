import { Id, type Page, type PageQuery } from '@convoy/contract';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { invalid } from '../runtime/errors';

const Cursor = z.tuple([z.iso.datetime(), Id]);

export interface Pager {
  where: SQL | undefined;
  orderBy: SQL[];
  /** One more than the page holds, to learn whether another follows. */
  limit: number;
  toPage<Row>(rows: Row[], keyOf: (row: Row) => [at: Date, id: string]): Page<Row>;
}

/** Keyset paging by time, with the id breaking ties so that rows of one instant each appear once. */
export function pageByTime(
  { limit, cursor }: PageQuery,
  [atColumn, idColumn]: [at: SQLWrapper, id: SQLWrapper],
  order: 'newest first' | 'oldest first' = 'newest first',
): Pager {
  const [direction, beyond] = order === 'newest first' ? [desc, sql`<`] : [asc, sql`>`];
  const last = cursor ? Cursor.safeParse(cursor.split('_')) : undefined;
  if (last?.error) throw invalid('That cursor did not come from this list', 'cursor');
  return {
    where:
      last && sql`(${atColumn}, ${idColumn}) ${beyond} (${last.data[0]}::timestamptz, ${last.data[1]}::uuid)`,
    orderBy: [direction(atColumn), direction(idColumn)],
    limit: limit + 1,
    toPage(rows, keyOf) {
      const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
      const key = lastRow === undefined ? null : keyOf(lastRow);
      return { items: rows.slice(0, limit), nextCursor: key && `${key[0].toISOString()}_${key[1]}` };
    },
  };
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
