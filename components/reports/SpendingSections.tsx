import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppBarChart } from '@/components/charts/AppBarChart';
import { LegendItem } from '@/components/charts/LegendItem';
import { DividedCard } from '@/components/ui/AppCard';
import { Section } from '@/components/ui/Section';
import { useCollapsedItems } from '@/components/ui/use-collapsed-items';
import { ValueRow } from '@/components/ui/ValueRow';
import { COST_CATEGORY_METADATA } from '@/lib/constants/event-metadata';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { SPACING } from '@/lib/theme/tokens';
import { getMonthStart, getYearRange, listMonthEndsOfYear } from '@/lib/utils/dates';
import { formatDate } from '@/lib/utils/format-date';
import { joinDetails } from '@/lib/utils/format-text';
import { COST_CATEGORIES, type EventFilter } from '@/types/event';
import type { YearlySummary } from '@/types/report';

import { CategorySpendingRow } from './CategorySpendingRow';

type SpendingSectionProps = {
  summary: YearlySummary;
  /** The route of the scoped record list in the current tab's stack. */
  recordsPath: string;
};

export function CategorySpendingSection(props: SpendingSectionProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { current, previous } = props.summary;
  const categories = COST_CATEGORIES.map((category) => ({
    category,
    amount: current.spentByCategory[category] ?? 0,
    previousAmount: previous.spentByCategory[category] ?? 0,
  }))
    .filter(({ amount, previousAmount }) => amount + previousAmount > 0)
    .sort((first, second) => second.amount - first.amount);
  const maxAmount = Math.max(...categories.flatMap(({ amount, previousAmount }) => [amount, previousAmount]));
  return (
    <Section title="Spending" termId="spending">
      <DividedCard>
        <ValueRow
          title="Total spent"
          subtitle={`${previous.year}: ${formatMoney(previous.totalSpent)}`}
          value={formatMoney(current.totalSpent)}
          endIcon="chevron-right"
          onPress={() => openSpendingRecords(props, `Spending in ${current.year}`, {})}
        />
        {categories.map((row) => (
          <CategorySpendingRow
            key={row.category}
            {...row}
            previousYear={previous.year}
            maxAmount={maxAmount}
            onPress={() =>
              openSpendingRecords(props, `${COST_CATEGORY_METADATA[row.category].label} in ${current.year}`, {
                costCategory: row.category,
              })
            }
          />
        ))}
      </DividedCard>
    </Section>
  );
}

export function MonthlySpendingSection(props: SpendingSectionProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { current, previous } = props.summary;
  const months = listMonthEndsOfYear(current.year).map((endDate, index) => ({
    endDate,
    label: formatDate(endDate, 'month'),
    value: current.spentByMonth[index] ?? 0,
    comparisonValue: previous.spentByMonth[index] ?? 0,
  }));
  const { visibleItems, expandButton } = useCollapsedItems(months, 'months');
  return (
    <Section title="Spending by month">
      <DividedCard>
        <View>
          <View style={[layoutStyles.wrapRow, styles.legend]}>
            <LegendItem tone="neutral">{previous.year}</LegendItem>
            <LegendItem tone="primary">{current.year}</LegendItem>
          </View>
          <AppBarChart
            points={months}
            accessibilityLabel="Spending by month. The rows below list the values."
          />
        </View>
        {visibleItems.map(({ endDate, value, comparisonValue }) => {
          const title = formatDate(endDate, 'longMonthYear');
          return (
            <ValueRow
              key={endDate}
              title={title}
              subtitle={`${previous.year}: ${formatMoney(comparisonValue)}`}
              value={formatMoney(value)}
              endIcon="chevron-right"
              onPress={() =>
                openSpendingRecords(props, `Spending in ${title}`, {
                  startDate: getMonthStart(endDate),
                  endDate,
                })
              }
            />
          );
        })}
        {expandButton}
      </DividedCard>
    </Section>
  );
}

function openSpendingRecords(
  { summary, recordsPath }: SpendingSectionProps,
  description: string,
  criteria: EventFilter,
): void {
  const { selectedBuilding, current } = summary;
  const scope: EventFilter = {
    buildingId: selectedBuilding?.id,
    status: 'done',
    costCategory: 'any',
    ...getYearRange(current.year),
    ...criteria,
  };
  router.navigate({
    pathname: recordsPath,
    params: { ...scope, scopeName: joinDetails(selectedBuilding?.name, description) },
  });
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.card, paddingHorizontal: SPACING.card, paddingTop: SPACING.card },
});
