import type { ReactElement } from 'react';

import { AttentionScreen } from '@/components/health/AttentionScreen';

export default function AttentionRoute(): ReactElement {
  return <AttentionScreen />;
}
