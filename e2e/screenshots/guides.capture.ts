import { defineCapture } from '../support/capture';

defineCapture('guides', async ({ page, phone, capture, t }) => {
  await phone.launch('/guides');
  await page.getByText('SAMPLEBALLS').waitFor();
  await capture('guides');

  for (const kind of ['egg', 'research', 'rocket', 'promo']) {
    await page.getByRole('button', { name: t(`guides:${kind}.title`) }).click();
    await capture(`guides-${kind}`);
    await page.getByRole('button', { name: t('back'), exact: true }).click();
  }

  await phone.launch('/eggs?query=zzz');
  await page.getByText(t('guides:noMatch.title')).waitFor();
  await capture('guides-no-match');
});

defineCapture('guide states', async ({ page, phone, server, capture, t }) => {
  const guidesUrl = `${server.url}/guides`;
  await page.route(guidesUrl, () => {});
  await phone.launch('/eggs');
  await page.getByRole('progressbar').waitFor();
  await capture('guides-loading');

  await page.route(guidesUrl, route => route.abort());
  await phone.launch('/guides');
  await page.getByText(t('loadFailed.title')).waitFor();
  await capture('guides-failed');

  await page.unroute(guidesUrl);
  await phone.launch('/villains/unknown');
  await page.getByText(t('guides:rocket.gone')).waitFor();
  await capture('guides-lineup-gone');

  await phone.launch('/codes', { isOnline: false });
  await page
    .getByRole('button', { name: t('copy'), exact: true })
    .first()
    .click();
  await capture('guides-offline-copied');

  await page.route(guidesUrl, route => route.fulfill({ json: [] }));
  await phone.launch('/codes', { isOnline: true });
  await page.getByText(t('guides:emptyMessage')).waitFor();
  await capture('guides-empty');
});

defineCapture('villain lineup', async ({ page, phone, server, capture, t }) => {
  await phone.launch('/villains/sample-rocket-02');
  await page.getByText(t('guides:rocket.catchable')).waitFor();
  await capture('guides-lineup');
  await page.getByText(t('guides:rocket.unlock')).scrollIntoViewIfNeeded();
  await capture('guides-lineup-locked');

  const { token } = await server.call('createUser', { isSubscriber: true });
  await phone.launch('/villains/sample-rocket-02', { token });
  await page.getByText(t('guides:rocket.noOwnedTeam')).waitFor();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await page.getByText(t('guides:rocket.noOwnedTeam')).scrollIntoViewIfNeeded();
  await capture('guides-lineup-team');
});
