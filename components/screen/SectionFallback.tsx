import type { ReactElement } from 'react';

import { DividedCard } from '@/components/ui/AppCard';
import { RowContent } from '@/components/ui/ListRow';
import { TextButton } from '@/components/ui/TextButton';
import { useRetryFailedQueries } from '@/lib/hooks/use-repository';

import { LoadingPlaceholder } from './LoadingPlaceholder';
import type { QueryFallbackProps } from './QueryFallback';

/** The loading or failed state of one section of a screen whose other content is available. */
export function SectionFallback({ query, subject }: Omit<QueryFallbackProps, 'layout'>): ReactElement {
  const retryFailedQueries = useRetryFailedQueries();
  if (!query.isError) return <LoadingPlaceholder layout="list" />;
  return (
    <DividedCard>
      <RowContent
        icon="alert-circle-outline"
        tone="danger"
        title={`Couldn't load ${subject}`}
        trailing={<TextButton label="Try again" onPress={retryFailedQueries} />}
      />
    </DividedCard>
  );
}
