import type { Catalog } from '../../catalog/createCatalog.ts';
import type { Species } from '../../catalog/types.ts';
import { listUsableMoves, type Combatant } from './combatant.ts';
import { getLearnset, type BattleMove } from './learnset.ts';
import type { Opponent } from './opponent.ts';
import {
  calculatePerformance,
  ENERGY_PER_HP,
  getEnergyDrain,
  listIncomingDamage,
  type IncomingDamage,
} from './raidModel.ts';
import type { Rating, Scorer } from './scorer.ts';

/** The damage formula adds at most 1 to each hit, and no move is shorter than 0.5 s. */
const MAX_ROUNDING_DPS = 2;

/** What all copies of one species share against one opponent. */
interface Matchup {
  incomingDamage: IncomingDamage[];
  /** With `dpsPerAttackRatio`, gives an upper bound on the DPS of any moveset of the species. */
  dpsPerAttack: number;
  dpsPerAttackRatio: number;
}

function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return key => {
    let value = values.get(key);
    if (value === undefined) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}

/**
 * The bound is the DPS formula with no unspent energy and no idle time. That leaves one term
 * proportional to attack and one, from the energy of damage taken, to attack / defense.
 */
function createMatchup(
  catalog: Catalog,
  opponent: Opponent,
  species: Species,
  incomingDamage: IncomingDamage[],
): Matchup {
  const getRate = (move: BattleMove) =>
    (0.5 * move.power * opponent.multipliers[move.typeIndex]!) / opponent.defense / move.seconds;
  const learnset = getLearnset(catalog, species);
  let dpsPerAttack = 0;
  let maxGainPerEnergy = 0;
  learnset.fast.forEach(fast => {
    const fastRate = getRate(fast);
    const energyGain = fast.energy / fast.seconds;
    learnset.charged.forEach(charged => {
      const gainPerEnergy =
        Math.max(0, getRate(charged) - fastRate) / (energyGain + getEnergyDrain(fast, charged));
      dpsPerAttack = Math.max(dpsPerAttack, fastRate + gainPerEnergy * energyGain);
      maxGainPerEnergy = Math.max(maxGainPerEnergy, gainPerEnergy);
    });
  });
  const meanIncoming =
    incomingDamage.reduce((sum, { perSecond }) => sum + perSecond, 0) / incomingDamage.length;
  return {
    incomingDamage,
    dpsPerAttack,
    dpsPerAttackRatio: maxGainPerEnergy * ENERGY_PER_HP * meanIncoming,
  };
}

/** Scores one moveset by its mean effective DPS against `opponents`. */
export function createRaidScorer(catalog: Catalog, opponents: Opponent[]): Scorer {
  const damageByTyping = new Map<string, IncomingDamage[][]>();

  const getProfile = memoize((species: Species) => {
    const typing = species.types.join();
    const damage =
      damageByTyping.get(typing) ??
      opponents.map(opponent => listIncomingDamage(opponent, species.types));
    damageByTyping.set(typing, damage);
    return opponents.map((opponent, index) =>
      createMatchup(catalog, opponent, species, damage[index]!),
    );
  });

  function getUpperBound(combatant: Combatant): number {
    const matchups = getProfile(combatant.species);
    let boundSum = 0;
    for (let index = 0; index < matchups.length; index++) {
      const { dpsPerAttack, dpsPerAttackRatio } = matchups[index]!;
      boundSum += combatant.attack * (dpsPerAttack + dpsPerAttackRatio / combatant.defense);
    }
    return boundSum / matchups.length + MAX_ROUNDING_DPS;
  }

  function rate<Subject extends Combatant>(combatant: Subject, minScore: number) {
    if (getUpperBound(combatant) <= minScore) {
      return null;
    }
    const matchups = getProfile(combatant.species);
    const moves = listUsableMoves(catalog, combatant);
    let best: Rating<Subject> | null = null;
    for (const fast of moves.fast) {
      for (const charged of moves.charged) {
        const scoreSum = matchups.reduce(
          (sum, { incomingDamage }, index) =>
            sum +
            calculatePerformance(opponents[index]!, incomingDamage, combatant, fast, charged)
              .effectiveDps,
          0,
        );
        const score = scoreSum / matchups.length;
        if (score > (best?.score ?? minScore)) {
          best = { combatant, fast, charged, score };
        }
      }
    }
    return best;
  }
  return { getUpperBound, rate };
}
