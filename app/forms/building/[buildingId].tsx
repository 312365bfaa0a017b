import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditBuildingScreen } from '@/components/buildings/BuildingFormScreen';

export default function EditBuildingRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <EditBuildingScreen buildingId={buildingId} />;
}
