import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Timer from 'lucide-react-native/icons/timer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../../domain/src';
import { ApiError, getErrorCode, isConnectionError } from '../../../api';
import { Notice } from '../../../components/ui';
import { formatDuration } from '../../../i18n';

/** Explains a failed request. It renders nothing while `error` is undefined. */
export function RequestErrorNotice({ error }: { error: unknown }) {
  const { t } = useTranslation('account');
  const { t: tCommon } = useTranslation();
  if (error === undefined) {
    return null;
  }
  if (isConnectionError(error)) {
    const message = tCommon('needsConnection.title');
    return <Notice tone="warning" icon={WifiOff} message={message} detail={t('errors.offline')} />;
  }
  if (error instanceof ApiError && error.code === 'rate_limited') {
    const duration = formatDuration((error.details.retryAfterSeconds ?? 0) * SECOND_MS, tCommon);
    return <Notice tone="warning" icon={Timer} message={t('errors.rateLimited', { duration })} />;
  }
  const textKey = getErrorCode(error) === 'mail_failed' ? 'mailFailed' : 'unknown';
  return <Notice tone="danger" icon={CircleAlert} message={t(`errors.${textKey}`)} />;
}
