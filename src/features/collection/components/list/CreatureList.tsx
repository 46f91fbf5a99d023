import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CollectionEntry, Creature } from '../../../../../domain/src';
import { Button, Divider, EmptyState, Text, toggleValue } from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { NO_FILTER, useListState, useListStore } from '../../hooks/useListState';
import { useVisibleEntries } from '../../hooks/useVisibleEntries';
import { MeasuredContainer } from '../MeasuredContainer';
import { CreatureRow } from './CreatureRow';

/** Lets the last row scroll clear of the floating button. */
const BOTTOM_PADDING = 88;

interface CreatureListProps {
  creatures: readonly Creature[];
  /** Shown while any creature matches. */
  floatingButton: ReactNode;
  onOpenCreature(creatureId: string): void;
}

export function CreatureList({ creatures, floatingButton, onOpenCreature }: CreatureListProps) {
  const { t } = useTranslation('collection');
  const setListState = useListStore().setState;
  // Not deferred: FlashList throws if a row is measured before a deferred render of less data commits.
  const filter = useListState(state => state.filter);
  const sort = useListState(state => state.sort);
  const selectedIds = useListState(state => state.selectedIds);
  const entries = useVisibleEntries(creatures, sort, filter);
  const totalCount = creatures.length;
  const listRef = useRef<FlashListRef<CollectionEntry>>(null);
  const scrollOffsetRef = useRef(0);

  useScrollToTop(listRef);
  useEffect(() => {
    scrollOffsetRef.current = 0;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, sort]);

  const toggleSelection = useCallback(
    (creatureId: string) =>
      setListState(state => ({
        selectedIds: new Set(toggleValue([...(state.selectedIds ?? [])], creatureId)),
      })),
    [setListState],
  );

  if (entries.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')}>
        <Button
          variant="secondary"
          label={t('noMatch.clear')}
          onPress={() => setListState({ filter: NO_FILTER })}
        />
      </EmptyState>
    );
  }

  const list = (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={getEntryKey}
      renderItem={({ item }) => (
        <CreatureRow
          entry={item}
          isSelected={selectedIds?.has(item.creature.id)}
          hasCaughtDate={sort.field === 'caughtDate'}
          onPress={selectedIds ? toggleSelection : onOpenCreature}
          onLongPress={toggleSelection}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        entries.length < totalCount ? (
          <Text variant="caption" color="secondary" aria-live="polite" style={styles.matchCount}>
            {t('list.matchCount', { matchCount: entries.length, totalCount })}
          </Text>
        ) : null
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLoad={() =>
        listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false })
      }
    />
  );

  return (
    <>
      <MeasuredContainer>{list}</MeasuredContainer>
      {floatingButton}
    </>
  );
}

function getEntryKey({ creature }: CollectionEntry): string {
  return creature.id;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.l, paddingTop: spacing.xs, paddingBottom: BOTTOM_PADDING },
  matchCount: { paddingTop: spacing.s },
});
