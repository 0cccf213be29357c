import { t } from 'i18next';

import type { en } from '@/translations/en';

export function countryName(code: string): string {
  return t(code as keyof typeof en.countries, { ns: 'countries' });
}

export function countryFlag(code: string): string {
  const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;
  return String.fromCodePoint(
    ...[...code].map(
      (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET
    )
  );
}
