import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/AppCard';
import { LeadFigure } from '@/components/ui/LeadFigure';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { TextButton } from '@/components/ui/TextButton';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { ValueRow } from '@/components/ui/ValueRow';
import { calculateGrossYield } from '@/lib/domain/gross-yield';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { formatDate } from '@/lib/utils/format-date';
import { formatCount, formatPercent, formatYield } from '@/lib/utils/format-number';
import type { BuildingOverview } from '@/types/occupancy';

export function BuildingFigures({ overview }: { overview: BuildingOverview }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const isStacked = useIsLayoutStacked();
  const { building, occupancy, annualRentFull } = overview;
  const { unitCount, occupiedUnitCount, occupancyRatePct, rentRoll } = occupancy;
  const grossYieldPct = unitCount === 0 ? null : calculateGrossYield(annualRentFull, building.purchasePrice);
  const openTrends = (): void => router.navigate(`/buildings/${building.id}/trends`);

  // Today's figures of a sold building would be those of its new owner.
  if (building.soldDate !== null) {
    return (
      <DividedCard>
        <ValueRow
          icon="chart-line"
          title="Trends"
          subtitle={`Occupancy and rent until the sale on ${formatDate(building.soldDate)}`}
          endIcon="chevron-right"
          onPress={openTrends}
        />
      </DividedCard>
    );
  }

  return (
    <DividedCard>
      <LeadFigure
        label="Occupancy"
        termId="occupancy-rate"
        value={formatPercent(occupancyRatePct)}
        caption={`${occupiedUnitCount} of ${formatCount(unitCount, 'unit')} occupied`}
        accessory={
          <View style={isStacked ? layoutStyles.wrapRow : styles.link}>
            <TextButton label="Trends" icon="chart-line" onPress={openTrends} />
          </View>
        }
      >
        <ProgressTrack valuePct={occupancyRatePct ?? 0} />
      </LeadFigure>
      <MetricGrid
        metrics={[
          { label: 'Monthly rent roll', termId: 'rent-roll', value: formatMoney(rentRoll) },
          {
            label: 'Gross yield',
            termId: 'gross-yield',
            value: formatYield(grossYieldPct),
            caption: building.purchasePrice ? undefined : 'Needs a purchase price',
          },
        ]}
      />
    </DividedCard>
  );
}

// The negative margins keep the link's touch area from increasing the height of the label row.
const styles = StyleSheet.create({ link: { marginVertical: -14, marginRight: -6 } });
