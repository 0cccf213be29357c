import type { SessionReply } from '@recycling/core/accounts/schemas';

import { beginSession } from '@/store/session';

import { ME_KEY } from '../me/use-me';
import { queryClient } from '../query-client';

/** Signs in with the server's reply to a code or a passkey. The Sign-in screen then moves on by itself. */
export function acceptSession({ token, user }: SessionReply): void {
  beginSession({ token, userId: user.id });
  queryClient.setQueryData(ME_KEY, user);
}
