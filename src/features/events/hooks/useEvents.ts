import { useMemo } from 'react';
import { type ResolvedEvent, resolveEvents } from '../../../../domain/src';
import { type CachedContent, readData, useApi, useCachedContent } from '../../../api';
import { useFormat } from '../../../i18n';

/** Returns the cached events, resolved in the device's time zone and sorted by start. */
export function useEvents(): CachedContent<ResolvedEvent[]> {
  const api = useApi();
  const { timeZone } = useFormat();
  const content = useCachedContent('events', () => readData(api.GET('/events')));
  const value = useMemo(
    () => content.value && resolveEvents(content.value, timeZone),
    [content.value, timeZone],
  );
  return { ...content, value };
}
