import type { ReactElement } from 'react';

import { GlossaryListScreen } from '@/components/glossary/GlossaryListScreen';

export default function GlossaryListRoute(): ReactElement {
  return <GlossaryListScreen />;
}
