import type { EventType } from './gameEvent.ts';

/** The English labels, which the app's locale and the admin tool share. */
export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  community: 'Community Day',
  raid_hour: 'Raid Hour',
  spotlight: 'Spotlight Hour',
  raid_day: 'Raid Day',
  raid_rotation: 'Raid rotation',
  max_battle: 'Max Battle',
  league: 'Battle League',
  research: 'Research',
  season: 'Season',
  other: 'Event',
};
