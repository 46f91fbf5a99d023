import DatabaseZap from 'lucide-react-native/icons/database-zap';
import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Screen,
  Section,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
  StackHeader,
} from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useAppNavigation } from '../../../navigation/types';
import { useCollectionStatus } from '../../../store/collection';

/** Shown until the collection has loaded: the skeleton in `children`, or the failure. */
export function CollectionPlaceholder({ children }: PropsWithChildren) {
  const { t } = useTranslation(['collection', 'common']);
  const { status, retry } = useCollectionStatus();
  const retrying = useExclusiveAction(retry);
  return status === 'failed' ? (
    <EmptyState icon={DatabaseZap} title={t('loadFailed.title')} message={t('loadFailed.message')}>
      <Button
        variant="secondary"
        label={t('common:retry')}
        isLoading={retrying.isRunning}
        onPress={() => retrying.run()}
      />
    </EmptyState>
  ) : (
    <Skeleton>
      <Section>{children}</Section>
    </Skeleton>
  );
}

/** Replaces the screen of a creature that is still loading or is not in the collection. */
export function MissingCreatureScreen() {
  const { t } = useTranslation(['collection', 'common']);
  const navigation = useAppNavigation();
  const { status } = useCollectionStatus();
  return (
    <Screen isPlain header={<StackHeader title={t('common:tabs.collection')} />}>
      {status === 'loaded' ? (
        <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')}>
          <Button
            variant="secondary"
            label={t('notFound.leave')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      ) : (
        <CollectionPlaceholder>
          <SkeletonRows rowCount={1} tileSize={132} />
          <SkeletonBlock height={96} radius="control" />
          <SkeletonBlock height={96} radius="control" />
        </CollectionPlaceholder>
      )}
    </Screen>
  );
}
