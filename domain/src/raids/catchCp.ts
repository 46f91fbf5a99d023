import type { Catalog } from '../catalog/createCatalog.ts';
import type { Species } from '../catalog/types.ts';
import { calculateCpRange, type CpRange } from '../stats/combatStats.ts';
import { findBaseSpecies } from './baseSpecies.ts';
import type { BossDefinition } from './raidBoss.ts';
import { isMaxBattle } from './raidTier.ts';

export const CATCH_LEVEL = 20;
export const BOOSTED_CATCH_LEVEL = 25;
const IV_FLOOR = 10;
const SHADOW_IV_FLOOR = 6;

export interface CatchEncounter {
  /** The form that the player catches. Its types determine the boosting weathers. */
  species: Species;
  cpRange: CpRange;
  /** Null in Max Battles, which have no weather boost. */
  boostedCpRange: CpRange | null;
}

/** Returns the encounter after a win, or undefined when `catalog` lacks the boss. */
export function getCatchEncounter(
  catalog: Catalog,
  boss: Omit<BossDefinition, 'moves'>,
): CatchEncounter | undefined {
  const species = findBaseSpecies(catalog, boss);
  if (!species) {
    return undefined;
  }
  const ivFloor = boss.shadow ? SHADOW_IV_FLOOR : IV_FLOOR;
  return {
    species,
    cpRange: calculateCpRange(species, CATCH_LEVEL, ivFloor),
    boostedCpRange: isMaxBattle(boss.tier)
      ? null
      : calculateCpRange(species, BOOSTED_CATCH_LEVEL, ivFloor),
  };
}
