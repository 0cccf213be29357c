import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlashMessage, {
  FlashMessageManager,
  hideMessage,
} from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/lib/motion';
import type { Toast } from '@/lib/toast';

import { Button } from './button';
import { IconButton } from './icon-button';
import { Text } from './text';

function ToastCard({
  message: { message, retry },
}: {
  message: Toast;
}): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-phone self-center px-3"
      style={{ paddingTop: top + 10 }}
    >
      <View
        role="alert"
        className="flex-row items-center gap-1 rounded-2xl border border-line bg-night-bar py-1.5 pl-4 pr-1"
      >
        <Text className="flex-1 py-1 text-[15px] leading-[20px]">
          {message}
        </Text>
        {retry && (
          <Button
            label={t('retry')}
            variant="ghost"
            size="small"
            onPress={() => {
              hideMessage();
              retry();
            }}
          />
        )}
        <IconButton
          icon={X}
          label={t('close')}
          variant="plain"
          onPress={() => hideMessage()}
        />
      </View>
    </View>
  );
}

// The library's types call this instance a class.
const hosts = FlashMessageManager as unknown as FlashMessageManager;

const LOOK = {
  position: 'top',
  hideOnPress: false,
  MessageComponent: ToastCard,
} as const;

export function ToastHost(): ReactElement {
  return <FlashMessage {...LOOK} animated={!useReducedMotion()} />;
}

/** A modal covers the app's own host, so it takes over while it is open. */
export function SheetToastHost(): ReactElement {
  const host = useRef<FlashMessage>(null);
  useEffect(() => {
    if (host.current) hosts.hold(host.current);
    return () => hosts.unhold();
  }, []);
  return (
    <FlashMessage
      ref={host}
      canRegisterAsDefault={false}
      {...LOOK}
      animated={!useReducedMotion()}
    />
  );
}
