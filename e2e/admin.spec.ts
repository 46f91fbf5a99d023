import { readFile } from 'node:fs/promises';
import { buildEvent } from '../domain/src/events/__tests__/buildEvent';
import { ADMIN_VIEWPORT, getPublished, openAdmin } from './support/admin';
import { expect, test } from './support/fixtures';

const EVENT_PATH = '/events/sample-community-treecko';

test.use({ viewport: ADMIN_VIEWPORT, timezoneId: 'UTC' });

async function findPublishedEvent(server, name) {
  return (await getPublished(server, '/events')).find(event => event.name.en === name);
}

async function signIn(page, server, email) {
  await page.goto(`${server.url}/admin`);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
  const [message] = await (await fetch(`${server.inboxUrl}/messages`)).json();
  await page.getByRole('textbox', { name: 'Code' }).fill(message.text);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('an editor signs in with the emailed code', async ({ page, server }) => {
  const { email } = await server.call('createUser', { isEditor: true });

  await signIn(page, server, email);

  await expect(page.getByRole('link', { name: 'Treecko Community Day' })).toBeVisible();
});

test('a player cannot sign in to the admin tool', async ({ page, server }) => {
  await signIn(page, server, 'player@example.com');

  await expect(page.getByText('This account is not an editor.')).toBeVisible();
});

test('the app shows an event that an editor publishes from a template and then moves', async ({
  page,
  server,
  addPhone,
}) => {
  const admin = await openAdmin(page, server, '/events');
  await admin.click('From template');
  await admin.click('Raid Hour');
  await admin.pickSpecies('Creature', 'Lugia');
  await admin.fill('Date', '2027-01-17');
  await admin.click('Continue');
  await admin.save('Publish');

  const phone = await addPhone();
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await phone.launch('/events');
  await phone.page.getByPlaceholder('Search events or creatures').fill('Lugia');
  await expect(phone.page.getByRole('button', { name: 'Lugia Raid Hour' })).toContainText(
    'Sun, 6:00 – 7:00 PM local',
  );

  await page.getByRole('link', { name: 'Lugia Raid Hour' }).click();
  await admin.fill('Start', '2027-01-17T20:00');
  await admin.fill('End', '2027-01-17T21:00');
  await admin.fill('Change note · English', 'Moved after an outage.');
  await admin.save('Save changes');

  await phone.launch('/events', { now: '2027-01-16T16:00:00Z' });
  await phone.page.getByRole('button', { name: 'Weekly Brief', exact: true }).click();
  await expect(phone.page.getByText('6:00 PM → 8:00 PM local')).toBeVisible();
});

test('a form shows the errors beside its fields, and saves once they are corrected', async ({
  page,
  server,
}) => {
  const admin = await openAdmin(page, server, '/events/create');
  await admin.click('Add bonus');
  await admin.click('Publish');
  await expect(page.getByLabel('Name · English')).toHaveAccessibleDescription('Required.');
  await expect(page.getByLabel('Bonus · English')).toHaveAccessibleDescription('Required.');

  await admin.fill('Name · English', '<b>Fest</b> & more');
  await admin.click('Remove bonus 1');
  await admin.save('Publish');

  await expect(page.getByRole('link', { name: '<b>Fest</b> & more' })).toBeVisible();
});

test('a half-typed time is refused rather than saved as unannounced', async ({ page, server }) => {
  const admin = await openAdmin(page, server, '/events/create');
  await admin.fill('Name · English', 'Fest');
  const start = page.getByLabel('Start', { exact: true });
  await start.pressSequentially('0120');

  await admin.click('Publish');

  await expect(start).toHaveAccessibleDescription('Enter a valid date and time.');
});

test('a fixed time is typed in one zone and previewed in three', async ({ page, server }) => {
  await page.clock.setFixedTime('2027-01-16T12:00:00Z');
  const admin = await openAdmin(page, server, '/events/create');

  await admin.choose('Clock', 'Los Angeles');
  await admin.fill('Start', '2027-01-20T13:00');

  await expect(page.getByRole('row', { name: 'Los Angeles Wed, Jan 20, 13:00' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Madrid Wed, Jan 20, 22:00' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'Tokyo Thu, Jan 21, 06:00' })).toBeVisible();
});

test('a time in another year shows its year', async ({ page, server }) => {
  await page.clock.setFixedTime('2027-01-16T12:00:00Z');
  const admin = await openAdmin(page, server, '/events/create');

  await admin.fill('Start', '2026-01-20T13:00');

  await expect(page.getByRole('row', { name: 'Madrid Jan 20, 2026, 13:00' })).toBeVisible();
});

test('a concurrent edit is refused and its text stays in the form', async ({ page, server }) => {
  const admin = await openAdmin(page, server, EVENT_PATH);
  await admin.fill('Name · English', 'Second edit');
  const otherAdmin = await openAdmin(await page.context().newPage(), server, EVENT_PATH);
  await otherAdmin.fill('Name · English', 'First edit');
  await otherAdmin.save('Save changes');

  await admin.click('Save changes');

  await expect(page.getByText('Someone else saved this record first.')).toBeVisible();
  await expect(page.getByLabel('Name · English')).toHaveValue('Second edit');
  expect(await findPublishedEvent(server, 'First edit')).toBeDefined();
});

test('leaving a form whose save has failed asks first', async ({ page, server }) => {
  const admin = await openAdmin(page, server, EVENT_PATH);
  await admin.fill('Name · English', 'Unsaved');
  await page.context().setOffline(true);
  await admin.click('Save changes');
  await page.getByText('The server cannot be reached.').waitFor();
  const dismissal = page.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await page.getByRole('link', { name: 'Guides' }).click();

  await dismissal;
  await expect(page.getByLabel('Name · English')).toHaveValue('Unsaved');
});

test('a duplicate is saved as a draft and published from the list', async ({ page, server }) => {
  const admin = await openAdmin(page, server, EVENT_PATH);
  await admin.click('Duplicate');
  await page.getByRole('heading', { name: 'New event' }).waitFor();
  await admin.fill('Name · English', 'Encore');
  await admin.save('Save draft');

  await page.getByRole('row', { name: 'Encore' }).getByRole('checkbox').check();
  await admin.click('Publish');

  await expect(page.getByRole('row', { name: 'Encore' })).toContainText('Published');
  expect((await findPublishedEvent(server, 'Encore')).featured).toHaveLength(3);
});

test('a deleted event is restored from History', async ({ page, server }) => {
  const admin = await openAdmin(page, server, EVENT_PATH);
  await admin.click('Delete');
  await admin.save('Confirm');

  await page.getByRole('link', { name: 'History' }).click();
  await admin.click('Revert');
  await admin.click('Confirm');

  await expect.poll(() => findPublishedEvent(server, 'Treecko Community Day')).toBeDefined();
});

test('an editor publishes a boss with verified counters', async ({ page, server }) => {
  const admin = await openAdmin(page, server, '/bosses/create');
  await admin.pickSpecies('Creature', 'Lugia');
  await admin.choose('Moves', 'Extrasensory');
  await admin.fill('Start', '2027-01-16T06:00');
  await admin.fill('End', '2027-01-23T22:00');
  await page.getByLabel('Verified').check();

  await admin.save('Publish');

  const boss = (await getPublished(server, '/bosses')).find(({ id }) => id.startsWith('lugia'));
  expect([boss.moves, boss.counters[0].verified]).toEqual([['extrasensory'], true]);
});

const GUIDE_CASES = {
  'Egg pool': {
    fillForm: async admin => {
      await admin.fill('Distance in km', '12');
      await admin.pickSpecies('Add a creature', 'Larvitar');
      await admin.choose('Rarity', 'Tier 3');
    },
    payload: { distanceKm: 12, entries: [{ speciesId: 'larvitar', rarity: 3 }] },
  },
  'Research task': {
    fillForm: async admin => {
      await admin.fill('Task · English', 'Catch 5');
      await admin.click('Add item');
      await admin.fill('Item · English', 'Stardust');
      await admin.fill('Amount', '500');
    },
    payload: { task: { en: 'Catch 5' }, items: [{ name: { en: 'Stardust' }, amount: 500 }] },
  },
  'Villain lineup': {
    fillForm: async (admin, page) => {
      await admin.fill('Name · English', 'Grunt');
      for (const name of ['Slot 1', 'Slot 2', 'Slot 3']) {
        await admin.pickSpecies('Add a creature', 'Zubat', page.getByRole('region', { name }));
      }
    },
    payload: { slots: Array(3).fill({ options: [{ speciesId: 'zubat' }] }) },
  },
  'Promo code': {
    fillForm: async admin => {
      await admin.fill('Code', 'WINTER27');
      await admin.fill('Reward · English', '10 balls');
    },
    payload: { code: 'WINTER27', reward: { en: '10 balls' } },
  },
};

for (const [kind, { fillForm, payload }] of Object.entries(GUIDE_CASES)) {
  test(`an editor publishes a guide: ${kind}`, async ({ page, server }) => {
    const admin = await openAdmin(page, server, '/guides');
    await admin.click('New guide');
    await page.getByRole('menuitem', { name: kind }).click();
    await fillForm(admin, page);

    await admin.save('Publish');

    const guides = await getPublished(server, '/guides');
    expect(guides.filter(guide => !guide.isSample)).toMatchObject([{ payload }]);
  });
}

test('an editor marks a form as released', async ({ page, server }) => {
  await openAdmin(page, server, '/catalog');

  await page.getByRole('switch', { name: 'Manaphy released', exact: true }).click();

  const getManaphy = async () =>
    (await getPublished(server, '/species')).species.find(({ id }) => id === 'manaphy');
  await expect.poll(getManaphy).toMatchObject({ isReleased: true });
});

test('an edited export is applied after its dry run', async ({ page, server }) => {
  const admin = await openAdmin(page, server, '/transfer');
  const download = page.waitForEvent('download');
  await admin.click('Download');
  const text = await readFile(await (await download).path(), 'utf8');

  await admin.importFile(text.replace('Treecko Community Day', 'Treecko Encore'));
  await expect(page.getByText('Dry run: 0 new, 1 changed')).toBeVisible();
  await admin.click('Apply import');

  await expect.poll(() => findPublishedEvent(server, 'Treecko Encore')).toBeDefined();
});

test('an import names the record and field of a problem', async ({ page, server }) => {
  const admin = await openAdmin(page, server, '/transfer');

  await admin.importFile(
    JSON.stringify({ events: [{ ...buildEvent(), isPublished: true, name: {} }] }),
  );

  await expect(
    page.getByRole('row', { name: 'events #1 (test-event) name.en Required.' }),
  ).toBeVisible();
});
