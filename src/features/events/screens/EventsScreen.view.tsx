import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { ContentPlaceholder } from '../../../components/content';
import {
  IconButton,
  Screen,
  SearchField,
  Section,
  SkeletonBlock,
  SkeletonRows,
  TabHeader,
} from '../../../components/ui';
import { EventFilterBar } from '../components/EventFilterBar';
import { EventList, type EventListProps } from '../components/EventList';

interface EventsViewProps extends EventListProps {
  onOpenBrief(): void;
  onOpenPlanner(): void;
}

export function EventsView({ onOpenBrief, onOpenPlanner, ...listProps }: EventsViewProps) {
  const { t } = useTranslation(['events', 'common']);
  const { content, filters, onChangeFilters } = listProps;

  const header = (
    <TabHeader
      title={t('common:tabs.events')}
      actions={
        <>
          <IconButton icon={Newspaper} label={t('brief.title')} onPress={onOpenBrief} />
          <IconButton icon={CalendarRange} label={t('planner.title')} onPress={onOpenPlanner} />
        </>
      }
    >
      <SearchField
        value={filters.query}
        placeholder={t('searchPlaceholder')}
        onChange={query => onChangeFilters({ query })}
      />
      <EventFilterBar filters={filters} onChange={onChangeFilters} />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {content.value ? (
        <EventList {...listProps} />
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
