import { chooseFiles, readCollection, seedCollection } from './support/collection';
import { expect, test } from './support/fixtures';
import { chooseScreenshots, SAVED_SNORLAX, SCAN_TIMEOUT } from './support/screenshots';

const SCANNED_SNORLAX = { cp: 2236, hp: 229, level: 25, ivAtk: 12, ivDef: 10, ivSta: 14 };
const DIFFERENT_IVS = { ivAtk: 1, ivDef: 2, ivSta: 3 };

async function scan(phone, names, savedCreatures = []) {
  await phone.launch('/import');
  const saved = await seedCollection(phone, savedCreatures);
  await chooseScreenshots(phone, names);
  await phone.page.getByRole('heading', { name: /^(Summary|Review)/ }).waitFor(SCAN_TIMEOUT);
  return saved;
}

async function save({ page }) {
  await page.getByRole('button', { name: /^Save \d/ }).click();
  await page.getByText(/creatures? saved/).waitFor();
}

for (const [relation, ivs] of [
  ['equal', { ivAtk: 12, ivDef: 10, ivSta: 14 }],
  ['unknown', { ivAtk: null, ivDef: null, ivSta: null }],
]) {
  test(`acceptance check 5: the same species and date updates a record with ${relation} IVs`, async ({
    phone,
  }) => {
    const [{ id }] = await scan(phone, ['caught-2024-05-01'], [{ ...SAVED_SNORLAX, ...ivs }]);

    await save(phone);

    expect(await readCollection(phone)).toMatchObject([{ id, ...SCANNED_SNORLAX, fast: 'lick' }]);
  });
}

test('acceptance check 5: a record with different IVs is updated after Update', async ({
  page,
  phone,
}) => {
  const [{ id }] = await scan(
    phone,
    ['caught-2024-05-01'],
    [{ ...SAVED_SNORLAX, ...DIFFERENT_IVS }],
  );

  await page.getByRole('radio', { name: 'Update' }).click();
  await save(phone);

  expect(await readCollection(phone)).toMatchObject([{ id, ...SCANNED_SNORLAX }]);
});

test('Keep both leaves a record with different IVs unchanged', async ({ page, phone }) => {
  const [saved] = await scan(
    phone,
    ['caught-2024-05-01'],
    [{ ...SAVED_SNORLAX, ...DIFFERENT_IVS }],
  );

  await page.getByRole('radio', { name: 'Keep both' }).click();
  await save(phone);

  expect(await readCollection(phone)).toEqual(
    expect.arrayContaining([saved, expect.objectContaining(SCANNED_SNORLAX)]),
  );
});

test('acceptance check 6: review asks only for the unreadable HP', async ({ page, phone }) => {
  await scan(phone, ['hidden-hp']);

  await expect(page.getByRole('textbox')).toHaveCount(1);
  await expect(page.getByRole('textbox', { name: 'HP' })).toHaveValue('172');
  await page.getByRole('button', { name: 'Save and next' }).click();
  await save(phone);

  expect(await readCollection(phone)).toMatchObject([
    { speciesId: 'lapras', hp: 172, needsDetails: false },
  ]);
});

test('Later saves with "needs details"', async ({ page, phone }) => {
  await scan(phone, ['hidden-hp']);

  await page.getByRole('button', { name: 'Later' }).click();
  await save(phone);

  expect(await readCollection(phone)).toMatchObject([{ hp: null, needsDetails: true }]);
});

test('a Mega draft survives a restart and attaches without changing the base CP', async ({
  phone,
}) => {
  const charizard = {
    speciesId: 'charizard',
    form: 'normal',
    caughtDate: '2023-09-16',
    level: 40,
    ivAtk: 15,
    ivDef: 15,
    ivSta: 14,
  };
  const [{ cp }] = await scan(phone, ['mega'], [charizard]);

  await phone.launch('/import');
  await save(phone);

  const [screenshotUri] = Object.keys((await phone.getState()).imageFiles);
  expect(await readCollection(phone)).toMatchObject([
    { cp, megaForms: [{ kind: 'mega_x', screenshotUri }] },
  ]);
});

test('the summary sets a status before saving', async ({ page, phone }) => {
  await scan(phone, ['spanish']);

  await page.getByRole('button', { name: 'Azumarill' }).click();
  await page.getByRole('checkbox', { name: 'Shiny' }).click();
  await save(phone);

  expect(await readCollection(phone)).toMatchObject([{ status: ['shiny', 'lucky'] }]);
});

test('Undo restores the collection from before the import', async ({ page, phone }) => {
  await scan(
    phone,
    ['caught-2024-05-01', 'english'],
    [{ ...SAVED_SNORLAX, ivAtk: 12, ivDef: 10, ivSta: 14 }],
  );
  await save(phone);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(() => readCollection(phone)).toMatchObject([SAVED_SNORLAX]);
});

test('the batch continues after a photo that is not an appraisal', async ({ page, phone }) => {
  await scan(phone, ['not-appraisal', 'english']);

  await expect(page.getByText('This isn’t an appraisal screen')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save 1 creature' })).toBeEnabled();
});

test('a corrupt file gets its own message', async ({ page, phone }) => {
  await phone.launch('/import');

  await chooseFiles(phone, 'Choose screenshots', {
    name: 'broken.png',
    mimeType: 'image/png',
    buffer: Buffer.from('broken'),
  });

  await expect(page.getByText('This file is damaged')).toBeVisible();
});

test('Cancel stops a scan', async ({ page, phone }) => {
  // The OCR engine never arrives, so the scan stays on its first image.
  await page.context().route('**/worker.min.js', () => {});
  await phone.launch('/import');
  await chooseScreenshots(phone, ['english']);

  await page.getByRole('button', { name: 'Cancel' }).click();

  await expect(page.getByRole('button', { name: 'Choose screenshots' })).toBeVisible();
});

test('a denied photo permission explains itself and offers manual add', async ({ page, phone }) => {
  await phone.launch('/import', { deniedPermissions: ['photos'] });

  await page.getByRole('button', { name: 'Choose screenshots' }).click();

  await expect(page.getByText('Dexday can’t see your photos')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add manually' })).toBeVisible();
});
