import type { StoredEvent } from '../../../src/events/events.repository.ts';
import { insertSpeciesName } from '../sample-text.ts';
import type { GetSampleTime } from '../sample-time.ts';
import {
  BONUSES,
  FESTIVAL_NAMES,
  LARGE_TICKET,
  MOVED_NOTE,
  NAMES,
  SMALL_TICKET,
} from './event-texts.ts';
import { createFeaturedEntry, createSampleEvent } from './sample-event.ts';

export function createSpecialEvents(getTime: GetSampleTime, updatedAt: string): StoredEvent[] {
  const createRaidDay = (key: string, day: number, hour: number) =>
    createSampleEvent({
      id: `raid_day-${key}`,
      type: 'raid_day',
      name: insertSpeciesName(NAMES.raid_day, key),
      startUtc: getTime(day, hour),
      endUtc: getTime(day, hour + 3),
      featured: [createFeaturedEntry(key)],
      bonuses: [BONUSES.raidPasses],
      updatedAt,
    });
  const createResearch = (key: string, day: number) =>
    createSampleEvent({
      id: `research-${key}`,
      type: 'research',
      name: insertSpeciesName(NAMES.research, key),
      startUtc: getTime(day, 10),
      endUtc: getTime(day + 9, 20),
      featured: [createFeaturedEntry(key, { shinyAvailable: false })],
      ticketed: true,
      ticketText: SMALL_TICKET,
      updatedAt,
    });

  return [
    {
      ...createRaidDay('kyogre', 5, 16),
      previousSchedule: {
        startUtc: getTime(5, 14),
        endUtc: getTime(5, 17),
        localTime: true,
        changedAt: getTime(0, 0),
      },
      changeNote: MOVED_NOTE,
      updatedAt: getTime(0, 0),
    },
    createRaidDay('absol', 6, 14),
    createRaidDay('tyranitar', 12, 14),
    createRaidDay('latias', 20, 14),
    createRaidDay('salamence', 33, 14),
    createResearch('celebi', 5),
    createResearch('jirachi', 18),
    createSampleEvent({
      id: 'season',
      type: 'season',
      name: FESTIVAL_NAMES.season,
      startUtc: getTime(-41, 10),
      endUtc: getTime(50, 10),
      bonuses: [BONUSES.catchCandy],
      updatedAt,
    }),
    createSampleEvent({
      id: 'pass',
      type: 'other',
      name: FESTIVAL_NAMES.pass,
      startUtc: getTime(-6, 10),
      endUtc: getTime(22, 10),
      ticketed: true,
      ticketText: SMALL_TICKET,
      updatedAt,
    }),
    createSampleEvent({
      id: 'tour',
      type: 'other',
      name: FESTIVAL_NAMES.tour,
      startUtc: getTime(26, 17),
      endUtc: getTime(28, 1),
      localTime: false,
      ticketed: true,
      ticketText: LARGE_TICKET,
      featured: ['dragonite', 'snorlax', 'mr_mime', 'sprigatito'].map(key =>
        createFeaturedEntry(key),
      ),
      updatedAt,
    }),
    createSampleEvent({
      id: 'next-community',
      type: 'community',
      name: FESTIVAL_NAMES.nextCommunityDay,
      startUtc: null,
      endUtc: null,
      links: [],
      updatedAt,
    }),
    createSampleEvent({
      id: 'surprise',
      type: 'other',
      name: FESTIVAL_NAMES.surprise,
      startUtc: null,
      endUtc: getTime(34, 20),
      updatedAt,
    }),
  ];
}
