import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { secureStorage } from '@/lib/secure-storage';
import { accountStorage } from '@/lib/storage';

export type Session = { token: string; userId: string };

/** `expired` is a 401; the user asked for the others. */
export type SessionEvent = 'signed_in' | 'signed_out' | 'expired';

const useSessionStore = create<{ session: Session | null }>()(
  persist((): { session: Session | null } => ({ session: null }), {
    name: 'session',
    storage: createJSONStorage(() => secureStorage),
  })
);

const listeners = new Set<(event: SessionEvent) => void>();

export function onSessionEvent(
  listener: (event: SessionEvent) => void
): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function currentSession(): Session | null {
  return useSessionStore.getState().session;
}

export function useSession(): Session | null {
  return useSessionStore((state) => state.session);
}

export function useIsSignedIn(): boolean {
  return useSession() !== null;
}

/** Forgets the token and all that the account left on the phone, apart from its offline queue. */
export function endSession(
  event: 'signed_out' | 'expired' = 'signed_out'
): void {
  useSessionStore.setState({ session: null });
  accountStorage.clearAll();
  listeners.forEach((listener) => listener(event));
}

export function beginSession(session: Session): void {
  if (currentSession()) endSession();
  useSessionStore.setState({ session });
  listeners.forEach((listener) => listener('signed_in'));
}
