import type { Catalog } from '../catalog/createCatalog.ts';
import { listMaxCombatants, listRaidCombatants } from './engine/combatant.ts';
import { createMaxScorer, getMaxMoveType } from './engine/maxScorers.ts';
import {
  createBossOpponent,
  listBossMoves,
  type BattleConditions,
  type Opponent,
} from './engine/opponent.ts';
import { createRaidScorer } from './engine/raidScorer.ts';
import { selectBest, type Rating } from './engine/scorer.ts';
import type { BossDefinition, MaxBattleRole, RankedCounter } from './raidBoss.ts';
import { isMaxBattle } from './raidTier.ts';

export const DEFAULT_COUNTER_LEVEL = 40;
const FULL_COUNTER_COUNT = 30;

export interface CounterOptions extends BattleConditions {
  /** The level of the catalog's counters, which have perfect IVs. The default is 40. */
  level?: number;
}

/** `role` is null outside Max Battles. */
export function toRankedCounter(rating: Rating, role: MaxBattleRole | null): RankedCounter {
  const { combatant, fast, charged, score } = rating;
  const { species, shadow, gigantamax } = combatant;
  return {
    speciesId: species.id,
    form: species.form,
    shadow,
    fast: fast.id,
    charged: charged.id,
    score: Math.round(score * 1000) / 1000,
    ...(fast.hiddenPowerType && { hiddenPowerType: fast.hiddenPowerType }),
    ...(role && { maxBattle: { role, gigantamax, moveType: getMaxMoveType(combatant, fast) } }),
  };
}

function rankMaxCounters(
  catalog: Catalog,
  opponent: Opponent,
  level: number,
  count: number,
): RankedCounter[] {
  const combatants = listMaxCombatants(catalog, level);
  // Dynamax and Gigantamax copies of a species have equal bulk, so a tank is listed once.
  const tankCombatants = combatants.filter(
    ({ gigantamax, species }) => !gigantamax || !species.canDynamax,
  );
  const attackers = selectBest(createMaxScorer(catalog, opponent, 'attacker'), combatants, count);
  const tanks = selectBest(createMaxScorer(catalog, opponent, 'tank'), tankCombatants, count);
  return attackers
    .flatMap((attacker, index) => {
      const tank = tanks[index];
      return [
        toRankedCounter(attacker, 'attacker'),
        ...(tank ? [toRankedCounter(tank, 'tank')] : []),
      ];
    })
    .slice(0, count);
}

/** False when `catalog` lacks the species of `boss` or either kind of move for it. */
export function canRankCounters(catalog: Catalog, boss: BossDefinition): boolean {
  const moves = catalog.findSpecies(boss) && listBossMoves(catalog, boss);
  return moves !== undefined && moves.fast.length > 0 && moves.charged.length > 0;
}

/**
 * Returns the best `count` counters in descending order. A Max Battle list alternates attackers
 * and tanks, so that any prefix holds the best of both roles.
 *
 * Throws a RangeError for a boss outside `catalog`, an invalid `level`, or a `bossFast` or
 * `bossCharged` that `listBossMoves` does not return.
 */
export function rankCounters(
  catalog: Catalog,
  boss: BossDefinition,
  options: CounterOptions = {},
  count = FULL_COUNTER_COUNT,
): RankedCounter[] {
  const opponent = createBossOpponent(catalog, boss, options);
  const level = options.level ?? DEFAULT_COUNTER_LEVEL;
  if (isMaxBattle(boss.tier)) {
    return rankMaxCounters(catalog, opponent, level, count);
  }
  const scorer = createRaidScorer(catalog, [opponent]);
  return selectBest(scorer, listRaidCombatants(catalog, level), count).map(rating =>
    toRankedCounter(rating, null),
  );
}

/** Returns the score of `counter` divided by the best score of its role in `counters`. */
export function getShareOfBest(counter: RankedCounter, counters: readonly RankedCounter[]): number {
  const best = counters.find(({ maxBattle }) => maxBattle?.role === counter.maxBattle?.role);
  return counter.score / (best ?? counter).score;
}
