import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { FadeInView } from '@/components/ui/FadeInView';
import { layoutStyles } from '@/lib/theme/layout-styles';

import { ScreenFrame, type ScreenHeaderProps, ScrollingTitle } from './ScreenFrame';
import { useScreenScroll } from './use-screen-scroll';

/** A scrolling screen for content of bounded length. Unbounded content uses `ListScreen`. */
export function Screen({
  children,
  ...headerProps
}: ScreenHeaderProps & { children: ReactNode }): ReactElement {
  const { isTitleHidden, scrollProps } = useScreenScroll();
  return (
    <ScreenFrame {...headerProps} isTitleHidden={isTitleHidden}>
      <FadeInView>
        {/* tabIndex lets a hardware keyboard scroll a screen whose content has no control. */}
        <ScrollView {...scrollProps} tabIndex={0}>
          <View style={layoutStyles.stack}>
            <ScrollingTitle {...headerProps} />
            {children}
          </View>
        </ScrollView>
      </FadeInView>
    </ScreenFrame>
  );
}
