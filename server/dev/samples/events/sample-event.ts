import type { EventType, FeaturedEntry, LocalizedText } from '../../../../domain/src/index.ts';
import type { StoredEvent } from '../../../src/events/events.repository.ts';
import { parseSpeciesKey } from '../sample-text.ts';

type RequiredFields = { id: string; type: EventType; name: LocalizedText } & Pick<
  StoredEvent,
  'startUtc' | 'endUtc' | 'updatedAt'
>;

export function createFeaturedEntry(
  key: string,
  fields: Partial<FeaturedEntry> = {},
): FeaturedEntry {
  return {
    ...parseSpeciesKey(key),
    shinyAvailable: true,
    note: null,
    exclusiveMove: null,
    ...fields,
  };
}

export function createSampleEvent(fields: RequiredFields & Partial<StoredEvent>): StoredEvent {
  return {
    localTime: true,
    keyTimes: [],
    ticketed: false,
    ticketText: null,
    bonuses: [],
    featured: [],
    links: ['https://pokemongo.com/news'],
    previousSchedule: null,
    changeNote: null,
    isPublished: true,
    isSample: true,
    ...fields,
    id: `sample-${fields.id}`,
  };
}
