import type { ReactElement } from 'react';

import { ProjectionScreen } from '@/components/scenarios/ProjectionScreen';
import { ScenarioView } from '@/components/scenarios/ScenarioStack';

export default function ProjectionRoute(): ReactElement {
  return <ScenarioView screen={ProjectionScreen} />;
}
