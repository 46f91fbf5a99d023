import { useTranslation } from 'react-i18next';
import { type Creature, getKnownIvs, type Ivs } from '../../../../domain/src';

/** The no-break spaces keep the three values on one line. */
export function formatIvs({ ivAtk, ivDef, ivSta }: Ivs): string {
  return [ivAtk, ivDef, ivSta].join('\u00a0/\u00a0');
}

/** Returns a function that writes "CP 2,104 · 14 / 13 / 15". */
export function useStatsText(): (creature: Creature) => string {
  const { t } = useTranslation('collection');
  return creature => {
    const ivs = getKnownIvs(creature);
    const cpText = creature.cp === null ? t('list.unknownCp') : t('cpValue', { cp: creature.cp });
    return `${cpText} · ${ivs ? formatIvs(ivs) : t('list.unknownIvs')}`;
  };
}
