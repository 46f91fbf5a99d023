import { useCallback } from 'react';
import {
  convertToInstant,
  listWeeklySuggestions,
  overlapsInterval,
  type ResolvedBoss,
  type ResolvedEvent,
  WEEK_MS,
  type WeeklySuggestion,
} from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useFormat } from '../../../i18n';
import { useCreatures } from '../../../store/collection';
import { useDeferredResult } from './useDeferredResult';

export interface SuggestionWeek {
  events: ResolvedEvent[];
  /** The wall clock of Monday 00:00. */
  weekStartMs: number;
  nowMs: number;
}

export function useWeeklySuggestions(
  { events, weekStartMs, nowMs }: SuggestionWeek,
  bosses: ResolvedBoss[] | undefined,
): WeeklySuggestion[] {
  const catalog = useCatalog();
  const creatures = useCreatures();
  const { timeZone } = useFormat();
  const toMs = convertToInstant(weekStartMs + WEEK_MS, timeZone);
  const isPastWeek = nowMs >= toMs;
  // The latest end stands in for the time, so the collection is not ranked again each minute.
  const fromMs = [...events, ...(bosses ?? [])].reduce(
    (latestMs, { endMs }) =>
      endMs !== null && endMs <= nowMs ? Math.max(latestMs, endMs) : latestMs,
    convertToInstant(weekStartMs, timeZone),
  );

  const suggestions = useDeferredResult(
    useCallback(() => {
      if (!creatures || isPastWeek) {
        return [];
      }
      const weekEvents = events
        .filter(resolved => overlapsInterval(resolved, { startMs: fromMs, endMs: toMs }))
        .map(({ event }) => event);
      const input = { creatures, events: weekEvents, bosses: bosses ?? [], fromMs, toMs };
      return listWeeklySuggestions(catalog, input);
    }, [catalog, creatures, events, bosses, fromMs, toMs, isPastWeek]),
  );
  return suggestions ?? [];
}
