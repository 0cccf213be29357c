import * as z from 'zod';

export const errorSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
});
export type ApiErrorBody = z.infer<typeof errorSchema>;

export type Page<Item> = { items: Item[]; nextCursor?: string };

export function pageOf<Item extends z.ZodType>(
  item: Item
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodOptional<z.ZodString>;
}> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Lower case, because ids are compared as strings and iOS writes them in capitals. */
export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A time in a request: ISO 8601 with any offset. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (time) => time >= '1900' && time < '9000',
    'Use a year from 1900 to 8999.'
  );
