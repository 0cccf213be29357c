import type { Verdict } from '@recycling/core/games/outcome';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { haptics } from '@/lib/haptics';

import type { Explanation } from '../explain';
import { ClaimParagraph } from './claim-paragraph';

export function AnswerFeedback({
  verdict,
  explanation,
}: {
  verdict: Verdict;
  explanation: Explanation;
}): ReactElement {
  const { t } = useTranslation('learn', { keyPrefix: 'quiz' });
  const { isCorrect, gained, index } = verdict;
  const headline = isCorrect ? t('right', { gained }) : t('wrong');
  const spoken = `${headline} ${explanation.answer}. ${explanation.reason.text}`;
  useEffect(() => {
    haptics[isCorrect ? 'success' : 'warning']();
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [index, isCorrect, spoken]);
  return (
    <View
      role="alert"
      className={`gap-0.5 rounded-2xl border bg-well p-3.5 ${isCorrect ? 'border-leaf' : 'border-danger'}`}
    >
      <Text variant="strong" tone={isCorrect ? 'leaf' : 'danger'}>
        {headline}
      </Text>
      <Text variant="strong">{explanation.answer}</Text>
      <ClaimParagraph claim={explanation.reason} />
    </View>
  );
}
