import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TrendsScreen } from '@/components/trends/TrendsScreen';

export default function TrendsRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <TrendsScreen buildingId={buildingId} />;
}
