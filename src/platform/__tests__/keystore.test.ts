import * as Keychain from 'react-native-keychain';
import { keystore } from '../keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'app.dexday.session';

test.each([
  [false, null],
  [{ username: 'session', password: 'token' }, 'token'],
])('the credentials %j are read as %j', async (credentials, expectedToken) => {
  Keychain.getGenericPassword.mockResolvedValueOnce(credentials);

  expect(await keystore.readToken()).toBe(expectedToken);
});

test('the token is stored for this device only', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce({ service });

  await keystore.writeToken('token');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a refused write rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(keystore.writeToken('token')).rejects.toThrow('refused');
});

test('deleting resets the same service', async () => {
  await keystore.deleteToken();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
