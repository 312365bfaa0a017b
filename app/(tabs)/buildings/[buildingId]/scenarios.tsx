import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScenarioListScreen } from '@/components/scenarios/ScenarioListScreen';

export default function BuildingScenarioListRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <ScenarioListScreen buildingId={buildingId} />;
}
