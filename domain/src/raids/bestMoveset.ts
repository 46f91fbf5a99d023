import { getSpeciesReference, type Catalog } from '../catalog/createCatalog.ts';
import type { Species } from '../catalog/types.ts';
import { createCatalogCombatant } from './engine/combatant.ts';
import { UNKNOWN_TYPE_INDEX, type BattleMove } from './engine/learnset.ts';
import { createBossOpponent } from './engine/opponent.ts';
import { createRaidScorer } from './engine/raidScorer.ts';
import type { BossDefinition, RankedCounter } from './raidBoss.ts';
import { canRankCounters, DEFAULT_COUNTER_LEVEL, toRankedCounter } from './rankCounters.ts';

function removeType(move: BattleMove): BattleMove {
  return { ...move, typeIndex: UNKNOWN_TYPE_INDEX };
}

/**
 * Returns the raid moveset with the highest score against a five-star boss of the same species,
 * with every type multiplier set to 1. Undefined when `species` lacks a fast or a charged move.
 */
export function findBestMoveset(catalog: Catalog, species: Species): RankedCounter | undefined {
  const boss: BossDefinition = { ...getSpeciesReference(species), tier: '5', shadow: false, moves: [] };
  if (!canRankCounters(catalog, boss)) {
    return undefined;
  }
  const opponent = createBossOpponent(catalog, boss, {});
  const neutralOpponent = {
    ...opponent,
    moves: { fast: opponent.moves.fast.map(removeType), charged: opponent.moves.charged.map(removeType) },
    multipliers: opponent.multipliers.map(() => 1),
  };
  const combatant = createCatalogCombatant(species, DEFAULT_COUNTER_LEVEL, 'plain');
  const rating = createRaidScorer(catalog, [neutralOpponent]).rate(combatant, 0);
  return rating ? toRankedCounter(rating, null) : undefined;
}
