import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FadeIn } from './fade-in';
import { IconButton } from './icon-button';
import { KeyboardAvoidingView } from './keyboard';
import { Text } from './text';
import { SheetToastHost } from './toast-host';

type Props = {
  open: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** False makes it tall and leaves scrolling to a list inside it. */
  scroll?: boolean;
};

export function Sheet({
  open,
  onClose,
  title,
  children,
  scroll = true,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: insets.top + 48,
        }}
      >
        <View
          pointerEvents="box-none"
          className="w-full max-w-phone flex-1 justify-end self-center"
        >
          <FadeIn rise={80} style={{ flexShrink: 1, flexGrow: scroll ? 0 : 1 }}>
            <View
              className="shrink grow rounded-t-3xl border-t border-line bg-night-top"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-2 py-3 pl-4 pr-2">
                <Text variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  label={t('close')}
                  variant="plain"
                  onPress={onClose}
                />
              </View>
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-4 px-4 pb-6"
                >
                  {children}
                </ScrollView>
              ) : (
                <View className="flex-1 gap-3 px-4">{children}</View>
              )}
            </View>
          </FadeIn>
        </View>
      </KeyboardAvoidingView>
      <SheetToastHost />
    </Modal>
  );
}
