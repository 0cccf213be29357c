import * as z from 'zod';

import { tidyLine } from '../text/user-text';
import { countrySchema } from './countries';
import { displayNameSchema } from './display-name';

export const emailSchema = z
  .string()
  .overwrite((typed) => tidyLine(typed.normalize('NFKC')).toLowerCase())
  .max(254)
  .regex(
    /^[^\s@<>()[\]\\,;:"]+@[^\s@<>()[\]\\,;:".]+(\.[^\s@<>()[\]\\,;:".]+)+$/,
    'Enter an e-mail address, such as name@example.org.'
  );

export const signInCodeSchema = z
  .string()
  .overwrite((typed) => tidyLine(typed.normalize('NFKC')).replace(/[ -]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the e-mail.');

export const emailCodeRequestSchema = z.object({ email: emailSchema });

/** `terminal` means that the server has no SMTP and printed the code instead. */
export const emailCodeReplySchema = z.object({
  delivery: z.enum(['email', 'terminal']),
});
export type EmailCodeReply = z.infer<typeof emailCodeReplySchema>;

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
});

export const profileSchema = z.object({
  displayName: displayNameSchema,
  country: countrySchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** Fields left out keep their value; the first call needs both the name and the country. */
export const profileChangeSchema = profileSchema
  .extend({ avatarUrl: z.string().max(500).nullable() })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** The signed-in user. The name and country are null until first-time set-up. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  country: z.string().nullable(),
  isModerator: z.boolean(),
  pointsTotal: z.number(),
  /** Lifetime and this week's Points earned; spending lowers neither. */
  pointsEarned: z.number(),
  pointsThisWeek: z.number(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const sessionReplySchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type SessionReply = z.infer<typeof sessionReplySchema>;

/** All that other people see of a user. */
export const publicUserSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;
