import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import type { ContentState } from '../../../api';
import { EmptyContent, StaleNotice } from '../../../components/content';
import { Button, EmptyState } from '../../../components/ui';
import { useEventFiltersStore } from '../hooks/useEventFiltersStore';
import { DEFAULT_FILTERS } from '../utils/eventFilters';

interface EmptyEventListProps {
  content: ContentState;
  isFiltered: boolean;
}

export function EmptyEventList({ content, isFiltered }: EmptyEventListProps) {
  const { t } = useTranslation('events');
  const filtersStore = useEventFiltersStore();
  if (!isFiltered) {
    return (
      <EmptyContent
        content={content}
        icon={CalendarDays}
        title={t('none.title')}
        message={t('none.message')}
      />
    );
  }
  return (
    <>
      <StaleNotice content={content} />
      <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')}>
        <Button
          variant="secondary"
          label={t('noMatch.clear')}
          onPress={() => filtersStore.setState(DEFAULT_FILTERS)}
        />
      </EmptyState>
    </>
  );
}
