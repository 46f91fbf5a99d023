import sharp from 'sharp';
import { getRecordKey } from '../src/store/collection/storageKeys';
import { chooseFiles, readCollection, seedCollection } from './support/collection';
import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/signIn';
import { writeStoredValue } from './support/storage';

const EMAIL = 'trainer@example.com';

const getButton = ({ page }, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
const openTab = ({ page }, name) => page.getByRole('tab', { name }).click();
const waitUntilSynced = phone => getButton(phone, 'Sync: Up to date').waitFor();

async function signIn(phone, server, email = EMAIL) {
  await getButton(phone, 'Sync: Only on this phone').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(phone, server, email);
}

/** Returning to the list starts a sync. */
async function reopenCollection(phone) {
  await openTab(phone, 'Settings');
  await openTab(phone, 'My Collection');
}

async function editNickname(phone, rowName, nickname) {
  await getButton(phone, rowName).click();
  await getButton(phone, 'Edit').click();
  await phone.page.getByLabel('Nickname').fill(nickname);
  await getButton(phone, 'Save').click();
  await phone.page.getByLabel('Nickname').waitFor({ state: 'detached' });
  await getButton(phone, 'Back').click();
  await waitUntilSynced(phone);
}

async function deleteCreature(phone, rowName) {
  await getButton(phone, rowName).click();
  await getButton(phone, 'Delete').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}

/** Launches signed in with one synced creature. */
async function launchSynced(phone, server) {
  const { token } = await server.call('createUser', {});
  await phone.launch('/collection', { token });
  await seedCollection(phone, [{}]);
  await getButton(phone, /^Charizard/).waitFor();
  await waitUntilSynced(phone);
  return token;
}

async function openSignOutSheet(phone) {
  await openTab(phone, 'Settings');
  await getButton(phone, 'Sign out').click();
}

test('edits and deletions travel both ways between two devices', async ({
  phone,
  addPhone,
  server,
}) => {
  const tablet = await addPhone();
  await phone.launch('/collection');
  await seedCollection(phone, [{}, { speciesId: 'mewtwo' }]);
  await tablet.launch('/collection');
  await seedCollection(tablet, [{ speciesId: 'lucario' }, { speciesId: 'dragonite' }]);
  for (const device of [phone, tablet]) {
    await signIn(device, server);
    await waitUntilSynced(device);
  }

  await editNickname(tablet, /^Charizard/, 'Blaze');
  await deleteCreature(tablet, /^Mewtwo/);
  await getButton(tablet, /^Mewtwo/).waitFor({ state: 'detached' });
  await waitUntilSynced(tablet);
  await reopenCollection(phone);
  await expect(getButton(phone, /^Blaze/)).toBeVisible();
  await expect(getButton(phone, /^Mewtwo/)).toBeHidden();

  await editNickname(phone, /^Lucario/, 'Aura');
  await deleteCreature(phone, /^Dragonite/);
  await getButton(phone, /^Dragonite/).waitFor({ state: 'detached' });
  await waitUntilSynced(phone);
  await reopenCollection(tablet);
  await expect(getButton(tablet, /^Aura/)).toBeVisible();
  await expect(getButton(tablet, /^Dragonite/)).toBeHidden();
});

test('a Mega screenshot shows on another device', async ({ phone, addPhone, server }) => {
  const token = await launchSynced(phone, server);
  const image = sharp({ create: { width: 90, height: 160, channels: 3, background: 'teal' } });
  const file = { name: 'mega.png', mimeType: 'image/png', buffer: await image.png().toBuffer() };
  await getButton(phone, /^Charizard/).click();
  await openTab(phone, 'Mega X');
  await chooseFiles(phone, 'Add a screenshot', file);
  await expect.poll(async () => JSON.stringify(await readCollection(phone))).toContain('/media/');
  await getButton(phone, 'Back').click();
  await waitUntilSynced(phone);

  const tablet = await addPhone();
  await tablet.launch('/collection', { token });
  await getButton(tablet, /^Charizard/).click();
  await openTab(tablet, 'Mega X');

  await expect(tablet.page.locator('img[src^="data:image/jpeg"]')).toBeAttached();
});

test('signing out warns about an unsynced change, and keeping keeps it', async ({
  page,
  phone,
  server,
}) => {
  await launchSynced(phone, server);
  await phone.setState({ isOnline: false });
  await seedCollection(phone, [{ speciesId: 'mewtwo' }]);

  await openSignOutSheet(phone);
  await expect(page.getByText('1 change hasn’t synced')).toBeVisible();
  await getButton(phone, 'Keep it and sign out').click();

  await page.getByText('Signed out').waitFor();
  expect(await readCollection(phone)).toHaveLength(2);
});

test('signing out can remove the collection from the phone', async ({ page, phone, server }) => {
  await launchSynced(phone, server);

  await openSignOutSheet(phone);
  await getButton(phone, 'Remove it and sign out').click();
  await openTab(phone, 'My Collection');

  await expect(page.getByText('Import a screenshot or add a creature')).toBeVisible();
});

test('another account receives the creatures only when the player adds them', async ({
  phone,
  server,
}) => {
  await launchSynced(phone, server);
  const otherUser = await server.call('createUser', {});
  const listUploadedRows = () =>
    server.call('query', 'SELECT id FROM creatures WHERE user_id = $1', [otherUser.id]);
  await openSignOutSheet(phone);
  await getButton(phone, 'Keep it and sign out').click();
  await openTab(phone, 'My Collection');

  await signIn(phone, server, otherUser.email);
  await getButton(phone, 'Not now').click();
  await getButton(phone, 'Sync: Paused').click();
  expect(await listUploadedRows()).toEqual([]);
  await getButton(phone, 'Add to this account').click();

  await waitUntilSynced(phone);
  expect(await listUploadedRows()).toHaveLength(1);
});

test('the player is told when a full disk prevents a change', async ({ page, phone }) => {
  await phone.launch('/collection');
  await seedCollection(phone, [{}]);
  await phone.setState({ isStorageFull: true });

  await deleteCreature(phone, /^Charizard/);

  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
});

test('the player is told about a corrupt record, and the rest are listed', async ({
  page,
  phone,
}) => {
  await phone.launch('/collection');
  const [creature] = await seedCollection(phone, [{}, { speciesId: 'mewtwo' }]);
  await writeStoredValue(phone, getRecordKey(creature.id), '{"id":');

  await phone.launch('/collection');

  await expect(page.getByText('1 saved creature couldn’t be read')).toBeVisible();
  await expect(getButton(phone, /^Mewtwo/)).toBeVisible();
});

test('a collection that cannot be loaded is not shown as empty', async ({ page, phone }) => {
  await phone.launch('/collection');
  await seedCollection(phone, [{}]);
  await writeStoredValue(phone, 'collection:v2:sync', '{}');

  await phone.launch('/collection');

  await expect(page.getByText('Couldn’t open your collection')).toBeVisible();
});
