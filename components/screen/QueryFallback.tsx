import type { ReactElement } from 'react';

import { AppButton } from '@/components/ui/AppButton';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { useRetryFailedQueries } from '@/lib/hooks/use-repository';
import { capitalizeText } from '@/lib/utils/format-text';

import { LoadingPlaceholder, type PlaceholderLayout } from './LoadingPlaceholder';
import { navigateBack } from './navigate-back';

export type QueryFallbackProps = {
  query: { data: unknown; isError: boolean };
  /** What was read, as the object of a sentence: "this building" or "your records". */
  subject: string;
  layout?: PlaceholderLayout;
};

/** The state of a query without usable data: failed, resolved to null, or loading. */
export function QueryFallback({ query, subject, layout = 'list' }: QueryFallbackProps): ReactElement {
  const retryFailedQueries = useRetryFailedQueries();
  if (query.isError) {
    return (
      <EmptyMessage
        icon="alert-circle-outline"
        tone="danger"
        title={`Couldn't load ${subject}`}
        message="Nothing in your notebook has changed."
      >
        <AppButton label="Try again" onPress={retryFailedQueries} />
      </EmptyMessage>
    );
  }
  if (query.data === null) {
    const title = `${capitalizeText(subject)} is no longer in your notebook`;
    return (
      <EmptyMessage
        icon="file-question-outline"
        tone="accent"
        title={title}
        message="It may have been deleted, or replaced by an import."
      >
        <AppButton label="Go back" onPress={navigateBack} />
      </EmptyMessage>
    );
  }
  return <LoadingPlaceholder layout={layout} />;
}
