import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { ScreenLinkRow } from '../../../components/ScreenLinkRow';
import { IconTile } from '../../../components/ui';
import { useRemindedEvents } from '../hooks/useRemindedEvents';

export function RemindersRow() {
  const { t } = useTranslation('reminders');
  const { events, isLoaded, isBlocked } = useRemindedEvents();

  function getSummary(): string {
    if (!isLoaded) {
      return t('channels.reminders');
    }
    if (isBlocked) {
      return t('blocked.title');
    }
    return events.length > 0 ? t('summary', { count: events.length }) : t('none.title');
  }

  return (
    <ScreenLinkRow
      leading={<IconTile icon={Bell} />}
      title={t('title')}
      subtitle={getSummary()}
      screenName="Reminders"
    />
  );
}
