/** Each query has a storage key of its own, so that a change to one does not rewrite the others. */
import { hydrate, noop, type Query, type QueryClient } from '@tanstack/react-query';
import type { ListableStore } from '../device/device';
import { isStorable } from './offline-policy';

const KEY_PREFIX = 'query-cache';

/** Increment when a stored output changes shape, so that devices drop their old cache. */
const CACHE_VERSION = 2;

/** Enough of a token's signature to tell sessions apart, and too little to rebuild the token. */
const FINGERPRINT_LENGTH = 8;

type StoredQuery = Pick<Query, 'queryKey' | 'queryHash' | 'state'>;

function getSessionPrefix(token: string): string {
  return `${KEY_PREFIX}/${CACHE_VERSION}/${token.slice(-FINGERPRINT_LENGTH)}/`;
}

/** Null if the entry has expired or is unreadable. */
async function readQuery(storage: ListableStore, key: string): Promise<StoredQuery | null> {
  try {
    const query = JSON.parse((await storage.getItem(key)) ?? '') as StoredQuery;
    return isStorable(query) ? query : null;
  } catch {
    return null;
  }
}

/** Loads the session's queries as stale, and deletes every other stored query unread. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: ListableStore,
  token: string | null,
): Promise<void> {
  async function restoreQuery(key: string): Promise<void> {
    const isOwn = token !== null && key.startsWith(getSessionPrefix(token));
    const query = isOwn ? await readQuery(storage, key) : null;
    if (!query) return storage.removeItem(key);
    const state = { ...query.state, isInvalidated: true };
    hydrate(queryClient, { queries: [{ ...query, state, dehydratedAt: state.dataUpdatedAt }] });
  }

  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.allSettled(keys.map(restoreQuery));
}

/** Mirrors the storable queries to `storage`, until the returned function is called. */
export function storeQueries(
  queryClient: QueryClient,
  storage: ListableStore,
  token: string,
): () => void {
  const queryCache = queryClient.getQueryCache();
  const prefix = getSessionPrefix(token);

  // A failed write, as on a full disk, only leaves the query out of the next offline start.
  function writeQuery({ queryKey, queryHash, state }: StoredQuery): void {
    if (!isStorable({ queryKey, state })) return;
    const storedState = { ...state, status: 'success', error: null };
    const json = JSON.stringify({ queryKey, queryHash, state: storedState });
    storage.setItem(prefix + queryHash, json).catch(noop);
  }

  function removeQuery({ queryHash }: StoredQuery): void {
    storage.removeItem(prefix + queryHash).catch(noop);
  }

  queryCache.getAll().forEach(writeQuery);
  return queryCache.subscribe((event) => {
    const query = event.query as Query;
    const actionType = event.type === 'updated' ? event.action.type : null;
    const isCleared = actionType === 'setState' && query.state.data === undefined;
    if (event.type === 'removed' || isCleared) removeQuery(query);
    else if (actionType === 'success') writeQuery(query);
  });
}
