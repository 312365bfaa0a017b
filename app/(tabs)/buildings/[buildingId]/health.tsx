import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HealthCheckScreen } from '@/components/health/HealthCheckScreen';

export default function HealthCheckRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <HealthCheckScreen buildingId={buildingId} />;
}
