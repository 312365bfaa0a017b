import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/screen/ListScreen';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { AppButton } from '@/components/ui/AppButton';
import { CardSegment, DividedCard } from '@/components/ui/AppCard';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TableHeader, TableRow } from '@/components/ui/TableRow';
import { useOccupancyTrend } from '@/lib/hooks/use-buildings';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useToday } from '@/lib/hooks/use-today';
import { formatDate } from '@/lib/utils/format-date';
import { formatPercent, NULL_VALUE_TEXT } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { Building } from '@/types/building';
import type { OccupancyPoint, TrendRange } from '@/types/occupancy';
import type { SelectOption } from '@/types/presentation';

import { TrendCharts } from './TrendCharts';

const RANGE_OPTIONS: SelectOption<TrendRange>[] = [
  { value: 12, label: '12 months' },
  { value: 36, label: '36 months' },
  { value: 'all', label: 'All' },
];

export function TrendsScreen({ buildingId }: { buildingId: string }): ReactElement {
  const [range, setRange] = useState<TrendRange>(12);
  return (
    <QueryBoundary query={useOccupancyTrend(buildingId, range)} title="Trends" subject="this building">
      {({ building, points }) =>
        points[0]?.unitCount === 0 ? (
          <NoUnitsScreen building={building} />
        ) : (
          <ListScreen
            title="Trends"
            subtitle={joinDetails(building.name, 'values on the last day of each month')}
            header={
              <>
                <SegmentedControl
                  accessibilityLabel="Period"
                  options={RANGE_OPTIONS}
                  value={range}
                  onChange={setRange}
                />
                <TrendCharts key={points.length} points={points} />
              </>
            }
            data={[...points].reverse()}
            keyExtractor={({ date }) => date}
            renderItem={({ item, index }) => (
              <MonthRow point={item} isFirst={index === 0} isLast={index === points.length - 1} />
            )}
          />
        )
      }
    </QueryBoundary>
  );
}

function MonthRow({
  point,
  isFirst,
  isLast,
}: {
  point: OccupancyPoint;
  isFirst: boolean;
  isLast: boolean;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  return (
    <>
      {isFirst && (
        <CardSegment isFirst isLast={false}>
          <TableHeader columns={['Month', 'Occupancy', 'Rent roll']} />
        </CardSegment>
      )}
      <CardSegment isFirst={false} isLast={isLast}>
        <TableRow
          label={formatDate(point.date, 'monthYear')}
          note={point.date >= today ? 'Scheduled' : undefined}
          cells={[
            { column: 'Occupancy', value: formatPercent(point.occupancyRatePct) },
            { column: 'Rent roll', value: formatMoney(point.rentRoll) },
          ]}
        />
      </CardSegment>
    </>
  );
}

function NoUnitsScreen({ building }: { building: Building }): ReactElement {
  return (
    <Screen title="Trends" subtitle={building.name}>
      <DividedCard>
        <MetricGrid
          metrics={['Occupancy', 'Monthly rent roll'].map((label) => ({ label, value: NULL_VALUE_TEXT }))}
        />
      </DividedCard>
      <EmptyMessage
        icon="chart-line"
        title="No units yet"
        message="Trends are drawn from your units and their tenancies."
      >
        <AppButton
          label="Add unit"
          icon="plus"
          onPress={() => router.navigate(`/forms/unit/new?buildingId=${building.id}`)}
        />
      </EmptyMessage>
    </Screen>
  );
}
