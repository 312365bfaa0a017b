import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewUnitScreen } from '@/components/units/UnitFormScreen';

export default function NewUnitRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <NewUnitScreen buildingId={buildingId} />;
}
