import { getBundledCatalog, type Species } from '../index.ts';

export function getSpecies(speciesId: string, form = 'normal'): Species {
  const species = getBundledCatalog().findSpecies({ speciesId, form });
  if (!species) {
    throw new Error(`The bundled catalog has no ${speciesId}/${form}`);
  }
  return species;
}

export function formatKey({ id, form }: Species): string {
  return `${id}/${form}`;
}
