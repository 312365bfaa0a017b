import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { AppText } from '@/components/ui/AppText';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { calculateGrossYield } from '@/lib/domain/gross-yield';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatCount, formatPercent, formatYield } from '@/lib/utils/format-number';
import type { BuildingOverview } from '@/types/occupancy';

export function BuildingFigures({ overview }: { overview: BuildingOverview }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { building, occupancy, annualRentFull } = overview;
  return (
    <DividedCard>
      <View style={layoutStyles.cardSection}>
        <View role="group" aria-label="Occupancy">
          <AppText variant="secondary" tone="neutral">
            Occupancy
          </AppText>
          <AppText variant="lead">{formatPercent(occupancy.occupancyRatePct)}</AppText>
        </View>
        <ProgressTrack valuePct={occupancy.occupancyRatePct ?? 0} />
        <AppText variant="caption" tone="neutral">
          {occupancy.unitCount === 0
            ? 'No units yet'
            : `${occupancy.occupiedUnitCount} of ${formatCount(occupancy.unitCount, 'unit')} occupied`}
        </AppText>
      </View>
      <MetricGrid
        metrics={[
          { label: 'Monthly rent roll', value: formatMoney(occupancy.rentRoll) },
          {
            label: 'Gross yield',
            value: formatYield(calculateGrossYield(annualRentFull, building.purchasePrice)),
            caption: building.purchasePrice ? undefined : 'Needs a purchase price',
          },
        ]}
      />
    </DividedCard>
  );
}
