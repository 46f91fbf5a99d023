import { useTranslation } from 'react-i18next';
import type { ContentState } from '../../api';
import { useNow } from '../../hooks/useNow';
import { useFormat } from '../../i18n';

export function useLastUpdatedText({
  updatedAtMs,
}: Pick<ContentState, 'updatedAtMs'>): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useNow();
  if (updatedAtMs === undefined) {
    return undefined;
  }
  const time = format.formatTime(updatedAtMs);
  const isToday = format.getLocalDay(updatedAtMs) === format.getLocalDay(nowMs);
  return t('lastUpdated', {
    time: isToday ? time : `${format.formatDate(updatedAtMs, 'monthDay')} ${time}`,
  });
}
