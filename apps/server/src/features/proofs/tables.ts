import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Fingerprints of photos that verified an action. They name no user, action or time, and so outlive the account. */
export const usedProofs = pgTable(
  'used_proofs',
  { key: integer().notNull(), bits: text().notNull() },
  (table) => [primaryKey({ columns: [table.key, table.bits] })]
);
