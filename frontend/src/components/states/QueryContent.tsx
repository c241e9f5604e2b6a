import type { ReactElement, ReactNode } from 'react';
import type { QueryState } from '../../hooks/useApiQuery';
import { ScrollContent } from '../layouts/ScrollContent';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';
import { StaleDataNotice } from './StaleDataNotice';

/** What a query shows while it has no data: a skeleton, or its error with Retry. */
export function QueryPlaceholder({ query }: { query: QueryState<unknown> }): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Skeleton />;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** A screen's scrolling content for one query, with its loading, error and offline states. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactElement {
  return (
    <ScrollContent>
      <StaleDataNotice query={query} />
      {query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data)}
    </ScrollContent>
  );
}
