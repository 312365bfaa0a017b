import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlossaryHelpButton } from '@/components/glossary/GlossaryHelpButton';
import { AppText } from '@/components/ui/AppText';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { FilterChip } from '@/components/ui/FilterChip';
import { SearchBox } from '@/components/ui/SearchBox';
import { EVENT_TYPE_METADATA } from '@/lib/constants/event-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatCount } from '@/lib/utils/format-number';
import { buildBuildingOptions, buildEnumOptions } from '@/lib/utils/select-options';
import type { Building } from '@/types/building';
import { EVENT_TYPES, type EventFilter, type EventTotals } from '@/types/event';

import { DateFilterChip } from './DateFilterChip';
import type { EventFilterState } from './use-event-filter';

const TYPE_OPTIONS = buildEnumOptions(EVENT_TYPES, EVENT_TYPE_METADATA);

type EventFilterBarProps = {
  state: EventFilterState;
  /** The fixed criteria of the screen, which have no chip. */
  scope: EventFilter;
  buildings: readonly Building[];
  totals: EventTotals | undefined;
};

export function EventFilterBar({ state, scope, buildings, totals }: EventFilterBarProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { filter, searchText, setSearchText, updateCriteria } = state;
  const isOpenOnly = filter.status === 'open';
  return (
    <View style={styles.bar}>
      <SearchBox label="Search records" value={searchText} onChangeText={setSearchText} />
      <View style={layoutStyles.wrapRow}>
        {!scope.buildingId && (
          <FilterChip
            label="Building"
            unfilteredLabel="All buildings"
            options={buildBuildingOptions(buildings)}
            value={filter.buildingId}
            onChange={(buildingId) => updateCriteria({ buildingId })}
          />
        )}
        {!scope.type && (
          <FilterChip
            label="Type"
            unfilteredLabel="All types"
            options={TYPE_OPTIONS}
            value={filter.type}
            onChange={(type) => updateCriteria({ type })}
          />
        )}
        {!scope.startDate && <DateFilterChip range={filter} onChange={updateCriteria} />}
        {!scope.status && (
          <ChoiceChip
            role="checkbox"
            label="Open"
            isSelected={isOpenOnly}
            onPress={() => updateCriteria({ status: isOpenOnly ? undefined : 'open' })}
          />
        )}
      </View>
      <View aria-live="polite" style={[layoutStyles.spreadRow, styles.totals]}>
        {totals && (
          <>
            <AppText variant="secondary" tone="neutral">
              {formatCount(totals.eventCount, 'record')}
            </AppText>
            <View style={layoutStyles.wrapRow}>
              <AppText variant="secondary" tone="neutral">
                Spent{' '}
                <AppText variant="secondary" isBold>
                  {formatMoney(totals.totalSpent)}
                </AppText>
              </AppText>
              <GlossaryHelpButton termId="spending" figureLabel="Spent" />
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: 6 }, totals: { minHeight: 20 } });
