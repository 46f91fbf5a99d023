import { buildEvent } from '../domain/src/events/__tests__/buildEvent';
import { expect, test } from './support/fixtures';

test.use({ timezoneId: 'America/New_York' });

test("the share page shows a fixed time in the visitor's zone", async ({ page, server }) => {
  const schedule = { startUtc: '2027-01-20T15:00:00Z', endUtc: null, localTime: false };
  await server.call('saveEvents', [{ ...buildEvent(), ...schedule, isPublished: true }]);

  await page.goto(`${server.url}/open/events/test-event`);

  await expect(page.getByText('Wed, Jan 20, 10:00 AM EST')).toBeVisible();
});

for (const path of ['events/sample-community-treecko', 'raids?tier=5']) {
  test(`/open/${path} links to the same path in the app`, async ({ page, server }) => {
    await page.goto(`${server.url}/open/${path}`);

    await expect(page.getByRole('link', { name: 'Open in Dexday' })).toHaveAttribute(
      'href',
      `dexday://${path}`,
    );
  });
}
