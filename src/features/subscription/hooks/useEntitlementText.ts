import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n';
import { useAccount, useIsSubscriber } from '../../../store/session';

/** Returns when Dexday Plus ends or ended, or undefined for a player who never had it. */
export function useEntitlementText(): string | undefined {
  const { t } = useTranslation('subscription');
  const { formatDate } = useFormat();
  const plusExpiresAt = useAccount()?.plusExpiresAt;
  const isSubscriber = useIsSubscriber();
  if (!plusExpiresAt) {
    return undefined;
  }
  const date = formatDate(Date.parse(plusExpiresAt), 'fullDate');
  return t(isSubscriber ? 'activeUntil' : 'endedOn', { date });
}
