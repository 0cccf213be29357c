import { lessonById, LESSONS } from '../lessons/lessons';
import { dealDrop } from './deal-drop';
import { dealMissionQuiz, dealSortQuiz } from './deal-quiz';
import { dropFault, replayDrop } from './drop';
import { dueItemIds, type ItemAnswer } from './memory';
import { BIN_DROP, MINI_GAMES } from './mini-games';
import type { MoveFault, Outcome } from './outcome';
import { quizFault, replayQuiz } from './quiz';
import { seededRandom } from './random';
import type { Deal, GameListing, ItemMemory, Move } from './schemas';

export type Game = Pick<GameListing, 'id' | 'kind' | 'title'>;

export const GAMES: readonly Game[] = [
  ...MINI_GAMES.map((game) => ({ ...game, kind: 'game' as const })),
  ...LESSONS.map(({ id, title }) => ({ id, title, kind: 'mission' as const })),
];

export type Player = {
  seed: number;
  country: string | null;
  memories: readonly ItemMemory[];
  now: Date;
  untimed: boolean;
};

export function dealRound(
  gameId: string,
  { seed, country, memories, now, untimed }: Player
): Deal {
  const table = {
    random: seededRandom(seed),
    country,
    dueItemIds: dueItemIds(memories, now),
  };
  const lesson = lessonById(gameId);
  if (lesson) return dealMissionQuiz(lesson, table);
  return gameId === BIN_DROP ? dealDrop(table, !untimed) : dealSortQuiz(table);
}

/** Allows for a phone's clock running a little fast. */
const CLOCK_DRIFT = 1.02;

/** `elapsedMs` is the time since the deal by the dealer's clock, which the moves' own times cannot outrun. */
export function roundFault(
  deal: Deal,
  moves: readonly Move[],
  elapsedMs: number
): MoveFault | null {
  const fault =
    deal.type === 'quiz' ? quizFault(deal, moves) : dropFault(deal, moves);
  return (
    fault ??
    ((moves.at(-1)?.atMs ?? 0) > Math.max(0, elapsedMs) * CLOCK_DRIFT
      ? 'too_fast'
      : null)
  );
}

export function replayRound(deal: Deal, moves: readonly Move[]): Outcome {
  return deal.type === 'quiz'
    ? replayQuiz(deal, moves)
    : replayDrop(deal, moves);
}

export function isPass(deal: Deal, { correct }: Outcome): boolean {
  return (
    deal.type === 'quiz' && deal.passMark !== null && correct >= deal.passMark
  );
}

/** What the round showed of the player's knowledge. An item that hit the floor shows nothing. */
export function itemAnswers(deal: Deal, { verdicts }: Outcome): ItemAnswer[] {
  return verdicts.flatMap(({ index, choice, isCorrect }) => {
    const asked =
      deal.type === 'quiz' ? deal.questions[index] : deal.items[index];
    return asked && 'itemId' in asked && choice !== null
      ? [{ itemId: asked.itemId, isCorrect }]
      : [];
  });
}
