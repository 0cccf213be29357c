import type { ActionPayload } from '@recycling/core/actions/schemas';
import { router } from 'expo-router';
import { t as translate } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sendQueue } from '@/api/actions/queue-sync';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { colors } from '@/components/ui/colors';
import { ListRow } from '@/components/ui/list-row';
import { MaterialIcon } from '@/components/ui/material-icon';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import {
  canTryAgain,
  explainRejection,
} from '@/features/verify/explain-rejection';
import { useIsOnline } from '@/lib/network';
import { setCurrentItem } from '@/store/current-item';
import { usePendingActions } from '@/store/queue';
import {
  dismissRefusal,
  type RefusedAction,
  useRefusedActions,
} from '@/store/refused-actions';

const nameOf = ({ itemName, materialCode }: ActionPayload): string =>
  itemName ?? translate(`materials.${materialCode}`);

const describe = (payload: ActionPayload): string =>
  translate('success.what', {
    ns: 'verify',
    quantity: payload.quantity,
    itemName: nameOf(payload),
  });

function tryAgain({ clientId, payload }: RefusedAction): void {
  const {
    scanId = null,
    itemId = null,
    materialCode: material,
    quantity,
  } = payload;
  setCurrentItem({
    scanId,
    itemId,
    itemName: nameOf(payload),
    material,
    quantity,
  });
  dismissRefusal(clientId);
  router.navigate('/verify');
}

function RefusalNote({ action }: { action: RefusedAction }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  return (
    <Notice
      tone="warning"
      title={t('refused.title', { what: describe(action.payload) })}
      body={explainRejection(action, action.payload.materialCode)}
    >
      <View className="-mb-2 -ml-4 flex-row flex-wrap">
        {canTryAgain(action) && (
          <Button
            label={t('common:tryAgain')}
            variant="ghost"
            size="small"
            onPress={() => tryAgain(action)}
          />
        )}
        <Button
          label={t('refused.dismiss')}
          variant="ghost"
          size="small"
          onPress={() => dismissRefusal(action.clientId)}
        />
      </View>
    </Notice>
  );
}

/** The offline queue, and what it was refused. */
export function PendingActions(): ReactElement {
  const { t } = useTranslation(['home', 'verify']);
  const pending = usePendingActions();
  const refused = useRefusedActions();
  const isOnline = useIsOnline();
  return (
    <>
      {refused.map((action) => (
        <RefusalNote key={action.clientId} action={action} />
      ))}
      {pending.length > 0 && (
        <Section
          title={t('pending.title')}
          action={
            isOnline
              ? { label: t('pending.send'), onPress: () => void sendQueue() }
              : undefined
          }
        >
          <RowGroup>
            {pending.map(({ clientId, payload }) => (
              <ListRow
                key={clientId}
                title={describe(payload)}
                subtitle={t(`pending.method.${payload.method}`)}
                left={<MaterialIcon material={payload.materialCode} />}
                right={
                  <View>
                    <Badge
                      label={t('verify:pending.badge')}
                      icon={Clock}
                      color={colors.gold.DEFAULT}
                    />
                  </View>
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
