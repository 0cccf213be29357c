import { LinearGradient } from 'expo-linear-gradient';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
  useState,
} from 'react';
import { RefreshControl, type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/lib/motion';

import { colors } from './colors';
import { FormScrollView } from './keyboard';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { RevealContext } from './spotlight';

type BodyProps = {
  children: ReactNode;
  /** Pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** False runs the content to the screen's edges, with no gaps. */
  padded?: boolean;
};

type Props = ScreenHeaderProps &
  BodyProps & {
    /** False for a screen that holds its own list or map. */
    scroll?: boolean;
    /** Pinned under the content: the screen's main action. */
    footer?: ReactNode;
  };

const ROOM_ABOVE_SUBJECT = 96;

function ScrollingBody({
  children,
  onRefresh,
  padded,
}: BodyProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const animated = !useReducedMotion();

  const reveal = useCallback(
    (subject: View) => {
      if (!content.current) return;
      subject.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({
          y: Math.max(0, top - ROOM_ABOVE_SUBJECT),
          animated,
        })
      );
    },
    [animated]
  );
  const refresh = (): void => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };

  return (
    <FormScrollView
      ref={scroller}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refresh}
            tintColor={colors.cream}
          />
        )
      }
    >
      <View
        ref={content}
        collapsable={false}
        className={padded ? 'grow gap-4 px-4 pb-9 pt-1' : 'grow'}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </FormScrollView>
  );
}

export function Screen({
  children,
  onRefresh,
  padded = true,
  scroll = true,
  footer,
  ...header
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.night.top, colors.night.bottom]}
      style={{ flex: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {(header.title ?? header.back) && <ScreenHeader {...header} />}
      {scroll ? (
        <ScrollingBody onRefresh={onRefresh} padded={padded}>
          {children}
        </ScrollingBody>
      ) : (
        <View className={padded ? 'flex-1 gap-4 px-4 pt-1' : 'flex-1'}>
          {children}
        </View>
      )}
      {footer && <View className="gap-2 px-4 pb-4 pt-3">{footer}</View>}
    </LinearGradient>
  );
}
