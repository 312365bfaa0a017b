import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { YearlySummaryScreen } from '@/components/reports/YearlySummaryScreen';

export default function YearlySummaryRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId?: string }>();
  return <YearlySummaryScreen initialBuildingId={buildingId} recordsPath="/records/spending" />;
}
