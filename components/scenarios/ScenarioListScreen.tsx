import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { BuildingPicker } from '@/components/buildings/BuildingPicker';
import { NoBuildingsMessage } from '@/components/buildings/NoBuildingsMessage';
import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { buildSectionEntries, SectionListScreen } from '@/components/screen/SectionListScreen';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { type ScenarioGroup, useScenarioGroups } from '@/lib/hooks/use-scenarios';

import { ScenarioCard } from './ScenarioCard';

const TITLE = 'Analysis';

/** Lists the scenarios of one building, or of all as the root of the Analysis tab. */
export function ScenarioListScreen({ buildingId }: { buildingId?: string }): ReactElement {
  const isTabRoot = buildingId === undefined;
  return (
    <QueryBoundary
      query={useScenarioGroups(buildingId)}
      title={TITLE}
      isTabRoot={isTabRoot}
      subject={isTabRoot ? 'your scenarios' : 'this building'}
      layout="list"
    >
      {(groups) => <ScenarioList groups={groups} isTabRoot={isTabRoot} />}
    </QueryBoundary>
  );
}

function ScenarioList({ groups, isTabRoot }: { groups: ScenarioGroup[]; isTabRoot: boolean }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const buildings = groups.map(({ building }) => building);
  const [firstBuilding] = buildings;

  function openNewScenario(buildingId: string): void {
    setIsPickerOpen(false);
    router.navigate(`/scenario/new?buildingId=${buildingId}`);
  }

  function addScenario(): void {
    if (firstBuilding && buildings.length === 1) openNewScenario(firstBuilding.id);
    else setIsPickerOpen(true);
  }

  return (
    <>
      <SectionListScreen
        title={TITLE}
        subtitle="Yield, cash flow and loans"
        isTabRoot={isTabRoot}
        actions={
          groups.some(({ scenarios }) => scenarios.length > 0) && (
            <HeaderButton icon="plus" accessibilityLabel="Add scenario" isPrimary onPress={addScenario} />
          )
        }
        entries={groups.flatMap(({ building, scenarios }) =>
          buildSectionEntries({
            key: building.id,
            heading: <GroupHeading title={building.name} />,
            items: scenarios,
            renderItem: (scenario) => <ScenarioCard scenario={scenario} />,
            hasSeparateCards: true,
          }),
        )}
        emptyContent={
          firstBuilding ? (
            <EmptyMessage
              icon="calculator-variant"
              title="No scenarios yet"
              message="Weigh a repair, a refinancing or a purchase before you decide."
            >
              <AppButton label="Add scenario" icon="plus" onPress={addScenario} />
            </EmptyMessage>
          ) : (
            <NoBuildingsMessage
              icon="calculator-variant"
              title="No scenarios yet"
              message="A scenario belongs to a building. Add one that you own, or one you are considering."
            />
          )
        }
      />
      {isPickerOpen && (
        <BuildingPicker
          buildings={buildings}
          onSelect={openNewScenario}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
