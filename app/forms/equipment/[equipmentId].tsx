import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditEquipmentScreen } from '@/components/equipment/EquipmentFormScreen';

export default function EditEquipmentRoute(): ReactElement {
  const { equipmentId } = useLocalSearchParams<{ equipmentId: string }>();
  return <EditEquipmentScreen equipmentId={equipmentId} />;
}
