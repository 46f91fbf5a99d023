import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { beforeEach } from 'vitest';
import { DAY_MS, PLUS_PRODUCT_IDS } from '../../../../domain/src/index.ts';
import { AppleVerifier } from '../../../src/purchases/apple-verifier.ts';
import { createCertificateChain, generateKeyPair } from './certificate-chain.ts';
import { setUpMockServer } from './mock-server.ts';

const BUNDLE_ID = 'app.dexday';
const NOT_FOUND = [404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' }];

/** Gives `server` the real Apple verifier, pointed at a mock of "Get All Subscription Statuses". */
export function setUpAppStore(server) {
  const { rootCertificate, signPayload } = createCertificateChain();
  const subscriptions = new Map();

  const mock = setUpMockServer(request => {
    const [, environment, id] = request.url.match(/^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/);
    const subscription = subscriptions.get(id);
    if (subscription?.transaction.environment !== environment) {
      return NOT_FOUND;
    }
    const { status, transaction, gracePeriodExpiresDate } = subscription;
    const latest = {
      status,
      originalTransactionId: id,
      signedTransactionInfo: signPayload(transaction),
      signedRenewalInfo: signPayload({ environment, gracePeriodExpiresDate }),
    };
    return [200, { environment, bundleId: BUNDLE_ID, data: [{ lastTransactions: [latest] }] }];
  });

  class LoopbackClient extends AppStoreServerAPIClient {
    constructor(...parameters) {
      super(...parameters);
      this.environmentName = parameters.at(-1);
    }

    makeFetchRequest(path, _query, method, body, headers) {
      return fetch(`${mock.url}/${this.environmentName}${path}`, { method, body, headers });
    }
  }

  function installVerifier(overrides = {}) {
    const settings = {
      bundleId: BUNDLE_ID,
      appId: 1,
      issuerId: 'issuer',
      keyId: 'key',
      privateKey: generateKeyPair().privateKey,
      rootCertificate,
      isSandboxAccepted: true,
      hasOnlineChecks: false,
      ...overrides,
    };
    server.adapters.storeVerifiers.apple = new AppleVerifier(settings, LoopbackClient);
  }
  beforeEach(() => installVerifier());

  /** Returns the store's record, which a test can change, and the proof that the phone holds. */
  function buySubscription(fields = {}) {
    const nowMs = server.adapters.clock.getNow().getTime();
    const transaction = {
      originalTransactionId: String(2_000_000_000 + subscriptions.size),
      bundleId: BUNDLE_ID,
      productId: PLUS_PRODUCT_IDS.monthly,
      environment: 'Production',
      signedDate: nowMs,
      expiresDate: nowMs + 30 * DAY_MS,
      ...fields,
    };
    const proof = { store: 'apple', token: signPayload(transaction) };
    const subscription = { status: Status.ACTIVE, transaction, proof };
    subscriptions.set(transaction.originalTransactionId, subscription);
    return subscription;
  }

  return { mock, buySubscription, installVerifier };
}
