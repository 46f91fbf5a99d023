import { expect, test } from './support/fixtures';

const getFirstEntry = async phone => (await phone.getState()).widgetTimeline[0];

test('the widgets of a free player are locked', async ({ page, phone }) => {
  await phone.launch('/events');
  await page.getByRole('searchbox').waitFor();

  await expect
    .poll(() => getFirstEntry(phone))
    .toMatchObject({ events: [], notice: { title: 'Dexday Plus' } });
});

test('the preview leads a free player to the paywall', async ({ page, phone }) => {
  await phone.launch('/settings');
  await page.getByRole('button', { name: /^Widgets/ }).click();

  await page.getByRole('button', { name: 'Unlock with Dexday Plus' }).click();

  await expect(page.getByText('Home screen widgets')).toBeVisible();
});

test('the link in a subscriber’s widget opens the event', async ({ page, phone, server }) => {
  const { token } = await server.call('createUser', { isSubscriber: true });
  await phone.launch('/events', { token });
  await page.getByRole('searchbox').waitFor();
  await expect.poll(async () => (await getFirstEntry(phone))?.events).toHaveLength(3);
  const [{ url, name }] = (await getFirstEntry(phone)).events;

  await phone.launch(url.replace('dexday:/', ''));

  await expect(page.getByRole('heading', { name }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeVisible();
});

test('a subscriber adds a widget from the preview', async ({ page, phone, server }) => {
  const { token } = await server.call('createUser', { isSubscriber: true });
  await phone.launch('/widgets', { token });

  await page.getByRole('button', { name: 'Add to home screen' }).first().click();

  expect((await phone.getState()).pinnedWidgets).toEqual(['small']);
});
