import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Milliseconds, like a JavaScript Date, so that a time read back compares equal in a cursor. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
