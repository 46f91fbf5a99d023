import type { Combatant } from './combatant.ts';
import type { BattleMove, Learnset } from './learnset.ts';
import type { Opponent } from './opponent.ts';
import {
  ENERGY_PER_HP,
  getDamageEnergyGain,
  getEffectiveDps,
  getEnergyDrain,
  getSurvivalSeconds,
  type IncomingDamage,
} from './raidModel.ts';

/**
 * What all copies of one species share against one opponent. Each coefficient is the most
 * favourable over the species' movesets, so the bounds below hold for any of them.
 */
export interface Matchup {
  opponent: Opponent;
  incomingDamage: IncomingDamage[];
  meanIncomingDamage: number;
  /** DPS per point of attack with the energy of fast moves alone. */
  cycleDps: number;
  /** Additional DPS per point of attack for each further energy per second. */
  dpsPerEnergy: number;
  /** The energy of the fast move plus the cost of the charged move. */
  minMovesetEnergy: number;
}

/** The damage formula adds at most 1 to each hit, and no move is shorter than 0.5 s. */
const MAX_ROUNDING_DPS = 2;

function getDpsPerAttack(opponent: Opponent, move: BattleMove): number {
  return (
    (0.5 * move.power * opponent.multipliers[move.typeIndex]!) / opponent.defense / move.seconds
  );
}

export function createMatchup(
  opponent: Opponent,
  learnset: Learnset,
  incomingDamage: IncomingDamage[],
): Matchup {
  let cycleDps = 0;
  let dpsPerEnergy = 0;
  let minMovesetEnergy = Infinity;
  const chargedRates = learnset.charged.map(charged => getDpsPerAttack(opponent, charged));
  for (const fast of learnset.fast) {
    const fastRate = getDpsPerAttack(opponent, fast);
    const energyGain = fast.energy / fast.seconds;
    for (let index = 0; index < chargedRates.length; index++) {
      const charged = learnset.charged[index]!;
      const rateGain = Math.max(0, chargedRates[index]! - fastRate);
      const gainPerEnergy = rateGain / (energyGain + getEnergyDrain(fast, charged));
      cycleDps = Math.max(cycleDps, fastRate + gainPerEnergy * energyGain);
      dpsPerEnergy = Math.max(dpsPerEnergy, gainPerEnergy);
      minMovesetEnergy = Math.min(minMovesetEnergy, fast.energy + charged.energy);
    }
  }
  const meanIncomingDamage =
    incomingDamage.reduce((sum, { perSecond }) => sum + perSecond, 0) / incomingDamage.length;
  return { opponent, incomingDamage, meanIncomingDamage, cycleDps, dpsPerEnergy, minMovesetEnergy };
}

/** A constant-time bound on effective DPS: it assumes no idle time and no unspent energy. */
export function getLooseBound(matchup: Matchup, combatant: Combatant): number {
  const energyGain = (ENERGY_PER_HP * matchup.meanIncomingDamage) / combatant.defense;
  return (
    combatant.attack * (matchup.cycleDps + matchup.dpsPerEnergy * energyGain) + MAX_ROUNDING_DPS
  );
}

/** A closer bound that costs about as much as scoring one moveset. */
export function getTightBound(matchup: Matchup, combatant: Combatant): number {
  const { opponent, incomingDamage, cycleDps, dpsPerEnergy, minMovesetEnergy } = matchup;
  let sum = 0;
  for (const damage of incomingDamage) {
    const energyGain = Math.max(0, getDamageEnergyGain(combatant, damage, minMovesetEnergy));
    const dps = combatant.attack * (cycleDps + dpsPerEnergy * energyGain) + MAX_ROUNDING_DPS;
    sum += getEffectiveDps(opponent.hp, dps, getSurvivalSeconds(combatant, damage));
  }
  return sum / incomingDamage.length;
}
