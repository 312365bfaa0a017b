import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EquipmentDetailScreen } from '@/components/equipment/EquipmentDetailScreen';

export default function EquipmentDetailRoute(): ReactElement {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  return <EquipmentDetailScreen equipmentId={equipmentId} />;
}
