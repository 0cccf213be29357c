import type { Lesson } from '../lessons/schema';
import { claim } from '../sorting/claim';
import { adviceCountry, schemeOf } from '../sorting/schemes';
import { gameBins } from './game-bins';
import { type AskableItem, askableItems } from './playable-items';
import { type Random, shuffled } from './random';
import type { BinQuestion, Question, Quiz } from './schemas';

export type Table = {
  random: Random;
  country: string | null;
  /** Items that are due for review, most overdue first. */
  dueItemIds: readonly string[];
};

const LEVELS = [1, 1, 1, 2, 2, 2, 2, 3, 3, 3];
const MOST_REVIEWS = 4;
const PASS_SHARE = 0.8;

function ask(
  item: AskableItem,
  { random, country, dueItemIds }: Table
): BinQuestion {
  const bins = gameBins(country);
  const decoys = shuffled(
    bins.filter(({ id }) => id !== item.binId),
    random
  ).slice(0, item.level === 1 ? 2 : 3);
  const options = shuffled(
    [...bins.filter(({ id }) => id === item.binId), ...decoys],
    random
  );
  return {
    type: 'bin',
    itemId: item.id,
    country: adviceCountry(country),
    place: schemeOf(country).place,
    options,
    answer: options.findIndex(({ id }) => id === item.binId),
    level: item.level,
    isReview: dueItemIds.includes(item.id),
  };
}

export function dealSortQuiz(table: Table): Quiz {
  const pool = shuffled(askableItems(table.country), table.random);
  const chosen = table.dueItemIds
    .flatMap((due) => pool.filter(({ id }) => id === due))
    .slice(0, MOST_REVIEWS);
  const levels = [...LEVELS];
  for (const { level } of chosen) levels.splice(levels.indexOf(level), 1);
  for (const level of levels) {
    // The bin and material asked about least so far, so that a round is not all bottles.
    const repeats = (item: AskableItem): number =>
      chosen.filter(({ binId }) => binId === item.binId).length +
      chosen.filter(({ material }) => material === item.material).length;
    const fresh = pool.filter(
      (item) => item.level === level && !chosen.includes(item)
    );
    chosen.push(...fresh.sort((a, b) => repeats(a) - repeats(b)).slice(0, 1));
  }
  const rising = shuffled(chosen, table.random).sort(
    (a, b) => a.level - b.level
  );
  return {
    type: 'quiz',
    questions: rising.map((item) => ask(item, table)),
    passMark: null,
  };
}

export function dealMissionQuiz(lesson: Lesson, table: Table): Quiz {
  const questions = lesson.questions.flatMap((source): Question[] => {
    if ('item' in source) {
      const country = source.country ?? table.country;
      return askableItems(country)
        .filter(({ id }) => id === source.item)
        .map((item) => ask(item, { ...table, country }));
    }
    const options = shuffled([source.right, ...source.wrong], table.random);
    return [
      {
        type: 'fact',
        prompt: source.ask,
        options,
        answer: options.indexOf(source.right),
        reason: claim(source.why),
      },
    ];
  });
  return {
    type: 'quiz',
    questions: shuffled(questions, table.random),
    passMark: Math.ceil(questions.length * PASS_SHARE),
  };
}
