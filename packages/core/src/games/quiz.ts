import {
  blankOutcome,
  type MoveFault,
  type Outcome,
  withVerdict,
} from './outcome';
import type { Move, Question, Quiz } from './schemas';

/** Nobody reads a question and its options in less. */
export const QUICKEST_ANSWER_MS = 500;

const ANSWER_SCORE = 100;
const LEVEL_BONUS = 50;
const STREAK_BONUS = 20;
const LONGEST_REWARDED_STREAK = 5;

/** What a right answer adds after `streak` others in a row. */
export function streakBonus(streak: number): number {
  return STREAK_BONUS * Math.min(streak, LONGEST_REWARDED_STREAK);
}

function worth(question: Question, streak: number): number {
  const level = question.type === 'bin' ? question.level : 1;
  return ANSWER_SCORE + LEVEL_BONUS * (level - 1) + streakBonus(streak);
}

/** Questions are answered in order, once each. */
export function quizFault(
  { questions }: Quiz,
  moves: readonly Move[]
): MoveFault | null {
  if (
    moves.some(
      ({ index, choice }, at) =>
        index !== at || choice >= (questions[at]?.options.length ?? 0)
    )
  ) {
    return 'illegal_move';
  }
  return moves.some(
    ({ atMs }, at) => atMs - (moves[at - 1]?.atMs ?? 0) < QUICKEST_ANSWER_MS
  )
    ? 'too_fast'
    : null;
}

export function replayQuiz(
  { questions }: Quiz,
  moves: readonly Move[]
): Outcome {
  return moves.reduce((outcome, { index, choice }) => {
    const question = questions[index];
    const isCorrect = question !== undefined && choice === question.answer;
    return withVerdict(outcome, {
      index,
      choice,
      isCorrect,
      gained: isCorrect ? worth(question, outcome.streak) : 0,
    });
  }, blankOutcome(questions.length));
}
