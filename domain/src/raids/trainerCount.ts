import { calculateHitsSurvived, calculateMaxAttackDamage } from './engine/maxScorers.ts';
import type { Opponent } from './engine/opponent.ts';
import {
  calculatePerformance,
  getMoveDps,
  listIncomingDamage,
  RELOBBY_SECONDS,
  RESPAWN_SECONDS,
} from './engine/raidModel.ts';
import type { Rating } from './engine/scorer.ts';
import { RAID_TIER_RULES, type RaidTier } from './raidTier.ts';

const RAID_LOBBY_SIZE = 20;
/** The game's advice: each shield of a Super Mega boss takes another trainer to break. */
const MIN_SUPER_MEGA_TRAINER_COUNT = 8;

const MAX_GROUP_SIZE = 4;
const GIGANTAMAX_LOBBY_SIZE = 100;
const MAX_METER_CAPACITY = 100;
const MAX_METER_PER_BOSS_HP = 200;
const MAX_ATTACKS_PER_PHASE = 3;
// The next two values are assumptions of this model, not published figures.
const MAX_PHASE_SECONDS = 15;
const MAX_BOSS_ATTACK_INTERVAL_SECONDS = 10;

/** Returns the damage of one trainer who sends in `team` in order and rejoins with it revived. */
function calculateRaidDamage(opponent: Opponent, team: Rating[], timerSeconds: number): number {
  const performances = team.map(({ combatant, fast, charged }) => {
    const incomingDamage = listIncomingDamage(opponent, combatant.species.types);
    return calculatePerformance(opponent, incomingDamage, combatant, fast, charged);
  });
  let damage = 0;
  let remainingSeconds = timerSeconds;
  for (let index = 0; remainingSeconds > 0; index = (index + 1) % team.length) {
    const { dps, survivalSeconds } = performances[index]!;
    damage += dps * Math.min(survivalSeconds, remainingSeconds);
    const idleSeconds = index === team.length - 1 ? RELOBBY_SECONDS : RESPAWN_SECONDS;
    remainingSeconds -= survivalSeconds + idleSeconds;
  }
  return damage;
}

/** Returns how many trainers with `team` win in time, or null when a full lobby does not. */
export function countRaidTrainers(
  opponent: Opponent,
  tier: RaidTier,
  team: Rating[],
): number | null {
  if (team.length === 0) {
    return null;
  }
  const damage = calculateRaidDamage(opponent, team, RAID_TIER_RULES[tier].timerSeconds);
  const minCount = tier === 'super_mega' ? MIN_SUPER_MEGA_TRAINER_COUNT : 1;
  const trainerCount = Math.max(minCount, Math.ceil(opponent.hp / damage));
  return trainerCount <= RAID_LOBBY_SIZE ? trainerCount : null;
}

/**
 * The Max Battle form of `countRaidTrainers`. `party` starts with the attacker, which uses every
 * Max turn; the next member charges the meter. The battle ends at the enrage or the last faint.
 */
export function countMaxTrainers(
  opponent: Opponent,
  tier: RaidTier,
  party: Rating[],
): number | null {
  const [attacker, charger = attacker] = party;
  if (!attacker || !charger) {
    return null;
  }
  const maxAttackDamage = calculateMaxAttackDamage(opponent, attacker.combatant, attacker.fast);
  const fastDps = getMoveDps(opponent, charger.combatant, charger.fast);
  const meterPerHit = Math.floor(
    (MAX_METER_PER_BOSS_HP * fastDps * charger.fast.seconds) / opponent.hp,
  );
  const meterPerSecond = Math.max(1, meterPerHit) / charger.fast.seconds;
  const survivalSeconds =
    MAX_BOSS_ATTACK_INTERVAL_SECONDS *
    party.reduce(
      (sum, { combatant }) => sum + Math.ceil(calculateHitsSurvived(opponent, combatant)),
      0,
    );

  const lobbySize = tier === 'gigantamax' ? GIGANTAMAX_LOBBY_SIZE : MAX_GROUP_SIZE;
  for (let trainerCount = 1; trainerCount <= lobbySize; trainerCount++) {
    const groupSize = Math.min(trainerCount, MAX_GROUP_SIZE);
    const chargeSeconds = MAX_METER_CAPACITY / (meterPerSecond * groupSize);
    const cycleCount = Math.min(
      RAID_TIER_RULES[tier].timerSeconds / (chargeSeconds + MAX_PHASE_SECONDS),
      survivalSeconds / chargeSeconds,
    );
    const damage =
      cycleCount * chargeSeconds * fastDps +
      Math.floor(cycleCount) * MAX_ATTACKS_PER_PHASE * maxAttackDamage;
    if (trainerCount * damage >= opponent.hp) {
      return trainerCount;
    }
  }
  return null;
}
