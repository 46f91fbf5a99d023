import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResolvedEvent } from '../../../../domain/src';
import type { ContentState } from '../../../api';
import { StaleNotice, useLastUpdatedText, useRefreshControl } from '../../../components/content';
import { Footnote, GroupHeader, GroupItem } from '../../../components/ui';
import { useEventFiltersStore } from '../hooks/useEventFiltersStore';
import { type EventResults, useEventResults } from '../hooks/useEventResults';
import type { EventListItem } from '../utils/eventListItems';
import { EmptyEventList } from './EmptyEventList';
import { EventRow } from './EventRow';
import { EventsOverview } from './EventsOverview';

interface EventListProps {
  content: ContentState;
  /** Every event, before filtering. */
  events: ResolvedEvent[];
  nowMs: number;
  onOpenEvent(eventId: string): void;
}

function ResultList({
  content,
  events,
  items,
  isFiltered,
  nowMs,
  onOpenEvent,
}: EventListProps & EventResults) {
  const { t } = useTranslation('events');
  const listRef = useRef<FlashListRef<EventListItem>>(null);
  const refreshControl = useRefreshControl(content.refresh);
  const lastUpdatedText = useLastUpdatedText(content);
  const filtersStore = useEventFiltersStore();

  useScrollToTop(listRef);
  useEffect(
    () =>
      filtersStore.subscribe(() => listRef.current?.scrollToOffset({ offset: 0, animated: false })),
    [filtersStore],
  );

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

export function EventList(props: EventListProps) {
  const results = useEventResults(props.events, props.nowMs);
  return results.items.length > 0 ? (
    <ResultList {...props} {...results} />
  ) : (
    <EmptyEventList content={props.content} isFiltered={results.isFiltered} />
  );
}
