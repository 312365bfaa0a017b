import type { ReactElement } from 'react';

import { QueryBoundary } from '@/components/screen/QueryBoundary';
import { Screen } from '@/components/screen/Screen';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { useBuildingEquipment } from '@/lib/hooks/use-equipment';
import type { BuildingEquipment } from '@/types/health';

import { openNewEquipmentForm } from './equipment-routes';

type EquipmentBoundaryProps = {
  buildingId: string;
  title: string;
  children: (equipment: BuildingEquipment) => ReactElement;
};

/** Renders `children` once the building's equipment has loaded and is not empty. */
export function EquipmentBoundary({ buildingId, title, children }: EquipmentBoundaryProps): ReactElement {
  return (
    <QueryBoundary query={useBuildingEquipment(buildingId)} title={title} subject="this building">
      {(equipment) =>
        equipment.items.length > 0 ? (
          children(equipment)
        ) : (
          <Screen title={title} subtitle={equipment.building.name}>
            <EmptyMessage
              icon="water-pump"
              title="No equipment yet"
              message="Add the roof, pumps, heaters and alarms to see what is due and what it will cost."
            >
              <AppButton label="Add equipment" icon="plus" onPress={() => openNewEquipmentForm(buildingId)} />
            </EmptyMessage>
          </Screen>
        )
      }
    </QueryBoundary>
  );
}
