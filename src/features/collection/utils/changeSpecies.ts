import {
  type Catalog,
  type CreatureValues,
  getSpeciesReference,
  listMegaForms,
  listMoveOptions,
  type Species,
} from '../../../../domain/src';

type SpeciesValues = Pick<CreatureValues, 'speciesId' | 'form' | 'fast' | 'charged' | 'megaForms'>;

/** Returns the changes that set `species`, without the moves and Mega forms that it cannot have. */
export function changeSpecies(
  catalog: Catalog,
  values: SpeciesValues & Pick<CreatureValues, 'status'>,
  species: Species,
): Partial<SpeciesValues> {
  if (species === catalog.findSpecies(values)) {
    return {};
  }
  const { fast, charged } = listMoveOptions(catalog, species, values.status);
  const moveIds = [...fast, ...charged].map(({ move }) => move.id);
  const megaKinds = listMegaForms(catalog, species).map(({ mega }) => mega?.kind);
  return {
    ...getSpeciesReference(species),
    fast: moveIds.find(moveId => moveId === values.fast) ?? null,
    charged: values.charged.filter(moveId => moveIds.includes(moveId)),
    megaForms: values.megaForms.filter(({ kind }) => megaKinds.includes(kind)),
  };
}
