import { getBundledCatalog } from '../../catalog/index.ts';
import { findBestMoveset } from '../bestMoveset.ts';

const catalog = getBundledCatalog();

test.each([
  ['metagross', 'meteor_mash'],
  ['mewtwo', 'psystrike'],
  ['swampert', 'hydro_cannon'],
])('the best charged move of %s is %s', (speciesId, charged) => {
  const species = catalog.findSpecies({ speciesId, form: 'normal' })!;

  expect(findBestMoveset(catalog, species)).toMatchObject({ charged });
});
