import type { CreatureType } from '../../catalog/types.ts';
import type { Combatant } from './combatant.ts';
import type { BattleMove, Learnset } from './learnset.ts';
import type { Opponent } from './opponent.ts';
import {
  getDamageEnergyGain,
  getEffectiveDps,
  getEnergyDrain,
  getMoveDps,
  getSurvivalSeconds,
  listIncomingDamage,
  type IncomingDamage,
} from './raidModel.ts';

/** What all species of one typing share against one opponent. */
export interface Threat {
  opponent: Opponent;
  incomingDamage: IncomingDamage[];
  /** The mean damage rate with the smallest charged hit, which overstates the mean energy gain. */
  optimisticDamage: IncomingDamage;
}

/**
 * What all copies of one species share against one opponent. Each coefficient is the most
 * favourable over the species' movesets, so the bounds below hold for any of them.
 */
export interface Matchup {
  threat: Threat;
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

function getMinEnergy(moves: BattleMove[]): number {
  let minEnergy = Infinity;
  for (const { energy } of moves) {
    minEnergy = energy < minEnergy ? energy : minEnergy;
  }
  return minEnergy;
}

export function createThreat(opponent: Opponent, defenderTypes: CreatureType[]): Threat {
  const incomingDamage = listIncomingDamage(opponent, defenderTypes);
  const rateSum = incomingDamage.reduce((sum, { perSecond }) => sum + perSecond, 0);
  const optimisticDamage = {
    perSecond: rateSum / incomingDamage.length,
    perChargedHit: Math.min(...incomingDamage.map(({ perChargedHit }) => perChargedHit)),
  };
  return { opponent, incomingDamage, optimisticDamage };
}

export function createMatchup(threat: Threat, learnset: Learnset): Matchup {
  const { opponent } = threat;
  let cycleDps = 0;
  let dpsPerEnergy = 0;
  const chargedRates = learnset.charged.map(charged => getDpsPerAttack(opponent, charged));
  for (const fast of learnset.fast) {
    const fastRate = getDpsPerAttack(opponent, fast);
    const energyGain = fast.energy / fast.seconds;
    let maxGainPerEnergy = 0;
    for (let index = 0; index < chargedRates.length; index++) {
      const charged = learnset.charged[index]!;
      const rateGain = chargedRates[index]! - fastRate;
      const gainPerEnergy = rateGain / (energyGain + getEnergyDrain(fast, charged));
      if (gainPerEnergy > maxGainPerEnergy) {
        maxGainPerEnergy = gainPerEnergy;
      }
    }
    cycleDps = Math.max(cycleDps, fastRate + maxGainPerEnergy * energyGain);
    dpsPerEnergy = Math.max(dpsPerEnergy, maxGainPerEnergy);
  }
  const minMovesetEnergy = getMinEnergy(learnset.fast) + getMinEnergy(learnset.charged);
  return { threat, cycleDps, dpsPerEnergy, minMovesetEnergy };
}

function getDpsBound(matchup: Matchup, combatant: Combatant, damage: IncomingDamage): number {
  const energyGain = getDamageEnergyGain(combatant, damage, matchup.minMovesetEnergy);
  const bonusDps = energyGain > 0 ? matchup.dpsPerEnergy * energyGain : 0;
  return combatant.attack * (matchup.cycleDps + bonusDps) + MAX_ROUNDING_DPS;
}

/** A constant-time bound on effective DPS, which assumes no idle time. */
export function getLooseBound(matchup: Matchup, combatant: Combatant): number {
  return getDpsBound(matchup, combatant, matchup.threat.optimisticDamage);
}

/** A closer bound that costs about as much as scoring one moveset. */
export function getTightBound(matchup: Matchup, combatant: Combatant): number {
  const { opponent, incomingDamage } = matchup.threat;
  let sum = 0;
  for (const damage of incomingDamage) {
    const dps = getDpsBound(matchup, combatant, damage);
    sum += getEffectiveDps(opponent.hp, dps, getSurvivalSeconds(combatant, damage));
  }
  return sum / incomingDamage.length;
}

/** Returns a bound on the effective DPS of one moveset, from the most favourable boss moveset. */
export function createMovesetBound({ threat, minMovesetEnergy }: Matchup, combatant: Combatant) {
  const { opponent, incomingDamage } = threat;
  let maxEnergyGain = -Infinity;
  let maxSurvivalSeconds = 0;
  for (const damage of incomingDamage) {
    const energyGain = getDamageEnergyGain(combatant, damage, minMovesetEnergy);
    maxEnergyGain = Math.max(maxEnergyGain, energyGain);
    maxSurvivalSeconds = Math.max(maxSurvivalSeconds, getSurvivalSeconds(combatant, damage));
  }
  return (fast: BattleMove, charged: BattleMove): number => {
    const fastDps = getMoveDps(opponent, combatant, fast);
    const chargedDpsGain = Math.max(0, getMoveDps(opponent, combatant, charged) - fastDps);
    const fastEnergyGain = fast.energy / fast.seconds;
    const energyTurnover = fastEnergyGain + getEnergyDrain(fast, charged);
    const chargedTimeShare = Math.max(0, fastEnergyGain + maxEnergyGain) / energyTurnover;
    const dps = fastDps + chargedDpsGain * chargedTimeShare;
    return getEffectiveDps(opponent.hp, dps, maxSurvivalSeconds);
  };
}
