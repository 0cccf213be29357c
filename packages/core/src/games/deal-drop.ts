import { variesByPlace } from '../sorting/advice';
import { adviceCountry } from '../sorting/schemes';
import type { Table } from './deal-quiz';
import { DROP_DURATION_MS } from './drop';
import { householdBins, SPECIAL_DROP_OFF } from './game-bins';
import { type AskableItem, askableItems } from './playable-items';
import { shuffled } from './random';
import type { Drop, FallingItem } from './schemas';

const HOUSEHOLD_BINS = 3;
const UNTIMED_ITEMS = 20;
const HAZARD_SHARE = 0.17;
const REVIEW_SHARE = 0.3;
/** At the start of the minute, and at its end. */
const GAP_MS = [2100, 950] as const;
const FALL_MS = [7000, 3800] as const;
const LANES = [0, 0.5, 1];

const between = (
  [from, to]: readonly [number, number],
  share: number
): number => Math.round(from + (to - from) * share);

function timetable(): Pick<FallingItem, 'appearsMs' | 'lostMs'>[] {
  const times = [];
  for (let appearsMs = 0; ;) {
    const share = appearsMs / DROP_DURATION_MS;
    const lostMs = appearsMs + between(FALL_MS, share);
    if (lostMs > DROP_DURATION_MS) return times;
    times.push({ appearsMs, lostMs });
    appearsMs += between(GAP_MS, share);
  }
}

export function dealDrop(
  { random, country, dueItemIds }: Table,
  timed: boolean
): Drop {
  // There is no time to read a caveat, so items that places disagree about stay out.
  const pool = askableItems(country).filter((item) => !variesByPlace(item));
  const stocked = householdBins(country).filter((bin) =>
    pool.some(({ binId }) => binId === bin.id)
  );
  const household = shuffled(stocked, random).slice(0, HOUSEHOLD_BINS);
  const bins = [...household, SPECIAL_DROP_OFF];
  const times = timed ? timetable() : timetable().slice(0, UNTIMED_ITEMS);

  const dealt: AskableItem[] = [];
  let lane = 0;
  const items = times.flatMap((time, index) => {
    const topLevel = 1 + Math.floor((3 * index) / times.length + 0.5);
    const answer =
      index >= 3 && random() < HAZARD_SHARE
        ? household.length
        : Math.floor(random() * household.length);
    const wantsReview = random() < REVIEW_SHARE;
    const staleness = (item: AskableItem): number =>
      (wantsReview && dueItemIds.includes(item.id) && !dealt.includes(item)
        ? -1
        : 0) +
      (item.level > topLevel ? times.length : 0) +
      (dealt.lastIndexOf(item) + 1) / times.length;
    const [item] = shuffled(
      pool.filter(({ binId }) => binId === bins[answer]?.id),
      random
    ).sort((a, b) => staleness(a) - staleness(b));
    if (!item) return [];
    dealt.push(item);
    // Never the lane of the item before, which it could cover.
    lane =
      (lane + 1 + Math.floor(random() * (LANES.length - 1))) % LANES.length;
    return [{ ...time, itemId: item.id, answer, lane: LANES[lane] ?? 0 }];
  });
  return { type: 'drop', timed, country: adviceCountry(country), bins, items };
}
