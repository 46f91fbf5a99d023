import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedEvent } from '../../../../domain/src';
import type { CachedContent } from '../../../api';
import { StaleNotice, useLastUpdatedText, useRefreshControl } from '../../../components/content';
import { Button, EmptyState, Footnote, GroupHeader, GroupItem } from '../../../components/ui';
import { DEFAULT_FILTERS, type EventFilters, hasActiveFilter } from '../utils/eventFilters';
import type { EventListItem } from '../utils/eventListItems';
import { EventRow } from './EventRow';
import { EventsOverview } from './EventsOverview';

export interface EventListProps {
  content: CachedContent<ResolvedEvent[]>;
  items: EventListItem[];
  filters: EventFilters;
  nowMs: number;
  onChangeFilters(changes: Partial<EventFilters>): void;
  onOpenEvent(eventId: string): void;
}

export function EventList({
  content,
  items,
  filters,
  nowMs,
  onChangeFilters,
  onOpenEvent,
}: EventListProps) {
  const { t } = useTranslation(['events', 'common']);
  const listRef = useRef<FlashListRef<EventListItem>>(null);
  const refreshControl = useRefreshControl(content.refresh);
  const lastUpdatedText = useLastUpdatedText(content);
  const events = content.value ?? [];
  const isFiltered = hasActiveFilter(filters);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  if (items.length === 0) {
    return isFiltered ? (
      <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')}>
        <Button
          variant="secondary"
          label={t('noMatch.clear')}
          onPress={() => onChangeFilters(DEFAULT_FILTERS)}
        />
      </EmptyState>
    ) : (
      <EmptyState icon={CalendarDays} title={t('none.title')} message={t('none.message')}>
        <Button
          variant="secondary"
          label={t('none.refresh')}
          isLoading={content.isFetching}
          onPress={content.refresh}
        />
      </EmptyState>
    );
  }

  function renderItem({ item, index }: ListRenderItemInfo<EventListItem>) {
    return item.kind === 'header' ? (
      <GroupHeader
        title={t(`groups.${item.group}`)}
        detail={index === 0 && !content.failure ? lastUpdatedText : undefined}
      />
    ) : (
      <GroupItem isLast={item.isLastInGroup}>
        <EventRow resolved={item.resolved} nowMs={nowMs} onOpen={onOpenEvent} />
      </GroupItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      ListHeaderComponent={
        <>
          <StaleNotice content={content} />
          {!isFiltered && <EventsOverview events={events} nowMs={nowMs} onOpen={onOpenEvent} />}
        </>
      }
      ListFooterComponent={
        <Footnote>
          {t(events.some(({ event }) => event.isSample) ? 'sampleNote' : 'mayChange')}
        </Footnote>
      }
    />
  );
}
