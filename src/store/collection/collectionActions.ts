import { getNextUpdatedAt, validateCreature, type Creature } from '../../../domain/src';
import type { Clock } from '../../services/clock';
import { visitInChunks } from './chunks';
import type { CollectionIndex } from './CollectionIndex';
import type { CollectionStore } from './createCollectionStore';
import type { CollectionRecord } from './types';

/** Restores what an action replaced, as a new edit. Rejects when nothing was stored. */
export type Undo = () => Promise<void>;

/** Each action stores all of its input or, when it rejects, none. */
export interface CollectionActions {
  saveCreatures(creatures: readonly Creature[]): Promise<Undo>;
  deleteCreatures(ids: readonly string[]): Promise<Undo>;
}

/** The new value of each creature by id; null deletes. */
type Edits = Map<string, Creature | null>;

/** The last buddy in `edits` replaces every other buddy. */
function keepOneBuddy(index: CollectionIndex, edits: Edits): Edits {
  const editedBuddyIds = [...edits.keys()].filter(id => edits.get(id)?.isBuddy);
  const buddyId = editedBuddyIds.pop();
  if (buddyId === undefined) {
    return edits;
  }
  const result = new Map(edits);
  for (const id of [...index.buddyIds, ...editedBuddyIds]) {
    const creature = edits.has(id) ? edits.get(id) : index.findCreature(id);
    if (creature && id !== buddyId) {
      result.set(id, { ...creature, isBuddy: false });
    }
  }
  return result;
}

function assertValidCreature(creature: Creature): void {
  const errors = validateCreature(creature);
  if (Object.keys(errors).length > 0) {
    throw new RangeError(`Creature ${creature.id} has invalid fields: ${JSON.stringify(errors)}`);
  }
}

export function createPendingRecord(
  id: string,
  creature: Creature | null,
  updatedAt: string,
): CollectionRecord {
  return { id, updatedAt, creature: creature && { ...creature, updatedAt }, syncState: 'pending' };
}

export function createCollectionActions(store: CollectionStore, clock: Clock): CollectionActions {
  async function commitEdits(edits: Edits): Promise<Undo> {
    const inverseEdits: Edits = new Map();
    await store.commit(async index => {
      const nowMs = clock.getNowMs();
      const records: CollectionRecord[] = [];
      const removedIds: string[] = [];
      await visitInChunks([...keepOneBuddy(index, edits)], ([id, creature]) => {
        const previous = index.records.get(id);
        if (creature) {
          assertValidCreature(creature);
          const updatedAt = previous
            ? getNextUpdatedAt(previous.updatedAt, nowMs)
            : creature.updatedAt;
          records.push(createPendingRecord(id, creature, updatedAt));
        } else if (index.metadata.ownerId === null) {
          // No server has seen the creature, so it needs no tombstone.
          removedIds.push(id);
        } else if (previous?.creature) {
          records.push(createPendingRecord(id, null, getNextUpdatedAt(previous.updatedAt, nowMs)));
        }
        inverseEdits.set(id, previous?.creature ?? null);
      });
      return { records, removedIds };
    });
    return async () => void (await commitEdits(inverseEdits));
  }

  return {
    saveCreatures: creatures =>
      commitEdits(new Map(creatures.map(creature => [creature.id, creature]))),
    deleteCreatures: ids => commitEdits(new Map(ids.map(id => [id, null]))),
  };
}
