import { useCorrectScan } from '@/api/scans/use-scans';
import {
  type ItemChoice,
  setCurrentItem,
  type SortedItem,
} from '@/store/current-item';

/** Replaces what was recognised with the user's answer, and lets the server keep the correction. */
export function useCorrection(): (
  item: SortedItem,
  choice: ItemChoice
) => void {
  const { mutate } = useCorrectScan();
  return (item, choice) => {
    setCurrentItem({ ...item, ...choice });
    const differs =
      choice.material !== item.material || choice.itemId !== item.itemId;
    if (item.isStored && item.scanId && differs)
      mutate({
        scanId: item.scanId,
        materialCode: choice.material,
        itemId: choice.itemId ?? undefined,
      });
  };
}
