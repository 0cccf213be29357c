import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../platform/database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    displayName: text(),
    /** `foldCase(displayName)`, which is what must be unique. */
    nameKey: text(),
    /** `foldForSearch(displayName)`. */
    nameSearch: text(),
    avatarId: uuid(),
    country: text(),
    isModerator: boolean().notNull().default(false),
    /** The sum of the ledger. Only `payPoints` writes it. */
    pointsTotal: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('users_name_key').on(table.nameKey),
    index('users_name_search').on(sql`${table.nameSearch} collate "C"`),
  ]
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)]
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
  /** Codes sent to the address in the period that ends at `sentResetsAt`. */
  sent: integer().notNull(),
  sentResetsAt: instant().notNull(),
});
