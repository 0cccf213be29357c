import { formatEmissions, formatMass } from '@recycling/core/impact/format';
import type { Amounts } from '@recycling/core/impact/schemas';
import { useTranslation } from 'react-i18next';

type AmountsText = Record<keyof Amounts | 'sentence', string>;

/** Writes each amount with its unit, and all three as one sentence for screen readers. */
export function useAmountsText(): (amounts: Amounts) => AmountsText {
  const { t, i18n } = useTranslation('impact');
  return ({ items, weightKg, co2eKg }) => {
    const weight = formatMass(weightKg, i18n.language);
    const co2e = formatEmissions(co2eKg, i18n.language);
    return {
      items: items.toLocaleString(i18n.language),
      weightKg: weight,
      co2eKg: co2e,
      sentence: t('amounts', { count: items, weight, co2e }),
    };
  };
}
