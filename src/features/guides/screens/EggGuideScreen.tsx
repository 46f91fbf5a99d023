import Egg from 'lucide-react-native/icons/egg';
import { useTranslation } from 'react-i18next';
import {
  calculateHatchCp,
  type Catalog,
  EGG_SOURCES,
  type EggEntry,
  type EggGuide,
  MAX_EGG_RARITY,
  searchEggPools,
} from '../../../../domain/src';
import { useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Badge, Icon, ListRow, Row } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { GuideListScreen } from '../components/GuideListScreen';
import { useCpRangeText } from '../hooks/useCpRangeText';

function EggRow({ entry }: { entry: EggEntry }) {
  const { t } = useTranslation('guides');
  return (
    <ListRow
      leading={<CreatureTile species={entry} canBeShiny={entry.shinyAvailable} />}
      title={useGameNames().getSpeciesName(entry)}
      titleAccessory={entry.isRegional && <Badge tone="accent" label={t('egg.regional')} />}
      subtitle={useCpRangeText(entry, calculateHatchCp)}
      trailing={
        <Row
          accessible
          role="img"
          aria-label={t('egg.rarity', { rarity: entry.rarity, max: MAX_EGG_RARITY })}
          gap="none"
        >
          {[...Array(entry.rarity).keys()].map(index => (
            <Icon key={index} icon={Egg} size={15} color="secondary" isFilled />
          ))}
        </Row>
      }
    />
  );
}

function comparePools({ payload: first }: EggGuide, { payload: second }: EggGuide): number {
  return (
    EGG_SOURCES.indexOf(first.source) - EGG_SOURCES.indexOf(second.source) ||
    first.distanceKm - second.distanceKm
  );
}

export function EggGuideScreen({ route }: ScreenProps<'EggGuide'>) {
  const { t } = useTranslation('guides');
  const buildGroups = (guides: EggGuide[], query: string, catalog: Catalog) =>
    searchEggPools(guides, query, catalog)
      .sort(comparePools)
      .map(({ payload: { source, distanceKm, entries } }) => ({
        title: t(`egg.pools.${source}`, { distanceKm }),
        rows: [...entries].sort((first, second) => first.rarity - second.rarity),
      }));

  return (
    <GuideListScreen
      kind="egg"
      initialQuery={route.params?.query}
      buildGroups={buildGroups}
      renderRow={entry => <EggRow entry={entry} />}
    />
  );
}
