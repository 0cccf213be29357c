import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../time/periods';
import { DROP_DURATION_MS, replayDrop } from './drop';
import {
  changedMemories,
  dueItemIds,
  masteryOf,
  mergeMemories,
  withCorrections,
} from './memory';
import { payout } from './payout';
import {
  dealRound,
  itemAnswers,
  type Player,
  replayRound,
  roundFault,
} from './round';
import type { BinQuestion, Drop, ItemMemory, Move, Quiz } from './schemas';

const now = new Date('2027-01-06T12:00:00Z');
const later = (days: number) => new Date(now.getTime() + days * DAY_MS);
const player: Player = {
  seed: 7,
  country: 'DE',
  memories: [],
  now,
  untimed: false,
};
const quizFor = (given: Partial<Player> = {}) =>
  dealRound('sort-quiz', { ...player, ...given }) as Quiz & {
    questions: BinQuestion[];
  };
const dropFor = (given: Partial<Player> = {}) =>
  dealRound('bin-drop', { ...player, ...given }) as Drop;

const answers = ({ questions }: Quiz, wrong: number[] = []): Move[] =>
  questions.map(({ answer, options }, index) => ({
    index,
    choice: (answer + Number(wrong.includes(index))) % options.length,
    atMs: 1000 * (index + 1),
  }));
const sorts = ({ items, bins }: Drop, wrong: number[] = []): Move[] =>
  items.map(({ answer, appearsMs }, index) => ({
    index,
    choice: (answer + Number(wrong.includes(index))) % bins.length,
    atMs: appearsMs + 700,
  }));

describe('the quiz', () => {
  it('deals ten different items of rising difficulty, the same for the same seed', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const { questions } = quizFor({ seed });
        expect(
          questions.map((question) => (question as BinQuestion).level)
        ).toEqual([1, 1, 1, 2, 2, 2, 2, 3, 3, 3]);
        expect(
          new Set(questions.map((question) => (question as BinQuestion).itemId))
            .size
        ).toBe(10);
        expect(quizFor({ seed }).questions).toEqual(questions);
      }),
      { numRuns: 25 }
    );
    expect(quizFor({ seed: 1 })).not.toEqual(quizFor({ seed: 2 }));
  });

  it('adds a bonus for a streak, which a mistake ends', () => {
    const quiz = quizFor();
    expect(
      replayRound(quiz, answers(quiz, [3])).verdicts.map(({ gained }) => gained)
    ).toEqual([100, 120, 140, 0, 150, 170, 190, 260, 280, 300]);
  });

  it('refuses answers that are out of order, off the list or too quick', () => {
    const quiz = quizFor();
    const moves = answers(quiz);
    expect(roundFault(quiz, moves, 10_000)).toBeNull();
    expect(
      roundFault(quiz, [moves[0]!, { ...moves[0]!, atMs: 5000 }], 10_000)
    ).toBe('illegal_move');
    expect(roundFault(quiz, [{ ...moves[0]!, choice: 9 }], 10_000)).toBe(
      'illegal_move'
    );
    expect(
      roundFault(
        quiz,
        moves.map((move) => ({ ...move, atMs: move.atMs / 10 })),
        10_000
      )
    ).toBe('too_fast');
    expect(roundFault(quiz, moves, 2000)).toBe('too_fast');
  });
});

describe('the bin drop', () => {
  const drop = dropFor();

  it('speeds up, and ends within the minute', () => {
    const falls = drop.items.map(({ appearsMs, lostMs }) => lostMs - appearsMs);
    expect(falls).toEqual([...falls].sort((a, b) => b - a));
    expect(falls.at(-1)).toBeLessThan(falls[0]! * 0.65);
    expect(drop.items.at(-1)!.lostMs).toBeLessThanOrEqual(DROP_DURATION_MS);
  });

  it('multiplies the score every five in a row, up to four times', () => {
    const { verdicts, lives, isOver } = replayDrop(drop, sorts(drop));
    expect([0, 4, 5, 10, 15, 30].map((at) => verdicts[at]!.gained)).toEqual([
      50, 50, 100, 150, 200, 200,
    ]);
    expect({ lives, isOver }).toEqual({ lives: 3, isOver: true });
  });

  it('takes a life for a wrong bin or a lost item, and gives one back for fifteen in a row', () => {
    const moves = sorts(drop, [0]);
    expect(replayDrop(drop, moves.slice(0, 1), 1000).lives).toBe(2);
    expect(replayDrop(drop, moves.slice(0, 16), moves[15]!.atMs).lives).toBe(3);
    expect(replayDrop(drop, [])).toMatchObject({
      lives: 0,
      isOver: true,
      score: 0,
      verdicts: { length: 3 },
    });
    expect(itemAnswers(drop, replayDrop(drop, []))).toEqual([]);
  });

  it('refuses a move on an item that is not in play, or after the last life', () => {
    const [first, second] = sorts(drop) as [Move, Move];
    const fault = (moves: Move[]) => roundFault(drop, moves, DROP_DURATION_MS);
    expect(fault(sorts(drop))).toBeNull();
    expect(fault([{ ...second, atMs: 500 }])).toBe('too_fast');
    expect(fault([{ ...first, atMs: drop.items[0]!.lostMs }])).toBe(
      'illegal_move'
    );
    expect(fault([first, { ...first, atMs: 2000 }])).toBe('illegal_move');
    expect(fault(sorts(drop, [0, 1, 2]))).toBe('illegal_move');
  });

  it('waits for the player in the untimed mode', () => {
    const calm = dropFor({ untimed: true });
    const slow = sorts(calm).map((move) => ({
      ...move,
      atMs: (move.index + 1) * 90_000,
    }));
    expect(roundFault(calm, slow, DAY_MS)).toBeNull();
    expect(replayDrop(calm, slow)).toMatchObject({
      correct: 20,
      total: 20,
      lives: 3,
    });
  });

  it('scores no legal play above a perfect one', () => {
    const perfect = replayDrop(drop, sorts(drop)).score;
    fc.assert(
      fc.property(fc.subarray(sorts(drop)), (moves) => {
        expect(replayDrop(drop, moves).score).toBeLessThanOrEqual(perfect);
      })
    );
  });
});

describe('spaced review', () => {
  const answer = (memories: ItemMemory[], isCorrect: boolean, at: Date) =>
    mergeMemories(
      memories,
      changedMemories(memories, [{ itemId: 'receipt', isCorrect }], at)
    );

  it('brings a mistake back at once, then after 1, 3 and 7 days, then lets it go', () => {
    let memories = answer([], false, now);
    for (const day of [0, 1, 4, 11]) {
      expect(dueItemIds(memories, later(day - 0.01))).toEqual([]);
      expect(quizFor({ memories, now: later(day) }).questions).toContainEqual(
        expect.objectContaining({ itemId: 'receipt', isReview: true })
      );
      memories = answer(memories, true, later(day));
    }
    expect(dueItemIds(memories, later(400))).toEqual([]);
  });

  it('does not hurry the schedule for an early right answer', () => {
    const once = answer(answer([], false, now), true, now);
    expect(answer(once, true, later(0.5))).toEqual(once);
  });

  it('treats a corrected scan as a mistake, until the item is next answered', () => {
    const scans = [
      { itemId: 'receipt', material: 'general' as const, at: now },
      { itemId: null, material: 'glass' as const, at: now },
    ];
    expect(dueItemIds(withCorrections([], scans, 'DE'), now)).toEqual([
      'receipt',
      'wine_bottle',
    ]);
    expect(
      dueItemIds(
        withCorrections(answer([], true, later(1)), scans, 'DE'),
        later(1)
      )
    ).toEqual(['wine_bottle']);
  });

  it('counts an item towards mastery while its latest answer is right', () => {
    const known = (memories: ItemMemory[]) =>
      masteryOf(memories, 'DE').find(({ material }) => material === 'general')!
        .known;
    const right = answer([], true, now);
    expect([known([]), known(right), known(answer(right, false, now))]).toEqual(
      [0, 1, 0]
    );
  });
});

describe('what a play pays', () => {
  const today = '2027-01-06';
  const result = { correct: 8, total: 10, passed: true, practice: false };

  it.each([
    ['game', null, {}, 24, 'first_round'],
    ['game', '2027-01-05', { correct: 10 }, 30, 'first_round'],
    ['game', today, {}, 0, 'already_paid_today'],
    ['game', null, { practice: true }, 0, 'practice'],
    ['game', null, { correct: 0 }, 0, 'no_score'],
    ['mission', null, {}, 15, 'first_pass'],
    ['mission', '2027-01-05', {}, 3, 'later_pass'],
    ['mission', today, {}, 0, 'already_paid_today'],
    ['mission', null, { passed: false }, 0, 'not_passed'],
  ] as const)(
    'a %s last paid on %s, with %j',
    (...[kind, lastPaidOn, change, points, reason]) => {
      expect(
        payout({ kind, lastPaidOn, today }, { ...result, ...change })
      ).toEqual({ points, reason });
    }
  );

  it('pays from 1 to 30 for any score above zero', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 50 }),
        fc.nat(50),
        (correct, missed) => {
          const { points } = payout(
            { kind: 'game', lastPaidOn: null, today },
            { ...result, correct, total: correct + missed }
          );
          expect(points >= 1 && points <= 30).toBe(true);
        }
      )
    );
  });
});
