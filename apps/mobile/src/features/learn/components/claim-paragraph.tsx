import type { Claim } from '@recycling/core/sorting/claim';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { claimText } from '@/features/scan/claim-text';

export function ClaimParagraph({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <>
      <Text>{claimText(claim)}</Text>
      {claim.unchecked && (
        <Text variant="caption" tone="muted">
          {t('unchecked')}
        </Text>
      )}
    </>
  );
}
