import { Id, type Page, type PageQuery } from '@convoy/contract';
import { and, asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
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

/** Reads a list of any length a few rows at a time, oldest first. `page` narrows a query to the next of them. */
export async function* everyRow<Row extends { id: string; createdAt: Date }>(
  columns: [createdAt: SQLWrapper, id: SQLWrapper],
  limit: number,
  read: (
    page: <Query extends PgSelect>(query: Query, condition: SQL | undefined) => Query,
  ) => PromiseLike<Row[]>,
): AsyncIterable<Row> {
  let cursor: string | undefined;
  do {
    const pager = pageByTime({ limit, cursor }, columns, 'oldest first');
    const rows = await read((query, condition) =>
      query
        .where(and(condition, pager.where))
        .orderBy(...pager.orderBy)
        .limit(pager.limit),
    );
    const { items, nextCursor } = pager.toPage(rows, (row) => [row.createdAt, row.id]);
    yield* items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
