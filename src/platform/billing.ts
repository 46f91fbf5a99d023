import { Linking, Platform } from 'react-native';
import * as Iap from 'react-native-iap';
import { isPlusProduct, PLUS_PRODUCT_IDS } from '../../domain/src';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type StorePurchase,
} from '../services/billing';

const ERROR_CODES: Record<string, BillingErrorCode> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [Iap.ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [Iap.ErrorCode.BillingUnavailable]: 'unavailable',
  [Iap.ErrorCode.IapNotAvailable]: 'unavailable',
  [Iap.ErrorCode.InitConnection]: 'unavailable',
  [Iap.ErrorCode.NetworkError]: 'unavailable',
  [Iap.ErrorCode.NotPrepared]: 'unavailable',
  [Iap.ErrorCode.ServiceDisconnected]: 'unavailable',
  [Iap.ErrorCode.ServiceError]: 'unavailable',
  [Iap.ErrorCode.ServiceTimeout]: 'unavailable',
};
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

let idleErrorListener: Iap.EventSubscription | undefined;

/** Connects to the store, runs `request` and converts the library's errors. */
async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    // The library buffers an error that has no listener, and would report it to the next purchase.
    idleErrorListener ??= Iap.purchaseErrorListener(() => {});
    // Google Play can disconnect without an event. While connected, the call returns at once.
    if (!(await Iap.initConnection())) {
      throw new BillingError('unavailable', 'initConnection resolved to false.');
    }
    return await request();
  } catch (error) {
    if (error instanceof BillingError) {
      throw error;
    }
    // `getAvailablePurchases` rethrows the native error, whose code is in a JSON message.
    const { code, message } = Iap.parseErrorStringToJsonObj(error);
    throw new BillingError(ERROR_CODES[code] ?? 'failed', message);
  }
}

/** On iOS `purchaseToken` is the signed transaction. */
function convertPaidPurchase(purchase: Iap.Purchase): StorePurchase | undefined {
  const { id, productId, purchaseState, purchaseToken } = purchase;
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  return isPlusProduct(productId) && purchaseState === 'purchased' && purchaseToken
    ? { store, transactionId: id, token: purchaseToken }
    : undefined;
}

async function listPaidPurchases(): Promise<StorePurchase[]> {
  return (await Iap.getAvailablePurchases()).flatMap(item => convertPaidPurchase(item) ?? []);
}

/** Google Play prices a subscription per offer. The base plan is the one with a single phase. */
async function fetchPlans(skus: string[]) {
  const products = (await Iap.fetchProducts({ skus, type: 'subs' })) ?? [];
  // On Android, a product that is not on sale is returned as a placeholder without a price.
  const productsOnSale = (products as Iap.ProductSubscription[]).filter(
    ({ displayPrice }) => displayPrice !== '',
  );
  return productsOnSale.map(product => {
    const basePlan = product.subscriptionOffers?.find(
      offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    const { displayPrice, price = null } = basePlan ?? product;
    return { id: product.id, displayPrice, price, offerToken: basePlan?.offerTokenAndroid };
  });
}

/** Google Play would charge for a second plan while the first one awaits its payment. */
async function assertNoPendingPurchase(): Promise<void> {
  const purchases = await Iap.getAvailablePurchases();
  const pendingPurchase = purchases.find(({ purchaseState }) => purchaseState === 'pending');
  if (pendingPurchase) {
    throw new BillingError('pending', `The purchase of ${pendingPurchase.productId} is pending.`);
  }
}

/** `requestPurchase` only starts the payment. Its result arrives through the listeners. */
async function runPurchase(sku: string, accountId: string): Promise<StorePurchase> {
  await assertNoPendingPurchase();
  const offerToken = (await fetchPlans([sku]))[0]?.offerToken;
  const request = {
    apple: { sku, appAccountToken: accountId },
    google: {
      skus: [sku],
      obfuscatedAccountId: accountId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };
  const listeners: Iap.EventSubscription[] = [];
  const result = await new Promise<Iap.Purchase>((resolve, reject) => {
    listeners.push(
      // By default iOS emits nothing when the result is a transaction that it has already reported.
      Iap.purchaseUpdatedListener(resolve, { dedupeTransactionIOS: false }),
      Iap.purchaseErrorListener(reject),
    );
    Iap.requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));

  const purchase = convertPaidPurchase(result);
  if (!purchase) {
    const code = result.purchaseState === 'pending' ? 'pending' : 'failed';
    throw new BillingError(code, `The purchase of ${sku} has the state ${result.purchaseState}.`);
  }
  return purchase;
}

export const billing: Billing = {
  getProducts: () => callStore(() => fetchPlans(Object.values(PLUS_PRODUCT_IDS))),
  purchase: (id, accountId) => callStore(() => runPurchase(id, accountId)),
  restore: () => callStore(() => Iap.restorePurchases().then(listPaidPurchases)),
  entitlements: () => callStore(listPaidPurchases),

  async finish({ store, transactionId }) {
    // The server acknowledges Google Play purchases. On iOS the library reads only the id.
    if (store === 'apple') {
      const purchase = { id: transactionId } as Iap.Purchase;
      await callStore(() => Iap.finishTransaction({ purchase }));
    }
  },

  subscribe(listener) {
    const subscription = Iap.purchaseUpdatedListener(update => {
      const purchase = convertPaidPurchase(update);
      if (purchase) {
        listener(purchase);
      }
    });
    return () => subscription.remove();
  },

  // On Android the library's link needs a product id, which a lapsed subscription no longer has.
  openManagement: () =>
    callStore(async () => {
      await (Platform.OS === 'ios'
        ? Iap.deepLinkToSubscriptionsIOS()
        : Linking.openURL(PLAY_SUBSCRIPTIONS_URL));
    }),
};
