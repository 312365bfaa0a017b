import { router } from 'expo-router';

import type { MenuItem } from '@/components/ui/MenuButton';

/** `buildingId` is the default building of the rows that name none. */
export function openEventImport(buildingId: string | undefined): void {
  router.navigate({ pathname: '/import/records', params: { buildingId } });
}

export function buildEventImportMenuItem(buildingId: string | undefined): MenuItem {
  return {
    label: 'Import records',
    description: 'Repairs and costs from a spreadsheet',
    icon: 'table-arrow-down',
    onPress: () => openEventImport(buildingId),
  };
}
