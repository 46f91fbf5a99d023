import type { Catalog } from '../catalog/createCatalog.ts';
import type { Species } from '../catalog/types.ts';
import { createCatalogCombatant } from './engine/combatant.ts';
import { UNKNOWN_TYPE_INDEX, type BattleMove } from './engine/learnset.ts';
import { createBossOpponent } from './engine/opponent.ts';
import { createRaidScorer } from './engine/raidScorer.ts';
import type { BossDefinition, RankedCounter } from './raidBoss.ts';
import { DEFAULT_COUNTER_LEVEL, toRankedCounter } from './rankCounters.ts';

const WEAKNESS_MULTIPLIER = 1.6;
/** Supplies the stats and the move timings of a typical five-star boss. Its types are not used. */
const REFERENCE_BOSS: BossDefinition = {
  speciesId: 'xerneas',
  form: 'normal',
  tier: '5',
  shadow: false,
  moves: [],
};

function removeType(move: BattleMove): BattleMove {
  return { ...move, typeIndex: UNKNOWN_TYPE_INDEX };
}

/**
 * Returns the best raid moveset, or undefined when `species` lacks a fast or a charged move.
 * The best charged move on a neutral target decides the attack type. The moveset is then rated on
 * a target that is weak to that type, which is where a player uses it.
 */
export function findBestMoveset(catalog: Catalog, species: Species): RankedCounter | undefined {
  const opponent = createBossOpponent(catalog, REFERENCE_BOSS, {});
  const moves = {
    fast: opponent.moves.fast.map(removeType),
    charged: opponent.moves.charged.map(removeType),
  };
  const combatant = createCatalogCombatant(species, DEFAULT_COUNTER_LEVEL, 'plain');
  function rateMovesets(weakTypeIndex?: number) {
    const multipliers = opponent.multipliers.map((_value, index) =>
      index === weakTypeIndex ? WEAKNESS_MULTIPLIER : 1,
    );
    return createRaidScorer(catalog, [{ ...opponent, moves, multipliers }]).rate(combatant, 0);
  }

  const rating = rateMovesets(rateMovesets()?.charged.typeIndex);
  return rating ? toRankedCounter(rating, null) : undefined;
}
