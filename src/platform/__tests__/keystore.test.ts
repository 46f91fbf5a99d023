import * as Keychain from 'react-native-keychain';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createKeystore } from '../keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'app.dexday.session';
const keystore = createKeystore(createMemoryStorage());

beforeEach(async () => {
  Keychain.setGenericPassword.mockResolvedValue({ service });
  await keystore.writeToken('token');
  jest.clearAllMocks();
});

test.each([
  [false, null],
  [{ username: 'session', password: 'token' }, 'token'],
])('the credentials %j are read as %j', async (credentials, expectedToken) => {
  Keychain.getGenericPassword.mockResolvedValueOnce(credentials);

  expect(await keystore.readToken()).toBe(expectedToken);
});

test('the token is stored for this device only', async () => {
  await keystore.writeToken('token');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('the token of an earlier installation is deleted, not read', async () => {
  Keychain.getGenericPassword.mockResolvedValue({ username: 'session', password: 'token' });

  expect(await createKeystore(createMemoryStorage()).readToken()).toBeNull();
  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});

test('a refused write rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(keystore.writeToken('token')).rejects.toThrow('refused');
});

test('deleting resets the same service', async () => {
  await keystore.deleteToken();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});

test('unrevoked tokens are stored apart from the session', async () => {
  await keystore.writeUnrevokedTokens(['first', 'second']);

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    '["first","second"]',
    expect.objectContaining({ service: 'app.dexday.unrevoked' }),
  );
});

test.each([
  [false, []],
  [{ username: 'session', password: '["first"]' }, ['first']],
])(
  'the credentials %j are read as the unrevoked tokens %j',
  async (credentials, expectedTokens) => {
    Keychain.getGenericPassword.mockResolvedValueOnce(credentials);

    expect(await keystore.readUnrevokedTokens()).toEqual(expectedTokens);
  },
);

test('an empty list of unrevoked tokens deletes its entry', async () => {
  await keystore.writeUnrevokedTokens([]);

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service: 'app.dexday.unrevoked' });
});
