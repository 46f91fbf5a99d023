import { isMediaPath, replaceScreenshotUris } from '../../../../domain/src';
import {
  type CollectionChanges,
  type CollectionIndex,
  createPendingRecord,
  INITIAL_METADATA,
} from '../../../store/collection';

/** Whether syncing with `accountId` would upload creatures that came from another account. */
export function hasOtherOwner(index: CollectionIndex, accountId: string): boolean {
  const { ownerId } = index.metadata;
  return ownerId !== null && ownerId !== accountId && index.listCreatures().length > 0;
}

/** Queues every creature for `ownerId`. The former owner's tombstones and media ids stay behind. */
export function planOwnerChange(index: CollectionIndex, ownerId: string): CollectionChanges {
  if (index.metadata.ownerId === null) {
    // Before the first sign-in every record is pending and none is a tombstone.
    return { metadata: { ...INITIAL_METADATA, ownerId } };
  }
  const getLocalUri = (uri: string | null) =>
    uri !== null && isMediaPath(uri) ? (index.metadata.localUrisByMediaPath[uri] ?? null) : uri;
  return {
    records: index.listCreatures().map(creature =>
      createPendingRecord(
        creature.id,
        replaceScreenshotUris(creature, ({ screenshotUri }) => getLocalUri(screenshotUri)),
        creature.updatedAt,
      ),
    ),
    removedIds: [...index.records.keys()].filter(id => !index.findCreature(id)),
    metadata: { ...INITIAL_METADATA, ownerId },
  };
}

/** Empties the device without tombstones, so no account loses a creature. */
export function planRemoval(index: CollectionIndex): CollectionChanges {
  return { removedIds: [...index.records.keys(), ...index.corruptIds], metadata: INITIAL_METADATA };
}
