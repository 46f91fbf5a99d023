import { Status } from '@apple/app-store-server-library';
import { beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../../domain/src/index.ts';
import { setUpAppStore } from './support/stores/app-store.ts';
import { setUpPurchases } from './support/stores/purchases.ts';

const { server, buySubscription, redeemProof, isSubscriber } = setUpPurchases(setUpAppStore);
let owner;
let otherUser;

beforeEach(async () => {
  [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
});

test('the owner can send a purchase again', async () => {
  const { proof } = buySubscription();
  await redeemProof(owner, proof);

  expect(await redeemProof(owner, proof)).toBe('accepted');
});

test("another account's purchase is refused and grants nothing", async () => {
  const { proof } = buySubscription();
  await redeemProof(owner, proof);

  expect(await redeemProof(otherUser, proof)).toBe('purchase_in_use');
  expect([await isSubscriber(owner), await isSubscriber(otherUser)]).toEqual([true, false]);
});

test('of two accounts that send a purchase at once, one gets it', async () => {
  const { proof } = buySubscription();

  const results = await Promise.all([owner, otherUser].map(user => redeemProof(user, proof)));

  expect(results.sort()).toEqual(['accepted', 'purchase_in_use']);
});

test('a purchase goes to its buyer even if another account sends it first', async () => {
  const { proof } = buySubscription({ appAccountToken: owner.id });

  await redeemProof(otherUser, proof);

  expect([await isSubscriber(owner), await isSubscriber(otherUser)]).toEqual([true, false]);
});

test('a subscription moves to the account that pays for it again', async () => {
  const { proof, transaction } = buySubscription({ appAccountToken: owner.id });
  await redeemProof(owner, proof);
  transaction.appAccountToken = otherUser.id;

  await redeemProof(otherUser, proof);

  expect([await isSubscriber(owner), await isSubscriber(otherUser)]).toEqual([false, true]);
});

test('deleting an account releases its purchase', async () => {
  const { proof } = buySubscription({ appAccountToken: owner.id });
  await redeemProof(owner, proof);

  await server.request('DELETE', '/account', { token: owner.token });

  expect(await redeemProof(otherUser, proof)).toBe('accepted');
});

test('a refund of one purchase leaves the entitlement of another', async () => {
  const refunded = buySubscription();
  await redeemProof(owner, refunded.proof);
  await redeemProof(owner, buySubscription().proof);
  refunded.status = Status.REVOKED;

  await redeemProof(owner, refunded.proof);

  expect(await isSubscriber(owner)).toBe(true);
});

test('an entitlement ends at its expiry without any check', async () => {
  await redeemProof(owner, buySubscription().proof);

  server.adapters.clock.advance(30 * DAY_MS);

  expect(await isSubscriber(owner)).toBe(false);
});
