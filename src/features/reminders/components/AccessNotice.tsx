import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui';
import { useServices } from '../../../services';
import { useNotificationAccess } from '../hooks/useNotificationAccess';
import { useRemindedEvents } from '../hooks/useRemindedEvents';

/** Names the system setting that stops or delays the player's reminders, and opens it. */
export function AccessNotice() {
  const { t } = useTranslation('reminders');
  const { push, permissions } = useServices();
  const { hasExactTiming } = useNotificationAccess();
  const { events, isBlocked } = useRemindedEvents();

  if (isBlocked) {
    return (
      <Notice
        icon={BellOff}
        tone="danger"
        message={t('blocked.title')}
        detail={t('blocked.detail')}
        onPress={permissions.openSettings}
      />
    );
  }
  if (hasExactTiming === false && events.length > 0) {
    return (
      <Notice
        icon={AlarmClockOff}
        tone="warning"
        message={t('timing.title')}
        detail={t('timing.detail')}
        onPress={push.openExactTimingSettings}
      />
    );
  }
  return null;
}
