import { useMemo } from 'react';
import { type ResolvedEvent, resolveEvents } from '../../../../domain/src';
import {
  type CachedContent,
  loadCachedContent,
  readData,
  useApi,
  useCachedContent,
} from '../../../api';
import { useFormat } from '../../../i18n';
import type { Services } from '../../../services';

const CACHE_NAME = 'events';

export function loadCachedEvents(services: Services): Promise<void> {
  return loadCachedContent(services, CACHE_NAME);
}

/** Returns the cached events, resolved in the device's time zone and sorted by start. */
export function useEvents(): CachedContent<ResolvedEvent[]> {
  const api = useApi();
  const { timeZone } = useFormat();
  const content = useCachedContent(CACHE_NAME, () => readData(api.GET('/events')));
  const value = useMemo(
    () => content.value && resolveEvents(content.value, timeZone),
    [content.value, timeZone],
  );
  return { ...content, value };
}
