import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../../components/content';
import { IconTile, ListRow, RowGroup, Section, SkeletonRows } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/types';
import { EventTile, useEventTexts } from '../../events';
import { useRemindedEvents } from '../hooks/useRemindedEvents';

const COLLAPSED_ROW_COUNT = 5;
const TILE_SIZE = 40;

export function NextReminders() {
  const { t } = useTranslation(['reminders', 'events']);
  const navigation = useAppNavigation();
  const { localize } = useFormat();
  const { formatDateTime } = useEventTexts();
  const { events, content, isLoaded } = useRemindedEvents();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {
    label: t('showAll', { count: events.length }),
    onPress: () => setIsExpanded(true),
  };

  if (!isLoaded) {
    return (
      <Section title={t('next')}>
        <ContentPlaceholder content={content}>
          <SkeletonRows rowCount={2} tileSize={TILE_SIZE} />
        </ContentPlaceholder>
      </Section>
    );
  }
  return (
    <Section
      title={t('next')}
      action={visibleEvents.length < events.length ? expandAction : undefined}
    >
      <RowGroup>
        {events.length === 0 && (
          <ListRow
            leading={<IconTile icon={BellPlus} />}
            title={t('none.title')}
            subtitle={t('none.detail')}
          />
        )}
        {visibleEvents.map(({ event, startMs }) => (
          <ListRow
            key={event.id}
            leading={<EventTile event={event} size={TILE_SIZE} />}
            title={localize(event.name)}
            subtitle={startMs === null ? t('events:time.unannounced') : formatDateTime(startMs)}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
