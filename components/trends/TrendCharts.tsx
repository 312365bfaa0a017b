import { type ReactElement, useMemo, useState } from 'react';

import { AppLineChart } from '@/components/charts/AppLineChart';
import { ChartCard } from '@/components/charts/ChartCard';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import { formatDate } from '@/lib/utils/format-date';
import { formatPercent } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { OccupancyPoint } from '@/types/occupancy';

/** Two charts with one selected month. The parent remounts it when the number of points changes. */
export function TrendCharts({ points }: { points: readonly OccupancyPoint[] }): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(points.length - 1);
  const { occupancyPoints, rentRollPoints } = useMemo(() => {
    const labelledPoints = points.map((point) => ({ ...point, label: formatDate(point.date, 'monthYear') }));
    return {
      occupancyPoints: labelledPoints.map(({ label, occupancyRatePct }) => ({
        label,
        value: occupancyRatePct ?? 0,
      })),
      rentRollPoints: labelledPoints.map(({ label, rentRoll }) => ({ label, value: rentRoll })),
    };
  }, [points]);

  const selectedPoint = points[selectedIndex];
  if (!selectedPoint) return null;
  const caption = joinDetails(
    formatDate(selectedPoint.date, 'longMonthYear'),
    selectedPoint.date >= today && 'scheduled',
  );
  const selectionProps = { selectedIndex, onSelectIndex: setSelectedIndex };
  return (
    <>
      <ChartCard
        label="Occupancy"
        termId="occupancy-rate"
        value={formatPercent(selectedPoint.occupancyRatePct)}
        caption={caption}
      >
        <AppLineChart
          points={occupancyPoints}
          tone="primary"
          isPercentage
          accessibilityLabel="Occupancy by month. The table below lists the values."
          {...selectionProps}
        />
      </ChartCard>
      <ChartCard
        label="Monthly rent roll"
        termId="rent-roll"
        value={formatMoney(selectedPoint.rentRoll)}
        caption={caption}
      >
        <AppLineChart
          points={rentRollPoints}
          tone="accent"
          accessibilityLabel="Rent roll by month. The table below lists the values."
          {...selectionProps}
        />
      </ChartCard>
    </>
  );
}
