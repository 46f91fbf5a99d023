import { useTranslation } from 'react-i18next';
import { type Creature, decideForBatch, type MatchDecision } from '../../../../domain/src';
import {
  ActionButtons,
  Button,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  StackHeader,
  Text,
} from '../../../components/ui';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useAppNavigation } from '../../../navigation/types';
import { useServices } from '../../../services';
import { useCollectionEdits } from '../../collection';
import type { ImportBatchState } from '../hooks/useImportBatch';
import { useImportPlan } from '../hooks/useImportPlan';
import { getBatchStore, removeDrafts } from '../store/batchStore';
import { DiscardButton } from './DiscardButton';
import { DraftRow } from './DraftRow';
import { PlanCard } from './PlanCard';

export function ImportSummary({
  batch,
  creatures,
}: {
  batch: ImportBatchState;
  creatures: Creature[];
}) {
  const { t } = useTranslation('import');
  const services = useServices();
  const navigation = useAppNavigation();
  const { saveCreatures } = useCollectionEdits();
  const { entries, proposals } = useImportPlan(batch, creatures);
  const count = entries.length;
  const undecidedCount = entries.filter(entry => entry.isUndecided).length;
  const omittedDrafts = batch.drafts.filter(draft => !(draft.id in proposals));

  const saving = useExclusiveAction(async () => {
    if (
      await saveCreatures(
        entries.map(entry => entry.creature),
        t('summary.saved', { count }),
      )
    ) {
      navigation.goBack();
      removeDrafts(services);
    }
  });

  function decideAll(action: MatchDecision['action']) {
    getBatchStore(services).setState({
      decisions: decideForBatch(proposals, batch.decisions, action),
    });
  }

  const action =
    count === 0 ? (
      <Button label={t('summary.chooseOthers')} onPress={() => removeDrafts(services)} />
    ) : (
      <Button
        label={
          undecidedCount > 0
            ? t('match.remaining', { count: undecidedCount })
            : t('summary.save', { count })
        }
        isDisabled={undecidedCount > 0}
        isLoading={saving.isRunning}
        onPress={() => saving.run()}
      />
    );

  return (
    <Screen
      header={<StackHeader title={t('summary.title')} actions={count > 0 && <DiscardButton />} />}
      actions={action}
    >
      <ScreenScrollView>
        {undecidedCount > 1 && (
          <Section title={t('match.batchTitle', { count: undecidedCount })}>
            <Text variant="secondary" color="secondary">
              {t('match.batchHint')}
            </Text>
            <ActionButtons
              secondary={{ label: t('match.updateAll'), onPress: () => decideAll('update') }}
              primary={{ label: t('match.keepAll'), onPress: () => decideAll('keep_both') }}
            />
          </Section>
        )}
        {count > 0 && (
          <Section title={t('summary.ready')}>
            <Text variant="secondary" color="secondary">
              {t('summary.hint')}
            </Text>
            {entries.map(entry => (
              <PlanCard key={entry.draft.id} entry={entry} />
            ))}
          </Section>
        )}
        {omittedDrafts.length > 0 && (
          <Section title={t('summary.omitted')}>
            <RowGroup>
              {omittedDrafts.map(draft => (
                <DraftRow key={draft.id} draft={draft} index={batch.drafts.indexOf(draft)} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
