import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { colors } from '@/components/ui/colors';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/lib/network';

/** Puts a banner above the app while there is no connection. */
export function OfflineFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <View
          role="status"
          className="flex-row items-center justify-center gap-2 bg-teal-deep px-4 pb-1.5"
          style={{ paddingTop: insets.top + 6 }}
        >
          <CloudOff size={15} color={colors.cream} />
          <Text variant="label" className="shrink">
            {t('offline.banner')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
