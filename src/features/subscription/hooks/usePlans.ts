import { useQuery } from '@tanstack/react-query';
import { PLUS_PERIODS, PLUS_PRODUCT_IDS, type PlusPeriod } from '../../../../domain/src';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services';
import type { BillingProduct } from '../../../services/billing';

export interface Plan extends BillingProduct {
  period: PlusPeriod;
}

export interface PlansState {
  plans: Plan[];
  status: 'loading' | 'ready' | 'offline' | 'storeUnavailable';
  reload(): void;
}

/** Loads the plans that the store offers, yearly first. */
export function usePlans(): PlansState {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => billing.getProducts(),
    staleTime: 0,
  });
  const plans = PLUS_PERIODS.flatMap(period => {
    const product = query.data?.find(({ id }) => id === PLUS_PRODUCT_IDS[period]);
    return product ? { ...product, period } : [];
  });

  function getStatus(): PlansState['status'] {
    if (plans.length > 0) {
      return 'ready';
    }
    if (!isOnline) {
      return 'offline';
    }
    return query.isFetching ? 'loading' : 'storeUnavailable';
  }
  return { plans, status: getStatus(), reload: () => void query.refetch() };
}
