import { MATERIAL_CODES, type MaterialCode } from '../materials/codes';
import { DAY_MS } from '../time/periods';
import { askableItems } from './playable-items';
import type { ItemMemory } from './schemas';

export type ItemAnswer = { itemId: string; isCorrect: boolean };

/** Days until a mistaken item comes back: in the next round, then after each right answer. */
const REVIEW_DAYS = [0, 1, 3, 7];

function atStep(itemId: string, step: number, now: Date): ItemMemory {
  const days = REVIEW_DAYS[step];
  return {
    itemId,
    step,
    dueAt:
      days === undefined
        ? null
        : new Date(now.getTime() + days * DAY_MS).toISOString(),
    answeredAt: now.toISOString(),
  };
}

const isDue = ({ dueAt }: ItemMemory, now: Date): boolean =>
  dueAt !== null && Date.parse(dueAt) <= now.getTime();

export function dueItemIds(
  memories: readonly ItemMemory[],
  now: Date
): string[] {
  return memories
    .filter((memory) => isDue(memory, now))
    .sort((a, b) => Date.parse(a.dueAt ?? '') - Date.parse(b.dueAt ?? ''))
    .map(({ itemId }) => itemId);
}

/** The memories that a round changes. One mistake in it outweighs any right answers for that item. */
export function changedMemories(
  memories: readonly ItemMemory[],
  answers: readonly ItemAnswer[],
  now: Date
): ItemMemory[] {
  return [...new Set(answers.map(({ itemId }) => itemId))].flatMap((itemId) => {
    if (answers.some((answer) => answer.itemId === itemId && !answer.isCorrect))
      return [atStep(itemId, 0, now)];
    const before = memories.find((memory) => memory.itemId === itemId);
    if (!before) return [atStep(itemId, REVIEW_DAYS.length, now)];
    return isDue(before, now) ? [atStep(itemId, before.step + 1, now)] : [];
  });
}

export function mergeMemories(
  memories: readonly ItemMemory[],
  changed: readonly ItemMemory[]
): ItemMemory[] {
  return [
    ...new Map(
      [...memories, ...changed].map((memory) => [memory.itemId, memory])
    ).values(),
  ];
}

export type CorrectedScan = {
  itemId: string | null;
  material: MaterialCode;
  at: Date;
};

/** A corrected scan counts as a mistake on its item, or on a typical one of its material if the games cannot ask about it. */
export function withCorrections(
  memories: readonly ItemMemory[],
  scans: readonly CorrectedScan[],
  country: string | null
): ItemMemory[] {
  const pool = scans.length > 0 ? askableItems(country) : [];
  const lapses = scans.flatMap(({ itemId, material, at }) => {
    const alike = pool.filter((item) => item.material === material);
    const item = alike.find(({ id }) => id === itemId) ?? alike[0];
    const answeredSince = memories.some(
      (memory) =>
        memory.itemId === item?.id &&
        Date.parse(memory.answeredAt) >= at.getTime()
    );
    return item && !answeredSince ? [atStep(item.id, 0, at)] : [];
  });
  return mergeMemories(memories, lapses);
}

export type Mastery = { material: MaterialCode; known: number; total: number };

/** An item is known when its latest answer was right. Materials that the country's games never ask about are left out. */
export function masteryOf(
  memories: readonly ItemMemory[],
  country: string | null
): Mastery[] {
  const known = new Set(
    memories.filter(({ step }) => step > 0).map(({ itemId }) => itemId)
  );
  const pool = askableItems(country);
  return MATERIAL_CODES.map((material) => {
    const items = pool.filter((item) => item.material === material);
    return {
      material,
      known: items.filter(({ id }) => known.has(id)).length,
      total: items.length,
    };
  }).filter(({ total }) => total > 0);
}

/** How many items the next rounds will bring back. */
export function reviewsDue(
  memories: readonly ItemMemory[],
  country: string | null,
  now: Date
): number {
  const due = dueItemIds(memories, now);
  return askableItems(country).filter(({ id }) => due.includes(id)).length;
}
