import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EquipmentListScreen } from '@/components/equipment/EquipmentListScreen';

export default function EquipmentListRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <EquipmentListScreen buildingId={buildingId} />;
}
