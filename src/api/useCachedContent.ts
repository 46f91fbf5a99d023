import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { MINUTE_MS } from '../../domain/src';
import { useIsOnline } from '../hooks/useIsOnline';
import { type Services, useServices } from '../services';
import type { KeyValueStorage } from '../services/storage';
import { readCacheEntry, writeCacheEntry } from '../storage/contentCache';
import { getErrorCode } from './ApiError';
import { getQueryClient } from './queryClient';
import { findResponseValidator, SCHEMA_HASH } from './responseValidation';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

/** Also the path of the content's route. */
type ContentName = 'events' | 'bosses' | 'guides';

export interface ContentState {
  /** When the content was last received. Undefined while there is none. */
  updatedAtMs: number | undefined;
  /** Why the content could not be refreshed, if it could not. */
  failure: 'offline' | 'error' | null;
  isFetching: boolean;
  refresh(): Promise<unknown>;
}

export interface CachedContent<Value> extends ContentState {
  value: Value | undefined;
}

/** Returns null for an entry of an earlier build that this build's schema refuses. */
async function readValidEntry<Value>(storage: KeyValueStorage, name: ContentName) {
  const entry = await readCacheEntry<Value>(storage, name);
  if (!entry || entry.schemaHash === SCHEMA_HASH) {
    return entry;
  }
  return findResponseValidator(`GET /${name}`)!.safeParse(entry.value).success ? entry : null;
}

function createStoredQuery<Value>(storage: KeyValueStorage, name: ContentName) {
  return queryOptions({
    queryKey: ['stored', name],
    queryFn: () => readValidEntry<Value>(storage, name),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Reads the stored copy of `name`, so that `useCachedContent` has it in its first render. */
export function loadCachedContent(services: Services, name: ContentName): Promise<void> {
  return getQueryClient(services).prefetchQuery(createStoredQuery(services.storage, name));
}

/** Shows the stored copy of `name` at once, and replaces it only with a valid reply. */
export function useCachedContent<Value>(
  name: ContentName,
  fetchValue: () => Promise<Value>,
): CachedContent<Value> {
  const { storage, clock, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const stored = useQuery(createStoredQuery<Value>(storage, name));
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['content', name],
    async queryFn() {
      const entry = {
        value: await fetchValue(),
        updatedAtMs: clock.getNowMs(),
        schemaHash: SCHEMA_HASH,
      };
      // Awaited, so that content which has been on screen survives closing the app.
      await writeCacheEntry(storage, name, entry).catch(crashReporter.reportError);
      return entry;
    },
    // A refused token ends the session, and the content is also available without one.
    retry: (failureCount, error) => failureCount === 0 && getErrorCode(error) === 'unauthorized',
    retryDelay: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: Infinity,
  });
  // Offline, a refetch is paused and its promise would stay pending.
  const refresh = useCallback(async () => isOnline && refetch(), [isOnline, refetch]);

  const entry = data ?? stored.data;
  const failure = isOnline ? (isError ? 'error' : null) : 'offline';
  return {
    value: entry?.value,
    updatedAtMs: entry?.updatedAtMs,
    failure: stored.isPending ? null : failure,
    isFetching,
    refresh,
  };
}
