import type { Advice } from '@recycling/core/sorting/advice';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CountrySheet } from '@/components/ui/country-picker';
import { Text } from '@/components/ui/text';
import { countryName } from '@/lib/country-name';
import { setGuestCountry } from '@/store/guest-country';
import { useIsSignedIn } from '@/store/session';

import { claimText, hasUncheckedClaims } from '../claim-text';

type Props = { advice: Advice; country: string };

/** Whose rules these are and how far to trust them. A guest changes country here; a user does in Settings. */
export function SmallPrint({ advice, country }: Props): ReactElement {
  const { t } = useTranslation('scan', { keyPrefix: 'result' });
  const isGuest = !useIsSignedIn();
  const [isChoosing, setIsChoosing] = useState(false);
  const lines = [t('localRules'), ...advice.notes.map(claimText)];
  return (
    <View className="gap-1 px-1">
      <View className="flex-row items-center">
        <Text variant="label" className="flex-1">
          {t(advice.generic ? 'genericCountry' : 'country', {
            country: countryName(country),
          })}
        </Text>
        {isGuest && (
          <Button
            label={t('changeCountry')}
            variant="ghost"
            size="small"
            className="-mr-4"
            onPress={() => setIsChoosing(true)}
          />
        )}
      </View>
      <Text variant="caption" tone="muted">
        {lines.join(' ')}
      </Text>
      {hasUncheckedClaims(advice) && (
        <Text variant="caption" tone="muted">
          {t('unchecked')}
        </Text>
      )}
      <CountrySheet
        open={isChoosing}
        onClose={() => setIsChoosing(false)}
        value={country}
        onChange={setGuestCountry}
      />
    </View>
  );
}
