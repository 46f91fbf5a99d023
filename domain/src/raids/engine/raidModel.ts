import type { CreatureType } from '../../catalog/types.ts';
import type { Combatant } from './combatant.ts';
import type { BattleMove } from './learnset.ts';
import { calculateDamage, getIncomingPower, type Opponent } from './opponent.ts';

export const TEAM_SIZE = 6;
export const RESPAWN_SECONDS = 1;
export const RELOBBY_SECONDS = 10;

const ENERGY_PER_HP = 0.5;
const MAX_ENERGY = 100;
const BOSS_FAST_DELAY_SECONDS = 1.75;
const BOSS_CHARGED_DELAY_SECONDS = 0.5;
const BOSS_CHARGED_PROBABILITY = 0.3;
/** The boss's energy gain from the damage of a typical lobby. */
const BOSS_ENERGY_PER_SECOND = 25;

/** The damage of one boss moveset, before the division by the defender's defense. */
export interface IncomingDamage {
  perSecond: number;
  perChargedHit: number;
}

/** Means over the opponent's movesets. */
export interface Performance {
  dps: number;
  survivalSeconds: number;
  /** Damage per second including the time lost to fainting and rejoining (eDPS). */
  effectiveDps: number;
}

/** Returns one entry for each moveset of `opponent`. */
export function listIncomingDamage(
  opponent: Opponent,
  defenderTypes: CreatureType[],
): IncomingDamage[] {
  const getHitDamage = (move: BattleMove) =>
    0.5 * opponent.attack * getIncomingPower(opponent, move, defenderTypes);
  const chargedHits = opponent.moves.charged.map(getHitDamage);

  const incomingDamage: IncomingDamage[] = [];
  for (const fast of opponent.moves.fast) {
    const fastHit = getHitDamage(fast);
    const fastSeconds = fast.seconds + BOSS_FAST_DELAY_SECONDS;
    opponent.moves.charged.forEach((charged, index) => {
      const chargedSeconds = charged.seconds + BOSS_CHARGED_DELAY_SECONDS;
      const missingEnergy = Math.max(0, charged.energy - BOSS_ENERGY_PER_SECOND * chargedSeconds);
      const fastCount =
        missingEnergy / (fast.energy + BOSS_ENERGY_PER_SECOND * fastSeconds) +
        (1 / BOSS_CHARGED_PROBABILITY - 1);
      const perChargedHit = chargedHits[index]!;
      const cycleDamage = fastCount * fastHit + perChargedHit;
      const perSecond = cycleDamage / (fastCount * fastSeconds + chargedSeconds);
      incomingDamage.push({ perSecond, perChargedHit });
    });
  }
  return incomingDamage;
}

/** Returns the energy per second that `charged` spends. A full bar wastes half a fast move. */
export function getEnergyDrain(fast: BattleMove, charged: BattleMove): number {
  const overflow = charged.energy === MAX_ENERGY ? 0.5 * fast.energy : 0;
  // Struggle costs no energy, and the DPS formula divides by this value.
  return Math.max(1, charged.energy + overflow) / charged.seconds;
}

export function getMoveDps(opponent: Opponent, combatant: Combatant, move: BattleMove): number {
  const power = move.power * opponent.multipliers[move.typeIndex]!;
  return calculateDamage(power, combatant.attack, opponent.defense) / move.seconds;
}

/** Returns the energy per second from damage taken, less what is left over at the faint. */
export function getDamageEnergyGain(
  { hp, defense }: Combatant,
  { perSecond, perChargedHit }: IncomingDamage,
  movesetEnergy: number,
): number {
  const unspentEnergy = 0.5 * (movesetEnergy + perChargedHit / defense);
  return ((ENERGY_PER_HP * hp - unspentEnergy) * perSecond) / (hp * defense);
}

export function getSurvivalSeconds({ hp, defense }: Combatant, damage: IncomingDamage): number {
  return (hp * defense) / damage.perSecond;
}

/** Returns the DPS of six copies including idle time. It never decreases as `dps` increases. */
export function getEffectiveDps(opponentHp: number, dps: number, survivalSeconds: number): number {
  const attackSeconds = opponentHp / dps;
  const faintCount = Math.max(0, Math.ceil(attackSeconds / survivalSeconds) - 1);
  const relobbyCount = Math.floor(faintCount / TEAM_SIZE);
  const idleSeconds =
    (faintCount - relobbyCount) * RESPAWN_SECONDS + relobbyCount * RELOBBY_SECONDS;
  return opponentHp / (attackSeconds + idleSeconds);
}

/** Applies the comprehensive DPS formula to each entry of `incomingDamage`. */
export function calculatePerformance(
  opponent: Opponent,
  incomingDamage: IncomingDamage[],
  combatant: Combatant,
  fast: BattleMove,
  charged: BattleMove,
): Performance {
  const fastDps = getMoveDps(opponent, combatant, fast);
  const chargedDpsGain = Math.max(0, getMoveDps(opponent, combatant, charged) - fastDps);
  const fastEnergyGain = fast.energy / fast.seconds;
  const energyTurnover = fastEnergyGain + getEnergyDrain(fast, charged);
  const weight = 1 / incomingDamage.length;

  const mean: Performance = { dps: 0, survivalSeconds: 0, effectiveDps: 0 };
  for (const damage of incomingDamage) {
    const energyGain =
      fastEnergyGain + getDamageEnergyGain(combatant, damage, fast.energy + charged.energy);
    const chargedTimeShare = Math.min(1, Math.max(0, energyGain / energyTurnover));
    const dps = fastDps + chargedDpsGain * chargedTimeShare;
    const survivalSeconds = getSurvivalSeconds(combatant, damage);
    mean.dps += weight * dps;
    mean.survivalSeconds += weight * survivalSeconds;
    mean.effectiveDps += weight * getEffectiveDps(opponent.hp, dps, survivalSeconds);
  }
  return mean;
}
