import { useMemo } from 'react';
import { type Creature, planImport, proposeMatches } from '../../../../domain/src';
import { useCatalog } from '../../../catalog';
import { useServices } from '../../../services';
import { listImportItems, type ResolvedDraft } from '../utils/resolveDrafts';
import type { ImportBatchState } from './useImportBatch';

/** Returns one entry for each creature that saving would write, with the player's edits applied. */
export function useImportPlan(
  { resolvedDrafts, decisions }: ImportBatchState,
  creatures: Creature[],
) {
  const catalog = useCatalog();
  const { clock } = useServices();

  return useMemo(() => {
    const items = listImportItems(resolvedDrafts);
    const proposals = proposeMatches(items, creatures);
    const plan = planImport({ items, creatures, decisions, catalog, nowMs: clock.getNowMs() });
    const entries = plan.map(({ creature, previous, itemIds, hasBuddyBoost }) => {
      const resolved = resolvedDrafts.find(({ draft }) => draft.id === itemIds[0]) as ResolvedDraft;
      const { id, edits } = resolved.draft;
      const proposal = proposals[id]!;
      const candidateIds =
        proposal.kind === 'choose'
          ? proposal.candidateIds
          : proposal.kind === 'update'
            ? [proposal.creatureId]
            : [];
      return {
        ...resolved,
        creature: { ...creature, ...edits, isBuddy: creature.isBuddy || hasBuddyBoost },
        previous,
        candidates: creatures.filter(saved => candidateIds.includes(saved.id)),
        isChoice: proposal.kind === 'choose',
        isUndecided: proposal.kind === 'choose' && !decisions[id],
      };
    });
    return { entries, proposals };
  }, [resolvedDrafts, decisions, creatures, catalog, clock]);
}

export type PlanEntry = ReturnType<typeof useImportPlan>['entries'][number];
