import { expect, test } from './support/fixtures';

const EVENT_PATH = '/events/sample-tour';

async function listReminders(phone) {
  return Object.values((await phone.getState()).scheduledNotifications);
}

test('a type that is chosen in Settings gets reminders', async ({ page, phone }) => {
  await phone.launch('/settings');
  await page.getByRole('button', { name: /^Notifications/ }).click();

  await page.getByText('Raid Hour', { exact: true }).click();

  await expect
    .poll(async () => new Set((await listReminders(phone)).map(({ path }) => path.split('-')[1])))
    .toEqual(new Set(['raid_hour']));
});

test('a new lead time moves a reminder', async ({ page, phone }) => {
  await phone.launch(EVENT_PATH);
  await page.getByRole('button', { name: 'Remind me' }).click();
  await expect.poll(() => listReminders(phone)).toHaveLength(1);
  const [{ timeMs }] = await listReminders(phone);

  await phone.launch('/reminders');
  await page.getByRole('button', { name: /^When to remind me/ }).click();
  await page.getByRole('radio', { name: 'At the start' }).click();

  await expect.poll(() => listReminders(phone)).toMatchObject([{ timeMs: timeMs + 15 * 60_000 }]);
});

test('a tap that launches the app opens the event above the list', async ({ page, phone }) => {
  await phone.launch('/events', { tappedNotificationPath: EVENT_PATH });

  await expect(page.getByRole('button', { name: 'Remind me' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a permission that is withdrawn later is explained', async ({ page, phone }) => {
  await phone.launch('/reminders');
  await page.getByRole('switch', { name: /^All events/ }).click();
  await expect.poll(() => listReminders(phone)).not.toHaveLength(0);

  await phone.launch('/reminders', { deniedPermissions: ['notifications'] });
  await page.getByRole('button', { name: /Tap to allow them in Settings/ }).click();

  expect((await phone.getState()).openedUrls).toEqual(['app-settings:']);
});
