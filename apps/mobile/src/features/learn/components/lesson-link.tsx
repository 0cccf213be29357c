import type { MaterialCode } from '@recycling/core/materials/codes';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/icon-disc';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';

export function LessonLink({
  material,
}: {
  material: MaterialCode;
}): ReactElement {
  const { t } = useTranslation(['learn', 'common']);
  return (
    <RowGroup>
      <ListRow
        title={t('link.title', { material: t(`common:materials.${material}`) })}
        subtitle={t('link.subtitle')}
        left={<IconDisc icon={BookOpen} />}
        onPress={() => router.push(`/learn/mission/${material}`)}
      />
    </RowGroup>
  );
}
