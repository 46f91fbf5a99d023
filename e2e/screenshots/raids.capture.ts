import { defineCapture } from '../support/capture';
import { seedCollection } from '../support/collection';
import { RAID_COLLECTION, scrollToHeading } from '../support/raids';

defineCapture('raids list', async ({ page, phone, capture, t }) => {
  await phone.launch('/raids');
  await page.getByText(t('raids:upcoming')).waitFor();
  await capture('raids-list');
  await scrollToHeading(page, t('raids:tiers.3'));
  await capture('raids-list-3-star');
  await scrollToHeading(page, t('raids:tiers.max_3'));
  await capture('raids-upcoming');

  await page.getByRole('button', { name: /Dialga|ディアルガ/ }).click();
  await page.getByText(t('raids:team.empty.title')).waitFor();
  await capture('boss-upcoming');
});

defineCapture('raids list states', async ({ page, phone, server, capture, t }) => {
  await phone.launch('/raids', { isOnline: false });
  await capture('raids-needs-connection');

  await page.route(`${server.url}/bosses`, () => {});
  await phone.setState({ isOnline: true });
  await capture('raids-loading');

  await page.unrouteAll();
  await phone.launch('/raids/unknown');
  await page.getByText(t('raids:notFound.title')).waitFor();
  await capture('boss-not-found');

  await phone.launch('/raids', { isOnline: false });
  await page.getByText(t('stale.offline')).waitFor();
  await capture('raids-offline');

  await server.call('query', 'UPDATE bosses SET is_published = false');
  await phone.launch('/raids', { isOnline: true });
  await page.getByText(t('raids:none.title')).waitFor();
  await capture('raids-none');
});

defineCapture('boss detail', async ({ page, phone, capture, t }) => {
  await phone.launch('/raids/sample-rayquaza');
  await page.getByText(t('raids:team.empty.title')).waitFor();
  await capture('boss-detail');

  await seedCollection(phone, RAID_COLLECTION);
  await scrollToHeading(page, t('raids:team.title'));
  await capture('boss-team');
  await scrollToHeading(page, t('raids:counters.title'));
  await capture('boss-counters');
  await scrollToHeading(page, t('raids:detail.moves'));
  await capture('boss-locked');

  for (const menu of ['anyWeather', 'anyMoves']) {
    await page.getByRole('button', { name: t(`raids:conditions.${menu}`), exact: true }).click();
    await capture(`boss-${menu}`);
    await page.getByRole('button', { name: t('close') }).click();
  }
});

defineCapture('other bosses and For you', async ({ page, phone, capture, t }) => {
  await phone.launch('/raids/sample-charizard-mega_y');
  await page.getByText(t('raids:team.empty.title')).waitFor();
  await capture('boss-mega');
  await seedCollection(phone, RAID_COLLECTION);

  await phone.launch('/brief');
  await page.getByText(t('raids:forYou.title'), { exact: true }).waitFor();
  await capture('brief-for-you');

  await phone.launch('/events/sample-community-treecko');
  await scrollToHeading(page, t('events:detail.featured'));
  await capture('event-saved-copies');

  await phone.launch('/raids/sample-snorlax');
  await page.getByText(t('raids:team.maxParty')).waitFor();
  await capture('boss-max');
  await scrollToHeading(page, t('raids:team.title'));
  await capture('boss-max-team');
  await scrollToHeading(page, t('raids:counters.title'));
  await capture('boss-max-counters');
});

defineCapture('full counter list', async ({ page, phone, server, capture, t }) => {
  const { token } = await server.call('createUser', { isSubscriber: true });
  await phone.launch('/raids/sample-shadow-entei', { token });
  await page.getByText('30', { exact: true }).waitFor();
  await scrollToHeading(page, t('raids:detail.moves'));
  await capture('boss-full-list');
});
