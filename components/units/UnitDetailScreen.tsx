import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RecentEventsSection } from '@/components/events/RecentEventsSection';
import { DeferredContent } from '@/components/screen/DeferredContent';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { CurrentTenancyCard } from '@/components/tenancies/CurrentTenancyCard';
import { RentHistorySection } from '@/components/tenancies/RentHistorySection';
import { TenancyActions } from '@/components/tenancies/TenancyActions';
import { TenancyHistorySection } from '@/components/tenancies/TenancyHistorySection';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { useMoneyFormatter } from '@/lib/hooks/use-settings';
import { useUnitDetail } from '@/lib/hooks/use-units';
import { joinDetails } from '@/lib/utils/format-text';
import type { UnitDetail } from '@/types/occupancy';

import { describeUnitSize, formatUnitLocation, formatUnitName } from './unit-text';

export function UnitDetailScreen({ unitId }: { unitId: string }): ReactElement {
  return (
    <QueryBoundary query={useUnitDetail(unitId)} title="Unit" subject="this unit">
      {(detail) => <UnitDetailContent detail={detail} />}
    </QueryBoundary>
  );
}

function UnitDetailContent({ detail }: { detail: UnitDetail }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { building, unit, histories } = detail;
  return (
    <Screen
      title={formatUnitName(unit)}
      subtitle={joinDetails(
        building.name,
        describeUnitSize(unit),
        `Standard rent ${formatMoney(unit.standardRent)}`,
      )}
      actions={
        <HeaderButton
          icon="pencil-outline"
          accessibilityLabel="Edit unit"
          onPress={() => router.navigate(`/forms/unit/${unit.id}`)}
        />
      }
    >
      <CurrentTenancyCard detail={detail} />
      <TenancyActions unit={unit} />
      {histories.length > 0 && <TenancyHistorySection histories={histories} />}
      <DeferredContent>
        {histories.length > 0 && <RentHistorySection histories={histories} />}
        <RecentEventsSection
          scope={{ buildingId: building.id, unitId: unit.id }}
          scopeName={formatUnitLocation(detail)}
        />
      </DeferredContent>
    </Screen>
  );
}
