import { useStore } from 'zustand';
import type { Account } from '../api/schema.generated';
import { useNow } from '../hooks/useNow';
import { useServices } from '../services';
import { getAccountStore, getTokenStore } from './sessionState';

export * from './sessionState';

export function useHasSessionExpired(): boolean {
  return useStore(getTokenStore(useServices()), ({ hasExpired }) => hasExpired);
}

export function useIsSignedIn(): boolean {
  return useStore(getTokenStore(useServices()), ({ token }) => token !== null);
}

/** Returns null when signed out, and after sign-in until the account has loaded. */
export function useAccount(): Account | null {
  const account = useStore(getAccountStore(useServices()), state => state.account);
  return useIsSignedIn() ? account : null;
}

export function useIsSubscriber(): boolean {
  const plusExpiresAt = useAccount()?.plusExpiresAt;
  const nowMs = useNow();
  return Boolean(plusExpiresAt && Date.parse(plusExpiresAt) > nowMs);
}
