import { MATERIAL_CODES } from '@recycling/core/materials/codes';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

export const points = pgTable(
  'points',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    type: text({ enum: ['bin', 'sorting_centre', 'drop_off'] }).notNull(),
    materials: text({ enum: MATERIAL_CODES }).array().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    source: text({ enum: ['community', 'osm'] }).notNull(),
    osmId: text().unique(),
    addedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: ['unconfirmed', 'confirmed', 'removed'] }).notNull(),
    hidden: boolean().notNull().default(false),
    confirmations: integer().notNull().default(0),
    reports: integer().notNull().default(0),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index('points_on_map')
      .using('gist', sql`point(${table.lng}, ${table.lat})`)
      .where(sql`${table.status} <> 'removed' and not ${table.hidden}`),
    index()
      .on(table.addedBy)
      .where(sql`${table.addedBy} is not null`),
  ]
);
