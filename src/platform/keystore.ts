import * as Keychain from 'react-native-keychain';
import type { Keystore } from '../services/keystore';
import type { KeyValueStorage } from '../services/storage';

const SESSION_SERVICE = 'app.dexday.session';
const UNREVOKED_SERVICE = 'app.dexday.unrevoked';
/** The iOS keychain survives uninstalling and `storage` does not, so a token needs this key too. */
const INSTALLATION_KEY = 'hasWrittenToken';

async function readSecret(service: string): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (!(await Keychain.setGenericPassword('session', secret, { service, accessible }))) {
    throw new Error(`The keychain refused to store the secret for service ${service}.`);
  }
}

async function deleteSecret(service: string): Promise<void> {
  await Keychain.resetGenericPassword({ service });
}

export function createKeystore(storage: KeyValueStorage): Keystore {
  return {
    async readToken() {
      if ((await storage.getItem(INSTALLATION_KEY)) === null) {
        await deleteSecret(SESSION_SERVICE);
        return null;
      }
      return readSecret(SESSION_SERVICE);
    },
    async writeToken(token) {
      await writeSecret(SESSION_SERVICE, token);
      await storage.setItem(INSTALLATION_KEY, 'true');
    },
    deleteToken: () => deleteSecret(SESSION_SERVICE),
    readUnrevokedTokens: async () => JSON.parse((await readSecret(UNREVOKED_SERVICE)) ?? '[]'),
    writeUnrevokedTokens: tokens =>
      tokens.length > 0
        ? writeSecret(UNREVOKED_SERVICE, JSON.stringify(tokens))
        : deleteSecret(UNREVOKED_SERVICE),
  };
}
