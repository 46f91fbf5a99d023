import { useTranslation } from 'react-i18next';
import type { MatchDecision } from '../../../../domain/src';
import { OptionList, Text } from '../../../components/ui';
import { useFormat } from '../../../i18n';
import { useServices } from '../../../services';
import type { PlanEntry } from '../hooks/useImportPlan';
import { useStatsText } from '../hooks/useStatsText';
import { getBatchStore, updateDraft } from '../store/batchStore';

/** The saved creatures that the screenshot can update, and the option to keep both. */
export function MatchOptions({
  entry: { draft, candidates, previous, isUndecided },
}: {
  entry: PlanEntry;
}) {
  const { t } = useTranslation('import');
  const services = useServices();
  const store = getBatchStore(services);
  const { formatIsoDate } = useFormat();
  const getStatsText = useStatsText();
  const options = [
    ...candidates.map(saved => ({
      value: saved.id as string | null,
      label: t('match.update'),
      description: [saved.nickname, getStatsText(saved)].filter(Boolean).join(' · '),
    })),
    { value: null, label: t('match.keepBoth'), description: t('match.keepBothHint') },
  ];

  function selectTarget(creatureId: string | null) {
    const decision: MatchDecision =
      creatureId === null ? { action: 'keep_both' } : { action: 'update', creatureId };
    if (creatureId !== (previous?.id ?? null)) {
      // The edits include the former target's tags and moves, which would replace this one's.
      updateDraft(services, draft.id, { edits: {} });
    }
    store.setState(({ decisions }) => ({ decisions: { ...decisions, [draft.id]: decision } }));
  }

  return (
    <>
      <Text variant="label" color={isUndecided ? 'warning' : 'secondary'}>
        {t('match.question', {
          count: candidates.length,
          date: formatIsoDate(candidates[0]!.caughtDate!),
        })}
      </Text>
      <OptionList
        options={options}
        selectedValues={isUndecided ? [] : [previous?.id ?? null]}
        onSelect={selectTarget}
      />
    </>
  );
}
