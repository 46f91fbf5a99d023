import type { Creature } from '../collection/creature.ts';
import { IV_FIELDS, type Ivs } from '../stats/combatStats.ts';
import type { Appraisal } from './types.ts';

/** One reviewed screenshot. A scan without a species cannot be saved, so it is not an item. */
export interface ImportItem {
  /** A UUID. It becomes the creature's id when the item creates one. */
  id: string;
  appraisal: Appraisal & { speciesId: string };
  /** The permanent copy without the speech bubble, for a Mega screenshot. */
  megaScreenshotUri?: string;
}

export type MatchProposal =
  | { kind: 'create' }
  | { kind: 'update'; creatureId: string }
  /** The same creature as the earlier item `itemId`, whose outcome it shares. */
  | { kind: 'duplicate'; itemId: string }
  | { kind: 'choose'; reason: 'different_ivs' | 'several_candidates'; candidateIds: string[] };

export type MatchDecision = { action: 'update'; creatureId: string } | { action: 'keep_both' };

/** Both are keyed by item id. */
export type MatchProposals = Record<string, MatchProposal>;
export type MatchDecisions = Record<string, MatchDecision>;

/** From the best match to the worst. */
const IV_RELATIONS = ['equal', 'unknown', 'different'] as const;
type IvRelation = (typeof IV_RELATIONS)[number];

export function compareIvs(saved: Pick<Creature, keyof Ivs>, scanned: Ivs | null): IvRelation {
  if (!scanned) {
    return 'unknown';
  }
  if (IV_FIELDS.some(field => saved[field] !== null && saved[field] !== scanned[field])) {
    return 'different';
  }
  return IV_FIELDS.some(field => saved[field] === null) ? 'unknown' : 'equal';
}

type MatchKey = Pick<Creature, 'speciesId' | 'caughtDate'>;

function hasSameKey(first: MatchKey, second: MatchKey): boolean {
  return (
    first.caughtDate !== null &&
    first.caughtDate === second.caughtDate &&
    first.speciesId === second.speciesId
  );
}

function isDuplicate({ appraisal: first }: ImportItem, { appraisal: second }: ImportItem): boolean {
  return (
    hasSameKey(first, second) && first.ivs !== null && compareIvs(first.ivs, second.ivs) === 'equal'
  );
}

function proposeCandidates(candidates: Creature[], relation: IvRelation): MatchProposal {
  const candidateIds = candidates.map(creature => creature.id);
  if (candidateIds.length > 1) {
    return { kind: 'choose', reason: 'several_candidates', candidateIds };
  }
  return relation === 'different'
    ? { kind: 'choose', reason: 'different_ivs', candidateIds }
    : { kind: 'update', creatureId: candidateIds[0]! };
}

/**
 * Matches each item with the saved creatures of the same species and caught date. Better matches
 * are assigned first, and a creature that one item updates is no candidate for another.
 */
export function proposeMatches(
  items: readonly ImportItem[],
  creatures: readonly Creature[],
): MatchProposals {
  const proposals: MatchProposals = {};
  for (const item of items) {
    const original = items.find(other => other === item || isDuplicate(other, item))!;
    proposals[item.id] =
      original === item ? { kind: 'create' } : { kind: 'duplicate', itemId: original.id };
  }

  const updatedIds = new Set<string>();
  for (const relation of IV_RELATIONS) {
    for (const { id, appraisal } of items.filter(item => proposals[item.id]!.kind === 'create')) {
      const candidates = creatures.filter(
        creature =>
          hasSameKey(creature, appraisal) &&
          !updatedIds.has(creature.id) &&
          compareIvs(creature, appraisal.ivs) === relation,
      );
      if (candidates.length > 0) {
        const proposal = proposeCandidates(candidates, relation);
        proposals[id] = proposal;
        if (proposal.kind === 'update') {
          updatedIds.add(proposal.creatureId);
        }
      }
    }
  }
  return proposals;
}

/**
 * Adds `action` to `decisions` for every open choice. Update skips an item with several
 * candidates, and one whose only candidate another item already updates.
 */
export function decideForBatch(
  proposals: MatchProposals,
  decisions: MatchDecisions,
  action: MatchDecision['action'],
): MatchDecisions {
  const result = { ...decisions };
  const isUpdated = (creatureId: string) =>
    Object.values(result).some(
      decision => decision.action === 'update' && decision.creatureId === creatureId,
    );
  for (const [itemId, proposal] of Object.entries(proposals)) {
    if (proposal.kind !== 'choose' || result[itemId]) {
      continue;
    }
    const creatureId = proposal.candidateIds[0]!;
    if (action === 'keep_both') {
      result[itemId] = { action };
    } else if (proposal.reason === 'different_ivs' && !isUpdated(creatureId)) {
      result[itemId] = { action, creatureId };
    }
  }
  return result;
}
