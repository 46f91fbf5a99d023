import { useTranslation } from 'react-i18next';
import type { ContentState } from '../../api';
import { Button, EmptyState, type IconComponent } from '../ui';
import { StaleNotice } from './StaleNotice';

interface EmptyContentProps {
  content: ContentState;
  icon: IconComponent;
  title: string;
  message: string;
}

/** Stands in for `content` that has loaded without any record. */
export function EmptyContent({ content, ...emptyState }: EmptyContentProps) {
  const { t } = useTranslation();
  return (
    <>
      <StaleNotice content={content} />
      <EmptyState {...emptyState}>
        <Button
          variant="secondary"
          label={t('checkAgain')}
          isLoading={content.isFetching}
          onPress={content.refresh}
        />
      </EmptyState>
    </>
  );
}
