import { useEffect } from 'react';
import { create } from 'zustand';

const useHolders = create(() => ({ count: 0 }));

const addHolders = (change: number): void =>
  useHolders.setState(({ count }) => ({ count: count + change }));

/** Marks a verification or a game as under way, so that opening a notification does not discard it. */
export function useWorkInHand(active: boolean): void {
  useEffect(() => {
    if (!active) return;
    addHolders(1);
    return () => addHolders(-1);
  }, [active]);
}

export function hasWorkInHand(): boolean {
  return useHolders.getState().count > 0;
}
