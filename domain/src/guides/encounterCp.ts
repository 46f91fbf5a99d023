import type { BaseStats } from '../catalog/types.ts';
import { calculateCpRange, type CpRange } from '../stats/combatStats.ts';

const HATCH_LEVEL = 20;
const RESEARCH_LEVEL = 15;
const IV_FLOOR = 10;

/** For a trainer of level 20 or more. Below it, an egg hatches at the trainer's level. */
export function calculateHatchCp(baseStats: BaseStats): CpRange {
  return calculateCpRange(baseStats, HATCH_LEVEL, IV_FLOOR);
}

export function calculateResearchCp(baseStats: BaseStats): CpRange {
  return calculateCpRange(baseStats, RESEARCH_LEVEL, IV_FLOOR);
}
