// Imports nothing from React Native, so the API client and the sync engine also run in Node.
import { createStore } from 'zustand';
import type { Account } from '../api/schema.generated';
import { memoizeByServices, type Services } from '../services';
import { createPersistedStore } from '../storage/createPersistedStore';

/** The token is in memory and in the keystore only. */
export const getTokenStore = memoizeByServices(() =>
  createStore<{ token: string | null; hasExpired: boolean }>(() => ({
    token: null,
    hasExpired: false,
  })),
);

/** The latest reply of GET /account, kept so that Dexday Plus lasts offline. */
export const getAccountStore = memoizeByServices(services =>
  createPersistedStore<{ account: Account | null }>(services, 'account', { account: null }),
);

export async function loadSession(services: Services): Promise<void> {
  const [token] = await Promise.all([
    services.keystore.readToken(),
    getAccountStore(services).loaded,
  ]);
  getTokenStore(services).setState({ token });
}

/** Stores `account` before showing it, so that an entitlement on screen survives closing the app. */
export async function saveAccount(services: Services, account: Account): Promise<void> {
  const tokenStore = getTokenStore(services);
  const { token } = tokenStore.getState();
  await getAccountStore(services).writeState({ account });
  if (tokenStore.getState().token === token) {
    getAccountStore(services).setState({ account });
  }
}

export async function startSession(services: Services, token: string): Promise<void> {
  await services.keystore.writeToken(token);
  getAccountStore(services).setState({ account: null });
  getTokenStore(services).setState({ token, hasExpired: false });
}

export async function endSession(services: Services): Promise<void> {
  getTokenStore(services).setState({ token: null });
  getAccountStore(services).setState({ account: null });
  await services.keystore.deleteToken();
}

/** Ends a session whose token the server has refused. */
export function expireSession(services: Services): Promise<void> {
  getTokenStore(services).setState({ hasExpired: true });
  return endSession(services);
}
