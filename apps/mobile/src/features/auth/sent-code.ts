import type { EmailCodeReply } from '@recycling/core/accounts/schemas';
import { MINUTE_MS } from '@recycling/core/time/periods';
import { useState } from 'react';

import { createAccountStore } from '@/store/persisted';

export type SentCode = EmailCodeReply & { email: string };

const CODE_LIFE_MS = 10 * MINUTE_MS;

// Persisted, because the phone may close this app while the user reads their mail.
const useStore = createAccountStore<{ sent: SentCode | null; sentAt: number }>(
  'sent-code',
  { sent: null, sentAt: 0 }
);

export function rememberSentCode(sent: SentCode | null): void {
  useStore.setState({ sent, sentAt: Date.now() });
}

/** The code that the user is waiting to type, unless it had run out before the screen opened. */
export function useSentCode(): SentCode | null {
  const [openedAt] = useState(Date.now);
  const { sent, sentAt } = useStore();
  return openedAt - sentAt < CODE_LIFE_MS ? sent : null;
}
