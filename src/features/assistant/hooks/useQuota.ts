import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readData, useApi } from '../../../api';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n';
import { getQuotaQueryKey } from '../utils/sendQuestion';

interface Quota {
  limit: number;
  remaining: number;
  /** Undefined after the reset time has passed, until the next reply. */
  resetText?: string;
}

/** Returns undefined until the server has reported the quota. */
export function useQuota(accountId: string): Quota | undefined {
  const { t } = useTranslation('assistant');
  const { formatDate, formatTime } = useFormat();
  const api = useApi();
  const nowMs = useNow();
  const { data } = useQuery({
    queryKey: getQuotaQueryKey(accountId),
    queryFn: () => readData(api.GET('/assistant/quota')),
    staleTime: 0,
  });
  if (!data) {
    return undefined;
  }
  const { limit, remaining } = data;
  const resetMs = Date.parse(data.resetsAt);
  const resetText = t('quota.reset', {
    day: formatDate(resetMs, 'weekday'),
    time: formatTime(resetMs),
  });
  return resetMs > nowMs ? { limit, remaining, resetText } : { limit, remaining: limit };
}
