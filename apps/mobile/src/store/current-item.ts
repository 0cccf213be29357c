import type { MaterialCode } from '@recycling/core/materials/codes';
import type { ScanGuess } from '@recycling/core/scans/schemas';

import { createAccountStore } from './persisted';

export type ItemChoice = {
  material: MaterialCode;
  itemId: string | null;
  itemName: string;
};

export type SortedItem = ItemChoice & {
  /** Null until the first try at verifying, for an item that no photo was sent of. */
  scanId: string | null;
  /** The server holds the scan, so it can be told of a correction. */
  isStored?: boolean;
  /** What else the photo might show. */
  candidates?: ScanGuess[];
  quantity?: number;
};

const useStore = createAccountStore<{ item: SortedItem | null }>(
  'current-item',
  { item: null }
);

/** The item between Scan and Verify. It outlasts a restart, and a guest's sign-in. */
export function useCurrentItem(): SortedItem | null {
  return useStore((state) => state.item);
}

export function setCurrentItem(item: SortedItem | null): void {
  useStore.setState({ item });
}
