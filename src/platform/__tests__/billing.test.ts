import * as Iap from 'react-native-iap';
import { PLUS_PRODUCT_IDS } from '../../../domain/src';
import { billing } from '../billing';

jest.mock('react-native-iap', () => ({
  ErrorCode: jest.requireActual('../../../node_modules/react-native-iap/src/types').ErrorCode,
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  purchaseErrorListener: jest.fn(() => ({ remove() {} })),
  purchaseUpdatedListener: jest.fn(() => ({ remove() {} })),
  requestPurchase: jest.fn(),
}));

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

beforeEach(() => {
  jest.clearAllMocks();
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

test.each([
  ['apple', [[{ purchase: { id: '7' } }]]],
  ['google', []],
])('finishing a purchase from %s calls the library with %j', async (store, expectedCalls) => {
  await billing.finish({ ...EXPECTED_PURCHASE, store });

  expect(Iap.finishTransaction.mock.calls).toEqual(expectedCalls);
});
