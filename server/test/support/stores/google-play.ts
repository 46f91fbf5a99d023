import { randomUUID } from 'node:crypto';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { beforeEach } from 'vitest';
import { DAY_MS, PLUS_PRODUCT_IDS } from '../../../../domain/src/index.ts';
import { GoogleVerifier } from '../../../src/purchases/google-verifier.ts';
import { setUpMockServer } from './mock-server.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.dexday/purchases';

/** Gives `server` the real Google verifier, pointed at a mock of the subscriptions API. */
export function setUpGooglePlay(server) {
  const subscriptions = new Map();

  const mock = setUpMockServer(({ method, url }) => {
    for (const [token, subscription] of subscriptions) {
      const { productId } = subscription.lineItems[0];
      const acknowledgePath = `${PURCHASES_PATH}/subscriptions/${productId}/tokens/${token}:acknowledge`;
      if (method === 'GET' && url === `${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`) {
        return [200, subscription];
      }
      if (method === 'POST' && url === acknowledgePath) {
        subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        return [200, {}];
      }
    }
    return [400, { error: { code: 400, message: 'Invalid Value' } }];
  });

  beforeEach(() => {
    const credentials = new auth.OAuth2();
    credentials.setCredentials({ access_token: 'test-access-token' });
    const client = androidpublisher({ version: 'v3', auth: credentials, rootUrl: mock.url });
    server.adapters.storeVerifiers.google = new GoogleVerifier(client, 'app.dexday');
  });

  /** Returns the store's record, which a test can change, and the proof that the phone holds. */
  function buySubscription({ productId = PLUS_PRODUCT_IDS.monthly, ...fields } = {}) {
    const expiryTime = new Date(
      server.adapters.clock.getNow().getTime() + 30 * DAY_MS,
    ).toISOString();
    const subscription = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [{ productId, expiryTime }],
      ...fields,
    };
    const token = randomUUID();
    subscriptions.set(token, subscription);
    return { subscription, proof: { store: 'google', token } };
  }

  return { mock, buySubscription };
}
