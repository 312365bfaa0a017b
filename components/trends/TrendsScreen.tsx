import { type ReactElement, useState } from 'react';

import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import {
  buildContentEntry,
  buildSectionEntries,
  SectionListScreen,
} from '@/components/screen/SectionListScreen';
import { AppButton } from '@/components/ui/AppButton';
import { DividedCard } from '@/components/ui/AppCard';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TableHeader, TableRow } from '@/components/ui/TableRow';
import { useIsLayoutStacked } from '@/components/ui/TextScaleProvider';
import { openNewUnitForm } from '@/components/units/unit-routes';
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
  const headerItems: 'header'[] = useIsLayoutStacked() ? [] : ['header'];
  return (
    <QueryBoundary query={useOccupancyTrend(buildingId, range)} title="Trends" subject="this building">
      {({ building, points }) =>
        points[0]?.unitCount === 0 ? (
          <NoUnitsScreen building={building} />
        ) : (
          <SectionListScreen
            title="Trends"
            subtitle={joinDetails(
              building.name,
              building.soldDate === null
                ? 'values on the last day of each month'
                : 'month-end values until its sale',
            )}
            header={
              <SegmentedControl
                accessibilityLabel="Period"
                options={RANGE_OPTIONS}
                value={range}
                onChange={setRange}
              />
            }
            entries={[
              buildContentEntry('charts', <TrendCharts key={points.length} points={points} />),
              ...buildSectionEntries({
                key: 'months',
                heading: <Section title="Each month" />,
                items: [...points, ...headerItems].reverse(),
                renderItem: (item) =>
                  item === 'header' ? (
                    <TableHeader columns={['Month', 'Occupancy', 'Rent roll']} />
                  ) : (
                    <MonthRow point={item} />
                  ),
              }),
            ]}
          />
        )
      }
    </QueryBoundary>
  );
}

function MonthRow({ point }: { point: OccupancyPoint }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  return (
    <TableRow
      label={formatDate(point.date, 'monthYear')}
      note={point.date >= today ? 'Scheduled' : undefined}
      cells={[
        { column: 'Occupancy', value: formatPercent(point.occupancyRatePct) },
        { column: 'Rent roll', value: formatMoney(point.rentRoll) },
      ]}
    />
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
        <AppButton label="Add unit" icon="plus" onPress={() => openNewUnitForm(building.id)} />
      </EmptyMessage>
    </Screen>
  );
}
