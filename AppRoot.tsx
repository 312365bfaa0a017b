import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { AppServices } from '@/lib/services/app-services';
import { ServicesContext } from '@/lib/services/services-context';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
