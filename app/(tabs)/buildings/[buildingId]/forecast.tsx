import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ForecastScreen } from '@/components/health/ForecastScreen';

export default function ForecastRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <ForecastScreen buildingId={buildingId} />;
}
