import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewScenarioScreen } from '@/components/scenarios/ScenarioEditorScreen';

export default function NewScenarioRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <NewScenarioScreen buildingId={buildingId} />;
}
