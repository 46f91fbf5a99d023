import { buildEvent } from '../domain/src/events/__tests__/buildEvent';
import { expect, test } from './support/fixtures';

function saveEvent(server, fields) {
  return server.call('saveEvents', [{ ...buildEvent(), isPublished: true, ...fields }]);
}

test('acceptance check 1: an event at 15:00Z shows 10:00 at UTC−5', async ({
  page,
  phone,
  server,
}) => {
  await saveEvent(server, {
    startUtc: '2027-01-20T15:00:00Z',
    endUtc: '2027-01-20T18:00:00Z',
    localTime: false,
  });

  await phone.launch('/events/test-event', { locale: { timeZone: 'America/New_York' } });

  await expect(page.getByText('Wed, Jan 20 · 10:00 AM', { exact: true })).toBeVisible();
});

test('acceptance check 2: a denied calendar permission offers Settings and creates nothing', async ({
  page,
  phone,
}) => {
  await phone.launch('/events/sample-community-treecko', { deniedPermissions: ['calendar'] });

  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await page.getByRole('alert').getByRole('button', { name: 'Settings' }).click();

  const { openedUrls, calendarEntries } = await phone.getState();
  expect(openedUrls).toEqual(['app-settings:']);
  expect(calendarEntries).toEqual({});
});

test('acceptance check 11: offline, Events shows the cache with "last updated"', async ({
  page,
  phone,
}) => {
  await phone.launch('/events');
  await page.getByText('Winter Trails').waitFor();

  await phone.launch('/events', { isOnline: false });

  await expect(page.getByText('Winter Trails')).toBeVisible();
  await expect(page.getByText(/Last updated 2:4\d/)).toBeVisible();
});

test('acceptance check 12: choosing Japanese translates the Events tab', async ({
  page,
  phone,
}) => {
  await phone.launch('/settings');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.getByRole('tab', { name: 'イベント' }).click();

  await expect(page.getByRole('heading', { name: '開催中' })).toBeVisible();
  await expect(page.getByText('冬の小道')).toBeVisible();
});

test('times follow a change of time zone while the app is open', async ({
  page,
  phone,
  server,
}) => {
  await saveEvent(server, {
    startUtc: '2027-01-20T21:00:00Z',
    endUtc: '2027-01-20T22:00:00Z',
    localTime: false,
  });
  await phone.launch('/events/test-event');
  await page.getByText('Wed, Jan 20 · 9:00 PM').waitFor();

  await phone.setLocale({ timeZone: 'Asia/Tokyo' });

  await expect(page.getByText('Thu, Jan 21 · 6:00 AM')).toBeVisible();
});

test('times follow the 24-hour setting', async ({ page, phone }) => {
  await phone.launch('/events/sample-community-treecko', { locale: { uses24HourClock: true } });

  await expect(page.getByText('Sat, Jan 16 · 14:00 local')).toBeVisible();
});

test('a local-time event reaches the calendar at its wall clock time', async ({ page, phone }) => {
  await phone.launch('/events/sample-community-treecko', {
    locale: { timeZone: 'America/Chicago' },
  });

  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await page.getByText('Added to your calendar').waitFor();

  expect(Object.values((await phone.getState()).calendarEntries)).toMatchObject([
    { startMs: Date.parse('2027-01-16T20:00:00Z') },
  ]);
});

test('adding a renamed event again updates its one calendar entry', async ({
  page,
  phone,
  server,
}) => {
  await saveEvent(server, { name: { en: 'Raid Day' } });
  await phone.launch('/events/test-event');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await page.getByText('Added to your calendar').waitFor();
  await saveEvent(server, { name: { en: 'Groudon Raid Day' } });

  await phone.launch('/events/test-event');
  await page.getByRole('heading', { name: 'Groudon Raid Day' }).waitFor();
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await page.getByText('Updated in your calendar').waitFor();

  expect(Object.values((await phone.getState()).calendarEntries)).toMatchObject([
    { title: 'Groudon Raid Day' },
  ]);
});

test('a failed calendar save shows an error', async ({ page, phone }) => {
  await phone.launch('/events/sample-community-treecko', { isCalendarFailing: true });

  await page.getByRole('button', { name: 'Add to calendar' }).click();

  await expect(page.getByRole('alert')).toHaveText(/Couldn’t save to your calendar/);
});

for (const id of ['sample-surprise', 'sample-next-community']) {
  test(`${id}, which has no start, cannot be added to the calendar`, async ({ page, phone }) => {
    await phone.launch(`/events/${id}`);

    await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeDisabled();
  });
}

test('Share sends the name, the times and a link', async ({ page, phone, server }) => {
  await phone.launch('/events/sample-community-treecko');

  await page.getByRole('button', { name: 'Share' }).click();

  const [text] = (await phone.getState()).sharedTexts;
  expect(text.split('\n')).toEqual([
    'Treecko Community Day',
    expect.stringMatching(/^Sat, Jan 16, 2:00 – 5:00\sPM local$/),
    `${server.url}/open/events/sample-community-treecko`,
  ]);
});

test('a link to an unknown event explains that it is missing', async ({ page, phone }) => {
  await phone.launch('/events/unknown');

  await expect(page.getByText('We can’t find that event')).toBeVisible();
});

test('search finds an event by a featured creature', async ({ page, phone }) => {
  await phone.launch('/events');

  await page.getByRole('searchbox').fill('flabebe');

  await expect(page.getByText('Garden Party')).toBeVisible();
  await expect(page.getByText('Winter Trails')).toBeHidden();
});

test('filters that exclude every event show "No events match"', async ({ page, phone }) => {
  await phone.launch('/events');

  await page.getByRole('searchbox').fill('winter');
  await page.getByRole('button', { name: 'Ticket', exact: true }).click();
  await page.getByRole('radio', { name: 'Ticketed', exact: true }).click();

  await expect(page.getByText('No events match')).toBeVisible();
});

test('a range of days lists the events on those days', async ({ page, phone }) => {
  await phone.launch('/events');

  await page.getByRole('searchbox').fill('spotlight');
  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByRole('checkbox', { name: 'January 27' }).click();
  await page.getByRole('checkbox', { name: 'January 29' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /Spotlight Hour/ })).toHaveText([/Litwick/]);
});

test('the brief shows a changed time as old → new', async ({ page, phone }) => {
  await phone.launch('/events');

  await page.getByRole('button', { name: 'Weekly Brief', exact: true }).click();

  await expect(page.getByText('2:00 PM → 4:00 PM local')).toBeVisible();
});

test('the planner names the events that overlap', async ({ page, phone }) => {
  await phone.launch('/weekend');

  await expect(page.getByText('Treecko Community Day · Kyogre Raid Day')).toBeVisible();
});

test('unfolding keeps the open event and shows the list beside it', async ({ page, phone }) => {
  await phone.launch('/events');
  await page.getByRole('searchbox').fill('winter');
  await page.getByRole('button', { name: 'Winter Trails' }).click();

  await page.setViewportSize({ width: 840, height: 900 });

  await expect(page.getByRole('heading', { name: 'Key times' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('winter');
});

test('in two panes, a choice in the list replaces the open detail', async ({ page, phone }) => {
  await page.setViewportSize({ width: 840, height: 900 });
  await phone.launch('/weekend');
  await page.getByRole('searchbox').fill('winter');
  await page.getByRole('button', { name: 'Winter Trails' }).first().click();
  await page.getByRole('heading', { name: 'Key times' }).waitFor();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Pick an event to see its times and bonuses')).toBeVisible();
});
