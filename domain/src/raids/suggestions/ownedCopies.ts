import type { Catalog } from '../../catalog/createCatalog.ts';
import type { SpeciesReference } from '../../catalog/types.ts';
import type { Creature } from '../../collection/creature.ts';
import { getKnownIvs } from '../../collection/creatureValues.ts';
import { calculateIvPercent } from '../../stats/combatStats.ts';
import { findBaseSpecies } from '../baseSpecies.ts';

export interface BestCopy {
  creature: Creature;
  /** Null when an IV is unknown. */
  ivPercent: number | null;
}

export interface OwnedCopies {
  count: number;
  best: BestCopy | null;
}

/** Returns the copy with the highest IVs, then the highest CP. Unknown values rank last. */
export function findBestCopy(creatures: readonly Creature[]): BestCopy | null {
  const copies = creatures.map(creature => {
    const ivs = getKnownIvs(creature);
    return { creature, ivPercent: ivs && calculateIvPercent(ivs) };
  });
  copies.sort(
    (first, second) =>
      (second.ivPercent ?? -1) - (first.ivPercent ?? -1) ||
      (second.creature.cp ?? 0) - (first.creature.cp ?? 0),
  );
  return copies[0] ?? null;
}

/** Counts the saved copies of one form. A featured Mega counts the copies of its base form. */
export function summarizeOwnedCopies(
  catalog: Catalog,
  creatures: readonly Creature[],
  featured: SpeciesReference,
): OwnedCopies {
  const form = findBaseSpecies(catalog, featured)?.form ?? featured.form;
  const copies = creatures.filter(
    creature => creature.speciesId === featured.speciesId && creature.form === form,
  );
  return { count: copies.length, best: findBestCopy(copies) };
}
