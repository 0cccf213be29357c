import type { BottomTabBarProps } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import MapIcon from 'lucide-react-native/icons/map';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { colors } from '@/components/ui/colors';
import { Text } from '@/components/ui/text';

export const TABS = [
  { name: 'index', icon: House },
  { name: 'scan', icon: ScanLine },
  { name: 'map', icon: MapIcon },
  { name: 'challenges', icon: Trophy },
  { name: 'profile', icon: UserRound },
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line/50 bg-night-bar px-1"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {TABS.map(({ name, icon: Icon }) => {
        const selected = state.routes[state.index]?.name === name;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={selected}
            aria-label={t(`tabs.${name}`)}
            onPress={() => navigation.navigate(name)}
            className="h-[58px] flex-1 items-center justify-end gap-0.5 active:opacity-75"
          >
            {name === 'scan' ? (
              <View className="h-14 w-14 shrink-0 items-center justify-center rounded-full bg-orange">
                <Icon size={28} color={colors.ink} />
              </View>
            ) : (
              <View
                className={`h-8 w-14 items-center justify-center rounded-full ${selected ? 'bg-card' : 'bg-transparent'}`}
              >
                <Icon
                  size={22}
                  color={selected ? colors.cream : colors.muted}
                />
              </View>
            )}
            <Text
              variant={selected ? 'label' : 'caption'}
              tone={selected ? 'cream' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="shrink-0 text-[12px] leading-[17px]"
            >
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
