import type { BaseStats, Species } from '../catalog/types.ts';
import { calculateCp, calculateHp, type Ivs } from './combatStats.ts';
import { getCpMultiplier } from './cpMultiplier.ts';
import { BEST_BUDDY_LEVEL_BONUS, MAX_BUDDY_LEVEL } from './findLevels.ts';

/** A scan of a Mega form proves one Mega Evolution, and shows no Mega Level. */
export const SCANNED_MEGA_LEVEL = 1;
export const SUPER_MAX_MEGA_LEVEL = 4;
const DEFAULT_SUPER_MAX_LEVEL_BONUS = 2;

export interface LevelStats {
  level: number;
  cp: number;
  hp: number;
  attack: number;
  defense: number;
}

export interface SuperMaxStats extends LevelStats {
  levelBonus: number;
  /** True where the game has no Super Max for the form yet. */
  isPreview: boolean;
}

/** Pass a Mega form as `baseStats` for the stats while Mega Evolved. */
export function calculateLevelStats(baseStats: BaseStats, ivs: Ivs, level: number): LevelStats {
  const multiplier = getCpMultiplier(level);
  return {
    level,
    cp: calculateCp(baseStats, ivs, level),
    hp: calculateHp(baseStats, ivs, level),
    attack: (baseStats.baseAtk + ivs.ivAtk) * multiplier,
    defense: (baseStats.baseDef + ivs.ivDef) * multiplier,
  };
}

/** A saved level above 50 already includes the bonus, so the result never exceeds level 51. */
export function calculateBestBuddyStats(baseStats: BaseStats, ivs: Ivs, level: number): LevelStats {
  const boostedLevel = Math.min(level + BEST_BUDDY_LEVEL_BONUS, MAX_BUDDY_LEVEL);
  return calculateLevelStats(baseStats, ivs, boostedLevel);
}

export function calculateSuperMaxStats(megaForm: Species, ivs: Ivs, level: number): SuperMaxStats {
  const catalogBonus = megaForm.mega?.superMaxLevelBonus ?? null;
  const levelBonus = catalogBonus ?? DEFAULT_SUPER_MAX_LEVEL_BONUS;
  return {
    ...calculateLevelStats(megaForm, ivs, level + levelBonus),
    levelBonus,
    isPreview: catalogBonus === null,
  };
}
