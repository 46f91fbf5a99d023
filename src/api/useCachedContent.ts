import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { MINUTE_MS } from '../../domain/src';
import { useIsOnline } from '../hooks/useIsOnline';
import { useServices } from '../services';
import { readCacheEntry, writeCacheEntry } from '../storage/contentCache';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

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

/** Shows the stored copy of `name` at once, and replaces it only with a valid reply. */
export function useCachedContent<Value>(
  name: string,
  fetchValue: () => Promise<Value>,
): CachedContent<Value> {
  const { storage, clock, crashReporter } = useServices();
  const isOnline = useIsOnline();
  const stored = useQuery({
    queryKey: ['stored', name],
    queryFn: () => readCacheEntry<Value>(storage, name),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['content', name],
    async queryFn() {
      const entry = { value: await fetchValue(), updatedAtMs: clock.getNowMs() };
      // Awaited, so that content which has been on screen survives closing the app.
      await writeCacheEntry(storage, name, entry).catch(crashReporter.reportError);
      return entry;
    },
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
