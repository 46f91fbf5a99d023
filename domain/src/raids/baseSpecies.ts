import type { Catalog } from '../catalog/createCatalog.ts';
import type { Species, SpeciesReference } from '../catalog/types.ts';

/** Returns the base form of a Mega or Primal, and any other form unchanged. */
export function findBaseSpecies(
  catalog: Catalog,
  reference: SpeciesReference,
): Species | undefined {
  const species = catalog.findSpecies(reference);
  return species?.mega
    ? catalog.findSpecies({ speciesId: species.id, form: species.mega.baseForm })
    : species;
}
