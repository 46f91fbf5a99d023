import type { StoreName } from '../../domain/src';

export interface BillingProduct {
  id: string;
  /** Formatted by the store, in the currency of the player's store account. */
  displayPrice: string;
  price: number | null;
}

/** A paid purchase. It unlocks nothing until the server has verified `token`. */
export interface StorePurchase {
  store: StoreName;
  transactionId: string;
  token: string;
}

export type BillingErrorCode = 'cancelled' | 'pending' | 'alreadyOwned' | 'unavailable' | 'failed';

export class BillingError extends Error {
  constructor(
    readonly code: BillingErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** The store's own billing for Dexday Plus. A method rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<BillingProduct[]>;
  /** The store records `accountId`, which tells the server who paid. */
  purchase(id: string, accountId: string): Promise<StorePurchase>;
  /** Refreshes the phone's purchases from the store, which can ask for the store password. */
  restore(): Promise<StorePurchase[]>;
  /** Returns the active purchases that the phone knows of, without any prompt. */
  entitlements(): Promise<StorePurchase[]>;
  /** Stops the store from delivering `purchase` again. */
  finish(purchase: StorePurchase): Promise<void>;
  /** Reports approved payments, renewals and refunds. Returns the function that unsubscribes. */
  subscribe(listener: (purchase: StorePurchase) => void): () => void;
  openManagement(): Promise<void>;
}
