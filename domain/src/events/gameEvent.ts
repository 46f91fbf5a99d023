import type { SpeciesReference } from '../catalog/types.ts';
import type { LocalizedText } from '../text/language.ts';

export const EVENT_TYPES = [
  'community',
  'raid_hour',
  'spotlight',
  'raid_day',
  'raid_rotation',
  'max_battle',
  'league',
  'research',
  'season',
  'other',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export interface FeaturedEntry extends SpeciesReference {
  shinyAvailable: boolean;
  note: LocalizedText | null;
  /** The move that this creature learns when it is caught or evolved during the event. */
  exclusiveMove: string | null;
}

export interface KeyTime {
  label: LocalizedText;
  timeUtc: string;
}

/**
 * ISO times, null when unannounced. With `localTime`, the UTC fields of a time are a wall clock
 * that applies in every zone: `14:00Z` means 14:00 wherever the player is.
 */
export interface EventSchedule {
  startUtc: string | null;
  endUtc: string | null;
  localTime: boolean;
}

export interface GameEvent extends EventSchedule {
  id: string;
  name: LocalizedText;
  type: EventType;
  keyTimes: KeyTime[];
  ticketed: boolean;
  ticketText: LocalizedText | null;
  bonuses: LocalizedText[];
  featured: FeaturedEntry[];
  links: string[];
  /** The schedule before the latest time change, and the instant of that change. */
  previousSchedule: (EventSchedule & { changedAt: string }) | null;
  changeNote: LocalizedText | null;
  isSample: boolean;
  updatedAt: string;
}
