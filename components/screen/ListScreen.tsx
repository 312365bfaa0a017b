import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { FadeInView } from '@/components/ui/FadeInView';
import { layoutStyles } from '@/lib/theme/layout-styles';

import { ScreenFrame, type ScreenHeaderProps, ScrollingTitle } from './ScreenFrame';
import { useScreenScroll } from './use-screen-scroll';

// FlashList otherwise keeps the first visible row in position, which hides a row inserted above it.
const CONTENT_POSITION_CONFIG = { disabled: true };

// The height of the rows that are mounted outside the viewport. It applies once the list is scrolled, so
// that opening or searching a list renders fewer rows.
const DRAW_DISTANCE = 250;
// By default the first rows are mounted two at a time, with a layout pass after each pair.
const FIRST_RENDER_CONFIG = { initialDrawBatchSize: 10 };

export type ListScreenProps<Item> = ScreenHeaderProps &
  Pick<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'onEndReached'> & {
    /** Content between the title and the first item. */
    header?: ReactNode;
    emptyContent?: ReactElement | null;
  };

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({
  title,
  subtitle,
  actions,
  isTabRoot,
  header,
  emptyContent,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const headerProps = { title, subtitle, actions, isTabRoot };
  const { isTitleHidden, scrollProps } = useScreenScroll();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <ScreenFrame {...headerProps} isTitleHidden={isTitleHidden}>
      <FadeInView>
        <FlashList
          ref={listRef}
          {...scrollProps}
          {...listProps}
          keyboardDismissMode="on-drag"
          automaticallyAdjustKeyboardInsets
          onEndReachedThreshold={2}
          drawDistance={isTitleHidden ? DRAW_DISTANCE : 0}
          overrideProps={FIRST_RENDER_CONFIG}
          maintainVisibleContentPosition={CONTENT_POSITION_CONFIG}
          ListHeaderComponent={
            <View style={[layoutStyles.stack, layoutStyles.listItem]}>
              <ScrollingTitle {...headerProps} />
              {header}
            </View>
          }

          ListEmptyComponent={emptyContent}
        />
      </FadeInView>
    </ScreenFrame>
  );
}
