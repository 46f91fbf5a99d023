import { useIsFetching, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../domain/src';
import { type Services, useServices } from '../services';
import { getTokenStore, saveAccount } from '../store/session';
import { getApi, readData } from './client';
import { getQueryClient } from './queryClient';

const ACCOUNT_QUERY_KEY = 'account';

/** Loads the account again, for example after a purchase. */
export function refreshAccount(services: Services): Promise<void> {
  return getQueryClient(services).invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
}

export function useIsAccountFetching(): boolean {
  return useIsFetching({ queryKey: [ACCOUNT_QUERY_KEY] }) > 0;
}

/** Keeps the account store current while the player is signed in. */
export function useAccountRefresh(): void {
  const services = useServices();
  const token = useStore(getTokenStore(services), state => state.token);
  const { data: account } = useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, token],
    queryFn: () => readData(getApi(services).GET('/account')),
    enabled: token !== null,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.status === 'error' ? MINUTE_MS : false),
  });

  useEffect(() => {
    if (account) {
      void saveAccount(services, account);
    }
  }, [account, services]);
}
