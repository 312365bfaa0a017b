import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { FigureLabel } from '@/components/ui/FigureLabel';
import { FigureValue } from '@/components/ui/FigureValue';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import type { ScenarioResult } from '@/lib/domain/scenario';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import type { Tone } from '@/lib/theme/colors';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatRatio, formatYield } from '@/lib/utils/format-number';
import type { FigureTermId } from '@/types/glossary';

import { describeDifference } from './scenario-text';

type FigureUnit = 'money' | 'percent' | 'ratio';

const FIGURES: { name: keyof ScenarioResult; label: string; termId: FigureTermId; unit: FigureUnit }[] = [
  { name: 'cashFlow', label: 'Annual cash flow', termId: 'cash-flow', unit: 'money' },
  { name: 'annualDebtService', label: 'Annual debt service', termId: 'annual-debt-service', unit: 'money' },
  { name: 'monthlyPayment', label: 'Monthly payment', termId: 'monthly-payment', unit: 'money' },
  { name: 'totalInterest', label: 'Total interest', termId: 'total-interest', unit: 'money' },
  { name: 'dscr', label: 'DSCR', termId: 'dscr', unit: 'ratio' },
  { name: 'grossYieldPct', label: 'Gross yield', termId: 'gross-yield', unit: 'percent' },
  { name: 'netYieldPct', label: 'Net yield', termId: 'net-yield', unit: 'percent' },
  { name: 'balanceYear5', label: 'Balance, year 5', termId: 'loan-balance', unit: 'money' },
  { name: 'balanceYear10', label: 'Balance, year 10', termId: 'loan-balance', unit: 'money' },
];

export type ComparedScenario = { name: string; loanText: string; result: ScenarioResult };

/** Each difference describes `first` relative to `second`. */
export function ComparisonTable({
  first,
  second,
}: {
  first: ComparedScenario;
  second: ComparedScenario;
}): ReactElement {
  const formatters = { money: useMoneyFormatter(), percent: formatYield, ratio: formatRatio };
  const isStacked = useIsLayoutStacked();
  const secondColumnStyle = !isStacked && styles.secondColumn;
  return (
    <DividedCard>
      <View style={[layoutStyles.cardSection, !isStacked && styles.header]}>
        {[first, second].map(({ name, loanText }, index) => (
          <View key={index} style={!isStacked && layoutStyles.fill}>
            <AppText isBold tone={index === 0 ? 'primary' : 'accent'} style={index > 0 && secondColumnStyle}>
              {name}
            </AppText>
            <AppText variant="caption" tone="neutral" style={index > 0 && secondColumnStyle}>
              {loanText}
            </AppText>
          </View>
        ))}
      </View>
      {FIGURES.map(({ name, label, termId, unit }) => {
        const formatValue = formatters[unit];
        const firstValue = first.result[name];
        const secondValue = second.result[name];
        return (
          <View key={name} role="group" aria-label={label} style={styles.row}>
            <FigureLabel label={label} termId={termId} isProminent={isStacked} />
            <View style={isStacked ? styles.stackedValues : [layoutStyles.spreadRow, styles.values]}>
              <ComparedValue scenarioName={first.name} tone="primary" value={formatValue(firstValue)}>
                <AppText variant="caption" tone="neutral">
                  {describeDifference(
                    firstValue,
                    secondValue,
                    unit === 'percent' ? formatPoints : formatValue,
                  )}
                </AppText>
              </ComparedValue>
              <ComparedValue scenarioName={second.name} tone="accent" value={formatValue(secondValue)} />
            </View>
          </View>
        );
      })}
    </DividedCard>
  );
}

type ComparedValueProps = { scenarioName: string; tone: Tone; value: string; children?: ReactNode };

/** A stacked table has no columns, so each value names its scenario. */
function ComparedValue({ scenarioName, tone, value, children }: ComparedValueProps): ReactElement {
  const isStacked = useIsLayoutStacked();
  return (
    <View style={layoutStyles.shrink}>
      {isStacked && (
        <AppText variant="caption" tone={tone}>
          {scenarioName}
        </AppText>
      )}
      <FigureValue variant="body" value={value} />
      {children}
    </View>
  );
}

function formatPoints(difference: number): string {
  return `${formatRatio(difference)} points`;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 16 },
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: 10 },
  stackedValues: { gap: 8 },
  values: { alignItems: 'flex-start' },
  secondColumn: { marginLeft: 'auto', textAlign: 'right' },
});
