import type { RecyclingAction } from '@recycling/core/actions/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentActions } from '@/api/actions/use-recent-actions';
import { ListRow } from '@/components/ui/list-row';
import { MaterialIcon } from '@/components/ui/material-icon';
import { QueryState } from '@/components/ui/query-state';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';

const WHEN = {
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
} as const;

function RecentAction({ action }: { action: RecyclingAction }): ReactElement {
  const { t } = useTranslation('verify');
  const { quantity, itemName, points, award } = action;
  const when = new Date(action.createdAt).toLocaleString(undefined, WHEN);
  const how = award?.cap
    ? t(`success.cap.${award.cap}`)
    : t(`success.by.${action.method}`);
  return (
    <ListRow
      title={t('success.what', { quantity, itemName })}
      subtitle={`${when} · ${how}`}
      left={<MaterialIcon material={action.materialCode} />}
      right={
        <Text variant="strong" tone={points > 0 ? 'gold' : 'muted'}>
          {t('worth', { points })}
        </Text>
      }
    />
  );
}

export function RecentActions(): ReactElement | null {
  const { t } = useTranslation('home');
  const recent = useRecentActions();
  if (recent.data?.length === 0) return null;
  return (
    <Section title={t('recent')}>
      <QueryState query={recent} compact>
        {(actions) => (
          <RowGroup>
            {actions.map((action) => (
              <RecentAction key={action.id} action={action} />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </Section>
  );
}
