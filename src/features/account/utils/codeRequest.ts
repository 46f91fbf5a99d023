import { MINUTE_MS } from '../../../../domain/src';
import { memoizeByServices, type Services } from '../../../services';
import { createPersistedStore } from '../../../storage/createPersistedStore';

/** The server's default for `CODE_LIFETIME_MINUTES`. */
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const NO_REQUEST = { email: '', sentAtMs: 0 };

/** The latest request for a code. The system can end the app while the player reads their mail. */
export const getCodeRequestStore = memoizeByServices(services =>
  createPersistedStore(services, 'signInCodeRequest', NO_REQUEST),
);

export function hasUnexpiredCode(services: Services): boolean {
  const { sentAtMs } = getCodeRequestStore(services).getState();
  return services.clock.getNowMs() - sentAtMs < CODE_LIFETIME_MS;
}

/** Keeps the email, so that the player can correct it. */
export function discardCode(services: Services): void {
  getCodeRequestStore(services).setState({ sentAtMs: NO_REQUEST.sentAtMs });
}

export function clearCodeRequest(services: Services): void {
  getCodeRequestStore(services).setState(NO_REQUEST);
}
