import { useTranslation } from 'react-i18next';
import {
  Button,
  ProgressBar,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
} from '../../../components/ui';
import { useServices } from '../../../services';
import type { ImportBatchState } from '../hooks/useImportBatch';
import { removeDrafts } from '../store/batchStore';
import { DraftRow } from './DraftRow';

export function ScanProgress({ batch: { drafts, resolvedDrafts } }: { batch: ImportBatchState }) {
  const { t } = useTranslation(['import', 'common']);
  const services = useServices();
  const currentIndex = drafts.findIndex(draft => draft.result === null);
  const progressText = t('scan.progress', { number: currentIndex + 1, total: drafts.length });
  // The screenshots that have been read go on to review.
  const cancelScan = () => removeDrafts(services, draft => draft.result === null);

  return (
    <Screen
      isPlain
      header={<StackHeader title={t('title')} />}
      actions={<Button variant="secondary" label={t('common:cancel')} onPress={cancelScan} />}
    >
      <ScreenScrollView tabIndex={0}>
        <Section title={progressText}>
          <ProgressBar fraction={currentIndex / drafts.length} label={progressText} />
          <RowGroup>
            {drafts.map((draft, index) => (
              <DraftRow
                key={draft.id}
                draft={draft}
                index={index}
                isScanning={index === currentIndex}
                appraisal={resolvedDrafts.find(resolved => resolved.draft === draft)?.appraisal}
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
