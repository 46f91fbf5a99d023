import { useTranslation } from 'react-i18next';
import { type Creature, getKnownIvs, type Ivs } from '../../../../domain/src';
import { useFormat } from '../../../i18n';

export function formatIvs({ ivAtk, ivDef, ivSta }: Ivs): string {
  return `${ivAtk} / ${ivDef} / ${ivSta}`;
}

/** Returns a function that writes "CP 2,104 · 14 / 13 / 15". */
export function useStatsText(): (creature: Creature) => string {
  const { t } = useTranslation('import');
  const { formatNumber } = useFormat();
  return creature => {
    const ivs = getKnownIvs(creature);
    const cpText =
      creature.cp === null ? t('unknownCp') : `${t('fields.cp')} ${formatNumber(creature.cp)}`;
    return `${cpText} · ${ivs ? formatIvs(ivs) : t('unknownIvs')}`;
  };
}
