import type { StoreName } from '../../../domain/src/index.ts';

/** The current state of a subscription, as its store reports it. */
export interface StoreSubscription {
  /** When access ends or ended. A grace period extends it and a refund shortens it. */
  expiresAtMs: number;
  /** The user id that the app attached to the purchase. */
  buyerId?: string;
  /** The key of the subscription that this one replaces. */
  replacedKey?: string;
  /** Present while the store waits for confirmation that the purchase was granted. */
  acknowledge?(): Promise<unknown>;
}

/** Both methods throw `invalid_purchase` for a bad purchase. Any other error means "try later". */
export interface StoreVerifier {
  /** Returns the key that identifies the token's subscription across renewals. */
  readStoreKey(token: string): Promise<string>;
  fetchSubscription(storeKey: string, nowMs: number): Promise<StoreSubscription>;
}

/** A store without credentials has no verifier. */
export type StoreVerifiers = Partial<Record<StoreName, StoreVerifier>>;

/** The injection token of `StoreVerifiers`. */
export const STORE_VERIFIERS = Symbol('STORE_VERIFIERS');
