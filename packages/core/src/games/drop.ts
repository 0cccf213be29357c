import {
  blankOutcome,
  type MoveFault,
  type Outcome,
  withVerdict,
} from './outcome';
import type { Drop, Move } from './schemas';

export const DROP_DURATION_MS = 60_000;
export const DROP_LIVES = 3;
/** An item rests on the floor this long before it is lost. */
export const LAST_CHANCE_MS = 900;
/** Nobody sees an item and sorts it, or sorts two, in less. */
export const QUICKEST_REACTION_MS = 250;
const QUICKEST_REPEAT_MS = 100;

const ITEM_SCORE = 50;
const COMBO_STEP = 5;
const TOP_MULTIPLIER = 4;
const STREAK_FOR_A_LIFE = 15;

export type DropOutcome = Outcome & { lives: number };

/** What the next right item is multiplied by. */
export function comboMultiplier(streak: number): number {
  return Math.min(TOP_MULTIPLIER, 1 + Math.floor(streak / COMBO_STEP));
}

type DropEvent = { index: number; choice: number | null; atMs: number };

function settle(
  drop: Drop,
  outcome: DropOutcome,
  { index, choice }: DropEvent
): DropOutcome {
  const isCorrect = choice === drop.items[index]?.answer;
  const gained = isCorrect ? ITEM_SCORE * comboMultiplier(outcome.streak) : 0;
  const next = withVerdict(outcome, { index, choice, isCorrect, gained });
  const won = Number(isCorrect && next.streak % STREAK_FOR_A_LIFE === 0);
  const lives = Math.min(DROP_LIVES, outcome.lives + (isCorrect ? won : -1));
  return { ...next, lives, isOver: next.isOver || lives === 0 };
}

/** The game as it stands at `nowMs`; by default, once it has run its course. */
export function replayDrop(
  drop: Drop,
  moves: readonly Move[],
  nowMs = Infinity
): DropOutcome {
  const sorted = new Set(moves.map(({ index }) => index));
  const losses = drop.items.flatMap(({ lostMs }, index) =>
    drop.timed && lostMs <= nowMs && !sorted.has(index)
      ? [{ index, choice: null, atMs: lostMs }]
      : []
  );
  return [...losses, ...moves]
    .sort((a, b) => a.atMs - b.atMs)
    .reduce<DropOutcome>(
      (outcome, event) =>
        outcome.isOver ? outcome : settle(drop, outcome, event),
      {
        ...blankOutcome(drop.items.length),
        lives: DROP_LIVES,
      }
    );
}

/** Why `move` cannot follow `earlier`, if it cannot. */
export function dropMoveFault(
  drop: Drop,
  earlier: readonly Move[],
  move: Move
): MoveFault | null {
  const item = drop.items[move.index];
  const isInPlay = drop.timed
    ? item !== undefined &&
      move.atMs < item.lostMs &&
      earlier.every(({ index }) => index !== move.index)
    : move.index === earlier.length;
  if (
    !item ||
    !isInPlay ||
    move.choice >= drop.bins.length ||
    replayDrop(drop, earlier, move.atMs).isOver
  ) {
    return 'illegal_move';
  }
  const previousMs = earlier.at(-1)?.atMs ?? 0;
  const seenMs = drop.timed ? item.appearsMs : previousMs;
  return move.atMs - seenMs < QUICKEST_REACTION_MS ||
    move.atMs - previousMs < QUICKEST_REPEAT_MS
    ? 'too_fast'
    : null;
}

export function dropFault(
  drop: Drop,
  moves: readonly Move[]
): MoveFault | null {
  return moves.reduce<MoveFault | null>(
    (fault, move, at) => fault ?? dropMoveFault(drop, moves.slice(0, at), move),
    null
  );
}
