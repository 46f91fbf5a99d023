import { useTranslation } from 'react-i18next';
import {
  type Catalog,
  searchGuides,
  VILLAIN_RANKS,
  type VillainGuide,
} from '../../../../domain/src';
import { CreatureTile, TypeIcon } from '../../../components/creature';
import { ListRow, Row } from '../../../components/ui';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { GuideListScreen } from '../components/GuideListScreen';

export function VillainGuideScreen({ navigation }: ScreenProps<'VillainGuide'>) {
  const { t } = useTranslation('guides');
  const { localize } = useFormat();
  const hasLargeText = useHasLargeText();

  function buildGroups(guides: VillainGuide[], query: string, catalog: Catalog) {
    const matches = searchGuides(guides, query, catalog);
    return VILLAIN_RANKS.map(rank => ({
      title: t(`rocket.groups.${rank}`),
      rows: matches.filter(guide => guide.payload.rank === rank),
    }));
  }

  function renderRow({ id, payload: { name, quote, type, slots } }: VillainGuide) {
    const previewSlots = hasLargeText ? slots.slice(0, 1) : slots;
    return (
      <ListRow
        title={localize(name)}
        titleAccessory={type && <TypeIcon type={type} />}
        subtitle={quote && t('rocket.quote', { quote: localize(quote) })}
        trailing={
          <Row gap="xs">
            {previewSlots.map(({ options }, index) => (
              <CreatureTile key={index} species={options[0]!} size={42} />
            ))}
          </Row>
        }
        onPress={() => navigation.navigate('VillainLineup', { guideId: id })}
      />
    );
  }

  return <GuideListScreen kind="rocket" buildGroups={buildGroups} renderRow={renderRow} />;
}
