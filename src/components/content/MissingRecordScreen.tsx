import { useEffect } from 'react';
import type { CachedContent } from '../../api';
import {
  Button,
  EmptyState,
  type IconComponent,
  Screen,
  Section,
  SkeletonBlock,
  SkeletonRows,
  StackHeader,
} from '../ui';
import { ContentPlaceholder } from './ContentPlaceholder';

interface MissingRecordScreenProps {
  /** The list that does not have the record, or has not loaded. */
  content: CachedContent<unknown>;
  headerTitle: string;
  icon: IconComponent;
  title: string;
  message?: string;
  action: { label: string; onPress(): void };
}

/** Stands in for a detail screen until its record loads, and says so if the record is gone. */
export function MissingRecordScreen({
  content,
  headerTitle,
  action,
  ...emptyState
}: MissingRecordScreenProps) {
  // A link can name a record that was published after the saved copy.
  const { refresh } = content;
  const hasList = content.value !== undefined;
  useEffect(() => {
    if (hasList) {
      void refresh();
    }
  }, [hasList, refresh]);

  return (
    <Screen header={<StackHeader title={headerTitle} />}>
      {hasList && !content.isFetching && !content.failure ? (
        <EmptyState {...emptyState}>
          <Button {...action} />
        </EmptyState>
      ) : (
        <ContentPlaceholder content={content}>
          <Section>
            <SkeletonBlock height={160} radius="hero" />
            <SkeletonRows rowCount={6} tileSize={46} />
          </Section>
        </ContentPlaceholder>
      )}
    </Screen>
  );
}
