import { getBundledCatalog } from '../domain/src';
import { seedCollection } from './support/collection';
import { expect, test } from './support/fixtures';

async function openCreature(phone, fields) {
  await phone.launch('/collection/saved');
  await seedCollection(phone, [{ id: 'saved', cp: 1000, hp: 100, ...fields }]);
}

test('a saved creature whose species the catalog lacks still opens', async ({ page, phone }) => {
  await openCreature(phone, { speciesId: 'future_species' });

  await expect(page.getByRole('heading', { name: 'Future Species' })).toBeVisible();
});

test('a saved creature whose moves the catalog lacks still opens', async ({ page, phone }) => {
  await openCreature(phone, { fast: 'future_jab', charged: ['future_beam'] });

  await expect(page.getByText('Future Beam')).toBeVisible();
});

test('the app takes a species from a catalog that the server has imported', async ({
  page,
  phone,
  server,
}) => {
  const catalog = getBundledCatalog();
  const species = { ...catalog.species[0], id: 'future_species', dex: 2001, name: { en: 'Sprig' } };
  const version = '2030-01-01T00:00:00.000Z';
  await server.call('query', 'INSERT INTO catalog_snapshots VALUES ($1, $2)', [
    version,
    JSON.stringify({ ...catalog, version, species: [...catalog.species, species] }),
  ]);

  await openCreature(phone, { speciesId: 'future_species' });

  await expect(page.getByRole('heading', { name: 'Sprig' })).toBeVisible();
});
