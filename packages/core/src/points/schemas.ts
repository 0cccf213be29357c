import * as z from 'zod';

import { knownPosition, latSchema, lngSchema } from '../geo/position';
import { materialCodeSchema } from '../materials/codes';
import { lineSchema } from '../text/user-text';

export const DUPLICATE_RADIUS_M = 15;
export const CONFIRMATIONS_NEEDED = 3;
export const REPORTS_TO_HIDE = 3;
export const NEW_POINT_REWARD = 20;
export const NEAREST_REACH_KM = 50;

const pointTypeSchema = z.enum(['bin', 'sorting_centre', 'drop_off']);

export const pointSchema = z.object({
  id: z.string(),
  name: z.string(),
  type: pointTypeSchema,
  materials: z.array(materialCodeSchema),
  lat: z.number(),
  lng: z.number(),
  source: z.enum(['community', 'osm']),
  osmId: z.string().nullable(),
  addedBy: z.string().nullable(),
  status: z.enum(['unconfirmed', 'confirmed', 'removed']),
  confirmations: z.number(),
  reports: z.number(),
  photoUrl: z.string().nullable(),
});
export type RecyclingPoint = z.infer<typeof pointSchema>;

const NO_POSITION = { path: ['lat'], error: '0, 0 is a missing position.' };

export const newPointSchema = z
  .object({
    lat: latSchema,
    lng: lngSchema,
    type: pointTypeSchema,
    materials: z.array(materialCodeSchema).min(1).max(50),
    name: lineSchema(80).nullish(),
    photoUrl: z.string().max(500).nullish(),
  })
  .refine(knownPosition, NO_POSITION);
export type NewPoint = z.infer<typeof newPointSchema>;

export const reportSchema = z.object({ reason: lineSchema(500).nullish() });

const numberText = z.string().trim().min(1).transform(Number);

export const nearestQuerySchema = z
  .object({
    lat: numberText.pipe(latSchema),
    lng: numberText.pipe(lngSchema),
    material: materialCodeSchema.optional(),
    limit: z.coerce.number().int().min(1).max(50).default(20),
  })
  .refine(knownPosition, NO_POSITION);
export type NearestQuery = z.infer<typeof nearestQuerySchema>;

const boxTextSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(numberText))
  .pipe(z.tuple([lngSchema, latSchema, lngSchema, latSchema]))
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ south, north }) => south <= north, 'South is above north.');

export const areaQuerySchema = z.object({
  bbox: boxTextSchema,
  type: pointTypeSchema.optional(),
  material: materialCodeSchema.optional(),
});
export type AreaQuery = z.infer<typeof areaQuerySchema>;

export const areaSchema = z.object({
  items: z.array(pointSchema),
  clusters: z.array(
    z.object({
      lat: z.number(),
      lng: z.number(),
      count: z.number(),
      /** True when counting stopped early, so `count` means "at least". */
      isCapped: z.boolean(),
    })
  ),
});
export type Area = z.infer<typeof areaSchema>;
