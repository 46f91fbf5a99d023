import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createDevice } from '../../../dev/fakes/device';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { ACCOUNT } from '../../__tests__/support/accountApi';
import { endSession, getAccountStore, loadSession, saveAccount } from '../sessionState';

async function launchSignedIn(storage) {
  const services = createFakeServices(createDevice({ token: 'token' }), { storage });
  await loadSession(services);
  return services;
}

test('an account is not shown while its write is pending', async () => {
  const storage = { ...createMemoryStorage(), setMany: () => new Promise(() => {}) };
  const services = await launchSignedIn(storage);

  void saveAccount(services, ACCOUNT);
  await new Promise(resolve => setImmediate(resolve));

  expect(getAccountStore(services).getState().account).toBeNull();
});

test('a saved account loads at the next launch', async () => {
  const storage = createMemoryStorage();
  await saveAccount(await launchSignedIn(storage), ACCOUNT);

  const services = await launchSignedIn(storage);

  expect(getAccountStore(services).getState().account).toEqual(ACCOUNT);
});

test('a sign-out during the write leaves no account in storage', async () => {
  const storage = createMemoryStorage();
  const services = await launchSignedIn(storage);

  await Promise.all([saveAccount(services, ACCOUNT), endSession(services)]);

  expect(await storage.getItem('account')).not.toContain(ACCOUNT.email);
});
