import type { Combatant } from './combatant.ts';
import type { BattleMove } from './learnset.ts';

/** A combatant with its best usable moveset. */
export interface Rating<Subject extends Combatant = Combatant> {
  combatant: Subject;
  fast: BattleMove;
  charged: BattleMove;
  score: number;
}

/** A battle model. Every ranking in this directory is `selectBest` with one of these. */
export interface Scorer {
  /** False only when no moves would give `combatant` a score above `minScore`. */
  canExceed(combatant: Combatant, minScore: number): boolean;
  /** Returns the rating of `combatant`, or null when no moveset scores above `minScore`. */
  rate<Subject extends Combatant>(combatant: Subject, minScore: number): Rating<Subject> | null;
}

export function sumScores(ratings: readonly Rating[]): number {
  return ratings.reduce((sum, { score }) => sum + score, 0);
}

/**
 * Returns the `count` best ratings above `initialMinScore` in descending order; ties keep the
 * order of `combatants`. The lowest kept score is passed to the scorer, so it can reject most
 * combatants by a bound.
 */
export function selectBest<Subject extends Combatant>(
  scorer: Scorer,
  combatants: readonly Subject[],
  count: number,
  initialMinScore = 0,
): Rating<Subject>[] {
  const ratings: Rating<Subject>[] = [];
  let minScore = initialMinScore;
  combatants.forEach(combatant => {
    const rating = scorer.rate(combatant, minScore);
    if (rating) {
      const index = ratings.findIndex(({ score }) => score < rating.score);
      ratings.splice(index === -1 ? ratings.length : index, 0, rating);
      ratings.splice(count);
      minScore = ratings[count - 1]?.score ?? initialMinScore;
    }
  });
  return ratings;
}
