import * as z from 'zod';

import { idSchema } from '../http/envelopes';
import { BIN_COLOURS } from '../sorting/bin';

export const gameIdSchema = z.string().regex(/^[a-z0-9-]{1,60}$/);

/** A bin as the games offer it. */
export const gameBinSchema = z.object({
  id: z.string(),
  name: z.string(),
  localName: z.string().nullable(),
  colour: z.enum(BIN_COLOURS).nullable(),
  dropOff: z.boolean(),
});
export type GameBin = z.infer<typeof gameBinSchema>;

const claimSchema = z.object({ text: z.string(), unchecked: z.boolean() });

const binQuestionSchema = z.object({
  type: z.literal('bin'),
  itemId: z.string(),
  /** The country whose bins these are, and how the question names it; null for the generic bins. */
  country: z.string().nullable(),
  place: z.string().nullable(),
  options: z.array(gameBinSchema),
  answer: z.number(),
  level: z.number(),
  /** Asked because the player once got it wrong. */
  isReview: z.boolean(),
});
export type BinQuestion = z.infer<typeof binQuestionSchema>;

const factQuestionSchema = z.object({
  type: z.literal('fact'),
  prompt: z.string(),
  options: z.array(z.string()),
  answer: z.number(),
  reason: claimSchema,
});
export type FactQuestion = z.infer<typeof factQuestionSchema>;
export type Question = BinQuestion | FactQuestion;

const quizSchema = z.object({
  type: z.literal('quiz'),
  questions: z.array(
    z.discriminatedUnion('type', [binQuestionSchema, factQuestionSchema])
  ),
  /** Right answers needed to pass a mission; null in the mini-game. */
  passMark: z.number().nullable(),
});
export type Quiz = z.infer<typeof quizSchema>;

const fallingItemSchema = z.object({
  itemId: z.string(),
  answer: z.number(),
  /** Across the field, from 0 to 1. */
  lane: z.number(),
  appearsMs: z.number(),
  lostMs: z.number(),
});
export type FallingItem = z.infer<typeof fallingItemSchema>;

const dropSchema = z.object({
  type: z.literal('drop'),
  timed: z.boolean(),
  country: z.string().nullable(),
  bins: z.array(gameBinSchema),
  items: z.array(fallingItemSchema),
});
export type Drop = z.infer<typeof dropSchema>;

export const dealSchema = z.discriminatedUnion('type', [
  quizSchema,
  dropSchema,
]);
export type Deal = z.infer<typeof dealSchema>;

export const roundOptionsSchema = z.object({
  practice: z.stringbool().default(false),
  untimed: z.stringbool().default(false),
});
export type RoundOptions = z.infer<typeof roundOptionsSchema>;

export const roundSchema = z.object({
  id: z.string(),
  gameId: z.string(),
  /** The most that this round can pay, as things stood when it was dealt. */
  pointsAvailable: z.number(),
  expiresAt: z.string(),
  deal: dealSchema,
});
export type Round = z.infer<typeof roundSchema>;

export const moveSchema = z.object({
  /** The question, or the falling item. */
  index: z.int().min(0),
  /** The option, or the bin. */
  choice: z.int().min(0),
  /** Playing time since the round began, with pauses left out. */
  atMs: z.number().min(0),
});
export type Move = z.infer<typeof moveSchema>;

export const playRequestSchema = z.object({
  roundId: idSchema,
  moves: z.array(moveSchema).max(100),
});
export type PlayRequest = z.infer<typeof playRequestSchema>;

export const PAYOUT_REASONS = [
  'first_round',
  'first_pass',
  'later_pass',
  'already_paid_today',
  'practice',
  'no_score',
  'not_passed',
] as const;
export type PayoutReason = (typeof PAYOUT_REASONS)[number];

export const gamePlaySchema = z.object({
  id: z.string(),
  userId: z.string(),
  gameId: z.string(),
  score: z.number(),
  points: z.number(),
  playedOn: z.string(),
  /** Why it paid what it did. */
  reason: z.enum(PAYOUT_REASONS),
  correct: z.number(),
  total: z.number(),
  isBest: z.boolean(),
});
export type GamePlay = z.infer<typeof gamePlaySchema>;

export const gameListingSchema = z.object({
  id: z.string(),
  kind: z.enum(['game', 'mission']),
  title: z.string(),
  /** The most that it can still pay today; 0 for a guest. */
  pointsAvailable: z.number(),
  bestScore: z.number(),
  passed: z.boolean(),
});
export type GameListing = z.infer<typeof gameListingSchema>;

export const gameListSchema = z.object({
  items: z.array(gameListingSchema),
  resetsAt: z.string(),
});
export type GameList = z.infer<typeof gameListSchema>;

export const itemMemorySchema = z.object({
  itemId: z.string(),
  /** Spaced right answers since the last mistake. */
  step: z.number(),
  /** When it comes back; null for an item that needs no review. */
  dueAt: z.string().nullable(),
  answeredAt: z.string(),
});
export type ItemMemory = z.infer<typeof itemMemorySchema>;
