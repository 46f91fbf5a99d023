import { getApi, getErrorCode } from '../../../api';
import { getQueryClient } from '../../../api/queryClient';
import type { Services } from '../../../services';
import { endSession, getTokenStore } from '../../../store/session';

export const REVOCATION_QUERY_KEY = ['tokenRevocation'];

async function revokeToken(services: Services, token: string): Promise<void> {
  try {
    const headers = { authorization: `Bearer ${token}` };
    await getApi(services).POST('/auth/sign-out', { headers });
  } catch (error) {
    // `unauthorized` means that the token is already invalid.
    if (getErrorCode(error) !== 'unauthorized') {
      throw error;
    }
  }
}

/** Revokes the keystore's unrevoked tokens, including one that is added meanwhile. */
export async function revokeTokens(services: Services): Promise<void> {
  const { keystore } = services;
  let tokens = await keystore.readUnrevokedTokens();
  while (tokens.length > 0) {
    const token = tokens[0]!;
    await revokeToken(services, token);
    tokens = (await keystore.readUnrevokedTokens()).filter(otherToken => otherToken !== token);
    await keystore.writeUnrevokedTokens(tokens);
  }
}

/** Signs this phone out at once, also offline. `useTokenRevocation` then revokes the token. */
export async function signOut(services: Services): Promise<void> {
  const { keystore } = services;
  const { token } = getTokenStore(services).getState();
  try {
    if (token !== null) {
      await keystore.writeUnrevokedTokens([...(await keystore.readUnrevokedTokens()), token]);
    }
  } finally {
    await endSession(services);
  }
  void getQueryClient(services).invalidateQueries({ queryKey: REVOCATION_QUERY_KEY });
}
