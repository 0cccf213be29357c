import * as z from 'zod';

import { latSchema, lngSchema } from '../geo/position';
import { idSchema, instantSchema, pageQuerySchema } from '../http/envelopes';
import { materialCodeSchema } from '../materials/codes';
import { itemIdSchema, itemNameSchema } from '../scans/schemas';
import { awardSchema } from './award';
import { refusalSchema } from './refusal';

export const MAX_QUANTITY = 20;
export const ACTION_METHODS = ['location', 'photo'] as const;
export const ACTION_STATUSES = ['pending', 'verified', 'rejected'] as const;

export const actionPayloadSchema = z.object({
  /** A scan that the server has not stored (a guest's, or one made offline) is saved under this id. */
  scanId: idSchema.nullish(),
  itemName: itemNameSchema.nullish(),
  itemId: itemIdSchema.nullish(),
  materialCode: materialCodeSchema,
  quantity: z.number().int().min(1).max(MAX_QUANTITY),
  method: z.enum(ACTION_METHODS),
  lat: latSchema.nullish(),
  lng: lngSchema.nullish(),
  accuracyM: z.number().min(0).nullish(),
  mocked: z.boolean().nullish(),
  pointId: idSchema.nullish(),
  proofPhotoUrl: z.string().max(500).nullish(),
});
export type ActionPayload = z.infer<typeof actionPayloadSchema>;

/** An entry of the phone's queue, and the body of `POST /actions`. */
export const queueEntrySchema = z.object({
  clientId: z
    .string()
    .regex(/^[ -~]{1,128}$/, 'Use 1 to 128 printable ASCII characters.'),
  createdAt: instantSchema,
  payload: actionPayloadSchema,
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const actionSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  userId: z.string(),
  scanId: z.string().nullable(),
  itemName: z.string(),
  itemId: z.string().nullable(),
  materialCode: materialCodeSchema,
  quantity: z.number(),
  /** The figures that this action was computed with; later factors never change them. */
  itemKg: z.number(),
  co2eFactorKgPerKg: z.number(),
  factorVersion: z.number(),
  weightKg: z.number(),
  co2eKg: z.number(),
  method: z.enum(ACTION_METHODS),
  pointId: z.string().nullable(),
  distanceM: z.number().nullable(),
  proofPhotoUrl: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  status: z.enum(ACTION_STATUSES),
  points: z.number(),
  award: awardSchema.nullable(),
  /** `award` in English: "2 × 10 + 5 for location". */
  arithmetic: z.string().nullable(),
  refusal: refusalSchema.nullable(),
  /** `refusal` in English. */
  reason: z.string().nullable(),
  createdAt: z.string(),
});
export type RecyclingAction = z.infer<typeof actionSchema>;

export const actionsQuerySchema = pageQuerySchema.extend({
  status: z.enum(ACTION_STATUSES).optional(),
  material: materialCodeSchema.optional(),
  /** Made at or after `from`, and before `to`. */
  from: instantSchema.optional(),
  to: instantSchema.optional(),
});
export type ActionsQuery = z.infer<typeof actionsQuerySchema>;
