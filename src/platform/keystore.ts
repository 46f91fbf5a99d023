import * as Keychain from 'react-native-keychain';
import type { Keystore } from '../services/keystore';

const service = 'app.dexday.session';

export const keystore: Keystore = {
  async readToken() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await Keychain.setGenericPassword('session', token, { service, accessible }))) {
      throw new Error(`The keychain refused to store the token for service ${service}.`);
    }
  },
  async deleteToken() {
    await Keychain.resetGenericPassword({ service });
  },
};
