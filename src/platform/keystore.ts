import * as Keychain from 'react-native-keychain';
import type { Keystore } from '../services/keystore';
import type { KeyValueStorage } from '../services/storage';

const service = 'app.dexday.session';
/** The iOS keychain survives uninstalling and `storage` does not, so a token needs this key too. */
const INSTALLATION_KEY = 'hasWrittenToken';

export function createKeystore(storage: KeyValueStorage): Keystore {
  async function deleteToken() {
    await Keychain.resetGenericPassword({ service });
  }

  return {
    async readToken() {
      if ((await storage.getItem(INSTALLATION_KEY)) === null) {
        await deleteToken();
        return null;
      }
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      if (!(await Keychain.setGenericPassword('session', token, { service, accessible }))) {
        throw new Error(`The keychain refused to store the token for service ${service}.`);
      }
      await storage.setItem(INSTALLATION_KEY, 'true');
    },
    deleteToken,
  };
}
