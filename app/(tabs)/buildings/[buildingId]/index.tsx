import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BuildingDetailScreen } from '@/components/buildings/BuildingDetailScreen';

export default function BuildingDetailRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <BuildingDetailScreen buildingId={buildingId} />;
}
