import type { Catalog } from '../catalog/createCatalog.ts';
import { getSpeciesSearchText } from '../catalog/index.ts';
import { normalizeSearchText, parseSearchTerms } from '../text/normalizeSearchText.ts';
import type { Interval } from '../time/calendar.ts';
import type { EventType, GameEvent } from './gameEvent.ts';
import { overlapsInterval, type ResolvedEvent } from './resolveEvent.ts';

export interface EventFilter {
  query: string;
  /** Empty for every type. */
  types: readonly EventType[];
  ticket: 'any' | 'free' | 'ticketed';
  interval: Interval | null;
}

const nameSearchTexts = new WeakMap<GameEvent, string>();

function getNameSearchText(event: GameEvent): string {
  let text = nameSearchTexts.get(event);
  if (text === undefined) {
    text = Object.values(event.name).map(normalizeSearchText).join(' ');
    nameSearchTexts.set(event, text);
  }
  return text;
}

function matchesTerm(event: GameEvent, term: string, catalog: Catalog): boolean {
  return (
    getNameSearchText(event).includes(term) ||
    event.featured.some(entry => {
      const species = catalog.findSpecies(entry);
      return species !== undefined && getSpeciesSearchText(species).includes(term);
    })
  );
}

/** The query matches the names of an event and of its featured creatures, in any language. */
export function filterEvents(
  events: readonly ResolvedEvent[],
  { query, types, ticket, interval }: EventFilter,
  catalog: Catalog,
): ResolvedEvent[] {
  const terms = parseSearchTerms(query);
  return events.filter(
    resolved =>
      (types.length === 0 || types.includes(resolved.event.type)) &&
      (ticket === 'any' || resolved.event.ticketed === (ticket === 'ticketed')) &&
      (interval === null || overlapsInterval(resolved, interval)) &&
      terms.every(term => matchesTerm(resolved.event, term, catalog)),
  );
}
