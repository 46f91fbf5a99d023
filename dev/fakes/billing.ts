import { v4 } from 'uuid';
import { DAY_MS, MINUTE_MS, PLUS_PRODUCT_IDS } from '../../domain/src';
import { type Billing, BillingError, type StorePurchase } from '../../src/services/billing';
import type { Device } from './device';

/** How the fake store answers. Each mode but `available` is a `BillingErrorCode`. */
export const STORE_MODES = ['available', 'unavailable', 'pending', 'cancelled', 'failed'] as const;
export type StoreMode = (typeof STORE_MODES)[number];

/** A `restorable` subscription was bought on another phone, so only `restore` finds it. */
export const SUBSCRIPTION_STATUSES = ['active', 'expired', 'pending', 'restorable'] as const;

export interface FakeSubscription {
  id: string;
  status: (typeof SUBSCRIPTION_STATUSES)[number];
  buyerId?: string;
  durationDays?: number;
}

export const MANAGEMENT_URL = 'store:subscriptions';

const PRODUCTS = [
  { id: PLUS_PRODUCT_IDS.yearly, displayPrice: '$19.99', price: 19.99, durationDays: 365 },
  { id: PLUS_PRODUCT_IDS.monthly, displayPrice: '$2.99', price: 2.99, durationDays: 30 },
];

export function createFakeBilling(device: Device): Billing {
  const { getState, setState } = device;

  function assertAvailable(): void {
    if (getState().storeMode === 'unavailable' || !getState().isOnline) {
      throw new BillingError('unavailable', 'The fake store is unavailable.');
    }
  }

  /** `server/dev/fake-store-verifier.ts` reads the token. */
  function buildPurchase(subscription: FakeSubscription): StorePurchase {
    const { id, status, buyerId = '', durationDays = 30 } = subscription;
    const remainingMs = status === 'expired' ? -MINUTE_MS : durationDays * DAY_MS;
    const expiresAtMs = Date.now() + getState().clockOffsetMs + remainingMs;
    return { store: 'apple', transactionId: id, token: `${id}.${expiresAtMs}.${buyerId}` };
  }

  async function listActivePurchases(): Promise<StorePurchase[]> {
    assertAvailable();
    const { storeSubscription } = getState();
    return storeSubscription?.status === 'active' ? [buildPurchase(storeSubscription)] : [];
  }

  return {
    async getProducts() {
      assertAvailable();
      return PRODUCTS;
    },

    async purchase(id, buyerId) {
      assertAvailable();
      const { storeMode, storeSubscription } = getState();
      if (storeSubscription?.status === 'active' || storeSubscription?.status === 'restorable') {
        throw new BillingError('alreadyOwned', 'The fake store account is subscribed.');
      }
      const { durationDays } = PRODUCTS.find(product => product.id === id)!;
      const subscription: FakeSubscription = { id: v4(), status: 'active', buyerId, durationDays };
      if (storeMode === 'pending') {
        setState({ storeSubscription: { ...subscription, status: 'pending' } });
      }
      if (storeMode !== 'available') {
        throw new BillingError(storeMode, `The fake store's mode is ${storeMode}.`);
      }
      setState({ storeSubscription: subscription });
      return buildPurchase(subscription);
    },

    async restore() {
      assertAvailable();
      const { storeSubscription } = getState();
      if (storeSubscription?.status === 'restorable') {
        setState({ storeSubscription: { ...storeSubscription, status: 'active' } });
      }
      return listActivePurchases();
    },

    entitlements: listActivePurchases,

    finish: async ({ transactionId }) => setState({ finishedTransactionId: transactionId }),

    subscribe: listener =>
      device.subscribe(({ storeSubscription: current }, { storeSubscription: previous }) => {
        const isReported = current?.status === 'active' || current?.status === 'expired';
        if (isReported && current.status !== previous?.status) {
          listener(buildPurchase(current));
        }
      }),

    openManagement: async () =>
      setState({ openedUrls: [...getState().openedUrls, MANAGEMENT_URL] }),
  };
}
