import { defineCapture } from '../support/capture';

defineCapture('settings', async ({ page, phone, capture, t }) => {
  await phone.launch('/settings');
  await page.getByText(t('settings:preferences')).waitFor();
  await capture('settings');
  await page.getByText(t('settings:disclaimer')).scrollIntoViewIfNeeded();
  await capture('settings-about');

  for (const name of ['theme', 'privacy', 'terms', 'credits']) {
    await page.getByRole('button', { name: t(`settings:${name}.title`) }).click();
    await capture(`settings-${name}`);
    await page.getByRole('button', { name: t('back'), exact: true }).click();
  }

  await page.getByRole('button', { name: t('settings:language.title') }).click();
  await capture('settings-language');
});
