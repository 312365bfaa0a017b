import type { ReactElement } from 'react';

import { ComparisonScreen } from '@/components/scenarios/ComparisonScreen';
import { ScenarioView } from '@/components/scenarios/ScenarioStack';

export default function ComparisonRoute(): ReactElement {
  return <ScenarioView screen={ComparisonScreen} />;
}
