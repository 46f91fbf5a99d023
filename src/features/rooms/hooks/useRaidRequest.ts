import { useTranslation } from 'react-i18next';
import { ApiError, type ApiErrorCode, getErrorCode } from '../../../api';
import { showToast } from '../../../components/ui';
import { useServices } from '../../../services';
import { refreshRaidState } from './useRaidState';

function getMessageKey(code: ApiErrorCode | undefined) {
  switch (code) {
    case 'unreachable':
    case 'unavailable':
      return 'offline';
    case 'forbidden':
    case 'not_found':
    case 'conflict':
      return 'changed';
    case 'boss_unavailable':
    case 'ticket_exists':
    case 'rate_limited':
      return code;
    default:
      return 'unknown';
  }
}

/**
 * Returns a function that awaits a request, reloads the raid state and shows any failure.
 * It resolves to the error code, or to null on success.
 */
export function useRaidRequest(): (request: Promise<unknown>) => Promise<ApiErrorCode | null> {
  const { t } = useTranslation('rooms');
  const services = useServices();
  return async request => {
    try {
      await request;
      await refreshRaidState(services);
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) {
        services.crashReporter.reportError(error);
      }
      const code = getErrorCode(error);
      showToast({ message: t(`errors.${getMessageKey(code)}`), tone: 'danger' });
      // A request that timed out may still have been applied.
      void refreshRaidState(services);
      return code ?? 'internal_error';
    }
  };
}
