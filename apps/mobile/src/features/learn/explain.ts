import { itemById } from '@recycling/core/catalogue/items';
import type { Deal, GameBin, Question } from '@recycling/core/games/schemas';
import { adviceFor } from '@recycling/core/sorting/advice';
import type { Claim } from '@recycling/core/sorting/claim';
import { t } from 'i18next';

export type Explanation = {
  itemId?: string;
  subject: string;
  answer: string;
  reason: Claim;
};

export const itemName = (itemId: string): string =>
  itemById(itemId)?.name ?? itemId;

export const optionLabel = (option: GameBin | string): string =>
  typeof option === 'string' ? option : option.name;

export function explainItem(
  itemId: string,
  country: string | null,
  gameBin?: GameBin
): Explanation {
  const { bin, reason } = adviceFor({
    material: itemById(itemId)?.material ?? 'general',
    itemId,
    country,
  });
  const isRenamed = gameBin !== undefined && gameBin.name !== bin.name;
  return {
    itemId,
    subject: itemName(itemId),
    answer: isRenamed
      ? t('quiz.via', { ns: 'learn', game: gameBin.name, bin: bin.name })
      : bin.name,
    reason: {
      ...reason,
      unchecked: reason.unchecked || (isRenamed && bin.unchecked),
    },
  };
}

export function explainQuestion(question: Question): Explanation {
  return question.type === 'bin'
    ? explainItem(
        question.itemId,
        question.country,
        question.options[question.answer]
      )
    : {
        subject: question.prompt,
        answer: question.options[question.answer] ?? '',
        reason: question.reason,
      };
}

export function explainAt(deal: Deal, index: number): Explanation | undefined {
  if (deal.type === 'quiz') {
    const question = deal.questions[index];
    return question && explainQuestion(question);
  }
  const item = deal.items[index];
  return item && explainItem(item.itemId, deal.country, deal.bins[item.answer]);
}
