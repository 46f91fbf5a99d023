import { seedCollection } from './support/collection';
import { expect, test } from './support/fixtures';
import { RAID_COLLECTION } from './support/raids';

const RAYQUAZA_PATH = '/raids/sample-rayquaza';
const getShareBars = page => page.getByLabel(/of the best counter/);

async function openBossAsFreeUser(phone, server) {
  const { token } = await server.call('createUser', {});
  await phone.launch(RAYQUAZA_PATH, { token });
}

test('acceptance check 8: a free user sees six counters and the rest are locked', async ({
  page,
  phone,
  server,
}) => {
  await openBossAsFreeUser(phone, server);

  await page.getByRole('button', { name: 'See all 30 with Dexday Plus' }).scrollIntoViewIfNeeded();

  await expect(getShareBars(page)).toHaveCount(6);
  await expect(page.getByRole('button', { name: 'Counter 7, locked' })).toBeVisible();
});

test('subscribing from a locked row unlocks the list without a restart', async ({
  page,
  phone,
  server,
}) => {
  await openBossAsFreeUser(phone, server);

  await page.getByRole('button', { name: 'Counter 7, locked' }).click();
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();

  await expect(getShareBars(page)).toHaveCount(30);
});

test('a subscriber has the full list offline', async ({ page, phone, server }) => {
  const { token } = await server.call('createUser', { isSubscriber: true });
  await phone.launch(RAYQUAZA_PATH, { token });
  await expect(getShareBars(page)).toHaveCount(30);

  await phone.launch(RAYQUAZA_PATH, { isOnline: false });

  await expect(getShareBars(page)).toHaveCount(30);
  await expect(page.getByText(/Last updated 2:4\d/).last()).toBeVisible();
});

test('Pikachu opens from the list with both catch ranges', async ({ page, phone }) => {
  await phone.launch('/raids');

  await page.getByRole('button', { name: /Pikachu/ }).click();

  await expect(page.getByText('493–536', { exact: true })).toBeVisible();
  await expect(page.getByText('616–670', { exact: true })).toBeVisible();
});

test('a rotation starts at 6:00 in the time zone of the phone', async ({ page, phone }) => {
  const dialgaCard = page.getByRole('button', { name: /Dialga.*CP/ });
  const now = '2027-01-20T00:00:00Z';
  await phone.launch('/raids', { now, locale: { timeZone: 'America/New_York' } });
  await expect(page.getByRole('button', { name: /Dialga.*From Wed 6:00/ })).toBeAttached();

  await phone.setLocale({ timeZone: 'Asia/Tokyo' });

  await expect(dialgaCard).toBeVisible();
});

for (const isOnline of [true, false]) {
  test(`the weather changes the ranking ${isOnline ? 'online' : 'offline'}`, async ({
    page,
    phone,
  }) => {
    const readShares = () => getShareBars(page).allTextContents();
    await phone.launch(RAYQUAZA_PATH);
    await expect(getShareBars(page)).toHaveCount(6);
    const defaultShares = await readShares();
    await phone.setState({ isOnline });

    await page.getByRole('button', { name: 'No weather' }).click();
    await page.getByRole('radio', { name: /Windy/ }).click();

    await expect.poll(readShares).not.toEqual(defaultShares);
    await expect(getShareBars(page)).toHaveCount(6);
  });
}

test('a pick from the collection opens its record', async ({ page, phone }) => {
  await phone.launch(RAYQUAZA_PATH);
  await page.getByRole('button', { name: 'Import screenshots' }).waitFor();
  await seedCollection(phone, RAID_COLLECTION);

  await page.getByRole('button', { name: /Weavile.*Ice Shard/ }).click();

  await expect(page.getByRole('heading', { name: 'Weavile' }).last()).toBeVisible();
});
