import * as z from 'zod';

export const TARGET_TYPES = [
  'challenge',
  'friend_request',
  'achievement',
  'point',
] as const;

export const targetSchema = z.object({
  type: z.enum(TARGET_TYPES),
  id: z.string().regex(/^[\w-]{1,64}$/),
});
export type Target = z.infer<typeof targetSchema>;

export const TARGET_TYPE_OF_KIND = {
  friend_request_received: 'friend_request',
  friend_request_accepted: 'friend_request',
  challenge_completed: 'challenge',
  challenge_ending: 'challenge',
  cleanup_starting: 'challenge',
  achievement_unlocked: 'achievement',
  point_confirmed: 'point',
  point_merged: 'point',
  point_removed: 'point',
} as const satisfies Record<string, Target['type']>;

export type NotificationKind = keyof typeof TARGET_TYPE_OF_KIND;
