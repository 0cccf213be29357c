import * as z from 'zod';

export const LEDGER_REASONS = [
  'action',
  'challenge',
  'game',
  'add_point',
  'redemption',
] as const;
export type LedgerReason = (typeof LEDGER_REASONS)[number];

export const ledgerEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  delta: z.number(),
  reason: z.enum(LEDGER_REASONS),
  refId: z.string(),
  createdAt: z.string(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
