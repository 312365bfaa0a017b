import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { formatCount, formatNumber, formatPercent } from '@/lib/utils/format-number';
import type { Occupancy } from '@/types/occupancy';

export function PortfolioTotals({ occupancy }: { occupancy: Occupancy }): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <DividedCard>
      <MetricGrid
        metrics={[
          {
            label: 'Occupancy',
            termId: 'occupancy-rate',
            value: formatPercent(occupancy.occupancyRatePct),
            caption: `${formatNumber(occupancy.occupiedUnitCount)} of ${formatCount(occupancy.unitCount, 'unit')}`,
          },
          {
            label: 'Monthly rent roll',
            termId: 'rent-roll',
            value: formatMoney(occupancy.rentRoll),
            caption: 'Rent and fees',
          },
        ]}
      />
    </DividedCard>
  );
}
