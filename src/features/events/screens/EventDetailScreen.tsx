import CalendarX from 'lucide-react-native/icons/calendar-x';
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

  // A link can name an event that was published after the saved copy.
  const { refresh } = content;
  const isMissing = content.value !== undefined && resolved === undefined;
  useEffect(() => {
    if (isMissing) {
      void refresh();
    }
  }, [isMissing, eventId, refresh]);

  if (!resolved) {
    return (
      <Screen header={<StackHeader title={t('types.other')} />}>
        {isMissing && !content.isFetching && !content.failure ? (
          <EmptyState icon={CalendarX} title={t('notFound.title')} message={t('notFound.message')}>
            <Button label={t('notFound.back')} onPress={() => navigation.goBack()} />
          </EmptyState>
        ) : (
          <ContentPlaceholder content={content}>
            <Section>
              <SkeletonBlock height={160} radius="hero" />
              <SkeletonRows rowCount={4} tileSize={40} />
            </Section>
          </ContentPlaceholder>
        )}
      </Screen>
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
