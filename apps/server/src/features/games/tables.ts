import { type Deal, PAYOUT_REASONS } from '@recycling/core/games/schemas';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';

/** Rounds in play. The deal is kept whole, so that a new release cannot change one under its player. */
export const gameRounds = pgTable(
  'game_rounds',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    gameId: text().notNull(),
    isPractice: boolean().notNull(),
    deal: jsonb().$type<Deal>().notNull(),
    dealtAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.dealtAt)]
);

export const gamePlays = pgTable(
  'game_plays',
  {
    /** The id of its round. */
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    gameId: text().notNull(),
    score: integer().notNull(),
    points: integer().notNull(),
    reason: text({ enum: PAYOUT_REASONS }).notNull(),
    correct: integer().notNull(),
    total: integer().notNull(),
    isBest: boolean().notNull(),
    playedOn: date().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('game_pays_once_a_day')
      .on(table.userId, table.gameId, table.playedOn)
      .where(sql`${table.points} > 0`),
  ]
);

/** The roll-up of a user's plays of one game. */
export const gameRecords = pgTable(
  'game_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    gameId: text().notNull(),
    bestScore: integer().notNull().default(0),
    passed: boolean().notNull().default(false),
    lastPaidOn: date(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.gameId] })]
);

export const itemMemories = pgTable(
  'item_memories',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    itemId: text().notNull(),
    step: integer().notNull(),
    dueAt: instant(),
    answeredAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.itemId] })]
);
