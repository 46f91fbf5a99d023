import type { Catalog } from '../../catalog/createCatalog.ts';
import { CREATURE_TYPES, type CreatureType } from '../../catalog/types.ts';
import type { MaxBattleRole } from '../raidBoss.ts';
import { listUsableMoves, type Combatant } from './combatant.ts';
import { getStab, type BattleMove } from './learnset.ts';
import { calculateDamage, getIncomingPower, type Opponent } from './opponent.ts';
import type { Scorer } from './scorer.ts';

// Both powers are those of move level 3. The collection does not record Max Move levels.
const MAX_ATTACK_POWER = 350;
const GIGANTAMAX_ATTACK_POWER = 450;

/** A Max Attack has the type of the fast move, unless the form has a fixed Max Move. */
export function getMaxMoveType({ species, gigantamax }: Combatant, fast: BattleMove): CreatureType {
  const hasFixedMove = gigantamax || !species.canGigantamax;
  return (hasFixedMove ? species.maxMoveType : undefined) ?? fast.type;
}

export function calculateMaxAttackDamage(
  opponent: Opponent,
  combatant: Combatant,
  fast: BattleMove,
): number {
  const type = getMaxMoveType(combatant, fast);
  const power =
    (combatant.gigantamax ? GIGANTAMAX_ATTACK_POWER : MAX_ATTACK_POWER) *
    getStab(combatant.species, type) *
    opponent.multipliers[CREATURE_TYPES.indexOf(type)]!;
  return calculateDamage(power, combatant.attack, opponent.defense);
}

/** Returns the HP of `combatant` divided by the mean damage of the opponent's charged moves. */
export function calculateHitsSurvived(opponent: Opponent, combatant: Combatant): number {
  const { charged } = opponent.moves;
  const damageSum = charged.reduce(
    (sum, move) =>
      sum +
      calculateDamage(
        getIncomingPower(opponent, move, combatant.species.types),
        opponent.attack,
        combatant.defense,
      ),
    0,
  );
  return (combatant.hp * charged.length) / damageSum;
}

export function createMaxScorer(catalog: Catalog, opponent: Opponent, role: MaxBattleRole): Scorer {
  const getPowerRate = (move: BattleMove) =>
    (move.power * opponent.multipliers[move.typeIndex]!) / move.seconds;
  // Against a large boss every hit adds 1 to the Max Meter, so the shortest move charges fastest.
  const compareMeterRate = (first: BattleMove, second: BattleMove) =>
    first.seconds - second.seconds || getPowerRate(second) - getPowerRate(first);

  return {
    canExceed: () => true,
    rate(combatant, minScore) {
      const moves = listUsableMoves(catalog, combatant);
      const getDamage = (fast: BattleMove) =>
        role === 'attacker' ? calculateMaxAttackDamage(opponent, combatant, fast) : 0;
      const [fast] = moves.fast
        .filter(move => move.hiddenPowerType === null)
        .sort(
          (first, second) =>
            getDamage(second) - getDamage(first) || compareMeterRate(first, second),
        );
      if (!fast) {
        return null;
      }
      const score =
        role === 'attacker' ? getDamage(fast) : calculateHitsSurvived(opponent, combatant);
      if (score <= minScore) {
        return null;
      }
      // A Dynamax creature is never purified.
      const [charged] = moves.charged
        .filter(move => move.source !== 'purified')
        .sort((first, second) => getPowerRate(second) - getPowerRate(first));
      return charged ? { combatant, fast, charged, score } : null;
    },
  };
}
