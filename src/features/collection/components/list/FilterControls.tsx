import { useTranslation } from 'react-i18next';
import { type CollectionFilter, QUICK_FILTERS, type QuickFilter } from '../../../../../domain/src';
import { Chip, ChipRow, SearchField, toggleValue } from '../../../../components/ui';
import { useListState, useListStore } from '../../hooks/useListState';

function useFilterField<Name extends keyof CollectionFilter>(name: Name) {
  const listStore = useListStore();
  const setValue = (value: CollectionFilter[Name]) =>
    listStore.setState(({ filter }) => ({ filter: { ...filter, [name]: value } }));
  return [useListState(({ filter }) => filter[name]), setValue] as const;
}

export function CollectionSearch({ totalCount }: { totalCount: number }) {
  const { t } = useTranslation('collection');
  const [searchText, setSearchText] = useFilterField('searchText');
  return (
    <SearchField
      value={searchText}
      placeholder={t('list.search', { count: totalCount })}
      onChange={setSearchText}
    />
  );
}

export function QuickFilterChips() {
  const { t } = useTranslation(['collection', 'common']);
  const [quickFilters, setQuickFilters] = useFilterField('quickFilters');
  const labels: Record<QuickFilter, string> = {
    perfect: t('ivPercent', { percent: 100 }),
    shiny: t('common:status.shiny'),
    shadow: t('common:status.shadow'),
    lucky: t('common:status.lucky'),
    needsDetails: t('needsDetails'),
  };
  return (
    <ChipRow>
      {QUICK_FILTERS.map(quickFilter => (
        <Chip
          key={quickFilter}
          label={labels[quickFilter]}
          isSelected={quickFilters.includes(quickFilter)}
          onPress={() => setQuickFilters(toggleValue(quickFilters, quickFilter))}
        />
      ))}
    </ChipRow>
  );
}
