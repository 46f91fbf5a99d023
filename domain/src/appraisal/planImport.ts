import type { Catalog } from '../catalog/createCatalog.ts';
import type { Creature } from '../collection/creature.ts';
import { createCreature, updateCreature } from '../collection/creatureRecord.ts';
import { createCreatureValues, type CreatureValues } from '../collection/creatureValues.ts';
import { mergeAppraisal } from './mergeAppraisal.ts';
import {
  proposeMatches,
  type ImportItem,
  type MatchDecision,
  type MatchDecisions,
  type MatchProposal,
} from './proposeMatches.ts';

export interface ImportPlanInput {
  items: readonly ImportItem[];
  creatures: readonly Creature[];
  /** A choice without a decision keeps both records. */
  decisions: MatchDecisions;
  catalog: Catalog;
  nowMs: number;
}

export interface PlannedCreature {
  creature: Creature;
  /** The record to restore on undo, or null when the import creates the creature. */
  previous: Creature | null;
  itemIds: string[];
  /** A screenshot shows the Best Buddy boost. The plan leaves the one-buddy rule to the caller. */
  hasBuddyBoost: boolean;
}

function getTargetId(proposal: MatchProposal, decision: MatchDecision | undefined): string | null {
  if (proposal.kind === 'update') {
    return decision?.action === 'keep_both' ? null : proposal.creatureId;
  }
  const isChosen =
    proposal.kind === 'choose' &&
    decision?.action === 'update' &&
    proposal.candidateIds.includes(decision.creatureId);
  return isChosen ? decision.creatureId : null;
}

/** A level never decreases, so the highest one is the latest. Megas come last, to keep base values. */
function sortForMerge(items: ImportItem[]): ImportItem[] {
  return [...items].sort(
    ({ appraisal: first }, { appraisal: second }) =>
      Number(first.megaKind !== null) - Number(second.megaKind !== null) ||
      (first.level ?? 0) - (second.level ?? 0),
  );
}

function planCreature(
  items: ImportItem[],
  previous: Creature | null,
  { catalog, nowMs }: ImportPlanInput,
): PlannedCreature {
  const { id, appraisal } = items[0]!;
  const { speciesId, formCandidates } = appraisal;
  const values = sortForMerge(items).reduce<CreatureValues>(
    (merged, item) => mergeAppraisal(merged, item, catalog),
    previous ?? createCreatureValues({ speciesId, form: formCandidates[0] ?? 'normal' }),
  );
  const isFormKnown =
    values.form === previous?.form || items.some(item => item.appraisal.form !== null);
  const changes = { ...values, needsDetails: values.caughtDate === null || !isFormKnown };
  return {
    creature: previous
      ? updateCreature(previous, changes, nowMs)
      : createCreature(changes, id, nowMs),
    previous,
    itemIds: items.map(item => item.id),
    hasBuddyBoost: items.some(item => item.appraisal.hasBuddyBoost),
  };
}

/** Returns the records that the import writes, one for each distinct creature, in item order. */
export function planImport(input: ImportPlanInput): PlannedCreature[] {
  const { items, creatures, decisions } = input;
  const proposals = proposeMatches(items, creatures);
  const plan: PlannedCreature[] = [];
  for (const item of items.filter(({ id }) => proposals[id]!.kind !== 'duplicate')) {
    const duplicates = items.filter(({ id }) => {
      const proposal = proposals[id]!;
      return proposal.kind === 'duplicate' && proposal.itemId === item.id;
    });
    const targetId = getTargetId(proposals[item.id]!, decisions[item.id]);
    // Items that are not duplicates are different creatures, so a record takes only the first.
    const isAvailable = !plan.some(({ previous }) => previous?.id === targetId);
    const target = isAvailable ? creatures.find(({ id }) => id === targetId) : undefined;
    plan.push(planCreature([item, ...duplicates], target ?? null, input));
  }
  return plan;
}
