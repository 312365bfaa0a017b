import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EquipmentSections } from '@/components/equipment/EquipmentSections';
import { RecentEventsSection } from '@/components/events/RecentEventsSection';
import { ScenariosSection } from '@/components/scenarios/ScenariosSection';
import { DeferredContent } from '@/components/screen/DeferredContent';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { UnitTilesSection } from '@/components/units/UnitTilesSection';
import { OWNERSHIP_METADATA } from '@/lib/constants/building-metadata';
import { useBuildingOverview } from '@/lib/hooks/use-buildings';
import { formatCount } from '@/lib/utils/format-number';
import { joinDetails } from '@/lib/utils/format-text';
import type { BuildingOverview } from '@/types/occupancy';

import { getStructureLabel } from './building-text';
import { BuildingFacts } from './BuildingFacts';
import { BuildingFigures } from './BuildingFigures';
import { BuildingMenu } from './BuildingMenu';
import { NextStepCard } from './NextStepCard';

export function BuildingDetailScreen({ buildingId }: { buildingId: string }): ReactElement {
  return (
    <QueryBoundary query={useBuildingOverview(buildingId)} title="Building" subject="this building">
      {(overview) => <BuildingDetail overview={overview} />}
    </QueryBoundary>
  );
}

function BuildingDetail({ overview }: { overview: BuildingOverview }): ReactElement {
  const { building, units } = overview;
  const subtitle = joinDetails(
    building.ownershipStatus !== 'owned' && OWNERSHIP_METADATA[building.ownershipStatus].label,
    building.address,
    getStructureLabel(building),
    building.floors !== null && formatCount(building.floors, 'floor'),
    building.yearBuilt !== null && `Built ${building.yearBuilt}`,
  );
  return (
    <Screen
      title={building.name}
      subtitle={subtitle}
      actions={
        <>
          <HeaderButton
            icon="pencil-outline"
            accessibilityLabel="Edit building"
            onPress={() => router.navigate(`/forms/building/${building.id}`)}
          />
          <BuildingMenu building={building} />
        </>
      }
    >
      <NextStepCard overview={overview} />
      <BuildingFigures overview={overview} />
      <UnitTilesSection buildingId={building.id} units={units} />
      <EquipmentSections buildingId={building.id} />
      <DeferredContent>
        <RecentEventsSection scope={{ buildingId: building.id }} scopeName={building.name} />
        <ScenariosSection buildingId={building.id} />
        <BuildingFacts building={building} />
      </DeferredContent>
    </Screen>
  );
}
