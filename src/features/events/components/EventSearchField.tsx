import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SearchField } from '../../../components/ui';
import { useEventFiltersStore } from '../hooks/useEventFiltersStore';

export function EventSearchField() {
  const { t } = useTranslation('events');
  const store = useEventFiltersStore();
  return (
    <SearchField
      value={useStore(store, filters => filters.query)}
      placeholder={t('searchPlaceholder')}
      onChange={query => store.setState({ query })}
    />
  );
}
