import { useTranslation } from 'react-i18next';
import {
  type BossDefinition,
  type CpRange,
  DAY_MS,
  getEventStatus,
  type Interval,
  isMaxBattle,
  type RaidTier,
} from '../../../../domain/src';
import { useGameNames } from '../../../catalog';
import { useFormat } from '../../../i18n';

/** Further ahead, a weekday alone could mean two dates. */
const MAX_WEEKDAY_DISTANCE_MS = 6 * DAY_MS;

export function useBossTexts() {
  const { t } = useTranslation('raids');
  const { formatDate, formatTime, formatNumber } = useFormat();
  const { getSpeciesName } = useGameNames();

  function formatInstant(instantMs: number, nowMs: number): string {
    return instantMs - nowMs < MAX_WEEKDAY_DISTANCE_MS
      ? `${formatDate(instantMs, 'weekday')} ${formatTime(instantMs)}`
      : formatDate(instantMs, 'day');
  }

  return {
    getTierLabel: (tier: RaidTier) => t(`tiers.${tier}`),

    /** Returns "Shadow Entei", "Gigantamax Snorlax" or the name of the form. */
    getBossName(boss: Omit<BossDefinition, 'moves'>): string {
      const name = getSpeciesName(boss);
      if (isMaxBattle(boss.tier)) {
        return t(boss.tier === 'gigantamax' ? 'names.gigantamax' : 'names.dynamax', { name });
      }
      return boss.shadow ? t('names.shadow', { name }) : name;
    },

    /** Returns "From Wed 6:00 AM" before the start and "Until Tue 10:00 PM" after it. */
    describeAvailability(interval: Interval, nowMs: number): string {
      switch (getEventStatus(interval, nowMs)) {
        case 'ended':
          return t('ended');
        case 'live':
          return t('until', { time: formatInstant(interval.endMs, nowMs) });
        default:
          return t('from', { time: formatInstant(interval.startMs, nowMs) });
      }
    },

    formatCpRange: ({ min, max }: CpRange) => `${formatNumber(min)}–${formatNumber(max)}`,
  };
}
