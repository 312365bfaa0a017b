import type { ReactElement } from 'react';

import { AboutMunafudaScreen } from '@/components/settings/AboutMunafudaScreen';

export default function AboutRoute(): ReactElement {
  return <AboutMunafudaScreen />;
}
