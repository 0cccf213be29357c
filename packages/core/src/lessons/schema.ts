import * as z from 'zod';

import { itemById } from '../catalogue/items';
import { gameIdSchema } from '../games/schemas';
import { materialCodeSchema } from '../materials/codes';
import { ADVICE_COUNTRIES } from '../sorting/scheme';

const text = (maxLength: number): z.ZodString =>
  z.string().min(1).max(maxLength);
const itemId = z
  .string()
  .refine(
    (id) => itemById(id) !== undefined,
    'The catalogue has no such item.'
  );

const factSchema = z
  .strictObject({
    ask: text(140),
    right: text(70),
    wrong: z.array(text(70)).min(2).max(3),
    why: text(200),
  })
  .refine(
    ({ right, wrong }) => new Set([right, ...wrong]).size === wrong.length + 1,
    'Two options read the same.'
  );

/** Its options, answer and reason come from the sorting advice, for the named country or else the player's. */
const binQuestionSchema = z.strictObject({
  item: itemId,
  country: z.enum(ADVICE_COUNTRIES).optional(),
});

export const lessonSchema = z.strictObject({
  id: gameIdSchema,
  title: text(30),
  summary: text(70),
  /** Sort Result links this material to the lesson. */
  material: materialCodeSchema.optional(),
  cards: z
    .array(
      z.strictObject({
        pictures: z.array(itemId).min(1).max(3),
        title: text(45),
        body: text(280),
      })
    )
    .min(4)
    .max(6),
  questions: z.array(z.union([factSchema, binQuestionSchema])).min(5),
  /** Something to do in real life. */
  task: z.strictObject({ text: text(160), opens: z.enum(['scan', 'map']) }),
  sources: z
    .array(
      z.strictObject({ name: text(80), url: z.url({ protocol: /^https?$/ }) })
    )
    .min(1),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const chapterSchema = z.strictObject({
  title: text(30),
  lessons: z.array(lessonSchema).min(1),
});
export type Chapter = z.infer<typeof chapterSchema>;
