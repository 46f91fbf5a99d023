import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TabHeader } from '../../../../components/ui';
import { CorruptRecordsNotice, SyncStatusButton } from '../../../sync';
import { useListStore } from '../../hooks/useListState';
import { CollectionSearch, QuickFilterChips } from './FilterControls';
import { SortSheet } from './SortSheet';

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
  const setListState = useListStore().setState;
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
        {totalCount > 0 && (
          <>
            <CollectionSearch totalCount={totalCount} />
            <QuickFilterChips />
          </>
        )}
        <CorruptRecordsNotice />
      </TabHeader>
      <SortSheet isOpen={isSortOpen} onClose={() => setIsSortOpen(false)} />
    </>
  );
}
