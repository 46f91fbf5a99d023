import * as Iap from 'react-native-iap';
import { PLUS_PRODUCT_IDS } from '../../../domain/src';
import { billing } from '../billing';

jest.mock('react-native-nitro-modules', () => ({}));

const STORE_FUNCTION_NAMES = [
  'fetchProducts',
  'finishTransaction',
  'getAvailablePurchases',
  'requestPurchase',
  'restorePurchases',
];
const SKU = PLUS_PRODUCT_IDS.yearly;
const PAID_PURCHASE = { id: '7', productId: SKU, purchaseState: 'purchased', purchaseToken: 'jws' };
const EXPECTED_PURCHASE = { store: 'apple', transactionId: '7', token: 'jws' };

function buildOffer(offerTokenAndroid, displayPrice, phaseCount) {
  const pricingPhasesAndroid = { pricingPhaseList: Array(phaseCount).fill({}) };
  return { offerTokenAndroid, displayPrice, price: 1, pricingPhasesAndroid };
}

/** Runs a purchase whose result the library reports to the listener of `addListener`. */
function runPurchase(addListener, result) {
  Iap.requestPurchase.mockImplementation(async () => addListener.mock.lastCall[0](result));
  return billing.purchase(SKU, 'account-id');
}

afterEach(() => jest.restoreAllMocks());
beforeEach(() => {
  STORE_FUNCTION_NAMES.forEach(name => jest.spyOn(Iap, name).mockImplementation());
  jest.spyOn(Iap, 'initConnection').mockResolvedValue(true);
  jest.spyOn(Iap, 'purchaseErrorListener').mockReturnValue({ remove() {} });
  jest.spyOn(Iap, 'purchaseUpdatedListener').mockReturnValue({ remove() {} });
  Iap.getAvailablePurchases.mockResolvedValue([]);
  const subscriptionOffers = [buildOffer('trial', 'Free', 2), buildOffer('base', '¥3,000', 1)];
  Iap.fetchProducts.mockResolvedValue([{ id: SKU, displayPrice: 'Free', subscriptionOffers }]);
});

test('a Google Play product has the price of its base plan', async () => {
  expect(await billing.getProducts()).toMatchObject([{ id: SKU, displayPrice: '¥3,000' }]);
});

test('an App Store product has its own price', async () => {
  Iap.fetchProducts.mockResolvedValue([{ id: SKU, displayPrice: '$19.99', price: 19.99 }]);

  expect(await billing.getProducts()).toEqual([{ id: SKU, displayPrice: '$19.99', price: 19.99 }]);
});

test('a Google Play product that is not on sale is omitted', async () => {
  Iap.fetchProducts.mockResolvedValue([{ id: SKU, displayPrice: '', subscriptionOffers: [] }]);

  expect(await billing.getProducts()).toEqual([]);
});

test('each call connects, since the store can disconnect without an event', async () => {
  await billing.getProducts();
  await billing.getProducts();

  expect(Iap.initConnection).toHaveBeenCalledTimes(2);
});

test('a phone that cannot make payments is unavailable', async () => {
  Iap.initConnection.mockResolvedValueOnce(false);

  await expect(billing.getProducts()).rejects.toMatchObject({ code: 'unavailable' });
});

test('a native error with its code in a JSON message is converted', async () => {
  Iap.getAvailablePurchases.mockRejectedValue(new Error('{"code":"network-error"}'));

  await expect(billing.entitlements()).rejects.toMatchObject({ code: 'unavailable' });
});

test('no purchase starts while another one awaits payment', async () => {
  Iap.getAvailablePurchases.mockResolvedValue([{ ...PAID_PURCHASE, purchaseState: 'pending' }]);

  await expect(billing.purchase(SKU, 'account-id')).rejects.toMatchObject({ code: 'pending' });
  expect(Iap.requestPurchase).not.toHaveBeenCalled();
});

test('a purchase also listens for a transaction that iOS has already reported', async () => {
  await runPurchase(Iap.purchaseUpdatedListener, PAID_PURCHASE);

  expect(Iap.purchaseUpdatedListener.mock.lastCall[1]).toEqual({ dedupeTransactionIOS: false });
});

test('a purchase resolves with what the update listener receives', async () => {
  expect(await runPurchase(Iap.purchaseUpdatedListener, PAID_PURCHASE)).toEqual(EXPECTED_PURCHASE);
});

test('a purchase request has the account id and the base plan', async () => {
  await runPurchase(Iap.purchaseUpdatedListener, PAID_PURCHASE);

  expect(Iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'account-id' },
    google: { obfuscatedAccountId: 'account-id', subscriptionOffers: [{ offerToken: 'base' }] },
  });
});

test('a purchase that awaits payment rejects as pending', async () => {
  const update = { ...PAID_PURCHASE, purchaseState: 'pending' };

  await expect(runPurchase(Iap.purchaseUpdatedListener, update)).rejects.toMatchObject({
    code: 'pending',
  });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['billing-unavailable', 'unavailable'],
  ['not-prepared', 'unavailable'],
  ['service-error', 'unavailable'],
  ['unknown', 'failed'],
])("the library's error %s becomes %s", async (libraryCode, code) => {
  const purchase = runPurchase(Iap.purchaseErrorListener, { code: libraryCode });

  await expect(purchase).rejects.toMatchObject({ code });
});

test('entitlements omit unpaid purchases and other products', async () => {
  Iap.getAvailablePurchases.mockResolvedValue([
    PAID_PURCHASE,
    { ...PAID_PURCHASE, purchaseState: 'pending' },
    { ...PAID_PURCHASE, productId: 'other_product' },
  ]);

  expect(await billing.entitlements()).toEqual([EXPECTED_PURCHASE]);
});

test('cancelling the password prompt of a restore rejects as cancelled', async () => {
  Iap.restorePurchases.mockRejectedValueOnce({ code: 'user-cancelled' });

  await expect(billing.restore()).rejects.toMatchObject({ code: 'cancelled' });
});

test('a subscriber receives paid purchases only', () => {
  const listener = jest.fn();
  billing.subscribe(listener);
  const [emitUpdate] = Iap.purchaseUpdatedListener.mock.lastCall;

  emitUpdate({ ...PAID_PURCHASE, purchaseState: 'pending' });
  emitUpdate(PAID_PURCHASE);

  expect(listener.mock.calls).toEqual([[EXPECTED_PURCHASE]]);
});

test.each([
  ['apple', [[{ purchase: { id: '7' } }]]],
  ['google', []],
])('finishing a purchase from %s calls the library with %j', async (store, expectedCalls) => {
  await billing.finish({ ...EXPECTED_PURCHASE, store });

  expect(Iap.finishTransaction.mock.calls).toEqual(expectedCalls);
});
