import { defineCapture } from '../support/capture';

defineCapture('widgets', async ({ page, phone, server, capture, t }) => {
  await phone.launch('/widgets', { isOnline: false });
  await page.getByText(t('needsConnection.title')).waitFor();
  await capture('widgets-needs-connection');

  await phone.setState({ isOnline: true });
  await page.getByText(t('widgets:plusOnly')).waitFor();
  await capture('widgets-locked');

  const { token } = await server.call('createUser', { isSubscriber: true });
  await phone.launch('/widgets', { token });
  await page.getByText(t('widgets:instructions')).waitFor();
  await capture('widgets');

  await page.route(`${server.url}/events`, route => route.fulfill({ json: [] }));
  await phone.launch('/widgets');
  await page.getByText(t('widgets:empty.title')).first().waitFor();
  await capture('widgets-empty');
});
