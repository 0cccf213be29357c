import { MATERIAL_CODES } from '@recycling/core/materials/codes';
import {
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const impactWeeks = pgTable(
  'impact_weeks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    weekStart: instant().notNull(),
    materialCode: text({ enum: MATERIAL_CODES }).notNull(),
    items: integer().notNull(),
    /** Recycled mass, so zero for general waste. */
    weightKg: doublePrecision().notNull(),
    co2eKg: doublePrecision('co2e_kg').notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.userId, table.weekStart, table.materialCode],
    }),
  ]
);
