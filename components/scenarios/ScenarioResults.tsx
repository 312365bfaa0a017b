import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlossaryHelpButton } from '@/components/glossary/GlossaryHelpButton';
import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { FigureValue } from '@/components/ui/FigureValue';
import { LeadFigure } from '@/components/ui/LeadFigure';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { StatusBadge } from '@/components/ui/StatusBadge';
import { calculateScenario } from '@/lib/domain/scenario';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatRatio, formatYield } from '@/lib/utils/format-number';

import { getAmountTone } from './amount-tone';
import { RentAllocationBar } from './RentAllocationBar';
import { type ScenarioFormProps, useLiveFigures } from './use-scenario-form';

export function ScenarioResults({ form }: ScenarioFormProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const figures = useLiveFigures(form);
  const result = calculateScenario(figures);
  const cashFlowTone = getAmountTone(result.cashFlow);
  return (
    <DividedCard>
      <LeadFigure
        label="Annual cash flow"
        termId="cash-flow"
        value={formatMoney(result.cashFlow)}
        tone={cashFlowTone}
        accessory={
          <View style={layoutStyles.row}>
            <StatusBadge
              label={`DSCR ${formatRatio(result.dscr)}`}
              tone={result.dscr === null ? 'neutral' : (cashFlowTone ?? 'primary')}
            />
            <GlossaryHelpButton termId="dscr" figureLabel="DSCR" />
          </View>
        }
      >
        <RentAllocationBar figures={figures} result={result} />
      </LeadFigure>
      <MetricGrid
        metrics={[
          { label: 'Gross yield', termId: 'gross-yield', value: formatYield(result.grossYieldPct) },
          { label: 'Net yield', termId: 'net-yield', value: formatYield(result.netYieldPct) },
          {
            label: 'Effective income',
            termId: 'effective-income',
            value: formatMoney(result.effectiveIncome),
          },
          {
            label: 'Annual debt service',
            termId: 'annual-debt-service',
            value: formatMoney(result.annualDebtService),
          },
          { label: 'Monthly payment', termId: 'monthly-payment', value: formatMoney(result.monthlyPayment) },
          { label: 'Total interest', termId: 'total-interest', value: formatMoney(result.totalInterest) },
          { label: 'Balance, year 5', termId: 'loan-balance', value: formatMoney(result.balanceYear5) },
          { label: 'Balance, year 10', termId: 'loan-balance', value: formatMoney(result.balanceYear10) },
        ]}
      />
    </DividedCard>
  );
}

/** The cash flow for the form's footer, which stays visible above the keyboard. */
export function FooterCashFlow({ form }: ScenarioFormProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { cashFlow } = calculateScenario(useLiveFigures(form));
  return (
    <View role="group" aria-label="Cash flow before tax" style={styles.footer}>
      <AppText variant="caption" tone="neutral">
        Annual cash flow
      </AppText>
      <FigureValue value={formatMoney(cashFlow)} tone={getAmountTone(cashFlow)} />
    </View>
  );
}

const styles = StyleSheet.create({ footer: { flexGrow: 1, justifyContent: 'center' } });
