import { describe, expect, it } from 'vitest';

import { itemById } from '../catalogue/items';
import { lessonAbout, LESSONS } from '../lessons/lessons';
import { lessonSchema } from '../lessons/schema';
import { MATERIAL_CODES } from '../materials/codes';
import { adviceFor, variesByPlace } from '../sorting/advice';
import { ADVICE_COUNTRIES } from '../sorting/scheme';
import { gameBins } from './game-bins';
import { askableItems } from './playable-items';
import { dealRound, GAMES } from './round';
import type { GameBin } from './schemas';

const SEEDS = Array.from({ length: 12 }, (_, seed) => seed);

/** The options that a player who followed Sort Result could defend. */
function defensible(
  options: GameBin[],
  itemId: string,
  country: string | null
): number[] {
  const { material } = itemById(itemId)!;
  const advice = adviceFor({ material, itemId, country });
  expect(advice.varies, `${itemId} in ${country}`).toBeNull();
  return options.flatMap((option, at) => {
    const fits = option.dropOff
      ? advice.bin.dropOff &&
        (option.id === 'special' ? advice.hazardous : material === 'textile')
      : option.name === advice.bin.name;
    return fits ? [at] : [];
  });
}

describe.each([...ADVICE_COUNTRIES, 'KE'])('in %s', (country) => {
  const deal = (gameId: string, seed: number) =>
    dealRound(gameId, {
      seed,
      country,
      memories: [],
      now: new Date(0),
      untimed: false,
    });

  it('every item that can be asked has exactly one right bin, which is Sort Result’s', () => {
    const bins = gameBins(country);
    for (const { id, binId } of askableItems(country)) {
      expect(defensible(bins, id, country).map((at) => bins[at]!.id)).toEqual([
        binId,
      ]);
    }
  });

  it('every dealt question has exactly one right answer', () => {
    for (const { id, kind } of GAMES.filter((game) => game.id !== 'bin-drop')) {
      for (const seed of kind === 'game' ? SEEDS : [1]) {
        const quiz = deal(id, seed);
        if (quiz.type !== 'quiz') throw new Error(`${id} is no quiz`);
        expect(quiz.questions.length, id).toBeGreaterThanOrEqual(
          kind === 'game' ? 10 : 5
        );
        for (const question of quiz.questions) {
          expect(question.options.length).toBeGreaterThanOrEqual(3);
          if (question.type === 'bin')
            expect(
              defensible(question.options, question.itemId, question.country)
            ).toEqual([question.answer]);
          else
            expect(
              question.options.filter(
                (option) => option === question.options[question.answer]
              )
            ).toHaveLength(1);
        }
      }
    }
  });

  it('the bin drop holds only items that nowhere disagrees about', () => {
    for (const seed of SEEDS) {
      const drop = deal('bin-drop', seed);
      if (drop.type !== 'drop') throw new Error('No drop');
      expect(drop.items.length).toBeGreaterThan(30);
      for (const { itemId, answer } of drop.items) {
        expect(variesByPlace(itemById(itemId)!)).toBe(false);
        expect(defensible(drop.bins, itemId, country)).toEqual([answer]);
      }
    }
  });
});

describe('the lessons', () => {
  it('number twelve or more, with distinct ids, and cover every material', () => {
    expect(LESSONS.length).toBeGreaterThanOrEqual(12);
    expect(new Set(GAMES.map(({ id }) => id)).size).toBe(GAMES.length);
    expect(MATERIAL_CODES.filter((material) => !lessonAbout(material))).toEqual(
      []
    );
  });

  it('ask each item question somewhere', () => {
    const neverAsked = LESSONS.flatMap(({ questions }) => questions).filter(
      (question) =>
        'item' in question &&
        !(question.country ? [question.country] : ADVICE_COUNTRIES).some(
          (country) =>
            askableItems(country).some(({ id }) => id === question.item)
        )
    );
    expect(neverAsked).toEqual([]);
  });

  it.each([
    [
      'an unknown picture',
      {
        cards: Array(4).fill({ pictures: ['unicorn'], title: 'A', body: 'B' }),
      },
    ],
    [
      'a repeated option',
      {
        questions: Array(5).fill({
          ask: 'A?',
          right: 'B',
          wrong: ['B', 'C'],
          why: 'D',
        }),
      },
    ],
    ['no source', { sources: [] }],
  ])('refuse a lesson with %s', (_, change) => {
    expect(lessonSchema.safeParse({ ...LESSONS[0], ...change }).success).toBe(
      false
    );
  });
});
