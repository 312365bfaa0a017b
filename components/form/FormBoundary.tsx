import { type ReactElement, useState } from 'react';

import type { QueryBoundaryProps } from '@/components/screen/QueryBoundary';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';

type FormBoundaryProps<Data> = Pick<QueryBoundaryProps<Data>, 'query' | 'title' | 'subject' | 'children'>;

/**
 * The `QueryBoundary` of forms. It passes on the first result that is not stale and ignores later ones,
 * so a form never starts from outdated cached values and a refetch never discards typed input.
 */
export function FormBoundary<Data>({
  query,
  title,
  subject,
  children,
}: FormBoundaryProps<Data>): ReactElement {
  const [initialData, setInitialData] = useState<Data | null>(null);
  if (initialData !== null) return children(initialData);
  if (query.isSuccess && !query.isStale && query.data !== null) setInitialData(query.data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} subject={subject} layout="form" />
    </Screen>
  );
}
