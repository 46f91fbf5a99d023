import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { getEventStatus, type ResolvedEvent } from '../../../../domain/src';
import { IconButton, showToast, type TextColor } from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../services';
import { useEventTexts } from '../../events';
import { useNotificationAccess } from '../hooks/useNotificationAccess';
import { useReminderActions, useReminderSettings } from '../hooks/useReminderSettings';
import { getReminderTime } from '../utils/planReminders';
import { hasReminder, type ReminderSettings } from '../utils/reminderSettings';

interface ReminderButtonProps {
  resolved: ResolvedEvent;
  color?: TextColor;
}

/** The bell of an event that has not started. */
export function ReminderButton({ resolved, color }: ReminderButtonProps) {
  const { t } = useTranslation('reminders');
  const { push } = useServices();
  const { formatDateTime } = useEventTexts();
  const { setEventEnabled } = useReminderActions();
  const { isGranted, hasExactTiming } = useNotificationAccess();
  const status = getEventStatus(resolved, useNow());
  const { event, startMs } = resolved;
  const isEnabled = hasReminder(useReminderSettings(), event) && isGranted !== false;

  function showConfirmation(settings: ReminderSettings) {
    const message =
      startMs === null
        ? t('bell.awaitingDates')
        : t('bell.added', { time: formatDateTime(getReminderTime(settings, event.id, startMs)) });
    const timingAction = { label: t('timing.action'), onPress: push.openExactTimingSettings };
    showToast(
      hasExactTiming === false
        ? { message: `${message}\n${t('timing.title')}`, action: timingAction }
        : { message, tone: 'success' },
    );
  }

  const toggle = useExclusiveAction(async () => {
    const settings = await setEventEnabled(event.id, !isEnabled);
    if (isEnabled) {
      showToast({ message: t('bell.removed') });
    } else if (settings) {
      showConfirmation(settings);
    }
  });

  if (status === 'live' || status === 'ended') {
    return null;
  }
  return (
    <IconButton
      icon={isEnabled ? BellRing : Bell}
      label={t(isEnabled ? 'bell.remove' : 'bell.add')}
      color={color}
      isFilled={isEnabled}
      onPress={() => toggle.run()}
    />
  );
}
