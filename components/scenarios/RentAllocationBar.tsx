import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LegendItem } from '@/components/charts/LegendItem';
import type { ScenarioFigures, ScenarioResult } from '@/lib/domain/scenario';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import type { Tone } from '@/lib/theme/colors';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { useTheme } from '@/lib/theme/theme-context';
import { sumValues } from '@/lib/utils/collections';

type Segment = { label: string; tone: Tone; amount: number };

/** Shows where the full rent goes. A loss underlines the part of the outgoings that the rent does not cover. */
export function RentAllocationBar({
  figures,
  result,
}: {
  figures: ScenarioFigures;
  result: ScenarioResult;
}): ReactElement {
  const { tones } = useTheme();
  const formatMoney = useMoneyFormatter();
  const { segments, loss } = allocateRent(figures, result);
  const total = sumValues(segments, ({ amount }) => amount);
  const legendItems = loss.amount > 0 ? [...segments.slice(0, -1), loss] : segments;
  const description = legendItems.map(({ label, amount }) => `${label} ${formatMoney(amount)}`).join(', ');
  return (
    <View accessible role="img" aria-label={`Where the rent goes: ${description}`} style={styles.container}>
      <View style={[styles.bar, total === 0 && { backgroundColor: tones.neutral.tint }]}>
        {segments
          .filter(({ amount }) => amount > 0)
          .map(({ label, tone, amount }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: (100 * amount) / total, backgroundColor: tones[tone].graphic },
              ]}
            />
          ))}
      </View>
      <View
        style={[
          styles.lossBar,
          loss.amount > 0 && {
            minWidth: 6,
            width: `${(100 * loss.amount) / total}%`,
            backgroundColor: tones.danger.graphic,
          },
        ]}
      />
      <View style={[layoutStyles.wrapRow, styles.legend]}>
        {legendItems.map(({ label, tone }) => (
          <LegendItem key={label} tone={tone}>
            {label}
          </LegendItem>
        ))}
      </View>
    </View>
  );
}

/** Every amount is 0 while the cash flow cannot be calculated, so the bar keeps its height. */
function allocateRent(
  { annualRentFull, annualOpex }: ScenarioFigures,
  { effectiveIncome, annualDebtService, cashFlow }: ScenarioResult,
): { segments: Segment[]; loss: Segment } {
  const isComplete = effectiveIncome !== null && annualDebtService !== null && cashFlow !== null;
  return {
    segments: [
      { label: 'Vacancy', tone: 'neutral', amount: isComplete ? annualRentFull - effectiveIncome : 0 },
      { label: 'Expenses', tone: 'warning', amount: isComplete ? annualOpex : 0 },
      { label: 'Loan', tone: 'accent', amount: isComplete ? annualDebtService : 0 },
      { label: 'Yours', tone: 'primary', amount: Math.max(cashFlow ?? 0, 0) },
    ],
    loss: { label: 'Loss', tone: 'danger', amount: Math.max(-(cashFlow ?? 0), 0) },
  };
}

const styles = StyleSheet.create({
  container: { gap: 2 },
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: 4 },
  segment: { minWidth: 3, borderRadius: 4 },
  lossBar: { alignSelf: 'flex-end', height: 5, borderRadius: 3 },
  legend: { columnGap: 14 },
});
