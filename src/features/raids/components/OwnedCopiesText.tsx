import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type SpeciesReference, summarizeOwnedCopies } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { Text } from '../../../components/ui';
import { useCreatures } from '../../../store/collection';
import { formatShare } from '../utils/formatShare';

/** Shows "4 saved · best 91%", or nothing when the player has no copy of `species`. */
export function OwnedCopiesText({ species }: { species: SpeciesReference }) {
  const { t } = useTranslation('raids');
  const catalog = useCatalog();
  const creatures = useCreatures();
  const { count, best } = useMemo(
    () => summarizeOwnedCopies(catalog, creatures ?? [], species),
    [catalog, creatures, species],
  );
  if (!best) {
    return null;
  }
  const parts = [t('forYou.saved', { count })];
  if (best.ivPercent !== null) {
    parts.push(t('forYou.best', { percent: formatShare(best.ivPercent / 100) }));
  }
  return (
    <Text variant="caption" color="success">
      {parts.join(' · ')}
    </Text>
  );
}
