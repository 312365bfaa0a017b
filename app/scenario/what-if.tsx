import type { ReactElement } from 'react';

import { ScenarioView } from '@/components/scenarios/ScenarioStack';
import { StressTestScreen } from '@/components/scenarios/StressTestScreen';

export default function StressTestRoute(): ReactElement {
  return <ScenarioView screen={StressTestScreen} />;
}
