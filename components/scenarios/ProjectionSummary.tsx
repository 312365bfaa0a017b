import type { ReactElement } from 'react';

import { AppBarChart } from '@/components/charts/AppBarChart';
import { AppLineChart } from '@/components/charts/AppLineChart';
import type { ChartPoint } from '@/components/charts/chart-layout';
import { ChartCard } from '@/components/charts/ChartCard';
import { AttentionCard } from '@/components/ui/AttentionCard';
import { RowContent } from '@/components/ui/ListRow';
import type { ProjectedYear } from '@/lib/domain/scenario-projection';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';

import { getAmountTone } from './amount-tone';

type ProjectionProps = { years: readonly ProjectedYear[]; firstCalendarYear: number };

export function ShortfallCard({ years, firstCalendarYear }: ProjectionProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const firstDeficitYear = years.find(({ cashFlow }) => cashFlow < 0);
  if (!firstDeficitYear) {
    return (
      <AttentionCard tone="success">
        <RowContent
          icon="check-circle"
          tone="success"
          title="No year runs short"
          subtitle={`Income covers the outgoings in all ${years.length} years.`}
        />
      </AttentionCard>
    );
  }
  const { yearNumber, cashFlow, cumulativeCashFlow } = firstDeficitYear;
  return (
    <AttentionCard tone="danger">
      <RowContent
        icon="alert-circle"
        tone="danger"
        title={`${firstCalendarYear + yearNumber - 1} (year ${yearNumber}) is the first to run short, by ${formatMoney(-cashFlow)}`}
        subtitle={
          cumulativeCashFlow >= 0
            ? 'Cash from earlier years would cover it.'
            : 'You would need money from elsewhere.'
        }
      />
    </AttentionCard>
  );
}

export function ProjectionCharts({ years, firstCalendarYear }: ProjectionProps): ReactElement {
  const formatMoney = useMoneyFormatter();

  const buildPoints = (figure: 'cashFlow' | 'balance'): ChartPoint[] =>
    years.map((year, index) => ({ label: String(firstCalendarYear + index), value: year[figure] }));
  const totalCashFlow = years.at(-1)?.cumulativeCashFlow ?? null;
  const firstBalance = years[0]?.balance ?? 0;
  return (
    <>
      <ChartCard
        label="Cash flow by year"
        termId="cumulative-cash-flow"
        value={formatMoney(totalCashFlow)}
        tone={getAmountTone(totalCashFlow)}
        caption={`Total of ${years.length} years`}
      >
        <AppBarChart
          points={buildPoints('cashFlow')}
          accessibilityLabel="Cash flow by year. The table below lists the values."
        />
      </ChartCard>
      {firstBalance > 0 && (
        <ChartCard
          label="Loan balance"
          termId="loan-balance"
          value={formatMoney(firstBalance)}
          caption="At the end of year 1"
        >
          <AppLineChart
            points={buildPoints('balance')}
            tone="accent"
            accessibilityLabel="Loan balance by year. The table below lists the values."
          />
        </ChartCard>
      )}
    </>
  );
}
