import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuButton } from '@/components/ui/MenuButton';
import { useConfirmedDeletion } from '@/components/ui/use-confirmed-deletion';
import type { Building } from '@/types/building';

import { returnToBuildingList, useBuildingDeletion } from './use-building-deletion';

export function BuildingMenu({ building }: { building: Building }): ReactElement {
  const confirmDeletion = useConfirmedDeletion(useBuildingDeletion(building, returnToBuildingList));
  return (
    <MenuButton
      title={building.name}
      items={[
        {
          label: 'Yearly summary',
          description: 'Rent, spending and occupancy',
          icon: 'calendar-check',
          onPress: () => router.navigate(`/buildings/summary?buildingId=${building.id}`),
        },
        {
          label: 'Add several units',
          description: 'Floors × units per floor',
          icon: 'view-grid-plus',
          onPress: () => router.navigate(`/forms/unit/batch?buildingId=${building.id}`),
        },
        {
          label: 'Delete building',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
