import type { RaidTier } from '../../../../domain/src/index.ts';
import type { StoredBoss } from '../../../src/bosses/bosses.repository.ts';
import { SAMPLE_WEEKS } from '../events/weekly-events.ts';
import { parseSpeciesKey } from '../sample-text.ts';
import type { GetSampleTime } from '../sample-time.ts';

interface SampleBoss {
  key: string;
  tier: RaidTier;
  shadow?: boolean;
  shiny?: boolean;
}

/** These stay for two weekly rotations, so they are current on every day of this week. */
const STANDING_BOSSES: SampleBoss[] = [
  { key: 'pikachu', tier: '1' },
  { key: 'machamp', tier: '3' },
  { key: 'lapras', tier: '3' },
  { key: 'kyogre', tier: '5' },
  { key: 'groudon:primal', tier: 'primal' },
  { key: 'dragonite:mega', tier: 'super_mega' },
  { key: 'snorlax', tier: 'gigantamax' },
  { key: 'dratini', tier: '1', shadow: true },
  { key: 'bagon', tier: '1', shadow: true },
  { key: 'drilbur', tier: '1', shadow: true, shiny: false },
  { key: 'scyther', tier: '3', shadow: true },
  { key: 'marowak:alola', tier: '3', shadow: true, shiny: false },
  { key: 'sableye', tier: '3', shadow: true },
  { key: 'entei', tier: '5', shadow: true },
];

/** The raid days of the sample events, from 14:00 to 17:00. */
const RAID_DAY_BOSSES: (SampleBoss & { day: number })[] = [
  { key: 'absol', tier: '3', day: 6 },
  { key: 'tyranitar', tier: '3', day: 12 },
  { key: 'latias', tier: '5', day: 20 },
  { key: 'salamence', tier: '3', day: 33 },
];

export function createSampleBosses(getTime: GetSampleTime, updatedAt: string): StoredBoss[] {
  const createBoss = (boss: SampleBoss, activeFrom: string, activeTo: string): StoredBoss => {
    const { key, tier, shadow = false, shiny = true } = boss;
    return {
      id: `sample-${shadow ? 'shadow-' : ''}${key.replace(':', '-')}`,
      ...parseSpeciesKey(key),
      tier,
      shadow,
      shiny,
      moves: [],
      activeFrom,
      activeTo,
      localTime: true,
      isPublished: true,
      isSample: true,
      updatedAt,
    };
  };

  const weeklyBosses = SAMPLE_WEEKS.flatMap(week => {
    const monday = week.index * 7;
    const rotation = [getTime(monday + 2, 6), getTime(monday + 8, 22)] as const;
    const maxTier = week.max === 'beldum' ? 'max_3' : 'max_1';
    return [
      createBoss({ key: week.boss, tier: '5' }, ...rotation),
      createBoss({ key: week.mega, tier: 'mega' }, ...rotation),
      createBoss({ key: week.max, tier: maxTier }, getTime(monday, 6), getTime(monday + 7, 6)),
    ];
  });
  return [
    ...weeklyBosses,
    ...STANDING_BOSSES.map(boss => createBoss(boss, getTime(-5, 6), getTime(8, 22))),
    ...RAID_DAY_BOSSES.map(boss => createBoss(boss, getTime(boss.day, 14), getTime(boss.day, 17))),
  ];
}
