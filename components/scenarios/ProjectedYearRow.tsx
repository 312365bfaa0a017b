import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFittingColumnCount } from '@/components/ui/figure-layout';
import { FigureValue } from '@/components/ui/FigureValue';
import type { ProjectedYear } from '@/lib/domain/scenario-projection';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { joinDetails } from '@/lib/utils/format-text';

import { getAmountTone } from './amount-tone';

const MAX_COLUMN_COUNT = 3;
// The gap after a cell plus its share of the card's padding.
const CELL_PADDING = 20;

export function ProjectedYearRow({
  year,
  calendarYear,
}: {
  year: ProjectedYear;
  calendarYear: number;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  const cells = [
    { label: 'Income', amount: year.income },
    { label: 'Expenses', amount: year.operatingExpenses + year.repairCost },
    { label: 'Cumulative', amount: year.cumulativeCashFlow },
    { label: 'Interest', amount: year.interest },
    { label: 'Principal', amount: year.principal },
    { label: 'Balance', amount: year.balance },
  ];
  const columnCount = Math.min(
    useFittingColumnCount(
      cells.map(({ amount }) => formatMoney(amount)),
      'secondary',
      CELL_PADDING,
    ),
    MAX_COLUMN_COUNT,
  );
  const cashFlowText = formatMoney(year.cashFlow);
  const repairText =
    year.repairCost > 0 && `Expenses include ${formatMoney(year.repairCost)} of forecast repairs.`;
  const cellTexts = cells.map(({ label, amount }) => `${label} ${formatMoney(amount)}`);
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(String(calendarYear), `Cash flow ${cashFlowText}`, ...cellTexts, repairText)}
      style={layoutStyles.cardSection}
    >
      <View style={layoutStyles.spreadRow}>
        <AppText variant="secondary" tone="neutral">
          <AppText isBold>{calendarYear}</AppText> · year {year.yearNumber}
        </AppText>
        <View style={layoutStyles.wrapRow}>
          <AppText variant="secondary" tone="neutral">
            Cash flow
          </AppText>
          <FigureValue variant="body" value={cashFlowText} tone={getAmountTone(year.cashFlow)} />
        </View>
      </View>
      <View style={styles.cells}>
        {cells.map(({ label, amount }) => (
          <View key={label} style={{ width: `${99 / columnCount}%` }}>
            <AppText variant="caption" tone="neutral">
              {label}
            </AppText>
            <AppText variant="secondary" isTabular tone={getAmountTone(amount)}>
              {formatMoney(amount)}
            </AppText>
          </View>
        ))}
      </View>
      {repairText && (
        <AppText variant="caption" tone="warning">
          {repairText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6 },
});
