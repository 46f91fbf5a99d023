import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../../components/content';
import {
  IconButton,
  Screen,
  Section,
  SkeletonBlock,
  SkeletonRows,
  TabHeader,
} from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import type { ScreenProps } from '../../../navigation/types';
import { EventFilterBar } from '../components/EventFilterBar';
import { EventList } from '../components/EventList';
import { EventSearchField } from '../components/EventSearchField';
import { useEvents } from '../hooks/useEvents';

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const { t } = useTranslation(['events', 'common']);
  const content = useEvents();
  const nowMs = useNow();
  const openEvent = useCallback(
    (eventId: string) => navigation.navigate('EventDetail', { eventId }),
    [navigation],
  );

  const header = (
    <TabHeader
      title={t('common:tabs.events')}
      actions={
        <>
          <IconButton
            icon={Newspaper}
            label={t('brief.title')}
            onPress={() => navigation.navigate('WeeklyBrief')}
          />
          <IconButton
            icon={CalendarRange}
            label={t('planner.title')}
            onPress={() => navigation.navigate('WeekendPlanner')}
          />
        </>
      }
    >
      <EventSearchField />
      <EventFilterBar />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {content.value ? (
        <EventList content={content} events={content.value} nowMs={nowMs} onOpenEvent={openEvent} />
      ) : (
        <ContentPlaceholder content={content}>
          <Section>
            <SkeletonBlock height={176} radius="hero" />
            <SkeletonBlock height={60} radius="card" />
          </Section>
          <Section>
            <SkeletonBlock width={110} height={18} />
            <SkeletonRows rowCount={6} tileSize={60} />
          </Section>
        </ContentPlaceholder>
      )}
    </Screen>
  );
}
