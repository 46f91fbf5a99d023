import type { CreatureType, SpeciesReference } from '../../../domain/src';
import { useCatalog } from '../../catalog';

/** Returns the type that colours a creature's tile, and `normal` if the catalog lacks it. */
export function usePrimaryType(reference: SpeciesReference | undefined): CreatureType {
  const catalog = useCatalog();
  return (reference && catalog.findSpecies(reference)?.types[0]) ?? 'normal';
}
