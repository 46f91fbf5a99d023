import { Linking, Platform } from 'react-native';
import * as Iap from 'react-native-iap';
import { isPlusProduct, PLUS_PRODUCT_IDS } from '../../domain/src';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  type StorePurchase,
} from '../services/billing';

const ERROR_CODES: Partial<Record<Iap.ErrorCode, BillingErrorCode>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [Iap.ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [Iap.ErrorCode.BillingUnavailable]: 'unavailable',
  [Iap.ErrorCode.IapNotAvailable]: 'unavailable',
  [Iap.ErrorCode.InitConnection]: 'unavailable',
  [Iap.ErrorCode.NetworkError]: 'unavailable',
  [Iap.ErrorCode.ServiceDisconnected]: 'unavailable',
  [Iap.ErrorCode.ServiceTimeout]: 'unavailable',
};
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

let isConnected = false;

/** Connects to the store if necessary, and converts the library's errors. */
async function callStore<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    isConnected ||= await Iap.initConnection();
    if (!isConnected) {
      throw new BillingError('unavailable', 'This phone cannot make payments.');
    }
    return await request();
  } catch (error) {
    if (error instanceof BillingError) {
      throw error;
    }
    const { code, message } = error as Iap.PurchaseError;
    isConnected &&= ERROR_CODES[code] !== 'unavailable';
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
  return (products as Iap.ProductSubscription[]).map(product => {
    const basePlan = product.subscriptionOffers?.find(
      offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    const { displayPrice, price = null } = basePlan ?? product;
    return { id: product.id, displayPrice, price, offerToken: basePlan?.offerTokenAndroid };
  });
}

/** `requestPurchase` only starts the payment. Its result arrives through the listeners. */
async function runPurchase(sku: string, accountId: string): Promise<StorePurchase> {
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
    listeners.push(Iap.purchaseUpdatedListener(resolve), Iap.purchaseErrorListener(reject));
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
