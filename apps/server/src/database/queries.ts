import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';

/** For statements that always return one row, such as an insert. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

export class DatabaseDownError extends Error {}

/** Drizzle wraps what a query throws. */
function causesOf(error: unknown): Error[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : [];
}

export function postgresErrorOf(error: unknown): pg.DatabaseError | undefined {
  return causesOf(error).find((cause) => cause instanceof pg.DatabaseError);
}

export function isDatabaseDown(error: unknown): boolean {
  return causesOf(error).some((cause) => cause instanceof DatabaseDownError);
}

export function violates(error: unknown, constraint: string): boolean {
  return postgresErrorOf(error)?.constraint === constraint;
}

/** Makes a user's text match literally inside a LIKE pattern. */
export function escapeLike(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** As one parameter, however many ids there are. */
export function isAnyOf(column: SQLWrapper, ids: string[]): SQL<boolean> {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
