import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { buildEventImportMenuItem } from '@/components/csv-import/import-routes';
import { navigateBack } from '@/components/screen/navigate-back';
import { MenuButton } from '@/components/ui/MenuButton';
import { useConfirmedDeletion } from '@/components/ui/use-confirmed-deletion';
import { getUnitBatchPath } from '@/components/units/unit-routes';
import { useShareRentRollCsv } from '@/lib/hooks/use-csv-sharing';
import type { Building } from '@/types/building';

import { useBuildingDeletion } from './use-building-deletion';

export function BuildingMenu({ building }: { building: Building }): ReactElement {
  const confirmDeletion = useConfirmedDeletion(useBuildingDeletion(building, navigateBack));
  const shareRentRoll = useShareRentRollCsv(building);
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
          onPress: () => router.navigate(getUnitBatchPath(building.id)),
        },
        {
          label: 'Import rent roll',
          description: 'Units and tenants from a spreadsheet',
          icon: 'table-account',
          onPress: () => router.navigate(`/import/rent-roll?buildingId=${building.id}`),
        },
        buildEventImportMenuItem(building.id),
        {
          label: 'Share as CSV',
          description: 'The rent roll, one row for each unit',
          icon: 'export-variant',
          onPress: shareRentRoll,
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
