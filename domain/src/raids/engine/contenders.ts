import type { Catalog } from '../../catalog/createCatalog.ts';
import type { Species } from '../../catalog/types.ts';
import type { Creature } from '../../collection/creature.ts';
import { MAX_BUDDY_LEVEL } from '../../stats/findLevels.ts';
import { createCatalogCombatant } from './combatant.ts';
import { memoize } from './memoize.ts';
import {
  createOwnedCombatant,
  listOwnedCombatants,
  type OwnedCombatant,
} from './ownedCombatant.ts';
import { selectBest, type Scorer } from './scorer.ts';

// These two affect only the speed: a stronger sample excludes more species.
const MIN_SAMPLE_CP = 2500;
const MAX_SAMPLE_SIZE = 500;

/** The check is false where not even a perfect copy at `level` could exceed `minScore`. */
export function createPotentialCheck(scorer: Scorer, level: number, minScore: number) {
  const createCheck = (variant: 'plain' | 'shadow') =>
    memoize((species: Species) =>
      scorer.canExceed(createCatalogCombatant(species, level, variant), minScore),
    );
  const checkPlain = createCheck('plain');
  const checkShadow = createCheck('shadow');
  return (species: Species, shadow: boolean) => (shadow ? checkShadow : checkPlain)(species);
}

/**
 * Lists the creatures that could be among the `count` best, as they are or after a TM or a
 * power-up. A sample gives a score that the best reach, which rules out most species at once.
 */
export function listContenders(
  catalog: Catalog,
  scorer: Scorer,
  creatures: readonly Creature[],
  count: number,
): OwnedCombatant[] {
  const sample = creatures.filter(({ cp }) => (cp ?? 0) >= MIN_SAMPLE_CP).slice(0, MAX_SAMPLE_SIZE);
  const sampleRatings = selectBest(scorer, listOwnedCombatants(catalog, sample), count);
  const minScore = sampleRatings[count - 1]?.score ?? 0;
  const hasPotential = createPotentialCheck(scorer, MAX_BUDDY_LEVEL, minScore);

  const contenders: OwnedCombatant[] = [];
  creatures.forEach(creature => {
    const species = catalog.findSpecies(creature);
    if (species && hasPotential(species, creature.status.includes('shadow'))) {
      contenders.push(createOwnedCombatant(catalog, creature, species));
    }
  });
  return contenders;
}
