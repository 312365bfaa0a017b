import type { ReactElement } from 'react';

import { BuildingFormScreen } from '@/components/buildings/BuildingFormScreen';

export default function NewBuildingRoute(): ReactElement {
  return <BuildingFormScreen />;
}
