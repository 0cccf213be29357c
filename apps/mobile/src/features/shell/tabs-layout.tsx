import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { colors } from '@/components/ui/colors';

import { TabBar, TABS } from './components/tab-bar';

export function TabsLayout(): ReactElement {
  // The tab bar already keeps its screens clear of the home bar.
  const insets = { ...useSafeAreaInsets(), bottom: 0 };
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.night.top },
      }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
