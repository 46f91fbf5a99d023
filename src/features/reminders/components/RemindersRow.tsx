import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { IconTile } from '../../../components/ui';
import { useRemindedEvents } from '../hooks/useRemindedEvents';

export function RemindersRow() {
  const { t } = useTranslation('reminders');
  const { events, isBlocked } = useRemindedEvents();
  const summary = events.length > 0 ? t('summary', { count: events.length }) : t('none.title');
  return (
    <ScreenLinkRow
      leading={<IconTile icon={Bell} />}
      title={t('title')}
      subtitle={isBlocked ? t('blocked.title') : summary}
      screenName="Reminders"
    />
  );
}
