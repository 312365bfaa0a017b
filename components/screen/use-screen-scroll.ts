import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_CLEARANCE } from '@/lib/theme/tokens';

const TITLE_HIDDEN_OFFSET = 24;

type ScreenScrollProps = Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'keyboardShouldPersistTaps'
> & { contentContainerStyle: ViewStyle };

/** Returns the props shared by every screen's scroll container, and whether its title is scrolled out. */
export function useScreenScroll(): { isTitleHidden: boolean; scrollProps: ScreenScrollProps } {
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.screen + (isInsideTabs ? TAB_BAR_CLEARANCE : 0);

  const scrollProps: ScreenScrollProps = {
    onScroll: ({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_HIDDEN_OFFSET),
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingHorizontal: SPACING.screen, paddingTop: 4, paddingBottom },
  };
  return { isTitleHidden, scrollProps };
}
