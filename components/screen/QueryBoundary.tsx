import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryFallback, type QueryFallbackProps } from './QueryFallback';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenFrame';

export type QueryBoundaryProps<Data> = ScreenHeaderProps &
  Omit<QueryFallbackProps, 'query'> & {
    query: UseQueryResult<Data | null>;
    children: (data: Data) => ReactElement;
  };

/** Renders a screen from the data of `query`, or a screen with its loading, failed or missing state. */
export function QueryBoundary<Data>({
  query,
  subject,
  layout = 'detail',
  children,
  ...headerProps
}: QueryBoundaryProps<Data>): ReactElement {
  if (query.isSuccess && query.data !== null) return children(query.data);
  return (
    <Screen {...headerProps}>
      <QueryFallback query={query} subject={subject} layout={layout} />
    </Screen>
  );
}
