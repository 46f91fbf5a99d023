import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QUICK_FILTERS, type QuickFilter } from '../../../../../domain/src';
import {
  Chip,
  ChipRow,
  IconButton,
  SearchField,
  TabHeader,
  toggleValue,
} from '../../../../components/ui';
import { CorruptRecordsNotice, SyncStatusButton } from '../../../sync';
import { useListState } from '../../hooks/useListState';
import { SortSheet } from './SortSheet';

function FilterControls({ totalCount }: { totalCount: number }) {
  const { t } = useTranslation(['collection', 'common']);
  const [{ filter }, setListState] = useListState();
  const labels: Record<QuickFilter, string> = {
    perfect: t('ivPercent', { percent: 100 }),
    shiny: t('common:status.shiny'),
    shadow: t('common:status.shadow'),
    lucky: t('common:status.lucky'),
    needsDetails: t('needsDetails'),
  };
  const toggleFilter = (quickFilter: QuickFilter) =>
    setListState({
      filter: { ...filter, quickFilters: toggleValue(filter.quickFilters, quickFilter) },
    });

  return (
    <>
      <SearchField
        value={filter.searchText}
        placeholder={t('list.search', { count: totalCount })}
        onChange={searchText => setListState({ filter: { ...filter, searchText } })}
      />
      <ChipRow>
        {QUICK_FILTERS.map(quickFilter => (
          <Chip
            key={quickFilter}
            label={labels[quickFilter]}
            isSelected={filter.quickFilters.includes(quickFilter)}
            onPress={() => toggleFilter(quickFilter)}
          />
        ))}
      </ChipRow>
    </>
  );
}

interface CollectionHeaderProps {
  totalCount: number;
  /** Undefined outside selection mode. */
  selectedCount: number | undefined;
  onSelectAll(): void;
}

export function CollectionHeader({
  totalCount,
  selectedCount,
  onSelectAll,
}: CollectionHeaderProps) {
  const { t } = useTranslation(['collection', 'common']);
  const [, setListState] = useListState();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const isSelecting = selectedCount !== undefined;

  const selectionActions = (
    <>
      <IconButton icon={CheckCheck} label={t('selection.all')} onPress={onSelectAll} />
      <IconButton
        icon={X}
        label={t('common:done')}
        onPress={() => setListState({ selectedIds: null })}
      />
    </>
  );
  const listActions = (
    <>
      <SyncStatusButton />
      {totalCount > 0 && (
        <>
          <IconButton
            icon={ListChecks}
            label={t('selection.start')}
            onPress={() => setListState({ selectedIds: new Set() })}
          />
          <IconButton
            icon={ArrowDownUp}
            label={t('sort.title')}
            onPress={() => setIsSortOpen(true)}
          />
        </>
      )}
    </>
  );

  return (
    <>
      <TabHeader
        title={isSelecting ? t('selection.count', { selectedCount }) : t('common:tabs.collection')}
        actions={isSelecting ? selectionActions : listActions}
      >
        {totalCount > 0 && <FilterControls totalCount={totalCount} />}
        <CorruptRecordsNotice />
      </TabHeader>
      <SortSheet isOpen={isSortOpen} onClose={() => setIsSortOpen(false)} />
    </>
  );
}
