import { generateVariedCollection } from '../dev/samples/generateVariedCollection';
import { getBundledCatalog } from '../domain/src';
import { chooseFiles, readCollection, seedCollection } from './support/collection';
import { expect, test } from './support/fixtures';

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

async function openEditForm(phone, overrides = {}) {
  await phone.launch('/collection/saved');
  await seedCollection(phone, [{ id: 'saved', ...overrides }]);
  await getButton(phone.page, 'Edit').click();
}

async function chooseSpecies(page, query, name) {
  await getButton(page, /^Species/).click();
  await page.getByRole('searchbox', { name: 'Name or number' }).fill(query);
  await getButton(page, new RegExp(`^${name}`)).click();
}

test('acceptance check 3: a new install shows the empty state with Import and Add', async ({
  page,
  phone,
}) => {
  await phone.launch('/events');

  await page.getByRole('tab', { name: 'My Collection' }).click();

  await expect(page.getByText('Import a screenshot or add a creature')).toBeVisible();
  await expect(getButton(page, 'Import screenshots')).toBeVisible();
  await expect(getButton(page, 'Add a creature')).toBeVisible();
});

test('acceptance check 4: the 100% IV filter shows a creature saved with 15/15/15', async ({
  page,
  phone,
}) => {
  await phone.launch('/collection', { isOnline: false });
  await getButton(page, 'Add a creature').click();
  await chooseSpecies(page, 'りざーどん', 'Charizard');
  for (const stat of ['Attack', 'Defense', 'HP']) {
    await page.getByLabel(`${stat} IV`).fill('15');
  }
  await page.getByLabel('CP', { exact: true }).fill('2889');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Appraisal' }).waitFor();
  await getButton(page, 'Back').click();

  await page.getByRole('checkbox', { name: '100% IV' }).click();

  await expect(getButton(page, /^Charizard CP 2,889 · Level 40/)).toBeVisible();
});

test('acceptance check 7: an IV of 16 blocks saving with an error', async ({ page, phone }) => {
  await openEditForm(phone);

  await page.getByLabel('Attack IV').fill('16');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a whole number from 0 to 15')).toBeVisible();
  await expect(page.getByText('Fix the marked fields to save.')).toBeVisible();
  expect(await readCollection(phone)).toMatchObject([{ ivAtk: 15 }]);
});

test('dragging an IV bar sets the IV', async ({ page, phone }) => {
  await openEditForm(phone);
  const { x, y, width, height } = await page.getByTestId('ivDef-bar').boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 3, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByLabel('Defense IV')).toHaveValue('5');
});

test('the pickers save a move and a caught date', async ({ page, phone }) => {
  await openEditForm(phone);

  await getButton(page, /^Charged Attack/).click();
  await page.getByRole('radio', { name: 'Blast Burn · Elite' }).click();
  await getButton(page, /^Date caught/).click();
  await page.getByRole('textbox', { name: 'Date caught' }).fill('2024-05-01');
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Caught May 1, 2024')).toBeVisible();
  expect(await readCollection(phone)).toMatchObject([{ charged: ['blast_burn'] }]);
});

test('leaving a changed form asks before discarding it', async ({ page, phone }) => {
  await openEditForm(phone);
  await page.getByLabel('Nickname').fill('Blaze');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Charizard' })).toBeVisible();
});

test('in two panes, opening another creature asks about a changed form', async ({
  page,
  phone,
}) => {
  await page.setViewportSize({ width: 900, height: 800 });
  await openEditForm(phone);
  await seedCollection(phone, [{ speciesId: 'mewtwo' }]);
  await page.getByLabel('Nickname').fill('Blaze');

  await getButton(page, /^Mewtwo/).click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Mewtwo' })).toBeVisible();
});

test('in two panes, the species picker leaves the list usable', async ({ page, phone }) => {
  await page.setViewportSize({ width: 900, height: 800 });
  await openEditForm(phone);
  await getButton(page, /^Species/).click();

  await page.getByRole('checkbox', { name: 'Shiny' }).click();

  await expect(page.getByText('No creatures match')).toBeVisible();
  await expect(page.getByRole('searchbox', { name: 'Name or number' })).toBeVisible();
});

test('an unsaved new creature is back after a restart', async ({ page, phone }) => {
  await phone.launch('/creature-form');
  await chooseSpecies(page, 'mewtwo', 'Mewtwo');
  await page.getByLabel('Nickname').fill('Blaze');

  await phone.launch('/creature-form');

  await expect(getButton(page, 'Species: Mewtwo')).toBeVisible();
  await expect(page.getByLabel('Nickname')).toHaveValue('Blaze');
});

test('undo restores the creatures of a multiple deletion', async ({ page, phone }) => {
  await phone.launch('/collection');
  await seedCollection(phone, [{}, { speciesId: 'mewtwo' }]);
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByText('Import a screenshot or add a creature').waitFor();

  await getButton(page, 'Undo').click();

  await expect(page.getByPlaceholder('Search 2 creatures')).toBeVisible();
});

test('tagging changes only the selected creatures', async ({ page, phone }) => {
  await phone.launch('/collection');
  await seedCollection(phone, [{}, { speciesId: 'mewtwo' }]);
  await getButton(page, /^Mewtwo/).click({ delay: 800 });

  await getButton(page, 'Tag').click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Lucky' }).click();

  await expect(page.getByText('Updated 1 creature')).toBeVisible();
  expect(await readCollection(phone)).toMatchObject([{ status: [] }, { status: ['lucky'] }]);
});

test('a Mega screenshot shows on its own form only', async ({ page, phone }) => {
  await phone.launch('/collection/saved');
  await seedCollection(phone, [{ id: 'saved' }]);
  await page.getByRole('tab', { name: 'Mega X' }).click();

  await chooseFiles(phone, 'Add a screenshot', 'dev/screenshots/images/mega.png');

  await expect(page.getByLabel('Screenshot of Mega Charizard X')).toBeVisible();
  await page.getByRole('tab', { name: 'Mega Y' }).click();
  await expect(getButton(page, 'Add a screenshot')).toBeVisible();
});

test('search finds one of 10,000 creatures after a restart', async ({ page, phone }) => {
  test.slow();
  await phone.launch('/collection');
  await seedCollection(phone, [
    ...generateVariedCollection(getBundledCatalog(), 9_999),
    { nickname: 'Searched' },
  ]);
  await phone.launch('/collection', { isOnline: false });

  await page.getByPlaceholder('Search 10,000 creatures').fill('searched');

  await expect(page.getByText('1 of 10,000')).toBeVisible();
  await expect(getButton(page, /^Searched/)).toBeVisible();
});

test('a list of 10,000 shows an edit after going back to it', async ({ page, phone }) => {
  test.slow();
  await phone.launch('/collection');
  await seedCollection(phone, [
    ...generateVariedCollection(getBundledCatalog(), 9_999),
    { nickname: 'First', cp: 9_999 },
  ]);
  await getButton(page, /^First/).click();
  await page.getByRole('switch', { name: 'Best Buddy' }).click();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^First Buddy/)).toBeVisible();
});
