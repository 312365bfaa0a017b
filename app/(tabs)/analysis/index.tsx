import type { ReactElement } from 'react';

import { ScenarioListScreen } from '@/components/scenarios/ScenarioListScreen';

export default function ScenarioListRoute(): ReactElement {
  return <ScenarioListScreen />;
}
