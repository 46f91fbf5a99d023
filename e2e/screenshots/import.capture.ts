import { createEvidence, OTHER_IVS } from '../../domain/src/appraisal/__tests__/fixtures';
import { defineCapture } from '../support/capture';
import { seedCollection } from '../support/collection';
import { chooseScreenshots, SAVED_SNORLAX, SCAN_TIMEOUT } from '../support/screenshots';
import { writeStoredValue } from '../support/storage';

defineCapture('screenshot import', async ({ page, phone, capture, t }) => {
  const getButton = key => page.getByRole('button', { name: t(`import:${key}`) });
  await phone.launch('/import', { deniedPermissions: ['photos'] });
  await seedCollection(phone, [{ ...SAVED_SNORLAX, ivAtk: 1, ivDef: 2, ivSta: 3 }]);
  await capture('import-intro');
  await getButton('intro.choose').click();
  await capture('import-denied');

  await phone.setState({ deniedPermissions: [] });
  await chooseScreenshots(
    phone,
    ['caught-2024-05-01', 'hidden-hp', 'several-forms', 'mega', 'not-appraisal'],
    t('import:intro.choose'),
  );
  await page.getByText(t('import:scan.progress', { number: 2, total: 5 })).waitFor(SCAN_TIMEOUT);
  await capture('import-scanning');

  await page.getByText(t('import:questions.hp.title')).waitFor(SCAN_TIMEOUT);
  await capture('import-review-hp');
  await getButton('review.later').click();
  await capture('import-review-form');
  await page.getByRole('radio').last().click();
  await getButton('review.next').click();
  await capture('import-summary');

  await page.getByRole('button', { name: t('collection:needsDetails') }).click();
  await page.getByText(t('import:summary.reviewAgain')).scrollIntoViewIfNeeded();
  await capture('import-summary-edit');
});

/** A scan whose image the system has cleared, so review shows no crop. */
function buildDraft(evidence, index) {
  const region = { left: 0, top: 0, width: 1, height: 1 };
  const fieldRegions = { species: region, ivs: region, caughtDate: region };
  const result = { status: 'scanned', evidence, imageSize: region, fieldRegions };
  return { id: `${index}`, imageUri: 'data:,', result, answers: {}, isDeferred: false, edits: {} };
}

defineCapture('screenshot review', async ({ page, phone, capture, t }) => {
  const getButton = key => page.getByRole('button', { name: t(`import:${key}`), exact: true });
  const drafts = [
    createEvidence({}, { species: { speciesIds: [], isExact: false } }),
    createEvidence({ speciesId: 'eevee' }, { ivs: null }),
    createEvidence({ speciesId: 'machamp' }, { printedDate: null }),
    createEvidence({ speciesId: 'snorlax' }),
    createEvidence({ speciesId: 'lapras' }),
  ].map(buildDraft);
  await phone.launch('/import');
  await getButton('intro.choose').waitFor();
  await seedCollection(
    phone,
    ['snorlax', 'lapras'].map(speciesId => ({ speciesId, caughtDate: '2024-05-01', ...OTHER_IVS })),
  );
  await writeStoredValue(phone, 'importBatch', JSON.stringify({ version: 1, state: { drafts } }));
  await phone.launch('/import');

  for (const field of ['species', 'ivs', 'caughtDate']) {
    await page.getByText(t(`import:questions.${field}.title`)).waitFor();
    await capture(`import-review-${field}`);
    await getButton(field === 'species' ? 'review.skip' : 'review.later').click();
  }
  await capture('import-summary-choices');
  await getButton('discard.confirm').click();
  await capture('import-discard');
});
