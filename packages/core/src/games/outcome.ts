/** How one question or falling item went. */
export type Verdict = {
  index: number;
  /** Null for an item that hit the floor. */
  choice: number | null;
  isCorrect: boolean;
  gained: number;
};

export type Outcome = {
  score: number;
  correct: number;
  total: number;
  /** Right answers in a row, now and at best. */
  streak: number;
  bestStreak: number;
  verdicts: Verdict[];
  isOver: boolean;
};

/** Why a list of moves cannot have been played. */
export type MoveFault = 'illegal_move' | 'too_fast';

export function blankOutcome(total: number): Outcome {
  return {
    score: 0,
    correct: 0,
    total,
    streak: 0,
    bestStreak: 0,
    verdicts: [],
    isOver: false,
  };
}

export function withVerdict<Tally extends Outcome>(
  tally: Tally,
  verdict: Verdict
): Tally {
  const streak = verdict.isCorrect ? tally.streak + 1 : 0;
  return {
    ...tally,
    score: tally.score + verdict.gained,
    correct: tally.correct + Number(verdict.isCorrect),
    streak,
    bestStreak: Math.max(tally.bestStreak, streak),
    verdicts: [...tally.verdicts, verdict],
    isOver: tally.verdicts.length + 1 === tally.total,
  };
}
