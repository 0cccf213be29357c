import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './database/columns';

export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  leased: integer().notNull(),
  expiresAt: instant().notNull(),
});
