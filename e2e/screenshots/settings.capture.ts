import { defineCapture } from '../support/capture';

defineCapture('settings', async ({ page, phone, server, capture, t }) => {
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

  await phone.launch('/credits');
  await page.getByRole('button', { name: 'DotGothic16' }).click();
  await capture('settings-license');

  const { token } = await server.call('createUser', { isSubscriber: true });
  await phone.launch('/settings', { token });
  await page.getByText(/@/).waitFor();
  await capture('settings-signed-in');
});
