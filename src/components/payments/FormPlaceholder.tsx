import { ErrorState, Screen, Skeleton } from '../common';

interface FormPlaceholderProps {
  title: string;
  queries: { error?: unknown; isFetching: boolean; refetch: () => unknown }[];
}

/** Stands in for a form until the queries that supply its initial values have data. */
export function FormPlaceholder({ title, queries }: FormPlaceholderProps) {
  const failedQueries = queries.filter(
    ({ error, isFetching }) => error && !isFetching,
  );

  return (
    <Screen title={title}>
      {failedQueries.length > 0 ? (
        <ErrorState
          error={failedQueries[0].error}
          onRetry={() => failedQueries.forEach((query) => query.refetch())}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
