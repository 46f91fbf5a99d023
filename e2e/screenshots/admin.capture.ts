import { buildEvent } from '../../domain/src/events/__tests__/buildEvent';
import { ADMIN_VIEWPORT, openAdmin } from '../support/admin';
import { defineCapture } from '../support/capture';
import { test } from '../support/fixtures';

const EDITOR_EMAIL = 'editor@dexday.test';
const FORM_VIEWPORT = { ...ADMIN_VIEWPORT, height: 1700 };

/** The admin tool is in English and for desktops, so only its colour scheme varies. */
function defineAdminCapture(title, run) {
  defineCapture(title, async context => {
    test.skip(!test.info().titlePath.some(name => name === 'light' || name === 'dark'));
    await context.page.setViewportSize(ADMIN_VIEWPORT);
    async function capture(name) {
      // A notification that is fading out would fail the contrast audit.
      await context.page.addStyleTag({ content: '* { transition: none !important }' });
      await context.capture(name);
    }
    await run({ ...context, capture });
  });
}

defineAdminCapture('admin sign-in', async ({ page, server, capture }) => {
  await page.goto(`${server.url}/admin`);
  await page.getByLabel('Email').fill(EDITOR_EMAIL);
  await capture('admin-sign-in');
  await page.keyboard.press('Enter');
  await page.getByRole('textbox', { name: 'Code' }).fill('1');
  await page.keyboard.press('Enter');
  await capture('admin-sign-in-code');
});

defineAdminCapture('admin events', async ({ page, server, capture }) => {
  const admin = await openAdmin(page, server, '/events', EDITOR_EMAIL);
  await admin.click('From template');
  await admin.pickSpecies('Creature', 'Mudkip');
  await admin.fill('Date', '2027-01-16');
  await capture('admin-event-template');
  await admin.click('Continue');
  await admin.click('Add bonus');
  await admin.fill('Bonus · English', '3× Stardust for catching');
  await page.setViewportSize(FORM_VIEWPORT);
  await capture('admin-event-new');
  await admin.save('Save draft');
  await page.setViewportSize(ADMIN_VIEWPORT);
  await capture('admin-events');

  await page.getByRole('link', { name: 'Treecko Community Day' }).click();
  await admin.fill('End', '2027-01-16T18:00');
  await admin.click('Save changes');
  await capture('admin-event-errors');
  await admin.fill('Change note · English', 'Extended by one hour.');
  await admin.save('Save changes');
  await page.getByRole('searchbox').fill('no such event');
  await capture('admin-events-empty');
  await page.getByRole('link', { name: 'History' }).click();
  await capture('admin-history');
});

defineAdminCapture('admin bosses and guides', async ({ page, server, capture }) => {
  const admin = await openAdmin(page, server, '/bosses', EDITOR_EMAIL);
  await page.getByRole('link', { name: 'Rayquaza' }).waitFor();
  await capture('admin-bosses');
  await page.getByRole('link', { name: 'Rayquaza' }).click();
  await page.getByLabel('Verified').waitFor();
  await capture('admin-boss');

  await page.getByRole('link', { name: 'Guides' }).click();
  await capture('admin-guides');
  for (const kind of ['Eggs', 'Research', 'Villains', 'Codes']) {
    await admin.click(kind);
    await page.getByRole('button', { name: kind, pressed: true }).waitFor();
    await page.waitForLoadState('networkidle');
    await page.getByRole('table').getByRole('link').first().click();
    await capture(`admin-guide-${kind.toLowerCase()}`);
    await page.goBack();
  }
});

defineAdminCapture('admin catalog and import', async ({ page, server, capture }) => {
  const admin = await openAdmin(page, server, '/catalog', EDITOR_EMAIL);
  await page.getByRole('table').waitFor();
  await capture('admin-catalog');

  await page.getByRole('link', { name: 'Import and export' }).click();
  const event = { ...buildEvent(), isPublished: false };
  await admin.importFile(JSON.stringify({ events: [{ ...event, name: {}, startUtc: 'soon' }] }));
  await capture('admin-import-errors');
  await admin.importFile(JSON.stringify({ events: [event] }));
  await capture('admin-import-dry-run');

  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Events' }).click();
  await capture('admin-offline');
});

defineCapture('share page', async ({ page, server, capture }) => {
  await page.goto(`${server.url}/open/events/sample-community-treecko`);
  await capture('share-event');
  await page.goto(`${server.url}/open/events/missing`);
  await capture('share-missing');
});
