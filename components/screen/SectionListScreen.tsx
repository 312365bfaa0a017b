import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/ui/AppCard';
import { layoutStyles } from '@/lib/theme/layout-styles';

import { ListScreen, type ListScreenProps } from './ListScreen';

/** One row of a list whose rows have different types. Rows of the same `type` are recycled. */
export type ListEntry = { key: string; type: string; renderEntry: () => ReactElement };

type SectionDefinition<Item> = {
  key: string;
  heading: ReactElement;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  /** Whether `renderItem` returns a whole card instead of a row of the section's card. */
  hasSeparateCards?: boolean;
};

/**
 * Returns an entry that is never recycled. Tall content belongs here instead of in the header, because
 * FlashList mounts a full viewport of rows below the header, however tall the header is.
 */
export function buildContentEntry(key: string, content: ReactNode): ListEntry {
  return {
    key,
    type: key,
    renderEntry: () => <View style={[layoutStyles.stack, layoutStyles.listItem]}>{content}</View>,
  };
}

/** Returns the entries of a heading and its items, or no entries if `items` is empty. */
export function buildSectionEntries<Item>({
  key,
  heading,
  items,
  renderItem,
  hasSeparateCards,
}: SectionDefinition<Item>): ListEntry[] {
  if (items.length === 0) return [];
  const itemEntries = items.map((item, index) => ({
    key: `${key}:${index}`,
    type: hasSeparateCards ? 'card' : 'row',
    renderEntry: () =>
      hasSeparateCards ? (
        <View style={layoutStyles.listItem}>{renderItem(item)}</View>
      ) : (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderItem(item)}
        </CardSegment>
      ),
  }));
  return [{ key, type: 'heading', renderEntry: () => heading }, ...itemEntries];
}

type SectionListScreenProps = Omit<
  ListScreenProps<ListEntry>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType'
> & { entries: readonly ListEntry[] };

export function SectionListScreen({ entries, ...screenProps }: SectionListScreenProps): ReactElement {
  return (
    <ListScreen
      {...screenProps}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => item.renderEntry()}
    />
  );
}
