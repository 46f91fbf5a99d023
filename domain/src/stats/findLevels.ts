import type { BaseStats } from '../catalog/types.ts';
import { calculateCp, calculateHp, type Ivs } from './combatStats.ts';
import { MAX_POWER_UP_LEVEL, MIN_LEVEL } from './cpMultiplier.ts';

export const LEVEL_STEP = 0.5;
export const BEST_BUDDY_LEVEL_BONUS = 1;
export const MAX_BUDDY_LEVEL = MAX_POWER_UP_LEVEL + BEST_BUDDY_LEVEL_BONUS;

/** A null or absent value is unknown and excludes no level. */
export interface ObservedStats {
  cp?: number | null;
  hp?: number | null;
}

export function listLevels(maxLevel: number = MAX_BUDDY_LEVEL): number[] {
  const levels: number[] = [];
  for (let level = MIN_LEVEL; level <= maxLevel; level += LEVEL_STEP) {
    levels.push(level);
  }
  return levels;
}

/** Returns, in ascending order, each level up to `maxLevel` that gives exactly `cp` and `hp`. */
export function findLevels(
  baseStats: BaseStats,
  ivs: Ivs,
  { cp = null, hp = null }: ObservedStats,
  maxLevel: number = MAX_BUDDY_LEVEL,
): number[] {
  return listLevels(maxLevel).filter(
    level =>
      (hp === null || calculateHp(baseStats, ivs, level) === hp) &&
      (cp === null || calculateCp(baseStats, ivs, level) === cp),
  );
}
