import type { ReactElement } from 'react';

import { AppSettingsScreen } from '@/components/settings/AppSettingsScreen';

export default function SettingsRoute(): ReactElement {
  return <AppSettingsScreen />;
}
