import { useTranslation } from 'react-i18next';
import { Screen, Section, SkeletonRows, StackHeader } from '../../../components/ui';
import { useCreatures } from '../../../store/collection';
import { CollectionPlaceholder } from '../../collection';
import { ImportIntro } from '../components/ImportIntro';
import { ImportSummary } from '../components/ImportSummary';
import { ReviewStep } from '../components/ReviewStep';
import { ScanProgress } from '../components/ScanProgress';
import { useImportBatch } from '../hooks/useImportBatch';

/** The stored batch alone decides the step, so the import resumes wherever it stopped. */
export function ScreenshotImportScreen() {
  const { t } = useTranslation('import');
  const batch = useImportBatch();
  const creatures = useCreatures();

  if (!creatures) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <CollectionPlaceholder>
          <Section>
            <SkeletonRows rowCount={5} />
          </Section>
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
