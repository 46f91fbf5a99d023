import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/content';
import { useBosses } from '../hooks/useBosses';
import { useOpenBossList } from '../hooks/useOpenBossList';

/** Replaces a screen whose boss has not loaded yet, or has left the rotation. */
export function MissingBossScreen() {
  const { t } = useTranslation('raids');
  const content = useBosses();
  const openBossList = useOpenBossList();
  return (
    <MissingRecordScreen
      content={content}
      headerTitle={t('notFound.header')}
      icon={Swords}
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{ label: t('notFound.back'), onPress: openBossList }}
    />
  );
}
