import { defineCapture } from '../support/capture';

defineCapture('events list', async ({ page, phone, capture, t }) => {
  await phone.launch('/events');
  await page.getByText(t('events:groups.live'), { exact: true }).first().waitFor();
  await capture('events-list');

  for (const filter of ['type', 'dates']) {
    await page.getByRole('button', { name: t(`events:filters.${filter}`), exact: true }).click();
    await capture(`events-filter-${filter}`);
    await page.getByRole('button', { name: t('close') }).click();
  }

  await page.getByRole('searchbox').fill('zzz');
  await capture('events-no-match');

  await phone.launch('/events', { isOnline: false });
  await page.getByText(t('stale.offline')).waitFor();
  await capture('events-offline');
});

defineCapture('events without a saved copy', async ({ page, phone, server, capture, t }) => {
  await phone.launch('/events', { isOnline: false });
  await capture('events-needs-connection');

  await page.route(`${server.url}/events`, () => {});
  await phone.setState({ isOnline: true });
  await capture('events-loading');

  await page.getByText(t('loadFailed.title')).waitFor();
  await capture('events-error');

  await page.unrouteAll();
  await server.call('query', 'DELETE FROM events');
  await page.getByRole('button', { name: t('retry') }).click();
  await capture('events-none');

  await page.getByRole('button', { name: t('events:brief.title'), exact: true }).click();
  await page.getByText(t('events:brief.empty.title')).waitFor();
  await capture('events-brief-empty');
});

defineCapture('event detail', async ({ page, phone, capture, t }) => {
  for (const id of ['tour', 'next-community', 'raid_day-kyogre', 'community-treecko']) {
    await phone.launch(`/events/sample-${id}`, { deniedPermissions: ['calendar'] });
    await page.getByText(t('events:detail.keyTimes'), { exact: true }).waitFor();
    await capture(`event-${id}`);
  }

  await page.getByText(t('events:sampleNote')).last().scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: t('events:calendar.add') }).click();
  await capture('event-calendar-denied');

  await phone.launch('/events/unknown');
  await page.getByText(t('events:notFound.title')).waitFor();
  await capture('event-not-found');
});

defineCapture('brief and planner', async ({ page, phone, capture, t }) => {
  await phone.launch('/brief');
  await page.getByText('→').waitFor();
  await capture('events-brief');
  await page.getByText('→').scrollIntoViewIfNeeded();
  await capture('events-brief-change');

  await phone.launch('/weekend');
  await page.getByText(t('events:planner.allWeekend')).waitFor();
  await capture('events-planner');

  await page.getByRole('tablist').getByRole('tab', { name: /15/ }).click();
  await page.getByRole('button', { name: t('events:planner.show', { count: 6 }) }).click();
  await page.getByText(t('events:planner.freeDay.title')).scrollIntoViewIfNeeded();
  await capture('events-planner-free-day');
});
