import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/types';
import { useRemindedEvents } from '../hooks/useRemindedEvents';

export function RemindersRow() {
  const { t } = useTranslation('reminders');
  const navigation = useAppNavigation();
  const { events, isBlocked } = useRemindedEvents();
  const summary = events.length > 0 ? t('summary', { count: events.length }) : t('none.title');
  return (
    <ListRow
      leading={<IconTile icon={Bell} />}
      title={t('title')}
      subtitle={isBlocked ? t('blocked.title') : summary}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
