import { ApiError, NO_RESPONSE_STATUS } from '@runclub/contract/errors';
import { formatTimeAgo } from '@runclub/domain/date-format';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { getErrorMessage, isTransientError } from '../backend/error-message';
import { Banner } from './banner';
import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';

/** The part of a query or infinite query result that screens show. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  errorUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export function LoadError({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  if (error instanceof ApiError && (error.status === 400 || error.status === 404)) {
    // Ids come from the screen's address, so an invalid one means a broken link.
    const isBrokenLink = Object.keys(error.fields).some((path) => path.endsWith('Id'));
    const message = isBrokenLink ? 'This link doesn’t lead anywhere' : getErrorMessage(error);
    return <EmptyState icon={CircleAlert} message={message} />;
  }
  return (
    <EmptyState
      icon={isTransientError(error) ? CloudOff : CircleAlert}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

interface QueryStatusProps {
  query: QueryState;
  skeletonHeights?: number[];
}

/** Goes above a query's content: a skeleton, a load error, or the age of data that failed to refresh. */
export function QueryStatus({ query, skeletonHeights }: QueryStatusProps): ReactNode {
  const { data, error, refetch } = query;
  if (data === undefined) {
    return error ? (
      <LoadError error={error} onRetry={refetch} />
    ) : (
      <Skeleton heights={skeletonHeights} />
    );
  }
  if (!error) return null;

  const isOffline = error instanceof ApiError && error.status === NO_RESPONSE_STATUS;
  const age = formatTimeAgo(new Date(query.dataUpdatedAt), new Date(query.errorUpdatedAt));
  return (
    <Banner
      icon={CloudOff}
      message={`${isOffline ? 'Offline' : 'Couldn’t refresh'} · updated ${age}`}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
