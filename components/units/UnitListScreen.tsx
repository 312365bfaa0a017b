import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListScreen } from '@/components/screen/ListScreen';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { AppButton } from '@/components/ui/AppButton';
import { CardSegment } from '@/components/ui/AppCard';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyMessage, NoMatchesMessage } from '@/components/ui/EmptyMessage';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { UNIT_STATUS_METADATA } from '@/lib/constants/unit-metadata';
import { matchesSearchTerms, splitSearchTerms } from '@/lib/domain/search-text';
import { useBuildingOverview } from '@/lib/hooks/use-buildings';
import { formatCount } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { BuildingOverview, UnitStatus, UnitSummary } from '@/types/occupancy';

import { getUnitBatchPath, openNewUnitForm } from './unit-routes';
import { UnitRow } from './UnitRow';

const FILTER_STATUSES: readonly UnitStatus[] = ['vacant', 'leaving', 'reserved'];

export function UnitListScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <QueryBoundary
      query={useBuildingOverview(buildingId)}
      title="Units"
      subject="this building"
      layout="list"
    >
      {(overview) => <UnitList overview={overview} />}
    </QueryBoundary>
  );
}

function UnitList({ overview: { building, units } }: { overview: BuildingOverview }): ReactElement {
  const [searchQuery, setSearchQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<UnitStatus | null>(null);
  const openUnitForm = (): void => openNewUnitForm(building.id);

  if (units.length === 0) {
    return (
      <Screen title="Units" subtitle={building.name}>
        <EmptyMessage icon="door" title="No units yet" message="Add each room or flat that you let.">
          <AppButton label="Add unit" icon="plus" onPress={openUnitForm} />
          <AppButton
            label="Add several units"
            variant="tonal"
            onPress={() => router.navigate(getUnitBatchPath(building.id))}
          />
        </EmptyMessage>
      </Screen>
    );
  }

  const searchTerms = splitSearchTerms(searchQuery);
  const searchMatches = units.filter((unit) =>
    matchesSearchTerms(joinDetails(unit.label, unit.layout, unit.currentTenancy?.tenantName), searchTerms),
  );
  const visibleUnits = filterByStatus(searchMatches, statusFilter);
  const presentStatuses = FILTER_STATUSES.filter(
    (status) => status === statusFilter || filterByStatus(units, status).length > 0,
  );
  const filterOptions = [null, ...presentStatuses].map((status) => ({
    value: status,
    label: status === null ? 'All' : UNIT_STATUS_METADATA[status].label,
    count: filterByStatus(searchMatches, status).length,
  }));

  function clearFilters(): void {
    setSearchQuery('');
    setStatusFilter(null);
  }

  return (
    <ListScreen
      title="Units"
      subtitle={joinDetails(building.name, formatCount(units.length, 'unit'))}
      actions={<HeaderButton icon="plus" accessibilityLabel="Add unit" isPrimary onPress={openUnitForm} />}
      header={
        <>
          <SearchBox label="Search units or tenants" value={searchQuery} onChangeText={setSearchQuery} />
          {presentStatuses.length > 0 && (
            <ChipGroup
              label="Status"
              options={filterOptions}
              value={statusFilter}
              onChange={setStatusFilter}
            />
          )}
        </>
      }
      data={visibleUnits}
      keyExtractor={({ id }) => id}
      emptyContent={<NoMatchesMessage onClearFilters={clearFilters} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === visibleUnits.length - 1}>
          <UnitRow unit={item} />
        </CardSegment>
      )}
    />
  );
}

function filterByStatus(units: UnitSummary[], status: UnitStatus | null): UnitSummary[] {
  return status === null ? units : units.filter((unit) => unit.status === status);
}
