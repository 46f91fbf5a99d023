import { MutationObserver } from '@tanstack/react-query';
import { getApi, isConnectionError } from '../../../api';
import { getQueryClient } from '../../../api/queryClient';
import type { Services } from '../../../services';
import { endSession, getTokenStore } from '../../../store/session';

/** Revokes `token` once the server is reachable. It retries for as long as the app runs. */
function revokeToken(services: Services, token: string): Promise<unknown> {
  const headers = { authorization: `Bearer ${token}` };
  return new MutationObserver(getQueryClient(services), {
    mutationFn: () => getApi(services).POST('/auth/sign-out', { headers }),
    networkMode: 'online',
    retry: (_failureCount, error) => isConnectionError(error),
    gcTime: 0,
  }).mutate();
}

/** Signs this phone out at once, also offline. */
export async function signOut(services: Services): Promise<void> {
  const { token } = getTokenStore(services).getState();
  if (token !== null) {
    // The remaining failure is `unauthorized`, for a token that is already invalid.
    revokeToken(services, token).catch(() => {});
  }
  await endSession(services);
}
