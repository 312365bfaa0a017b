import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewEquipmentScreen } from '@/components/equipment/EquipmentFormScreen';

export default function NewEquipmentRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <NewEquipmentScreen buildingId={buildingId} />;
}
