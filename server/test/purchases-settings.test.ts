import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/src/index.ts';
import { createProductionAdapters } from '../src/adapters.ts';
import { calculateNextCheck } from '../src/purchases/check-schedule.ts';
import { setUpAppStore } from './support/stores/app-store.ts';
import { createCertificateChain, generateKeyPair } from './support/stores/certificate-chain.ts';
import { setUpPurchases } from './support/stores/purchases.ts';

const { server, user, mock, buySubscription, redeemProof } = setUpPurchases(setUpAppStore, {
  STORE_TIMEOUT_MS: '200',
  PURCHASE_REQUESTS_PER_USER_PER_HOUR: '1',
});

test.each(['apple', 'google'])('production without %s credentials grants nothing', async store => {
  const { storeVerifiers } = createProductionAdapters(server.config);
  Object.assign(server.adapters.storeVerifiers, storeVerifiers);

  const proof = { ...buySubscription().proof, store };

  expect(await redeemProof(user, proof)).toBe('unavailable');
});

test("production creates both verifiers from the stores' key files", () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'dexday-keys-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  function writeKeyFile(name, content) {
    writeFileSync(path.join(directory, name), content);
    return path.join(directory, name);
  }
  const { privateKey } = generateKeyPair();
  const serviceAccount = { client_email: 'test@example.com', private_key: privateKey };

  const { storeVerifiers } = createProductionAdapters({
    ...server.config,
    APPLE_APP_ID: 1,
    APPLE_ISSUER_ID: 'issuer',
    APPLE_KEY_ID: 'key',
    APPLE_PRIVATE_KEY_FILE: writeKeyFile('key.p8', privateKey),
    APPLE_ROOT_CERTIFICATE_FILE: writeKeyFile('root.cer', createCertificateChain().rootCertificate),
    GOOGLE_SERVICE_ACCOUNT_FILE: writeKeyFile('google.json', JSON.stringify(serviceAccount)),
  });

  expect(storeVerifiers).toEqual({ apple: expect.any(Object), google: expect.any(Object) });
});

test('incomplete App Store settings stop the start-up and name what is missing', () => {
  const config = { ...server.config, APPLE_KEY_ID: 'key' };

  expect(() => createProductionAdapters(config)).toThrow('APPLE_PRIVATE_KEY_FILE');
});

test('a store that does not reply within STORE_TIMEOUT_MS is unavailable', async () => {
  mock.failure = 'timeout';

  expect(await redeemProof(user, buySubscription().proof)).toBe('unavailable');
});

test('purchase requests are limited per user', async () => {
  await redeemProof(user, buySubscription().proof);

  expect(await redeemProof(user, buySubscription().proof)).toBe('rate_limited');
});

test.each([
  ['an active subscription is checked after the interval', DAY_MS, 6 * HOUR_MS],
  ['a subscription is checked at its expiry', HOUR_MS, HOUR_MS],
  ['a subscription that just expired is checked after a minute', 0, MINUTE_MS],
  ['the delay grows with the time since the expiry', -HOUR_MS, HOUR_MS],
  ['the delay is at most a day', -30 * DAY_MS, DAY_MS],
  ['checks stop 60 days after the expiry', -61 * DAY_MS, undefined],
])('%s', (_title, expiresAtMs, expectedDelayMs) => {
  expect(calculateNextCheck(expiresAtMs, 0, 6 * HOUR_MS)?.getTime()).toBe(expectedDelayMs);
});
