import { z } from 'zod';
import { ApiError } from '../src/http/api-error.ts';
import type { StoreSubscription, StoreVerifier } from '../src/purchases/store-verifier.ts';

/** The unsigned token of the app's fake store: `<id>.<expiresAtMs>.<buyerId or nothing>`. */
const tokenPartsSchema = z.tuple([z.uuid(), z.coerce.number().int(), z.string()]);

/** Takes a subscription's state from the latest token that the app has sent for it. */
export class FakeStoreVerifier implements StoreVerifier {
  private readonly subscriptions = new Map<string, StoreSubscription>();

  async readStoreKey(token: string): Promise<string> {
    const { data: parts } = tokenPartsSchema.safeParse(token.split('.'));
    if (!parts) {
      throw new ApiError('invalid_purchase', 'The token is not from the fake store.');
    }
    const [storeKey, expiresAtMs, buyerId] = parts;
    this.subscriptions.set(storeKey, { expiresAtMs, buyerId });
    return storeKey;
  }

  async fetchSubscription(storeKey: string): Promise<StoreSubscription> {
    const subscription = this.subscriptions.get(storeKey);
    if (!subscription) {
      throw new ApiError('invalid_purchase', 'The fake store was restarted since the purchase.');
    }
    return subscription;
  }
}
