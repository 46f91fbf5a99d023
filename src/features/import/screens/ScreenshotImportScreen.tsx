import { useTranslation } from 'react-i18next';
import { Screen, SkeletonRows, StackHeader } from '../../../components/ui';
import { useIsStoreLoaded } from '../../../hooks/useIsStoreLoaded';
import { useServices } from '../../../services';
import { useCreatures } from '../../../store/collection';
import { CollectionPlaceholder } from '../../collection';
import { ImportIntro } from '../components/ImportIntro';
import { ImportSummary } from '../components/ImportSummary';
import { ReviewStep } from '../components/ReviewStep';
import { ScanProgress } from '../components/ScanProgress';
import { useImportBatch } from '../hooks/useImportBatch';
import { getBatchStore } from '../store/batchStore';

/** The stored batch alone decides the step, so the import resumes wherever it stopped. */
export function ScreenshotImportScreen() {
  const { t } = useTranslation('import');
  const batch = useImportBatch();
  const creatures = useCreatures();
  const isBatchLoaded = useIsStoreLoaded(getBatchStore(useServices()));

  if (!creatures || !isBatchLoaded) {
    return (
      <Screen isPlain header={<StackHeader title={t('title')} />}>
        <CollectionPlaceholder>
          <SkeletonRows rowCount={5} />
        </CollectionPlaceholder>
      </Screen>
    );
  }
  if (batch.drafts.length === 0) {
    return <ImportIntro />;
  }
  if (batch.isScanning) {
    return <ScanProgress batch={batch} />;
  }

  const resolved = batch.resolvedDrafts.find(
    ({ draft, appraisal }) => !draft.isDeferred && appraisal.unreadFields.length > 0,
  );
  if (resolved) {
    const field = resolved.appraisal.unreadFields[0]!;
    return (
      <ReviewStep
        key={`${resolved.draft.id}:${field}`}
        batch={batch}
        creatures={creatures}
        resolved={resolved}
        field={field}
      />
    );
  }
  return <ImportSummary batch={batch} creatures={creatures} />;
}
