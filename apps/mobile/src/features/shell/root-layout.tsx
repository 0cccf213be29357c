import '@/lib/i18n';

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { DarkTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { startQueueSync } from '@/api/actions/queue-sync';
import { offlineCache, queryClient } from '@/api/query-client';
import { colors } from '@/components/ui/colors';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { ToastHost } from '@/components/ui/toast-host';
import { SessionGate } from '@/features/auth/components/session-gate';

import { OfflineFrame } from './components/offline-frame';

const FONTS = {
  Fraunces: require('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
  SourceSans: require('@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf'),
  SourceSansSemiBold: require('@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf'),
  SourceSansBold: require('@expo-google-fonts/source-sans-3/700Bold/SourceSans3_700Bold.ttf'),
};

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.night.top },
};

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = hasFonts || fontError !== null;
  useEffect(() => {
    if (!isReady) return;
    void SplashScreen.hideAsync();
    return startQueueSync();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <View className="flex-1 bg-night-bottom">
      <KeyboardProvider>
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={offlineCache}
        >
          <ThemeProvider value={THEME}>
            <StatusBar style="light" />
            <View className="w-full max-w-phone flex-1 self-center overflow-hidden">
              <OfflineFrame>
                <Stack screenOptions={{ headerShown: false }} />
              </OfflineFrame>
              <SessionGate />
              <ToastHost />
            </View>
          </ThemeProvider>
        </PersistQueryClientProvider>
      </KeyboardProvider>
    </View>
  );
}
