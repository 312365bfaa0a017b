import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditEquipmentScreen } from '@/components/equipment/EquipmentFormScreen';

export default function EditEquipmentRoute(): ReactElement {
  const { equipmentId, origin } = useLocalSearchParams<{ equipmentId: string; origin?: 'detail' }>();
  return <EditEquipmentScreen equipmentId={equipmentId} isOpenedFromDetail={origin === 'detail'} />;
}
