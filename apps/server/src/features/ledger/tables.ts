import { LEDGER_REASONS } from '@recycling/core/ledger/schemas';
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
import { users } from '../accounts/tables';

export const ledger = pgTable(
  'ledger',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    delta: integer().notNull(),
    reason: text({ enum: LEDGER_REASONS }).notNull(),
    refId: uuid().notNull(),
    isReversal: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('ledger_pays_once').on(
      table.userId,
      table.reason,
      table.refId,
      table.isReversal
    ),
    index().on(table.userId, table.createdAt, table.id),
  ]
);
