import type { Catalog } from './createCatalog.ts';
import type { Species } from './types.ts';

export interface Evolution {
  species: Species;
  /** The candy for every stage from the starting species to this one. */
  candyCost: number;
}

/** Returns all later stages of `species`, each followed by its own evolutions, without Megas. */
export function listEvolutions(catalog: Catalog, species: Species): Evolution[] {
  return species.evolutions.flatMap(({ candyCost, ...reference }) => {
    const target = catalog.findSpecies(reference);
    if (!target) {
      return [];
    }
    const laterStages = listEvolutions(catalog, target).map(stage => ({
      species: stage.species,
      candyCost: candyCost + stage.candyCost,
    }));
    return [{ species: target, candyCost }, ...laterStages];
  });
}

/** Returns the Mega and Primal forms that this exact form can take. */
export function listMegaForms(catalog: Catalog, species: Species): Species[] {
  return catalog.listForms(species.id).filter(({ mega }) => mega?.baseForm === species.form);
}
