import { expect, test } from './support/fixtures';

test('Eggs finds a creature with its pool and hatch CP', async ({ page, phone }) => {
  await phone.launch('/guides');
  await page.getByRole('button', { name: 'Eggs' }).click();

  await page.getByRole('searchbox').fill('togepi');

  await expect(page.getByRole('heading', { name: /km/ })).toHaveText(['2 km Eggs']);
  await expect(page.getByText('CP 339–375')).toBeVisible();
});

test('a link that repeats the query parameter opens the guide', async ({ page, phone }) => {
  await phone.launch('/eggs?query=togepi&query=togepi');

  await expect(page.getByRole('searchbox')).toHaveValue('togepi,togepi');
});

test('Field Research finds the task that rewards a creature', async ({ page, phone }) => {
  await phone.launch('/research');

  await page.getByRole('searchbox').fill('spinda');

  await expect(page.getByText('Make 5 Great Throws')).toBeVisible();
  await expect(page.getByText('CP 486–523')).toBeVisible();
});

test('a grunt is found by its quote and opens with three slots', async ({ page, phone }) => {
  await phone.launch('/villains');

  await page.getByRole('searchbox').fill('never lose');
  await page.getByRole('button', { name: 'I never lose.' }).click();

  await expect(page.getByRole('heading', { name: /^Slot/ })).toHaveCount(3);
});

test('a free player sees the counter team locked', async ({ page, phone }) => {
  await phone.launch('/villains/sample-rocket-01');

  await expect(page.getByRole('button', { name: 'See teams with Dexday Plus' })).toBeVisible();
});

test('a subscriber gets the teams although the saved copy has none', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch('/villains/sample-rocket-01');
  await page.getByText('Counter team').waitFor();
  const { token } = await server.call('createUser', { isSubscriber: true });

  await phone.launch('/villains/sample-rocket-01', { token });

  await expect(page.getByText(/^[123]$/)).toHaveText(['1', '2', '3']);
});

test('Copy puts a promo code on the clipboard', async ({ page, phone }) => {
  await phone.launch('/codes');

  await page.getByRole('button', { name: 'Copy', exact: true }).last().click();

  expect((await phone.getState()).clipboardText).toBe('SAMPLESCARF');
});

test('a copied code keeps its mark after a restart', async ({ page, phone }) => {
  await phone.launch('/codes');
  await page.getByRole('button', { name: 'Copy', exact: true }).last().click();
  await page.getByText('Code copied').waitFor();

  await phone.launch('/codes');

  await expect(page.getByRole('button', { name: 'Copied' })).toHaveCount(1);
});

test('offline, a saved code disappears after its validTo', async ({ page, phone }) => {
  await phone.launch('/guides');
  await page.getByText('SAMPLEBALLS').waitFor();

  await phone.launch('/guides', { isOnline: false, now: '2027-02-01T00:00:00Z' });

  await expect(page.getByText('SAMPLESCARF')).toBeVisible();
  await expect(page.getByText('SAMPLEBALLS')).toBeHidden();
});
