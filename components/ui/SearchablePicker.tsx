import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { matchesSearchTerms, splitSearchTerms } from '@/lib/domain/search-text';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { createThemedStyles } from '@/lib/theme/theme-context';
import { SPACING } from '@/lib/theme/tokens';
import { joinDetails } from '@/lib/utils/format-text';
import type { SelectOption } from '@/types/presentation';

import { CardSegment } from './AppCard';
import { AppText } from './AppText';
import { NoMatchesMessage } from './EmptyMessage';
import { FadeInView } from './FadeInView';
import { HeaderButton } from './HeaderButton';
import { ModalLayer } from './ModalLayer';
import { OptionRow } from './OptionRow';
import { SearchBox } from './SearchBox';

export type OptionPickerProps<Value> = {
  title: string;
  options: readonly SelectOption<Value>[];
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function SearchablePicker<Value>({
  title,
  onClose,
  ...listProps
}: OptionPickerProps<Value>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer title={title} onClose={onClose}>
      <FadeInView>
        <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
          <View style={[layoutStyles.row, styles.header]}>
            <AppText variant="figure" role="heading" style={layoutStyles.fill}>
              {title}
            </AppText>
            <HeaderButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          </View>
          <SearchableOptionList {...listProps} />
        </KeyboardAvoidingView>
      </FadeInView>
    </ModalLayer>
  );
}

// The query state is inside the portal: a portal updates its children in a second render pass, which
// resets the text of an input controlled from outside it and interrupts Japanese composition.
function SearchableOptionList<Value>({
  options,
  selectedValue,
  onSelect,
}: Omit<OptionPickerProps<Value>, 'title' | 'onClose'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [searchQuery, setSearchQuery] = useState('');
  const searchTerms = splitSearchTerms(searchQuery);
  const matches = options.filter(({ label, description }) =>
    matchesSearchTerms(joinDetails(label, description), searchTerms),
  );
  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search" value={searchQuery} onChangeText={setSearchQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: SPACING.screen,
          paddingBottom: insets.bottom + SPACING.screen,
        }}
        ListEmptyComponent={<NoMatchesMessage onClearFilters={() => setSearchQuery('')} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <OptionRow
              option={item}
              isSelected={item.value === selectedValue}
              onPress={() => onSelect(item.value)}
            />
          </CardSegment>
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.gap },
  search: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
}));
