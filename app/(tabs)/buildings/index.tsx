import type { ReactElement } from 'react';

import { BuildingListScreen } from '@/components/buildings/BuildingListScreen';

export default function BuildingListRoute(): ReactElement {
  return <BuildingListScreen />;
}
