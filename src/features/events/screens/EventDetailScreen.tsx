import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/content';
import { useNow } from '../../../hooks/useNow';
import { useShareText } from '../../../hooks/useShareText';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { useEvents } from '../hooks/useEvents';
import { useEventTexts } from '../hooks/useEventTexts';
import { getEventLink } from '../utils/eventLink';
import { EventDetailView } from './EventDetailScreen.view';

export function EventDetailScreen({ route, navigation }: ScreenProps<'EventDetail'>) {
  const { eventId } = route.params;
  const { t } = useTranslation('events');
  const { apiUrl } = useServices().network;
  const { localize } = useFormat();
  const { describeFullSchedule } = useEventTexts();
  const shareText = useShareText();
  const addToCalendar = useAddToCalendar();
  const nowMs = useNow();
  const content = useEvents();
  const resolved = content.value?.find(({ event }) => event.id === eventId);

  if (!resolved) {
    return (
      <MissingRecordScreen
        key={eventId}
        content={content}
        headerTitle={t('types.other')}
        icon={CalendarX}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.back'), onPress: () => navigation.goBack() }}
      />
    );
  }

  const sharedLines = [
    localize(resolved.event.name),
    describeFullSchedule(resolved),
    getEventLink(apiUrl, eventId),
  ];
  return (
    <EventDetailView
      key={eventId}
      resolved={resolved}
      content={content}
      nowMs={nowMs}
      isAddingToCalendar={addToCalendar.isRunning}
      onAddToCalendar={() => addToCalendar.run([resolved])}
      onShare={() => shareText(sharedLines.join('\n'))}
    />
  );
}
