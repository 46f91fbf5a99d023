import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { createDevice } from '../../../../dev/fakes/device';
import { PLUS_PRODUCT_IDS } from '../../../../domain/src';
import { ACCOUNT, buildErrorReply, createAccountApi } from '../../../__tests__/support/accountApi';
import { buySubscription, restoreSubscription } from '../utils/purchaseFlows';

function setUpFlows(deviceState = {}) {
  const api = createAccountApi();
  const device = createDevice(deviceState);
  const services = createFakeServices(device, { fetch: api.fetch });
  return {
    api,
    device,
    buy: () => buySubscription(services, PLUS_PRODUCT_IDS.yearly),
    restore: () => restoreSubscription(services),
  };
}

test.each([
  ['available', 'purchased'],
  ['pending', 'pending'],
  ['cancelled', 'cancelled'],
  ['failed', 'failed'],
  ['unavailable', 'storeUnavailable'],
])('buying in the store mode %s ends as %s', async (storeMode, expectedOutcome) => {
  expect(await setUpFlows({ storeMode }).buy()).toBe(expectedOutcome);
});

test("the store records the buyer's account id", async () => {
  const { device, buy } = setUpFlows();

  await buy();

  expect(device.getState().storeSubscription.buyerId).toBe(ACCOUNT.id);
});

test('nothing is charged while the server is down', async () => {
  const { api, device, buy } = setUpFlows();
  api.handlers['/account'] = () => buildErrorReply(503, 'unavailable');

  expect([await buy(), device.getState().storeSubscription]).toEqual(['offline', null]);
});

test.each(['active', 'restorable'])('buying restores a subscription that is %s', async status => {
  const { buy } = setUpFlows({ storeSubscription: { id: 'owned', status } });

  expect(await buy()).toBe('restored');
});

test('restoring without a subscription finds nothing', async () => {
  expect(await setUpFlows().restore()).toBe('nothingToRestore');
});

test.each([
  [409, 'purchase_in_use', 'inUse', true],
  [409, 'purchase_expired', 'expired', true],
  [400, 'invalid_purchase', 'rejected', false],
  [503, 'unavailable', 'unconfirmed', false],
])('the reply %i %s ends as %s, finished: %s', async (status, code, outcome, isFinished) => {
  const { api, device, restore } = setUpFlows({
    storeSubscription: { id: 'id', status: 'active' },
  });
  api.handlers['/purchases'] = () => buildErrorReply(status, code);

  expect(await restore()).toBe(outcome);
  expect(device.getState().finishedTransactionId === 'id').toBe(isFinished);
});

test('a purchase that a captive portal answers stays unfinished', async () => {
  const { api, device, buy } = setUpFlows();
  api.handlers['/purchases'] = () => new Response('<html></html>');

  expect(await buy()).toBe('unconfirmed');
  expect(device.getState().finishedTransactionId).toBeNull();
});
