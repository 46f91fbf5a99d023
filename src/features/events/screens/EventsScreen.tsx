import { useCallback, useDeferredValue, useMemo } from 'react';
import { filterEvents, groupEvents } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useEventFilters } from '../hooks/useEventFilters';
import { useEvents } from '../hooks/useEvents';
import { getDatesInterval } from '../utils/eventFilters';
import { buildEventListItems } from '../utils/eventListItems';
import { EventsView } from './EventsScreen.view';

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const content = useEvents();
  const catalog = useCatalog();
  const nowMs = useNow();
  const { timeZone } = useFormat();
  const [filters, setFilters] = useEventFilters();
  const appliedFilters = useDeferredValue(filters);

  const items = useMemo(() => {
    const interval = getDatesInterval(appliedFilters.dates, nowMs, timeZone);
    const matches = filterEvents(content.value ?? [], { ...appliedFilters, interval }, catalog);
    // Ended events show only to a player who asks for particular dates.
    return buildEventListItems(groupEvents(matches, nowMs, timeZone), interval !== null);
  }, [content.value, appliedFilters, catalog, nowMs, timeZone]);

  const openEvent = useCallback(
    (eventId: string) => navigation.navigate('EventDetail', { eventId }),
    [navigation],
  );

  return (
    <EventsView
      content={content}
      items={items}
      filters={filters}
      nowMs={nowMs}
      onChangeFilters={setFilters}
      onOpenEvent={openEvent}
      onOpenBrief={() => navigation.navigate('WeeklyBrief')}
      onOpenPlanner={() => navigation.navigate('WeekendPlanner')}
    />
  );
}
