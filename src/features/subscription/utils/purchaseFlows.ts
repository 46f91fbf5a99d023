import { ApiError, getApi, isConnectionError, readData } from '../../../api';
import type { Services } from '../../../services';
import { BillingError, type StorePurchase } from '../../../services/billing';
import { deliverPurchases, type Verdict } from './deliverPurchases';

export type PurchaseOutcome =
  | Exclude<Verdict, 'active'>
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'offline'
  | 'storeUnavailable';

function convertToOutcome(services: Services, error: unknown): PurchaseOutcome {
  if (error instanceof BillingError && error.code !== 'alreadyOwned') {
    return error.code === 'unavailable' ? 'storeUnavailable' : error.code;
  }
  if (!(error instanceof ApiError)) {
    services.crashReporter.reportError(error);
  }
  return isConnectionError(error) ? 'offline' : 'failed';
}

async function deliverOwnedPurchases(
  services: Services,
  purchases: StorePurchase[],
): Promise<PurchaseOutcome> {
  const verdict = await deliverPurchases(services, purchases);
  return verdict === 'active' ? 'restored' : (verdict ?? 'nothingToRestore');
}

export async function restoreSubscription(services: Services): Promise<PurchaseOutcome> {
  try {
    return await deliverOwnedPurchases(services, await services.billing.restore());
  } catch (error) {
    return convertToOutcome(services, error);
  }
}

export async function buySubscription(
  services: Services,
  productId: string,
): Promise<PurchaseOutcome> {
  const { billing } = services;
  try {
    // The request also ensures that the player is not charged while the server is down.
    const account = await readData(getApi(services).GET('/account'));
    // Google Play would sell the other plan to a store account that already has one.
    const ownedOutcome = await deliverOwnedPurchases(services, await billing.entitlements());
    if (ownedOutcome !== 'nothingToRestore' && ownedOutcome !== 'expired') {
      return ownedOutcome;
    }
    const purchase = await billing.purchase(productId, account.id);
    const outcome = await deliverOwnedPurchases(services, [purchase]);
    return outcome === 'restored' ? 'purchased' : outcome;
  } catch (error) {
    return error instanceof BillingError && error.code === 'alreadyOwned'
      ? restoreSubscription(services)
      : convertToOutcome(services, error);
  }
}
