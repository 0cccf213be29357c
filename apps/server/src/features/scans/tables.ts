import { MATERIAL_CODES } from '@recycling/core/materials/codes';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { media } from '../media/tables';

export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    photoId: uuid().references(() => media.id, { onDelete: 'set null' }),
    itemName: text().notNull(),
    itemId: text(),
    materialCode: text({ enum: MATERIAL_CODES }).notNull(),
    /** What the server first answered; null for a scan that was sorted on the phone. */
    recognisedMaterial: text({ enum: MATERIAL_CODES }),
    confidence: doublePrecision().notNull(),
    correctedByUser: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index()
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
  ]
);
