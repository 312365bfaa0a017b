import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { UnknownRouteScreen } from '@/components/navigation/UnknownRouteScreen';
import { Screen } from '@/components/screen/Screen';
import { findGlossaryTerm } from '@/lib/domain/glossary';

import { GlossaryEntry } from './GlossaryEntry';

export function GlossaryTermScreen({ termId }: { termId: string }): ReactElement {
  const entry = findGlossaryTerm(termId);
  if (entry === null) return <UnknownRouteScreen />;
  return (
    <Screen title={entry.term} subtitle={entry.reading}>
      <GlossaryEntry
        entry={entry}
        onSelectRelated={(relatedId) => router.navigate(`/glossary/${relatedId}`)}
      />
    </Screen>
  );
}
