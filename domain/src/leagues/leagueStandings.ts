import type { Catalog } from '../catalog/createCatalog.ts';
import { listEvolutions, type Evolution } from '../catalog/evolutions.ts';
import type { Species } from '../catalog/types.ts';
import { getKnownIvs, type CreatureValues } from '../collection/creatureValues.ts';
import { calculateCp, type Ivs } from '../stats/combatStats.ts';
import { MAX_POWER_UP_LEVEL } from '../stats/cpMultiplier.ts';
import { BEST_BUDDY_LEVEL_BONUS, MAX_BUDDY_LEVEL } from '../stats/findLevels.ts';
import {
  calculatePowerUpCost,
  PURIFIED_COST_PERCENT,
  type PowerUpCost,
} from '../stats/powerUpCost.ts';
import { getLeagueRank, type LeagueRank } from './leagueRank.ts';

export const LEAGUES = ['great', 'ultra', 'master'] as const;
export type League = (typeof LEAGUES)[number];

export const LEAGUE_CP_CAPS: Record<League, number | null> = {
  great: 1500,
  ultra: 2500,
  master: null,
};

export interface LeagueStanding extends LeagueRank {
  league: League;
  /** True when the creature, as this species, already exceeds the league's CP cap. */
  isOverCap: boolean;
  /** Power-ups plus evolution candy. Null when over the cap or when the level is unknown. */
  cost: PowerUpCost | null;
}

export interface SpeciesStandings {
  species: Species;
  /** One per league, in the order of `LEAGUES`. */
  standings: LeagueStanding[];
}

/** Only the buddy can battle above the power-up limit. */
export function getLevelCap({ isBuddy }: Pick<CreatureValues, 'isBuddy'>): number {
  return isBuddy ? MAX_BUDDY_LEVEL : MAX_POWER_UP_LEVEL;
}

function calculateCost(
  creature: CreatureValues,
  fromLevel: number,
  toLevel: number,
  evolutionCandy: number,
): PowerUpCost {
  // Only the Best Buddy bonus passes level 50, and it is free.
  const paidLevel = toLevel > MAX_POWER_UP_LEVEL ? toLevel - BEST_BUDDY_LEVEL_BONUS : toLevel;
  const cost = calculatePowerUpCost(creature, fromLevel, paidLevel);
  const evolutionPercent = creature.status.includes('purified') ? PURIFIED_COST_PERCENT : 100;
  return { ...cost, candy: cost.candy + Math.floor((evolutionCandy * evolutionPercent) / 100) };
}

function getStanding(
  creature: CreatureValues,
  ivs: Ivs,
  { species, candyCost }: Evolution,
  league: League,
): LeagueStanding {
  const cpCap = LEAGUE_CP_CAPS[league];
  const levelCap = getLevelCap(creature);
  const rank = getLeagueRank({ baseStats: species, ivs, cpCap, levelCap });
  const { level } = creature;
  const savedCp = species.id === creature.speciesId ? creature.cp : null;
  const currentCp = level === null ? savedCp : calculateCp(species, ivs, level);
  const isOverCap = cpCap !== null && currentCp !== null && currentCp > cpCap;
  const hasCost = level !== null && !isOverCap;
  const cost = hasCost ? calculateCost(creature, level, rank.level, candyCost) : null;
  return { ...rank, league, isOverCap, cost };
}

/** Ranks `creature` as its own species, then as each evolution. Empty while an IV is unknown. */
export function listLeagueStandings(
  catalog: Catalog,
  creature: CreatureValues,
): SpeciesStandings[] {
  const species = catalog.findSpecies(creature);
  const ivs = getKnownIvs(creature);
  if (!species || !ivs) {
    return [];
  }
  const evolutions = listEvolutions(catalog, species).sort(
    (first, second) => first.candyCost - second.candyCost || first.species.dex - second.species.dex,
  );
  return [{ species, candyCost: 0 }, ...evolutions].map(stage => ({
    species: stage.species,
    standings: LEAGUES.map(league => getStanding(creature, ivs, stage, league)),
  }));
}
