import type { ReactElement } from 'react';

import { AppBarChart } from '@/components/charts/AppBarChart';
import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { MetricGrid } from '@/components/ui/MetricGrid';
import type { RepairForecast } from '@/lib/domain/repair-forecast';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatCount } from '@/lib/utils/format-number';

export function ForecastCard({ forecast }: { forecast: RepairForecast<unknown> }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { years, totalCost, monthlyReserve, excludedItems } = forecast;
  const points = years.map((year) => ({ label: String(year.year), value: year.totalCost }));
  const chartText = points
    .filter(({ value }) => value > 0)
    .map(({ label, value }) => `${label}: ${formatMoney(value)}`);
  return (
    <DividedCard>
      <MetricGrid
        metrics={[
          { label: `Next ${years.length} years`, termId: 'repair-forecast', value: formatMoney(totalCost) },
          { label: 'Set aside monthly', termId: 'repair-reserve', value: formatMoney(monthlyReserve) },
        ]}
      />
      {totalCost > 0 && (
        <AppBarChart
          points={points}
          accessibilityLabel={`Replacement costs by year. ${chartText.join('. ')}`}
        />
      )}
      {excludedItems.length > 0 && (
        <AppText variant="secondary" tone="neutral" style={layoutStyles.cardSection}>
          Leaves out {formatCount(excludedItems.length, 'item')} missing a date, life or cost.
        </AppText>
      )}
    </DividedCard>
  );
}
