import { defineCapture } from '../support/capture';

defineCapture('paywall', async ({ page, phone, server, capture, t }) => {
  const pressButton = key =>
    page
      .getByRole('button', { name: t(key), exact: true })
      .last()
      .click();
  async function captureOutcome(outcome) {
    await page.getByText(t(`subscription:outcomes.${outcome}`)).waitFor();
    await capture(`paywall-${outcome.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)}`);
  }
  async function setSubscriptionStatus(status) {
    const { storeSubscription } = await phone.getState();
    await phone.setState({ storeSubscription: { ...storeSubscription, status } });
  }

  await phone.launch('/plus', { isOnline: false });
  await page.getByText(t('needsConnection.title')).last().waitFor();
  await capture('paywall-needs-connection');

  await phone.launch('/plus', { isOnline: true, storeMode: 'unavailable' });
  await captureOutcome('storeUnavailable');

  await phone.setState({ storeMode: 'available' });
  await pressButton('retry');
  await page.getByRole('radiogroup').waitFor();
  await capture('paywall-signed-out');

  await phone.launch('/plus', { token: (await server.call('createUser', {})).token });
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
  await capture('paywall');

  await pressButton('subscription:restore');
  await captureOutcome('nothingToRestore');

  for (const storeMode of ['cancelled', 'failed', 'pending']) {
    await phone.setState({ storeMode });
    await pressButton('subscription:subscribe');
    await captureOutcome(storeMode);
  }

  await setSubscriptionStatus('active');
  await page.getByText(t('subscription:youHavePlus'), { exact: true }).scrollIntoViewIfNeeded();
  await captureOutcome('purchased');

  await setSubscriptionStatus('expired');
  await page.getByText(t('subscription:subscribeAgain')).waitFor();
  await capture('paywall-lapsed');

  await setSubscriptionStatus('active');
  await pressButton('back');
  await page.getByText(t('subscription:restorePurchases')).scrollIntoViewIfNeeded();
  await capture('subscription-settings');

  await phone.launch('/plus', { token: (await server.call('createUser', {})).token });
  await pressButton('subscription:restore');
  await captureOutcome('inUse');
});
