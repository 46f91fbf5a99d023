import { expect, test } from 'vitest';
import { getBundledCatalog } from '../../../domain/src/index.ts';
import { CatalogRepository } from '../../src/catalog/catalog.repository.ts';
import { buildAdminBoss, setUpAdmin } from '../support/admin.ts';

const { server, editor, getPublic } = setUpAdmin();

async function saveRelease({ speciesId, form }, isReleased) {
  const id = `${speciesId}-${form}`;
  const release = { id, speciesId, form, isReleased, isShadowReleased: isReleased };
  return (await editor.save('releases', release)).body;
}

const releaseManaphy = () => saveRelease({ speciesId: 'manaphy', form: 'normal' }, true);
const findManaphy = catalog => catalog.species.find(species => species.id === 'manaphy');

test('apps receive a released form under a later catalog version', async () => {
  const previous = await getPublic('/species');

  await releaseManaphy();

  const catalog = await getPublic('/species');
  expect(findManaphy(catalog).isReleased).toBe(true);
  expect(Date.parse(catalog.version)).toBeGreaterThan(Date.parse(previous.version));
});

test('the version also increases when a release is removed', async () => {
  const release = await releaseManaphy();
  const previous = await getPublic('/species');

  await editor.delete('releases', release);

  const catalog = await getPublic('/species');
  expect(Date.parse(catalog.version)).toBeGreaterThan(Date.parse(previous.version));
});

test('a release applies to a later snapshot', async () => {
  await releaseManaphy();

  await server.app
    .get(CatalogRepository)
    .insertSnapshot({ ...getBundledCatalog(), version: '2030-01-01T00:00:00.000Z' });

  const catalog = await getPublic('/species');
  expect(catalog.version).toMatch(/^2030/);
  expect(findManaphy(catalog).isReleased).toBe(true);
});

test('counters leave out a form that is marked as unreleased', async () => {
  await editor.save('bosses', buildAdminBoss());
  const [{ counters }] = await getPublic('/bosses');

  await saveRelease(counters[0], false);

  const [boss] = await getPublic('/bosses');
  expect(boss.counters).not.toContainEqual(counters[0]);
});
