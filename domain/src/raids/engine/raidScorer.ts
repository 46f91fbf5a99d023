import type { Catalog } from '../../catalog/createCatalog.ts';
import { CREATURE_TYPES, type Species } from '../../catalog/types.ts';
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

/** A number is much faster to create and to look up than a joined string. */
function getTypingKey({ types }: Species): number {
  return types.reduce(
    (key, type) => key * (CREATURE_TYPES.length + 1) + CREATURE_TYPES.indexOf(type) + 1,
    0,
  );
}

/** Scores a moveset by its mean effective DPS against `opponents`. */
export function createRaidScorer(catalog: Catalog, opponents: Opponent[]): Scorer {
  const threatsByTyping = new Map<number, Threat[]>();

  const getMatchups = memoize((species: Species) => {
    const typing = getTypingKey(species);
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
