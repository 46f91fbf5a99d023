import { getEventStatus } from '../events/resolveEvent.ts';
import type { ResolvedBoss } from './bossSchedule.ts';
import type { RaidTier } from './raidTier.ts';

/** Raids and then Max Battles, each with the most sought-after tiers first. */
const TIER_ORDER: Record<RaidTier, number> = {
  '5': 0,
  primal: 1,
  super_mega: 2,
  mega_legendary: 3,
  mega: 4,
  '3': 5,
  '1': 6,
  gigantamax: 7,
  max: 8,
  max_4: 9,
  max_3: 10,
  max_2: 11,
  max_1: 12,
};

export interface TierGroup {
  tier: RaidTier;
  bosses: ResolvedBoss[];
}

export interface BossGroups {
  current: TierGroup[];
  /** Sorted by start. */
  upcoming: ResolvedBoss[];
}

function compareBosses(first: ResolvedBoss, second: ResolvedBoss): number {
  return (
    TIER_ORDER[first.tier] - TIER_ORDER[second.tier] ||
    Number(first.shadow) - Number(second.shadow) ||
    second.startMs - first.startMs ||
    first.id.localeCompare(second.id)
  );
}

/** Within a tier the newest boss comes first and shadows come last. Ended bosses are omitted. */
export function groupBosses(bosses: readonly ResolvedBoss[], nowMs: number): BossGroups {
  const current = bosses.filter(boss => getEventStatus(boss, nowMs) === 'live').sort(compareBosses);
  const tiers = Array.from(new Set(current.map(boss => boss.tier)));
  return {
    current: tiers.map(tier => ({ tier, bosses: current.filter(boss => boss.tier === tier) })),
    upcoming: bosses
      .filter(boss => boss.startMs > nowMs)
      .sort((first, second) => first.startMs - second.startMs || compareBosses(first, second)),
  };
}
