import { date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';

/** Points earned, rolled up from the ledger. */
export const scores = pgTable('scores', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  country: text().notNull(),
  allTime: integer().notNull().default(0),
  weekStart: date(),
  weekly: integer().notNull().default(0),
});
