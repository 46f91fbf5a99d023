/** In display order: raids by rising difficulty, then Max Battles. `max` is five-star Dynamax. */
export const RAID_TIERS = [
  '1',
  '3',
  '5',
  'mega',
  'mega_legendary',
  'super_mega',
  'primal',
  'max_1',
  'max_2',
  'max_3',
  'max_4',
  'max',
  'gigantamax',
] as const;
export type RaidTier = (typeof RAID_TIERS)[number];

export interface RaidTierRules {
  hp: number;
  cpMultiplier: number;
  /** Multiplies the boss's attack in addition to `cpMultiplier`. */
  attackMultiplier: number;
  /** The time limit of a raid, or the time at which a Max Battle boss enrages. */
  timerSeconds: number;
  isMaxBattle: boolean;
  /** The maximum number of members of a room, host included. */
  roomCapacity: number;
}

const RAID = { attackMultiplier: 1, timerSeconds: 300, isMaxBattle: false, roomCapacity: 10 };
const DYNAMAX = { attackMultiplier: 1, timerSeconds: 300, isMaxBattle: true, roomCapacity: 4 };

/** Community measurements. `max` and `gigantamax` vary by boss and use the middle of the range. */
export const RAID_TIER_RULES: Record<RaidTier, RaidTierRules> = {
  '1': { ...RAID, hp: 600, cpMultiplier: 0.5974, timerSeconds: 180 },
  '3': { ...RAID, hp: 3_600, cpMultiplier: 0.73, timerSeconds: 180 },
  '5': { ...RAID, hp: 15_000, cpMultiplier: 0.79 },
  mega: { ...RAID, hp: 9_000, cpMultiplier: 0.79 },
  mega_legendary: { ...RAID, hp: 22_500, cpMultiplier: 0.79 },
  super_mega: { ...RAID, hp: 25_000, cpMultiplier: 0.79 },
  primal: { ...RAID, hp: 22_500, cpMultiplier: 0.79 },
  max_1: { ...DYNAMAX, hp: 1_700, cpMultiplier: 0.15 },
  max_2: { ...DYNAMAX, hp: 5_000, cpMultiplier: 0.38 },
  max_3: { ...DYNAMAX, hp: 10_000, cpMultiplier: 0.5 },
  max_4: { ...DYNAMAX, hp: 20_000, cpMultiplier: 0.6 },
  max: { ...DYNAMAX, hp: 20_000, cpMultiplier: 0.8, attackMultiplier: 2 },
  gigantamax: {
    hp: 90_000,
    cpMultiplier: 0.85,
    attackMultiplier: 0.9,
    timerSeconds: 210,
    isMaxBattle: true,
    roomCapacity: 10,
  },
};

export function isRaidTier(value: string): value is RaidTier {
  return RAID_TIERS.some(tier => tier === value);
}

export function isMaxBattle(tier: RaidTier): boolean {
  return RAID_TIER_RULES[tier].isMaxBattle;
}

export function getRoomCapacity(tier: RaidTier): number {
  return RAID_TIER_RULES[tier].roomCapacity;
}
