import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { ListRow } from './ListRow';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeletonHeights: readonly number[];
  /** Uses the smaller states that fit inside a card or a sheet. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's skeleton, its error with Retry, or its data. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  isInline = false,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.isPending)
    return <Skeleton heights={skeletonHeights} color={isInline ? 'surfaceRaised' : 'surface'} />;
  if (!query.isError) return children(query.data);

  const retryQuery = (): void => void query.refetch();
  if (!isInline) return <ErrorState onRetry={retryQuery} />;
  return (
    <ListRow
      icon="alert-triangle"
      title="This couldn’t be loaded"
      trailing={<Button isSmall variant="outline" label="Retry" onPress={retryQuery} />}
    />
  );
}
