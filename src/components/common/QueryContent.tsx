import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data if any is cached, and otherwise its error or a skeleton. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <Skeleton />;
}
