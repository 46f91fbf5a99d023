import {
  createPokeGenieCsv,
  LEVEL_20,
  MEGA_X,
} from '../../src/features/csv/utils/__tests__/csvFixtures';
import { defineCapture } from '../support/capture';
import { chooseFiles, createCsvFile, seedCollection } from '../support/collection';
import { writeStoredValue } from '../support/storage';

const UNKNOWN_STATS = { ivAtk: null, ivDef: null, ivSta: null, level: null };
const CREATURES = [
  { speciesId: 'mewtwo', status: ['lucky'] },
  { speciesId: 'metagross', status: ['shiny'], ivDef: 13 },
  { speciesId: 'dragonite', level: 38, ivAtk: 13, ivSta: 13 },
  { speciesId: 'mamoswine', status: ['shadow'], ivDef: 10 },
  {
    id: 'charizard',
    status: ['shiny'],
    isBuddy: true,
    fast: 'fire_spin',
    charged: ['blast_burn', 'dragon_claw'],
    caughtDate: '2024-05-01',
    megaForms: [{ kind: 'mega_x', megaLevel: 3, screenshotUri: null }],
  },
  { id: 'lucario', speciesId: 'lucario', cp: 2104, ...UNKNOWN_STATS },
  { speciesId: 'azumarill', level: 45.5, ivAtk: 0 },
  {
    id: 'swablu',
    speciesId: 'swablu',
    nickname: 'Cloud',
    level: 8,
    ivAtk: 0,
    ivDef: 14,
    status: ['shadow'],
  },
  { id: 'unknown', speciesId: 'new_species', cp: 90, hp: 30, fast: 'new_move' },
];

const pressButton = (page, name, exact = true) =>
  page.getByRole('button', { name, exact }).last().click();
const scrollToText = (page, text, exact = true) =>
  page
    .getByText(text, { exact })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));

defineCapture('collection list', async ({ page, phone, capture, t }) => {
  await phone.launch('/collection');
  await page.getByText(t('collection:empty.title')).waitFor();
  await capture('collection-empty');

  await seedCollection(phone, CREATURES);
  await capture('collection-list');
  for (const [name, key] of [
    ['sort', 'sort.title'],
    ['add', 'add.button'],
  ]) {
    await pressButton(page, t(`collection:${key}`));
    await capture(`collection-${name}`);
    await pressButton(page, t('close'));
  }

  await pressButton(page, t('collection:selection.start'));
  await page
    .getByRole('checkbox', { name: t('status.lucky') })
    .last()
    .click();
  await capture('collection-selection');
  await pressButton(page, t('collection:selection.tag'));
  await capture('collection-tag');
  await pressButton(page, t('close'));
  await pressButton(page, t('done'));

  await page.getByRole('searchbox').fill('zzz');
  await capture('collection-no-match');
});

defineCapture('collection storage', async ({ page, phone, capture, t }) => {
  await phone.launch('/collection');
  await page.getByText(t('collection:empty.title')).waitFor();
  await writeStoredValue(phone, 'collection:v99:sync', '{}');
  await phone.launch('/collection');
  await page.getByText(t('collection:loadFailed.title')).waitFor();
  await capture('collection-load-failed');

  // Loading starts by listing the keys, which then never ends.
  await page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => new Promise(() => {});
  });
  for (const [name, path] of [
    ['collection', '/collection'],
    ['creature', '/collection/charizard'],
  ]) {
    await phone.launch(path);
    await page.getByRole('progressbar').last().waitFor();
    await capture(`${name}-loading`);
  }
});

defineCapture('creature detail', async ({ page, phone, capture, t }) => {
  await phone.launch('/collection/charizard');
  await page.getByText(t('collection:notFound.title')).waitFor();
  await capture('creature-not-found');

  await seedCollection(phone, CREATURES);
  await capture('creature-normal');
  await scrollToText(page, t('collection:leagues.short.master'), false);
  await capture('creature-leagues');
  await scrollToText(page, t('status.gigantamax'));
  await capture('creature-status');
  await page.getByRole('tab', { name: t('collection:mega.tabs.mega_x') }).click();
  await capture('creature-mega');
  await chooseFiles(phone, t('collection:screenshot.add'), 'dev/screenshots/images/mega.png');
  await page
    .getByText(t('collection:screenshot.replace'), { exact: true })
    .scrollIntoViewIfNeeded();
  await capture('creature-mega-screenshot');
  await page
    .getByRole('banner')
    .getByRole('button', { name: t('delete') })
    .click();
  await capture('creature-delete');

  for (const id of ['swablu', 'lucario', 'unknown']) {
    await phone.launch(`/collection/${id}`);
    await page.getByText(t('collection:detail.appraisal'), { exact: true }).waitFor();
    await capture(`creature-${id}`);
  }
});

defineCapture('creature form', async ({ page, phone, capture, t }) => {
  await phone.launch('/creature-form');
  await pressButton(page, t('collection:form.chooseSpecies'), false);
  const search = page.getByRole('searchbox', { name: t('collection:form.searchSpecies') });
  await search.fill('zzz');
  await capture('creature-form-no-species');
  await search.fill('meow');
  await capture('creature-form-species');
  await pressButton(page, '#0052', false);

  for (const [stat, iv] of [
    ['attack', '15'],
    ['defense', '12'],
    ['hp', '7'],
  ]) {
    await page.getByLabel(t('collection:form.ivLabel', { stat: t(`collection:${stat}`) })).fill(iv);
  }
  await pressButton(page, t('collection:form.raiseLevel'));
  await capture('creature-form');

  await page.getByLabel(t('collection:cp'), { exact: true }).fill('900');
  await scrollToText(page, t('collection:checkValues'));
  await capture('creature-form-mismatch');
  await pressButton(page, t('collection:moves.charged'), false);
  await capture('creature-form-moves');
  await pressButton(page, t('close'));

  await page.getByLabel(t('collection:form.ivLabel', { stat: t('collection:attack') })).fill('16');
  await pressButton(page, t('save'));
  await capture('creature-form-error');
  await pressButton(page, t('back'));
  await capture('creature-form-discard');

  await phone.launch('/creature-form');
  await page.getByText(t('collection:form.restored')).waitFor();
  await capture('creature-form-restored');
  await pressButton(page, t('collection:form.caughtDate'), false);
  await capture('creature-form-date');
});

defineCapture('csv import', async ({ page, phone, capture, t }) => {
  await phone.launch('/import-csv');
  await capture('csv-start');
  await chooseFiles(phone, t('csv:start.choose'), createCsvFile('a,b\n1,2'));
  await capture('csv-failed');

  const rows = [
    {},
    MEGA_X,
    { ...LEVEL_20, 'Quick Move': 'Sizzle' },
    { 'Atk IV': 16 },
    { 'Pokemon Number': 5000, Name: 'Missingno' },
  ];
  const text = createPokeGenieCsv(...rows.map(row => ({ ...row, 'Catch Date': '05/01/2024' })));
  await chooseFiles(phone, t('csv:failed.chooseAnother'), createCsvFile(text));
  await capture('csv-date-order');
  await pressButton(page, t('csv:dateOrder.month_first'));
  await capture('csv-summary');
  await pressButton(page, t('csv:summary.save', { count: 2 }));
  await capture('csv-saved');

  await phone.launch('/import-csv');
  // Reading the file never ends.
  await page.evaluate(() => {
    Blob.prototype.text = () => new Promise(() => {});
  });
  await chooseFiles(phone, t('csv:start.choose'), createCsvFile(text));
  await page.getByRole('progressbar', { name: t('csv:reading') }).waitFor();
  await capture('csv-reading');
});
