import { randomUUID } from 'node:crypto';
import { generateVariedCollection } from '../dev/samples/generateVariedCollection';
import { getBundledCatalog } from '../domain/src';
import { writeCsv } from '../src/features/csv/utils';
import { createPokeGenieCsv, LEVEL_20 } from '../src/features/csv/utils/__tests__/csvFixtures';
import { chooseFiles, createCsvFile, readCollection, seedCollection } from './support/collection';
import { expect, test } from './support/fixtures';

async function chooseCsv(phone, text) {
  await phone.launch('/import-csv');
  await chooseFiles(phone, 'Choose a file', createCsvFile(text));
}

function createLargeCsv(creatureCount) {
  const creatures = generateVariedCollection(getBundledCatalog(), creatureCount);
  return writeCsv(creatures.map(creature => ({ ...creature, id: randomUUID() })));
}

test('the summary gives the reason for a skipped row before anything is saved', async ({
  page,
  phone,
}) => {
  await chooseCsv(phone, createPokeGenieCsv({}, { 'Atk IV': 16 }));

  await expect(page.getByText('Line 3 · Atk IV · “16”')).toBeVisible();
  expect(await readCollection(phone)).toEqual([]);
});

test('undo removes what an import added', async ({ page, phone }) => {
  await chooseCsv(phone, createPokeGenieCsv({}, LEVEL_20));
  await page.getByRole('button', { name: 'Import 2 creatures' }).click();

  await page.getByRole('button', { name: 'Undo this import' }).click();

  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await readCollection(phone)).toEqual([]);
});

test('the answer to the date question decides the caught date', async ({ page, phone }) => {
  await chooseCsv(phone, createPokeGenieCsv({ 'Catch Date': '05/01/2024' }));

  await page.getByRole('button', { name: 'Day first' }).click();
  await page.getByRole('button', { name: 'Import 1 creature' }).click();

  await page.getByText('Imported 1 creature').waitFor();
  expect(await readCollection(phone)).toMatchObject([{ caughtDate: '2024-01-05' }]);
});

test('importing an export changes nothing', async ({ page, phone }) => {
  await phone.launch('/collection');
  await seedCollection(phone, [{ nickname: '=1+1', status: ['shiny'] }, { speciesId: 'mewtwo' }]);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: 'Export a CSV' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const { sharedFiles, textFiles } = await phone.getState();

  await chooseCsv(phone, textFiles[sharedFiles[0].uri]);

  await expect(page.getByText('2 creatures are already up to date')).toBeVisible();
});

test('a file of 10,000 creatures imports into the list', async ({ page, phone }) => {
  test.slow();
  await chooseCsv(phone, await createLargeCsv(10_000));

  await page.getByRole('button', { name: 'Import 10,000 creatures' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByPlaceholder('Search 10,000 creatures')).toBeVisible();
});
