import { defineCapture } from '../support/capture';

defineCapture('reminders', async ({ page, phone, capture, t }) => {
  await phone.launch('/reminders', { isOnline: false });
  await page.getByRole('button', { name: t('retry') }).scrollIntoViewIfNeeded();
  await capture('reminders-needs-connection');

  await phone.launch('/reminders', { isOnline: true });
  await page.getByText(t('reminders:none.detail')).waitFor();
  await capture('reminders-empty');

  await page.getByText(t('events:types.raid_hour'), { exact: true }).click();
  await page.getByText(t('events:types.community'), { exact: true }).click();
  await capture('reminders-by-type');

  await page.getByText(t('reminders:lead.title')).click();
  await capture('reminders-lead-time');

  await phone.launch('/reminders', { hasExactTiming: false });
  await page.getByRole('switch').click();
  await capture('reminders-inexact');

  await phone.launch('/reminders', { deniedPermissions: ['notifications'] });
  await page.getByText(t('reminders:blocked.detail')).waitFor();
  await capture('reminders-blocked');
});

defineCapture('event bell', async ({ page, phone, capture, t }) => {
  const bell = page.getByRole('button', { name: t('reminders:bell.add'), exact: true });
  await phone.launch('/events/sample-tour', { deniedPermissions: ['notifications'] });
  await bell.click();
  await page.getByText(t('reminders:denied')).waitFor();
  await capture('reminders-bell-denied');

  await phone.setState({ deniedPermissions: [] });
  await bell.click();
  await capture('reminders-bell-set');
});
