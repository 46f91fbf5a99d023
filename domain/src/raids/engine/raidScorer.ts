import type { Catalog } from '../../catalog/createCatalog.ts';
import type { Species } from '../../catalog/types.ts';
import { listUsableMoves, type Combatant } from './combatant.ts';
import { getLearnset } from './learnset.ts';
import {
  createMatchup,
  createMovesetBound,
  createThreat,
  getLooseBound,
  getTightBound,
  type Matchup,
  type Threat,
} from './matchup.ts';
import { memoize } from './memoize.ts';
import type { Opponent } from './opponent.ts';
import { calculatePerformance } from './raidModel.ts';
import type { Rating, Scorer } from './scorer.ts';

function getMean(
  matchups: Matchup[],
  combatant: Combatant,
  getValue: (matchup: Matchup, combatant: Combatant) => number,
): number {
  let sum = 0;
  for (let index = 0; index < matchups.length; index++) {
    sum += getValue(matchups[index]!, combatant);
  }
  return sum / matchups.length;
}

/** Scores a moveset by its mean effective DPS against `opponents`. */
export function createRaidScorer(catalog: Catalog, opponents: Opponent[]): Scorer {
  const threatsByTyping = new Map<string, Threat[]>();

  const getMatchups = memoize((species: Species) => {
    const typing = species.types.join();
    const threats =
      threatsByTyping.get(typing) ??
      opponents.map(opponent => createThreat(opponent, species.types));
    threatsByTyping.set(typing, threats);
    const learnset = getLearnset(catalog, species);
    return threats.map(threat => createMatchup(threat, learnset));
  });

  function canExceed(combatant: Combatant, minScore: number): boolean {
    const matchups = getMatchups(combatant.species);
    return (
      getMean(matchups, combatant, getLooseBound) > minScore &&
      getMean(matchups, combatant, getTightBound) > minScore
    );
  }

  function findBestMoveset<Subject extends Combatant>(combatant: Subject, minScore: number) {
    const matchups = getMatchups(combatant.species);
    const moves = listUsableMoves(catalog, combatant);
    const bounds = matchups.map(matchup => createMovesetBound(matchup, combatant));
    let best: Rating<Subject> | null = null;
    for (const fast of moves.fast) {
      for (const charged of moves.charged) {
        const scoreToExceed: number = best?.score ?? minScore;
        if (bounds.every(getBound => getBound(fast, charged) < scoreToExceed)) {
          continue;
        }
        const score = getMean(
          matchups,
          combatant,
          ({ threat: { opponent, incomingDamage } }) =>
            calculatePerformance(opponent, incomingDamage, combatant, fast, charged).effectiveDps,
        );
        if (score > scoreToExceed) {
          best = { combatant, fast, charged, score };
        }
      }
    }
    return best;
  }

  return {
    canExceed,
    rate: (combatant, minScore) =>
      canExceed(combatant, minScore) ? findBestMoveset(combatant, minScore) : null,
  };
}
