import Swords from 'lucide-react-native/icons/swords';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../../components/content';
import {
  Button,
  EmptyState,
  Screen,
  Section,
  SkeletonBlock,
  SkeletonRows,
  StackHeader,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useShareText } from '../../../hooks/useShareText';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
import { COUNTER_TILE_SIZE } from '../components/CounterRow';
import { useBosses } from '../hooks/useBosses';
import { useBossTexts } from '../hooks/useBossTexts';
import { BossDetailView } from './BossDetailScreen.view';

export function BossDetailScreen({ route, navigation }: ScreenProps<'BossDetail'>) {
  const { bossId } = route.params;
  const { t } = useTranslation('raids');
  const { apiUrl } = useServices().network;
  const { getBossName, getTierLabel } = useBossTexts();
  const shareText = useShareText();
  const nowMs = useNow();
  const content = useBosses();
  const boss = content.value?.find(({ id }) => id === bossId);

  // A link can name a boss that was published after the saved copy.
  const { refresh } = content;
  const isMissing = content.value !== undefined && boss === undefined;
  useEffect(() => {
    if (isMissing) {
      void refresh();
    }
  }, [isMissing, bossId, refresh]);

  if (!boss) {
    return (
      <Screen header={<StackHeader title={t('notFound.header')} />}>
        {isMissing && !content.isFetching && !content.failure ? (
          <EmptyState icon={Swords} title={t('notFound.title')} message={t('notFound.message')}>
            <Button label={t('notFound.back')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <ContentPlaceholder content={content}>
            <Section>
              <SkeletonBlock height={160} radius="hero" />
              <SkeletonBlock height={76} radius="control" />
              <SkeletonRows rowCount={6} tileSize={COUNTER_TILE_SIZE} />
            </Section>
          </ContentPlaceholder>
        )}
      </Screen>
    );
  }

  const sharedText = `${getBossName(boss)} · ${getTierLabel(boss.tier)}\n${apiUrl}/open/raids/${bossId}`;
  return (
    <BossDetailView
      key={bossId}
      boss={boss}
      content={content}
      nowMs={nowMs}
      onShare={() => shareText(sharedText)}
    />
  );
}
