import { type ApiErrorCode, getApi, getErrorCode, refreshAccount } from '../../../api';
import type { Services } from '../../../services';
import type { StorePurchase } from '../../../services/billing';

/** In order of precedence, for a store account with several purchases. */
const VERDICTS = ['active', 'unconfirmed', 'inUse', 'rejected', 'expired'] as const;
export type Verdict = (typeof VERDICTS)[number];

const VERDICTS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, Verdict>> = {
  invalid_purchase: 'rejected',
  purchase_expired: 'expired',
  purchase_in_use: 'inUse',
};

async function deliverPurchase(services: Services, purchase: StorePurchase): Promise<Verdict> {
  const { store, token } = purchase;
  const verdict = await getApi(services)
    .POST('/purchases', { body: { store, token } })
    .then(
      (): Verdict => 'active',
      error => VERDICTS_BY_ERROR_CODE[getErrorCode(error) ?? 'unreachable'] ?? 'unconfirmed',
    );
  // An unfinished purchase is delivered again, so one that the server has not recorded stays open.
  if (verdict !== 'unconfirmed' && verdict !== 'rejected') {
    await services.billing.finish(purchase).catch(services.crashReporter.reportError);
  }
  return verdict;
}

/** Has the server verify `purchases` and reloads the account. Returns null for an empty list. */
export async function deliverPurchases(
  services: Services,
  purchases: StorePurchase[],
): Promise<Verdict | null> {
  if (purchases.length === 0) {
    return null;
  }
  const verdicts = await Promise.all(purchases.map(item => deliverPurchase(services, item)));
  await refreshAccount(services);
  return VERDICTS.find(verdict => verdicts.includes(verdict))!;
}
