import { formatIsoDate } from '../../../../domain/src';
import { useNow } from '../../../hooks/useNow';
import { useFormat } from '../../../i18n';

/** Returns the date in the player's time zone as `YYYY-MM-DD`. */
export function useToday(): string {
  return formatIsoDate(useFormat().getLocalDay(useNow()));
}
