import { useTranslation } from 'react-i18next';
import type { VillainGuide } from '../../../../domain/src';
import type { ContentState } from '../../../api';
import { MissingRecordScreen, StaleNotice, useRefreshControl } from '../../../components/content';
import { CreatureArtwork } from '../../../components/creature';
import { HeroPill, HeroScreen, HeroTitle, Text, useHeroArtworkSize } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { CounterTeams } from '../components/CounterTeams';
import { LineupSlot } from '../components/LineupSlot';
import { useGuidesOfKind } from '../hooks/useGuides';
import { GUIDE_STYLES } from '../utils/guideStyles';

const { icon } = GUIDE_STYLES.rocket;

function VillainLineupView({ guide, content }: { guide: VillainGuide; content: ContentState }) {
  const { t } = useTranslation('guides');
  const { localize } = useFormat();
  const { name, quote, rank, type, slots } = guide.payload;
  const featuredSlot = slots.find(slot => slot.isCatchable) ?? slots[0]!;

  return (
    <HeroScreen
      title={localize(name)}
      gradient={useTheme().types[type ?? 'dark'].gradient}
      artwork={
        <CreatureArtwork species={featuredSlot.options[0]!} size={useHeroArtworkSize()} isOnHero />
      }
      refreshControl={useRefreshControl(content.refresh)}
      heroContent={
        <>
          <HeroPill icon={icon} label={t(`rocket.ranks.${rank}`)} />
          <HeroTitle>{localize(name)}</HeroTitle>
          {quote && (
            <Text variant="secondary" color="onHero">
              {t('rocket.quote', { quote: localize(quote) })}
            </Text>
          )}
        </>
      }
    >
      <StaleNotice content={content} />
      {slots.map((slot, index) => (
        <LineupSlot key={index} slot={slot} index={index} />
      ))}
      <CounterTeams guide={guide} content={content} />
    </HeroScreen>
  );
}

export function VillainLineupScreen({ route, navigation }: ScreenProps<'VillainLineup'>) {
  const { t } = useTranslation('guides');
  const content = useGuidesOfKind('rocket');
  const guide = content.value?.find(({ id }) => id === route.params.guideId);
  if (guide) {
    return <VillainLineupView key={guide.id} guide={guide} content={content} />;
  }
  return (
    <MissingRecordScreen
      key={route.params.guideId}
      content={content}
      headerTitle={t('rocket.title')}
      icon={icon}
      title={t('rocket.gone')}
      action={{ label: t('rocket.seeCurrent'), onPress: () => navigation.popTo('VillainGuide') }}
    />
  );
}
