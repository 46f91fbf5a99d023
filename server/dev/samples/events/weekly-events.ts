import type { StoredEvent } from '../../../src/events/events.repository.ts';
import { insertSpeciesName } from '../sample-text.ts';
import type { GetSampleTime } from '../sample-time.ts';
import {
  BONUSES,
  BOOSTED_NOTE,
  EVOLVE_BY,
  FESTIVAL_NAMES,
  LEAGUE_NAMES,
  NAMES,
  SMALL_TICKET,
} from './event-texts.ts';
import { createFeaturedEntry, createSampleEvent } from './sample-event.ts';

/** Last week, this week and the four that follow. */
// prettier-ignore
export const SAMPLE_WEEKS = [
  { index: -1, boss: 'groudon', mega: 'gengar:mega', spotlight: 'growlithe', max: 'charmander', festival: 'ember', wild: ['growlithe', 'vulpix', 'ponyta'] },
  { index: 0, boss: 'rayquaza', mega: 'charizard:mega_y', spotlight: 'eevee', max: 'beldum', festival: 'winter', wild: ['glaceon', 'swinub', 'snorunt', 'vulpix:alola', 'spheal'] },
  { index: 1, boss: 'dialga', mega: 'gyarados:mega', spotlight: 'mudkip', max: 'squirtle', festival: 'tide', wild: ['lapras', 'marill', 'corsola'] },
  { index: 2, boss: 'giratina:origin', mega: 'lucario:mega', spotlight: 'litwick', max: 'gastly', festival: 'lantern', wild: ['chandelure', 'drifloon', 'chinchou'] },
  { index: 3, boss: 'mewtwo', mega: 'gardevoir:mega', spotlight: 'roselia', max: 'bulbasaur', festival: 'garden', wild: ['bellossom', 'flabebe', 'farfetchd'] },
  { index: 4, boss: 'zekrom', mega: 'ampharos:mega', spotlight: 'mareep', max: 'machop', festival: 'thunder', wild: ['jolteon', 'pikachu', 'shinx'] },
] as const;

const COMMUNITY_DAYS = [
  { weekIndex: 0, family: ['treecko', 'grovyle', 'sceptile'], move: 'frenzy_plant' },
  { weekIndex: 3, family: ['beldum', 'metang', 'metagross'], move: 'meteor_mash' },
];

export function createWeeklyEvents(getTime: GetSampleTime, updatedAt: string): StoredEvent[] {
  return SAMPLE_WEEKS.flatMap(week => {
    const createSchedule = (
      startDay: number,
      startHour: number,
      endDay: number,
      endHour: number,
    ) => ({
      startUtc: getTime(week.index * 7 + startDay, startHour),
      endUtc: getTime(week.index * 7 + endDay, endHour),
      updatedAt,
    });
    const describe = (type: keyof typeof NAMES, key: string) => ({
      id: `${type}-${key.replace(':', '-')}`,
      type,
      name: insertSpeciesName(NAMES[type], key),
      featured: [createFeaturedEntry(key)],
    });

    return [
      {
        ...describe('max_battle', week.max),
        ...createSchedule(0, 6, 0, 21),
        bonuses: [BONUSES.powerSpots],
      },
      { ...describe('raid_rotation', week.boss), ...createSchedule(2, 6, 8, 22) },
      { ...describe('raid_rotation', week.mega), ...createSchedule(2, 6, 8, 22) },
      {
        ...describe('raid_hour', week.boss),
        ...createSchedule(2, 18, 2, 19),
        bonuses: [BONUSES.moreRaids],
      },
      {
        ...describe('spotlight', week.spotlight),
        ...createSchedule(3, 18, 3, 19),
        bonuses: [BONUSES.catchCandy],
      },
      {
        id: `festival-${week.festival}`,
        type: 'other' as const,
        name: FESTIVAL_NAMES[week.festival],
        ...createSchedule(1, 10, 7, 20),
        featured: week.wild.map(key => createFeaturedEntry(key, { note: BOOSTED_NOTE })),
        bonuses: [BONUSES.stardust, BONUSES.hatch],
      },
      {
        id: `league-${week.index + 1}`,
        type: 'league' as const,
        name: LEAGUE_NAMES[(week.index + 3) % 3]!,
        ...createSchedule(1, 21, 8, 21),
        localTime: false,
        bonuses: [BONUSES.battleDust],
      },
    ].map(createSampleEvent);
  });
}

export function createCommunityDays(getTime: GetSampleTime, updatedAt: string): StoredEvent[] {
  return COMMUNITY_DAYS.map(({ weekIndex, family, move }) => {
    const saturday = weekIndex * 7 + 5;
    return createSampleEvent({
      id: `community-${family[0]}`,
      type: 'community',
      name: insertSpeciesName(NAMES.community, family[0]!),
      startUtc: getTime(saturday, 14),
      endUtc: getTime(saturday, 17),
      keyTimes: [{ label: EVOLVE_BY, timeUtc: getTime(saturday, 21) }],
      featured: family.map(key =>
        createFeaturedEntry(key, { exclusiveMove: key === family.at(-1) ? move : null }),
      ),
      bonuses: [BONUSES.catchXp, BONUSES.catchCandy, BONUSES.lures],
      ticketText: SMALL_TICKET,
      updatedAt,
    });
  });
}
