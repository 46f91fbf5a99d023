import { getLocalizedText, type Language } from '../text/language.ts';
import type { CatalogSnapshot, Move, Species, SpeciesReference } from './types.ts';

/** A snapshot with lookup indexes. A lookup misses when a record is newer than the snapshot. */
export interface Catalog extends CatalogSnapshot {
  findSpecies(reference: SpeciesReference): Species | undefined;
  /** Returns every form of `speciesId`, Megas included, with the default form first. */
  listForms(speciesId: string): readonly Species[];
  listFormsByDex(dex: number): readonly Species[];
  findMove(moveId: string): Move | undefined;
}

export function createCatalog(snapshot: CatalogSnapshot): Catalog {
  const formsById = new Map<string, Species[]>();
  const formsByDex = new Map<number, Species[]>();
  for (const species of snapshot.species) {
    const forms = formsById.get(species.id) ?? [];
    forms.push(species);
    formsById.set(species.id, forms);
    formsByDex.set(species.dex, forms);
  }
  const movesById = new Map(snapshot.moves.map(move => [move.id, move]));

  return {
    ...snapshot,
    findSpecies({ speciesId, form }) {
      const forms = formsById.get(speciesId);
      // Most lookups are for the default form, and a pass over a collection makes thousands.
      return forms?.[0]?.form === form ? forms[0] : forms?.find(species => species.form === form);
    },
    listForms: speciesId => formsById.get(speciesId) ?? [],
    listFormsByDex: dex => formsByDex.get(dex) ?? [],
    findMove: moveId => movesById.get(moveId),
  };
}

export function getSpeciesName(species: Species, language: Language): string {
  return getLocalizedText(species.displayName ?? species.name, language);
}

export function getSpeciesReference(species: Species): SpeciesReference {
  return { speciesId: species.id, form: species.form };
}
