import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DeferredContent } from '@/components/screen/DeferredContent';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { FilterChip } from '@/components/ui/FilterChip';
import { TextButton } from '@/components/ui/TextButton';
import { buildYearlySummaryTable } from '@/lib/csv/yearly-summary-table';
import { useShareCsv } from '@/lib/hooks/use-csv-sharing';
import { useYearlySummary } from '@/lib/hooks/use-reports';
import { useToday } from '@/lib/hooks/use-today';
import { layoutStyles } from '@/lib/theme/layout-styles';
import { addMonthsToDate, getYear } from '@/lib/utils/dates';
import { buildBuildingOptions } from '@/lib/utils/select-options';
import type { YearlySummary } from '@/types/report';

import { CategorySpendingSection, MonthlySpendingSection } from './SpendingSections';
import { SummaryFigures } from './SummaryFigures';
import { YearStepper } from './YearStepper';

// From January to March the summary opens on the previous year, whose tax return is being prepared.
const TAX_SEASON_MONTH_COUNT = 3;

type YearlySummaryScreenProps = { initialBuildingId: string | undefined; recordsPath: string };

export function YearlySummaryScreen({
  initialBuildingId,
  recordsPath,
}: YearlySummaryScreenProps): ReactElement {
  const today = useToday();
  const [year, setYear] = useState(getYear(addMonthsToDate(today, -TAX_SEASON_MONTH_COUNT)));
  const [buildingId, setBuildingId] = useState(initialBuildingId);
  return (
    <QueryBoundary query={useYearlySummary(year, buildingId)} title="Yearly summary" subject="the summary">
      {(summary) => (
        <Screen
          title="Yearly summary"
          subtitle="Each figure beside the year before"
          actions={<ShareSummaryButton summary={summary} />}
        >
          <View style={layoutStyles.wrapRow}>
            <FilterChip
              label="Building"
              unfilteredLabel="All buildings"
              valueLabel={summary.selectedBuilding?.name ?? 'All buildings'}
              options={buildBuildingOptions(summary.buildings)}
              value={summary.selectedBuilding?.id}
              onChange={setBuildingId}
            />
          </View>
          <YearStepper year={year} currentYear={getYear(today)} onChange={setYear} />
          <SummaryFigures summary={summary} />
          <CategorySpendingSection summary={summary} recordsPath={recordsPath} />
          {summary.current.totalSpent + summary.previous.totalSpent > 0 && (
            <DeferredContent>
              <MonthlySpendingSection summary={summary} recordsPath={recordsPath} />
            </DeferredContent>
          )}
        </Screen>
      )}
    </QueryBoundary>
  );
}

function ShareSummaryButton({ summary }: { summary: YearlySummary }): ReactElement {
  const shareCsv = useShareCsv();
  const fileNameParts = [
    'summary',
    summary.selectedBuilding?.name ?? 'all buildings',
    String(summary.current.year),
  ];
  return (
    <TextButton
      label="Share as CSV"
      icon="export-variant"
      onPress={() => shareCsv(fileNameParts, () => buildYearlySummaryTable(summary))}
    />
  );
}
