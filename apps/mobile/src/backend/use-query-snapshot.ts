import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { QueryState } from '../ui/query-status';

/**
 * Waits for a query's running refetch, then keeps that data unchanged. An edit form starts from
 * this, because saving a stale cached copy would undo someone's newer edit.
 */
export function useQuerySnapshot<Data>(query: UseQueryResult<Data>): QueryState<Data> {
  const [data, setData] = useState<Data>();
  if (data === undefined && query.data !== undefined && !query.isFetching) setData(query.data);
  return { ...query, data };
}
