import type { Award } from '@recycling/core/actions/award';
import type { Refusal } from '@recycling/core/actions/refusal';
import {
  ACTION_METHODS,
  ACTION_STATUSES,
} from '@recycling/core/actions/schemas';
import { MATERIAL_CODES } from '@recycling/core/materials/codes';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

// The scan, point and photo have no foreign keys: they outlive the action or go with its user, and the checks cost a
// lock on each.
export const actions = pgTable(
  'actions',
  {
    id: uuid().primaryKey(),
    clientId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    scanId: uuid(),
    itemName: text().notNull(),
    itemId: text(),
    materialCode: text({ enum: MATERIAL_CODES }).notNull(),
    quantity: integer().notNull(),
    itemKg: doublePrecision().notNull(),
    co2eFactorKgPerKg: doublePrecision().notNull(),
    factorVersion: integer().notNull(),
    weightKg: doublePrecision().notNull(),
    co2eKg: doublePrecision().notNull(),
    method: text({ enum: ACTION_METHODS }).notNull(),
    pointId: uuid(),
    distanceM: integer(),
    proofPhotoId: uuid(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    status: text({ enum: ACTION_STATUSES }).notNull(),
    points: integer().notNull(),
    award: jsonb().$type<Award>(),
    refusal: jsonb().$type<Refusal>(),
    /** When the user made it, which may be long before it arrived. */
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('actions_client_id').on(table.userId, table.clientId),
    uniqueIndex('actions_one_per_scan')
      .on(table.scanId)
      .where(sql`${table.status} = 'verified'`),
    index('actions_history').on(table.userId, table.createdAt, table.id),
    index('actions_history_by_material').on(
      table.userId,
      table.materialCode,
      table.createdAt,
      table.id
    ),
    index('actions_paid')
      .on(table.userId, table.createdAt)
      .where(sql`${table.points} > 0`),
    index('actions_unverified')
      .on(table.userId, table.scanId)
      .where(sql`${table.status} <> 'verified'`),
    index('actions_pending')
      .on(table.createdAt)
      .where(sql`${table.status} = 'pending'`),
    index('actions_at_point')
      .on(table.pointId)
      .where(sql`${table.pointId} is not null`),
  ]
);

export type ActionRow = typeof actions.$inferSelect;

/** What the other features hear of a verified action. `country` is its user's, at the time. */
export type VerifiedAction = ActionRow & { country: string };
