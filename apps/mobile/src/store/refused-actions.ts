import type { Refusal } from '@recycling/core/actions/refusal';
import type { ActionPayload } from '@recycling/core/actions/schemas';

import { createAccountStore } from './persisted';

/** The server's no. `refusal` is null when it could not read the request at all. */
export type Rejection = { refusal: Refusal | null; reason: string };

export type RefusedAction = Rejection & {
  clientId: string;
  payload: ActionPayload;
};

const useStore = createAccountStore<{ refused: RefusedAction[] }>(
  'refused-actions',
  { refused: [] }
);

/** Queued actions that were refused while nobody was watching. Home shows each until it is dismissed. */
export function useRefusedActions(): RefusedAction[] {
  return useStore((state) => state.refused);
}

export function dismissRefusal(clientId: string): void {
  useStore.setState(({ refused }) => ({
    refused: refused.filter((action) => action.clientId !== clientId),
  }));
}

export function recordRefusal(action: RefusedAction): void {
  dismissRefusal(action.clientId);
  useStore.setState(({ refused }) => ({ refused: [...refused, action] }));
}
