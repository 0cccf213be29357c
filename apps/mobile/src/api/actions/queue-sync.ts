import { MINUTE_MS } from '@recycling/core/time/periods';
import { t } from 'i18next';

import { isOnline, onConnectionChange, onReturnToApp } from '@/lib/network';
import { showRetryToast, showToast } from '@/lib/toast';
import { type QueuedAction, readQueue, removeEntry } from '@/store/queue';
import { recordRefusal } from '@/store/refused-actions';
import { currentSession, onSessionEvent, type Session } from '@/store/session';

import { describeError, hasStatus } from '../api-error';
import { refreshAfterPoints } from '../query-client';
import { submitEntry, type Verdict } from './submit-entry';

const FIRST_RETRY_MS = 4000;
const SLOWEST_RETRY_MS = 2 * MINUTE_MS;

const sending = new Map<string, Promise<void>>();
const watchers = new Map<string, (verdict: Verdict) => void>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryDelayMs = FIRST_RETRY_MS;

/** Hands an entry's verdict to a screen, in place of the toast or the note on Home. */
export function watchVerdict(
  clientId: string,
  watcher: (verdict: Verdict) => void
): () => void {
  watchers.set(clientId, watcher);
  return () => void watchers.delete(clientId);
}

function announce({ clientId, payload }: QueuedAction, verdict: Verdict): void {
  const watcher = watchers.get(clientId);
  if (watcher) watcher(verdict);
  else if (verdict.status === 'rejected') {
    recordRefusal({
      clientId,
      payload,
      refusal: verdict.refusal,
      reason: verdict.reason,
    });
  } else {
    const { itemName, points } = verdict.action;
    showToast(t('synced', { ns: 'verify', itemName, count: points }));
  }
}

function retryLater(): void {
  retryTimer ??= setTimeout(() => {
    retryTimer = undefined;
    retryDelayMs = Math.min(retryDelayMs * 2, SLOWEST_RETRY_MS);
    void sendAll({ quietly: true });
  }, retryDelayMs);
}

function forgetRetries(): void {
  clearTimeout(retryTimer);
  retryTimer = undefined;
  retryDelayMs = FIRST_RETRY_MS;
}

async function settle(
  session: Session,
  entry: QueuedAction,
  quietly: boolean
): Promise<void> {
  try {
    const verdict = await submitEntry(session, entry);
    // Its owner has left: they get the same verdict when they are back.
    if (currentSession()?.userId !== session.userId) return;
    if (!verdict) return retryLater();
    announce(entry, verdict);
    void refreshAfterPoints();
    await removeEntry(session.userId, entry);
  } catch (error) {
    if (!currentSession()) return;
    if (!quietly && !hasStatus(error, 401))
      showRetryToast(describeError(error), () => void sendQueue());
    retryLater();
  }
}

/** Tries one of the signed-in account's entries, ahead of the rest. Resolves when the try is over, with or without a verdict. */
export function sendEntry(
  clientId: string,
  { quietly = false } = {}
): Promise<void> {
  const session = currentSession();
  const entry =
    session &&
    readQueue(session.userId).find((queued) => queued.clientId === clientId);
  if (!entry || !isOnline()) return Promise.resolve();
  const attempt =
    sending.get(clientId) ??
    settle(session, entry, quietly).finally(() => sending.delete(clientId));
  sending.set(clientId, attempt);
  return attempt;
}

// One at a time and oldest first, so that the daily cap falls where it would have online.
async function sendAll(options: { quietly: boolean }): Promise<void> {
  const session = currentSession();
  for (const { clientId } of session ? readQueue(session.userId) : [])
    await sendEntry(clientId, options);
}

export function sendQueue(): Promise<void> {
  forgetRetries();
  return sendAll({ quietly: false });
}

/** Sends the queue now, and whenever there is a new chance that it gets through. */
export function startQueueSync(): () => void {
  const send = (): void => void sendQueue();
  const subscriptions = [
    onConnectionChange(send),
    onReturnToApp(send),
    onSessionEvent(send),
  ];
  send();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    forgetRetries();
  };
}
