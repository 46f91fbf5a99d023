import { Status } from '@apple/app-store-server-library';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../domain/src/index.ts';
import { setUpAppStore } from './support/stores/app-store.ts';
import { createCertificateChain } from './support/stores/certificate-chain.ts';
import { setUpPurchases } from './support/stores/purchases.ts';

const { server, user, mock, buySubscription, installVerifier, ...purchases } =
  setUpPurchases(setUpAppStore);
const { subscribe, redeemProof, isSubscriber, runChecksAfter } = purchases;

function refund(subscription) {
  subscription.status = Status.REVOKED;
  subscription.transaction.revocationDate = server.adapters.clock.getNow().getTime();
}

test.each(['Production', 'Sandbox'])('a %s purchase lasts until its expiry', async environment => {
  const { proof, transaction } = buySubscription({ environment });

  await redeemProof(user, proof);

  const { body } = await server.request('GET', '/account', { token: user.token });
  expect(Date.parse(body.plusExpiresAt)).toBe(transaction.expiresDate);
});

test('a transaction signed by another certificate chain is refused', async () => {
  const token = createCertificateChain().signPayload(buySubscription().transaction);

  expect(await redeemProof(user, { store: 'apple', token })).toBe('invalid_purchase');
});

test("a transaction with another transaction's signature is refused", async () => {
  const [header, payload] = buySubscription().proof.token.split('.');
  const signature = buySubscription().proof.token.split('.')[2];

  const token = [header, payload, signature].join('.');

  expect(await redeemProof(user, { store: 'apple', token })).toBe('invalid_purchase');
});

test.each(['Xcode', 'LocalTesting'])('the %s environment is refused', async environment => {
  expect(await redeemProof(user, buySubscription({ environment }).proof)).toBe('invalid_purchase');
});

test('the sandbox is refused when APPLE_ACCEPT_SANDBOX is off', async () => {
  installVerifier({ isSandboxAccepted: false });

  const { proof } = buySubscription({ environment: 'Sandbox' });

  expect(await redeemProof(user, proof)).toBe('invalid_purchase');
});

test.each([{ bundleId: 'app.other' }, { productId: 'other_product' }])(
  'a transaction with %j is refused',
  async fields => {
    expect(await redeemProof(user, buySubscription(fields).proof)).toBe('invalid_purchase');
  },
);

test('text that is not a signed transaction is refused', async () => {
  expect(await redeemProof(user, { store: 'apple', token: 'text' })).toBe('invalid_purchase');
});

test('an expired purchase is refused', async () => {
  const subscription = buySubscription();
  server.adapters.clock.advance(31 * DAY_MS);
  subscription.status = Status.EXPIRED;

  expect(await redeemProof(user, subscription.proof)).toBe('purchase_expired');
});

test('a transaction that was signed before its refund is refused', async () => {
  const subscription = buySubscription();
  refund(subscription);

  expect(await redeemProof(user, subscription.proof)).toBe('purchase_expired');
});

test('a refund ends the entitlement at the next check', async () => {
  refund(await subscribe());

  await runChecksAfter(6 * HOUR_MS);

  expect(await isSubscriber(user)).toBe(false);
});

test('a renewal extends the entitlement without the app', async () => {
  (await subscribe()).transaction.expiresDate += 30 * DAY_MS;

  await runChecksAfter(31 * DAY_MS);

  expect(await isSubscriber(user)).toBe(true);
});

test('a billing grace period keeps the entitlement', async () => {
  const subscription = await subscribe();
  subscription.status = Status.BILLING_GRACE_PERIOD;
  subscription.gracePeriodExpiresDate = subscription.transaction.expiresDate + 16 * DAY_MS;

  await runChecksAfter(31 * DAY_MS);

  expect(await isSubscriber(user)).toBe(true);
});

test('a billing retry without a grace period ends the entitlement', async () => {
  (await subscribe()).status = Status.BILLING_RETRY;

  await runChecksAfter(31 * DAY_MS);

  expect(await isSubscriber(user)).toBe(false);
});

test('a payment that succeeds late brings the entitlement back', async () => {
  const subscription = await subscribe();
  subscription.status = Status.BILLING_RETRY;
  await runChecksAfter(35 * DAY_MS);
  subscription.status = Status.ACTIVE;
  subscription.transaction.expiresDate += 30 * DAY_MS;

  await runChecksAfter(DAY_MS);

  expect(await isSubscriber(user)).toBe(true);
});

test('a store outage is reported as unavailable', async () => {
  mock.failure = 500;

  expect(await redeemProof(user, buySubscription().proof)).toBe('unavailable');
});

test('a store outage does not end an entitlement', async () => {
  await subscribe();
  mock.failure = 500;

  await runChecksAfter(6 * HOUR_MS);

  expect(await isSubscriber(user)).toBe(true);
});
