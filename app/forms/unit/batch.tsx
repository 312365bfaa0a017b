import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitBatchScreen } from '@/components/units/UnitBatchScreen';

export default function UnitBatchRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <UnitBatchScreen buildingId={buildingId} />;
}
