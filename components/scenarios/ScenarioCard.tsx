import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { RowContent } from '@/components/ui/ListRow';
import { MetricRow } from '@/components/ui/MetricGrid';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { calculateScenario } from '@/lib/domain/scenario';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { formatRatio, formatYield } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { Scenario } from '@/types/scenario';

import { getAmountTone } from './amount-tone';
import { describeLoan } from './scenario-text';

export const ScenarioCard = memo(function ScenarioCard({ scenario }: { scenario: Scenario }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { cashFlow, netYieldPct, dscr } = calculateScenario(scenario);
  const metrics = [
    { label: 'Cash flow', value: formatMoney(cashFlow), tone: getAmountTone(cashFlow) },
    { label: 'Net yield', value: formatYield(netYieldPct) },
    { label: 'DSCR', value: formatRatio(dscr) },
  ];
  return (
    <ScalePressable
      accessibilityLabel={joinDetails(
        scenario.name,
        ...metrics.map(({ label, value }) => `${label} ${value}`),
      )}
      onPress={() => router.navigate(`/scenario/${scenario.id}`)}
    >
      <DividedCard>
        <RowContent
          icon="calculator-variant"
          tone="accent"
          title={scenario.name}
          subtitle={describeLoan(scenario, formatMoney)}
          endIcon="chevron-right"
        />
        <MetricRow metrics={metrics} />
      </DividedCard>
    </ScalePressable>
  );
});
