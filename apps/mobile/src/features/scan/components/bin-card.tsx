import type { Advice } from '@recycling/core/sorting/advice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { BinPicture } from '@/components/ui/bin-picture';
import { Card } from '@/components/ui/card';
import { binColors, colors } from '@/components/ui/colors';
import { Text } from '@/components/ui/text';

import { claimText } from '../claim-text';

export function BinCard({
  advice: { bin, generic, reason, varies },
}: {
  advice: Advice;
}): ReactElement {
  const { t } = useTranslation('scan', { keyPrefix: 'result' });
  return (
    <Card className="p-0">
      <View
        className="h-1.5"
        style={{
          backgroundColor: bin.colour ? binColors[bin.colour] : colors.line,
        }}
      />
      <View className="flex-row items-center gap-3 p-4">
        <View className="flex-1 gap-0.5">
          <Text variant="eyebrow" tone="teal">
            {bin.dropOff ? t('takeTo') : t('goesIn')}
          </Text>
          <Text variant="heading" className="text-[25px] leading-[31px]">
            {claimText({ text: bin.name, unchecked: bin.unchecked })}
          </Text>
          {bin.localName && (
            <Text variant="strong" tone="muted">
              {bin.localName}
            </Text>
          )}
          {(bin.colourLabel ?? generic) && (
            <View className="mt-1.5">
              {generic ? (
                <Badge label={t('generic')} color={colors.gold.DEFAULT} />
              ) : (
                <Badge
                  label={t('colour', { colour: bin.colourLabel })}
                  color={colors.cream}
                />
              )}
            </View>
          )}
        </View>
        <BinPicture bin={bin} size={88} />
      </View>
      <View className="gap-2 bg-well/60 px-4 py-3">
        <Text variant="caption" className="text-[15px] leading-[21px]">
          {claimText(reason)}
        </Text>
        {varies && (
          <Text
            variant="caption"
            tone="gold"
            className="text-[15px] leading-[21px]"
          >
            {claimText(varies)}
          </Text>
        )}
      </View>
    </Card>
  );
}
