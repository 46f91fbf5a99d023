import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Species } from '../../../../domain/src';
import { useCatalog, useGameNames } from '../../../catalog';
import { CreatureTile } from '../../../components/creature';
import { Badge, Button, Card, Column, Icon, ListRow } from '../../../components/ui';
import { useServices } from '../../../services';
import { spacing } from '../../../theme';
import {
  changeSpecies,
  CreatureBadges,
  MoveFields,
  SpeciesFormField,
  StatusField,
} from '../../collection';
import type { PlanEntry } from '../hooks/useImportPlan';
import { useStatsText } from '../hooks/useStatsText';
import { type DraftEdits, updateDraft } from '../store/batchStore';
import { MatchOptions } from './MatchOptions';

function PlanFields({ entry: { draft, appraisal, creature, needsReview } }: { entry: PlanEntry }) {
  const { t } = useTranslation('import');
  const services = useServices();
  const catalog = useCatalog();
  const addEdits = (edits: DraftEdits) =>
    updateDraft(services, draft.id, { edits: { ...draft.edits, ...edits } });

  function selectForm(species: Species) {
    const { form } = species;
    const { fast, charged } = { ...creature, ...changeSpecies(catalog, creature, species) };
    // A form that fits the scan also settles the level. Any other keeps the scanned values.
    const answers = appraisal.formCandidates.includes(form)
      ? { ...draft.answers, form }
      : draft.answers;
    updateDraft(services, draft.id, {
      answers,
      edits: { ...draft.edits, form, fast, charged },
    });
  }

  return (
    <Column gap="m" style={styles.fields}>
      <SpeciesFormField value={creature} onChange={selectForm} />
      <StatusField
        values={creature}
        onChange={({ status, charged }) => addEdits({ status, charged })}
      />
      <MoveFields values={creature} onChange={addEdits} />
      {needsReview && (
        <Button
          variant="text"
          label={t('summary.reviewAgain')}
          onPress={() =>
            updateDraft(services, draft.id, { answers: {}, edits: {}, isDeferred: false })
          }
        />
      )}
    </Column>
  );
}

/** One creature that the import will save. It opens to set what a screenshot cannot show. */
export function PlanCard({ entry }: { entry: PlanEntry }) {
  const { t } = useTranslation(['import', 'collection']);
  const { getSpeciesName } = useGameNames();
  const getStatsText = useStatsText();
  const [isExpanded, setIsExpanded] = useState(false);
  const { creature, previous, appraisal, candidates, isChoice, isUndecided } = entry;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<CreatureTile species={creature} size={48} />}
        title={getSpeciesName(creature)}
        titleAccessory={
          <>
            {!isUndecided && (
              <Badge
                tone={previous ? 'accent' : 'success'}
                label={t(previous ? 'summary.update' : 'summary.new')}
              />
            )}
            {appraisal.megaKind && <Badge tone="shadow" label={t('summary.mega')} />}
            {creature.needsDetails && <Badge tone="warning" label={t('collection:needsDetails')} />}
            <CreatureBadges creature={creature} />
          </>
        }
        subtitle={getStatsText(creature)}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="secondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {candidates.length > 0 && (isChoice || isExpanded) && <MatchOptions entry={entry} />}
      {isExpanded && !isUndecided && <PlanFields entry={entry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.none, paddingVertical: 2 },
  fields: { paddingBottom: spacing.m },
});
