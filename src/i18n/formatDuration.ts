import type { TFunction } from 'i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/src';

/** Returns the two largest units, such as "2 h 14 min", rounded up to a minute. */
export function formatDuration(durationMs: number, t: TFunction): string {
  const roundedMs = Math.max(1, Math.ceil(durationMs / MINUTE_MS)) * MINUTE_MS;
  const days = Math.floor(roundedMs / DAY_MS);
  const hours = Math.floor((roundedMs % DAY_MS) / HOUR_MS);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  if (days > 0) {
    return hours > 0 ? t('duration.daysHours', { days, hours }) : t('duration.days', { days });
  }
  if (hours > 0) {
    return minutes > 0
      ? t('duration.hoursMinutes', { hours, minutes })
      : t('duration.hours', { hours });
  }
  return t('duration.minutes', { minutes });
}
