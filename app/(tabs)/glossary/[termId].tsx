import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { GlossaryTermScreen } from '@/components/glossary/GlossaryTermScreen';

export default function GlossaryTermRoute(): ReactElement {
  const { termId } = useLocalSearchParams<{ termId: string }>();
  return <GlossaryTermScreen termId={termId} />;
}
