import { MATERIAL_CODES } from '@recycling/core/materials/codes';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { media } from '../media/tables';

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
    photoId: uuid().references(() => media.id, { onDelete: 'set null' }),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index('points_on_map')
      .using('gist', sql`point(${table.lng}, ${table.lat})`)
      .where(sql`${table.status} <> 'removed' and not ${table.hidden}`),
    index()
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
    index()
      .on(table.addedBy)
      .where(sql`${table.addedBy} is not null`),
  ]
);

/** One confirmation and one report for each user and point. */
export const pointVotes = pgTable(
  'point_votes',
  {
    pointId: uuid()
      .notNull()
      .references(() => points.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['confirmation', 'report'] }).notNull(),
    reason: text(),
  },
  (table) => [
    primaryKey({ columns: [table.pointId, table.userId, table.kind] }),
    index().on(table.userId),
  ]
);
