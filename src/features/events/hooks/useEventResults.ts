import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { filterEvents, groupEvents, type ResolvedEvent } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useFormat } from '../../../i18n';
import { type EventFilters, getDatesInterval, hasActiveFilter } from '../utils/eventFilters';
import { buildEventListItems, type EventListItem } from '../utils/eventListItems';
import { useEventFiltersStore } from './useEventFiltersStore';

export interface EventResults {
  items: EventListItem[];
  isFiltered: boolean;
}

/**
 * Applies the player's filters to `events`. A keystroke that leaves the matches unchanged causes no
 * render. The result is not deferred: FlashList 2.3 changes its layouts during a render, and throws
 * if a cell is measured before a deferred render commits.
 */
export function useEventResults(events: ResolvedEvent[], nowMs: number): EventResults {
  const catalog = useCatalog();
  const { timeZone } = useFormat();
  const store = useEventFiltersStore();

  function selectMatches(filters: EventFilters): ResolvedEvent[] {
    const interval = getDatesInterval(filters.dates, nowMs, timeZone);
    return filterEvents(events, { ...filters, interval }, catalog);
  }

  const matches = useStore(store, useShallow(selectMatches));
  const isFiltered = useStore(store, hasActiveFilter);
  // Ended events show only to a player who asks for particular dates.
  const includesEnded = useStore(store, filters => filters.dates !== 'any');
  return useMemo(() => {
    const items = buildEventListItems(groupEvents(matches, nowMs, timeZone), includesEnded);
    return { items, isFiltered };
  }, [matches, nowMs, timeZone, includesEnded, isFiltered]);
}
