import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../domain/src/index.ts';
import { setUpGooglePlay } from './support/stores/google-play.ts';
import { setUpPurchases } from './support/stores/purchases.ts';

const {
  server,
  user,
  mock,
  buySubscription,
  subscribe,
  redeemProof,
  isSubscriber,
  runChecksAfter,
} = setUpPurchases(setUpGooglePlay);

test.each([
  ['ACTIVE', true],
  ['CANCELED', true],
  ['IN_GRACE_PERIOD', true],
  ['PENDING', false],
  ['PAUSED', false],
  ['ON_HOLD', false],
  ['EXPIRED', false],
])('the state %s with a future expiry gives access: %s', async (state, hasAccess) => {
  const { proof } = buySubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  await redeemProof(user, proof);

  expect(await isSubscriber(user)).toBe(hasAccess);
});

test('a granted purchase is acknowledged', async () => {
  const { subscription } = await subscribe();

  expect(subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('an unpaid purchase is not acknowledged', async () => {
  const purchase = buySubscription({ subscriptionState: 'SUBSCRIPTION_STATE_PENDING' });

  await redeemProof(user, purchase.proof);

  expect(purchase.subscription.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
});

test.each(['unknown-token', '..', 'a/b'])('the token %j is refused', async token => {
  expect(await redeemProof(user, { store: 'google', token })).toBe('invalid_purchase');
});

test('a purchase of another product is refused', async () => {
  const { proof } = buySubscription({ productId: 'other_product' });

  expect(await redeemProof(user, proof)).toBe('invalid_purchase');
});

test.each([
  [410, 'purchase_expired'],
  [401, 'unavailable'],
  [503, 'unavailable'],
])("the store's status %i is reported as %s", async (status, expectedCode) => {
  mock.failure = status;

  expect(await redeemProof(user, buySubscription().proof)).toBe(expectedCode);
});

test('a renewal extends the entitlement without the app', async () => {
  const [item] = (await subscribe()).subscription.lineItems;
  item.expiryTime = new Date(Date.parse(item.expiryTime) + 30 * DAY_MS).toISOString();

  await runChecksAfter(31 * DAY_MS);

  expect(await isSubscriber(user)).toBe(true);
});

test('a refund that revokes access ends the entitlement at the next check', async () => {
  (await subscribe()).subscription.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

  await runChecksAfter(6 * HOUR_MS);

  expect(await isSubscriber(user)).toBe(false);
});

test('a token that replaces another stays with the same account', async () => {
  const { proof } = buySubscription({ linkedPurchaseToken: (await subscribe()).proof.token });

  expect(await redeemProof(await server.createUser(), proof)).toBe('purchase_in_use');
});

test('a purchase whose account id is not a UUID goes to the caller', async () => {
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: 'text' };

  const { proof } = buySubscription({ externalAccountIdentifiers });

  expect(await redeemProof(user, proof)).toBe('accepted');
});
