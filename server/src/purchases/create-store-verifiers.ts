import { readFileSync } from 'node:fs';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import type { Config } from '../config/config.ts';
import { AppleVerifier } from './apple-verifier.ts';
import { GoogleVerifier } from './google-verifier.ts';
import type { StoreVerifiers } from './store-verifier.ts';

const APPLE_SETTING_NAMES = [
  'APPLE_APP_ID',
  'APPLE_ISSUER_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY_FILE',
  'APPLE_ROOT_CERTIFICATE_FILE',
] as const;

function createAppleVerifier(config: Config): AppleVerifier | undefined {
  const missingNames = APPLE_SETTING_NAMES.filter(name => !config[name]);
  if (missingNames.length === APPLE_SETTING_NAMES.length) {
    return undefined;
  }
  if (missingNames.length > 0) {
    throw new Error(`The App Store settings are incomplete: set ${missingNames.join(', ')}.`);
  }
  return new AppleVerifier({
    bundleId: config.STORE_APP_ID,
    appId: config.APPLE_APP_ID!,
    issuerId: config.APPLE_ISSUER_ID!,
    keyId: config.APPLE_KEY_ID!,
    privateKey: readFileSync(config.APPLE_PRIVATE_KEY_FILE!, 'utf8'),
    rootCertificate: readFileSync(config.APPLE_ROOT_CERTIFICATE_FILE!),
    isSandboxAccepted: config.APPLE_ACCEPT_SANDBOX,
    hasOnlineChecks: true,
  });
}

function createGoogleVerifier(config: Config): GoogleVerifier | undefined {
  if (!config.GOOGLE_SERVICE_ACCOUNT_FILE) {
    return undefined;
  }
  const credentials = new auth.JWT({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  credentials.fromJSON(JSON.parse(readFileSync(config.GOOGLE_SERVICE_ACCOUNT_FILE, 'utf8')));
  const client = androidpublisher({ version: 'v3', auth: credentials });
  return new GoogleVerifier(client, config.STORE_APP_ID);
}

/** Reads the key files at once, so that a wrong path stops the start-up. */
export function createStoreVerifiers(config: Config): StoreVerifiers {
  return { apple: createAppleVerifier(config), google: createGoogleVerifier(config) };
}
