import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitListScreen } from '@/components/units/UnitListScreen';

export default function UnitListRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <UnitListScreen buildingId={buildingId} />;
}
