import { queueEntrySchema } from '@recycling/core/actions/schemas';
import { useMemo } from 'react';
import { createMMKV } from 'react-native-mmkv';
import * as z from 'zod';
import { create } from 'zustand';

import { discardPhoto } from '@/lib/photos/kept';

import { useSession } from './session';

const queuedActionSchema = queueEntrySchema.extend({
  /** The disposal photo's name in the documents folder, until it is uploaded. */
  photoName: z.string().optional(),
});
export type QueuedAction = z.infer<typeof queuedActionSchema>;

// One key per entry, `userId/clientId`, so that no write can damage another entry or account.
// Later releases must read what this one wrote: see queue-0.1.0.json.
export const queueStorage = createMMKV({ id: 'queue' });

function parseEntry(key: string): QueuedAction[] {
  try {
    return [
      queuedActionSchema.parse(JSON.parse(queueStorage.getString(key) ?? '')),
    ];
  } catch {
    // Left where it is, for a release that can read it.
    return [];
  }
}

/** The account's entries, oldest first. */
export function readQueue(userId: string): QueuedAction[] {
  return queueStorage
    .getAllKeys()
    .filter((key) => key.startsWith(`${userId}/`))
    .flatMap(parseEntry)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export function saveEntry(userId: string, entry: QueuedAction): void {
  queueStorage.set(`${userId}/${entry.clientId}`, JSON.stringify(entry));
  announceChange(userId);
}

export async function removeEntry(
  userId: string,
  { clientId, photoName }: QueuedAction
): Promise<void> {
  queueStorage.remove(`${userId}/${clientId}`);
  announceChange(userId);
  if (photoName) await discardPhoto(photoName);
}

/** For an account that has been deleted. Sign-out keeps the queue. */
export async function discardQueue(userId: string): Promise<void> {
  await Promise.all(
    readQueue(userId).map((entry) => removeEntry(userId, entry))
  );
}

const useChangedQueues = create<Record<string, QueuedAction[]>>(() => ({}));

function announceChange(userId: string): void {
  useChangedQueues.setState({ [userId]: readQueue(userId) });
}

/** The signed-in account's actions that have no verdict yet. */
export function usePendingActions(): QueuedAction[] {
  const userId = useSession()?.userId;
  const changed = useChangedQueues((queues) =>
    userId ? queues[userId] : undefined
  );
  return useMemo(
    () => changed ?? (userId ? readQueue(userId) : []),
    [changed, userId]
  );
}
