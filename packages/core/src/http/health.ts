import * as z from 'zod';

export const healthSchema = z.object({
  recognition: z.enum(['ready', 'loading', 'unavailable']),
  /** Where the sample bins are, on `npm run demo` only. */
  demo: z.object({ lat: z.number(), lng: z.number() }).optional(),
});
export type Health = z.infer<typeof healthSchema>;
