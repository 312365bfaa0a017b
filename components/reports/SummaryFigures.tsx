import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { LeadFigure } from '@/components/ui/LeadFigure';
import { MetricRow } from '@/components/ui/MetricGrid';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { formatNumber, formatPercent } from '@/lib/utils/format-number';
import type { YearlySummary } from '@/types/report';

export function SummaryFigures({ summary: { current, previous } }: { summary: YearlySummary }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const monthNote = current.endedMonthCount < 12 ? ' Counts finished months only.' : '';
  return (
    <DividedCard>
      <LeadFigure
        label="Rent under contract"
        termId="rent-under-contract"
        value={formatMoney(current.rentUnderContract)}
        caption={`What your tenancies called for; payments are not tracked.${monthNote}`}
      >
        <AppText variant="secondary">
          {previous.year}: {formatMoney(previous.rentUnderContract)}
        </AppText>
      </LeadFigure>
      <MetricRow
        metrics={[
          {
            label: 'Avg. occupancy',
            termId: 'average-occupancy',
            value: formatPercent(current.averageOccupancyPct),
            caption: `${previous.year}: ${formatPercent(previous.averageOccupancyPct)}`,
          },
          {
            label: 'Move-ins',
            value: formatNumber(current.moveInCount),
            caption: `${previous.year}: ${formatNumber(previous.moveInCount)}`,
          },
          {
            label: 'Move-outs',
            value: formatNumber(current.moveOutCount),
            caption: `${previous.year}: ${formatNumber(previous.moveOutCount)}`,
          },
        ]}
      />
    </DividedCard>
  );
}
