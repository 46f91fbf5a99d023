import { useNow } from '../../../hooks/useNow';
import { useShareText } from '../../../hooks/useShareText';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
import { MissingBossScreen } from '../components/MissingBossScreen';
import { useBosses } from '../hooks/useBosses';
import { useBossTexts } from '../hooks/useBossTexts';
import { BossDetailView } from './BossDetailScreen.view';

export function BossDetailScreen({ route }: ScreenProps<'BossDetail'>) {
  const { bossId } = route.params;
  const { apiUrl } = useServices().network;
  const { getBossName, getTierLabel } = useBossTexts();
  const shareText = useShareText();
  const nowMs = useNow();
  const content = useBosses();
  const boss = content.value?.find(({ id }) => id === bossId);

  if (!boss) {
    return <MissingBossScreen key={bossId} />;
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
