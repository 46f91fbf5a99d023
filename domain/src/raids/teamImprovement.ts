import type { Catalog } from '../catalog/createCatalog.ts';
import type { Creature } from '../collection/creature.ts';
import { calculatePowerUpCost, type PowerUpCost } from '../stats/powerUpCost.ts';
import { createPotentialCheck } from './engine/contenders.ts';
import {
  createOwnedCombatant,
  estimateLevel,
  type OwnedCombatant,
} from './engine/ownedCombatant.ts';
import { sumScores, type Rating, type Scorer } from './engine/scorer.ts';

/** A smaller gain in the team's total score is not worth any resources. */
const MIN_GAIN_SHARE = 0.005;

type Change =
  | { kind: 'move'; moveKind: 'fast' | 'charged'; fromMove: string; toMove: string }
  | { kind: 'power_up'; fromLevel: number; toLevel: number; cost: PowerUpCost };

export type TeamImprovement = Change & {
  creatureId: string;
  /** The relative rise of the team's total score: 0.04 is 4%. */
  gainShare: number;
};

export interface ImprovementSearch {
  catalog: Catalog;
  scorer: Scorer;
  /** The current picks in descending order. */
  team: Rating<OwnedCombatant>[];
  /** The creatures that could replace the last pick. */
  reserves: OwnedCombatant[];
  targetLevel: number;
}

type Candidate = { change: Change; score: number };

function findPowerUp(
  { catalog, scorer, targetLevel }: ImprovementSearch,
  { creature, species, megaLevel }: OwnedCombatant,
  minScore: number,
): Candidate | null {
  const fromLevel = estimateLevel(catalog, creature);
  if (fromLevel >= targetLevel || (creature.level === null && creature.cp === null)) {
    return null;
  }
  const upgraded = createOwnedCombatant(catalog, creature, species, megaLevel, targetLevel);
  const rating = scorer.rate(upgraded, minScore);
  if (!rating) {
    return null;
  }
  const cost = calculatePowerUpCost(creature, fromLevel, targetLevel);
  return {
    change: { kind: 'power_up', fromLevel, toLevel: targetLevel, cost },
    score: rating.score,
  };
}

/** An unknown move needs no change, because the score already assumes the best standard one. */
function findMoveChange(
  { scorer }: ImprovementSearch,
  combatant: OwnedCombatant,
  moveKind: 'fast' | 'charged',
  minScore: number,
): Candidate | null {
  const { creature } = combatant;
  const fromMove = moveKind === 'fast' ? creature.fast : creature.charged[0];
  if (!fromMove) {
    return null;
  }
  // With the slot cleared, the scorer selects the best standard move for it.
  const clearedSlot: Partial<Creature> = moveKind === 'fast' ? { fast: null } : { charged: [] };
  const rating = scorer.rate({ ...combatant, creature: { ...creature, ...clearedSlot } }, minScore);
  return (
    rating && {
      change: { kind: 'move', moveKind, fromMove, toMove: rating[moveKind].id },
      score: rating.score,
    }
  );
}

/** Returns the one TM or power-up to `targetLevel` that raises the team's total score most. */
export function findTeamImprovement(search: ImprovementSearch): TeamImprovement | null {
  const { scorer, team, reserves, targetLevel } = search;
  const totalScore = sumScores(team);
  let best: TeamImprovement | null = null;
  let bestGain = totalScore * MIN_GAIN_SHARE;

  function keepCandidate(candidate: Candidate | null, creatureId: string, replacedScore: number) {
    if (candidate) {
      bestGain = candidate.score - replacedScore;
      best = { ...candidate.change, creatureId, gainShare: bestGain / totalScore };
    }
  }
  function tryPowerUp(combatant: OwnedCombatant, replacedScore: number): void {
    const candidate = findPowerUp(search, combatant, replacedScore + bestGain);
    keepCandidate(candidate, combatant.creature.id, replacedScore);
  }
  function tryMoveChanges(combatant: OwnedCombatant, replacedScore: number): void {
    for (const moveKind of ['fast', 'charged'] as const) {
      const candidate = findMoveChange(search, combatant, moveKind, replacedScore + bestGain);
      keepCandidate(candidate, combatant.creature.id, replacedScore);
    }
  }

  for (const { combatant, score } of team) {
    tryPowerUp(combatant, score);
    tryMoveChanges(combatant, score);
  }
  const lowestScore = team[team.length - 1]?.score ?? Infinity;
  const hasPotential = createPotentialCheck(scorer, targetLevel, lowestScore + bestGain);
  reserves.forEach(combatant => {
    if (hasPotential(combatant.species, combatant.shadow)) {
      tryPowerUp(combatant, lowestScore);
    }
    const { fast, charged } = combatant.creature;
    const hasKnownMove = fast !== null || charged.length > 0;
    if (hasKnownMove && scorer.canExceed(combatant, lowestScore + bestGain)) {
      tryMoveChanges(combatant, lowestScore);
    }
  });
  return best;
}
