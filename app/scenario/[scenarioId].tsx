import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditScenarioScreen } from '@/components/scenarios/ScenarioEditorScreen';

export default function EditScenarioRoute(): ReactElement {
  const { scenarioId } = useLocalSearchParams<{ scenarioId: string }>();
  return <EditScenarioScreen scenarioId={scenarioId} />;
}
