import { defineCapture } from '../support/capture';
import { seedCollection } from '../support/collection';
import { chooseScreenshots, SAVED_SNORLAX, SCAN_TIMEOUT } from '../support/screenshots';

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
