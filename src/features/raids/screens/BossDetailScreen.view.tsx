import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Share from 'lucide-react-native/icons/share-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { canRankCounters, isBossActive, type ResolvedBoss } from '../../../../domain/src';
import type { ContentState } from '../../../api';
import { useCatalog } from '../../../catalog';
import { StaleNotice, useRefreshControl } from '../../../components/content';
import { CreatureArtwork, TypeChip, usePrimaryType } from '../../../components/creature';
import {
  Footnote,
  HeroPill,
  HeroScreen,
  HeroTitle,
  IconButton,
  Notice,
  Row,
  Section,
  Text,
  useHeroArtworkSize,
} from '../../../components/ui';
import { useTheme } from '../../../theme';
import { BossActions } from '../../rooms';
import { BossBattle } from '../components/BossBattle';
import { BossFacts, BossResistances } from '../components/BossFacts';
import { DeferredContent } from '../components/DeferredContent';
import { useBossTexts } from '../hooks/useBossTexts';

/** At a larger scale, a one-word name breaks beside the artwork. */
const MAX_NAME_FONT_SCALE = 1.4;

interface BossDetailViewProps {
  boss: ResolvedBoss;
  content: ContentState;
  nowMs: number;
  onShare(): void;
}

export function BossDetailView({ boss, content, nowMs, onShare }: BossDetailViewProps) {
  const { t } = useTranslation(['raids', 'common']);
  const catalog = useCatalog();
  const artworkSize = useHeroArtworkSize();
  const { getBossName, getTierLabel, describeAvailability } = useBossTexts();
  const species = catalog.findSpecies(boss);
  const name = getBossName(boss);
  const tier = getTierLabel(boss.tier);

  return (
    <HeroScreen
      title={name}
      gradient={useTheme().types[usePrimaryType(boss)].gradient}
      artwork={<CreatureArtwork species={boss} size={artworkSize} isOnHero />}
      actions={isBossActive(boss, nowMs) && <BossActions bossId={boss.id} />}
      refreshControl={useRefreshControl(content.refresh)}
      renderHeaderActions={color => (
        <IconButton icon={Share} label={t('common:share')} color={color} onPress={onShare} />
      )}
      pill={
        <HeroPill
          icon={boss.shiny ? Sparkles : undefined}
          label={boss.shiny ? t('detail.canBeShiny', { tier }) : tier}
        />
      }
      heroContent={
        <>
          <HeroTitle maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}>{name}</HeroTitle>
          <Row wrap gap="xs">
            {species?.types.map(type => (
              <TypeChip key={type} type={type} />
            ))}
          </Row>
          <Text variant="secondary" color="onHero">
            {describeAvailability(boss, nowMs)}
          </Text>
        </>
      }
    >
      <StaleNotice content={content} />
      {species && <BossFacts boss={boss} species={species} />}
      {canRankCounters(catalog, boss) ? (
        // An edit or a new catalog can remove a move that the conditions name, so both reset them.
        <BossBattle key={`${boss.updatedAt}/${catalog.version}`} boss={boss} />
      ) : (
        <Section>
          <Notice tone="neutral" icon={CircleQuestionMark} message={t('detail.unknownSpecies')} />
        </Section>
      )}
      <DeferredContent>
        {species && <BossResistances species={species} />}
        {boss.isSample && <Footnote>{t('sampleNote')}</Footnote>}
      </DeferredContent>
    </HeroScreen>
  );
}
