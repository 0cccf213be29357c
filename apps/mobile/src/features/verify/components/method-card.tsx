import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';

type Props = {
  icon: LucideIcon;
  title: string;
  body: string;
  points: number;
  children: ReactNode;
};

export function MethodCard({
  icon,
  title,
  body,
  points,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('verify');
  return (
    <Card className="gap-3.5">
      <View className="flex-row gap-3">
        <IconDisc icon={icon} size={44} />
        <View className="flex-1">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" className="flex-1">
              {title}
            </Text>
            <Text
              variant="strong"
              tone="gold"
              className="font-heavy text-[19px]"
            >
              {t('worth', { points })}
            </Text>
          </View>
          <Text variant="caption" tone="muted">
            {body}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
