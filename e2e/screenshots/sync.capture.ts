import { getRecordKey } from '../../src/store/collection/storageKeys';
import { defineCapture } from '../support/capture';
import { seedCollection } from '../support/collection';
import { writeStoredValue } from '../support/storage';

defineCapture('sync', async ({ page, phone, server, capture, t }) => {
  async function captureStatusSheet(status) {
    const name = t('sync:buttonLabel', { status: t(`sync:status.${status}.title`) });
    await page.getByRole('button', { name }).click();
    await capture(`sync-${status}`);
    await page.getByRole('button', { name: t('close'), exact: true }).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  await phone.launch('/collection');
  await seedCollection(phone, [{}, { speciesId: 'mewtwo' }, { speciesId: 'lucario' }]);
  await captureStatusSheet('signedOut');

  await phone.launch('/collection', {
    token: (await server.call('createUser', { email: 'ash@example.com' })).token,
  });
  await captureStatusSheet('synced');

  await seedCollection(phone, [{ id: 'invalid-id', speciesId: 'azumarill' }]);
  await captureStatusSheet('refused');

  await phone.setState({ isOnline: false });
  await seedCollection(phone, [{ speciesId: 'dragonite' }]);
  await captureStatusSheet('unreachable');

  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await page.getByRole('button', { name: t('account:signOut.title'), exact: true }).click();
  await capture('sync-sign-out');

  await phone.launch('/collection', { isOnline: true, isStorageFull: true });
  await captureStatusSheet('failed');

  await phone.setState({ isStorageFull: false });
  await writeStoredValue(phone, getRecordKey('invalid-id'), '{');
  await phone.launch('/collection', { token: null });
  await page.getByText(t('sync:corrupt.detail')).waitFor();
  await capture('sync-corrupt-record');

  const { token } = await server.call('createUser', { email: 'misty@example.com' });
  await phone.launch('/collection', { token });
  await page.getByRole('button', { name: t('sync:owner.postpone') }).waitFor();
  await capture('sync-other-account');
});
