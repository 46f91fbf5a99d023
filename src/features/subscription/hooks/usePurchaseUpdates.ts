import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { MINUTE_MS } from '../../../../domain/src';
import { refreshAccount } from '../../../api';
import { getQueryClient } from '../../../api/queryClient';
import { type Services, useServices } from '../../../services';
import { useAccount, useIsSubscriber } from '../../../store/session';
import { deliverPurchases } from '../utils/deliverPurchases';

const QUERY_KEY = 'storePurchases';

/** Starts the retries for a purchase that the server has not confirmed. */
export function retryDelivery(services: Services): void {
  void getQueryClient(services).invalidateQueries({ queryKey: [QUERY_KEY] });
}

/**
 * Sends the store's purchases to the server at start, after sign-in and when the entitlement runs
 * out, which picks up payments and renewals that finished while the app was closed.
 */
export function usePurchaseUpdates(): void {
  const services = useServices();
  const account = useAccount();
  const accountId = account?.id;
  const isSubscriber = useIsSubscriber();
  const hasLapsed = Boolean(account?.plusExpiresAt) && !isSubscriber;

  useQuery({
    queryKey: [QUERY_KEY, accountId, hasLapsed],
    // A phone without a store has nothing to deliver.
    queryFn: async () =>
      deliverPurchases(services, await services.billing.entitlements().catch(() => [])),
    enabled: accountId !== undefined,
    staleTime: isSubscriber ? Infinity : 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data === 'unconfirmed' ? MINUTE_MS : false),
  });

  // The server may know of a renewal in the other store.
  useEffect(() => {
    if (hasLapsed) {
      void refreshAccount(services);
    }
  }, [hasLapsed, services]);

  useEffect(() => {
    if (accountId === undefined) {
      return undefined;
    }
    return services.billing.subscribe(async purchase => {
      if ((await deliverPurchases(services, [purchase])) === 'unconfirmed') {
        retryDelivery(services);
      }
    });
  }, [accountId, services]);
}
