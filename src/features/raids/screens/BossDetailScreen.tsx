import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/content';
import { useNow } from '../../../hooks/useNow';
import { useShareText } from '../../../hooks/useShareText';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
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

  if (!boss) {
    return (
      <MissingRecordScreen
        key={bossId}
        content={content}
        headerTitle={t('notFound.header')}
        icon={Swords}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.back'), onPress: () => navigation.goBack() }}
      />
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
