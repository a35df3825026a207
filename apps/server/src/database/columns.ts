import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value read into a `Date` compares equal to its row. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
