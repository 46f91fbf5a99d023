import { useTranslation } from 'react-i18next';
import type { BaseStats, CpRange, SpeciesReference } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useFormat } from '../../../i18n';

/** Returns undefined for a species that the catalog lacks. */
export function useCpRangeText(
  reference: SpeciesReference,
  calculateRange: (baseStats: BaseStats) => CpRange,
): string | undefined {
  const { t } = useTranslation('guides');
  const { formatNumber } = useFormat();
  const species = useCatalog().findSpecies(reference);
  if (!species) {
    return undefined;
  }
  const { min, max } = calculateRange(species);
  return t('cpRange', { min: formatNumber(min), max: formatNumber(max) });
}
