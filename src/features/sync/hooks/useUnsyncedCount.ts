import { isMediaPath, listScreenshotUris } from '../../../../domain/src';
import { type CollectionIndex, useCollectionState } from '../../../store/collection';
import { useAccount } from '../../../store/session';
import { hasOtherOwner } from '../engine/ownership';

function countUnsyncedRecords(index: CollectionIndex): number {
  const syncedWithLocalScreenshot = [...index.screenshotIds].filter(
    id =>
      index.records.get(id)!.syncState === 'synced' &&
      !listScreenshotUris(index.findCreature(id)!).every(isMediaPath),
  );
  return index.pendingIds.size + index.rejectedIds.size + syncedWithLocalScreenshot.length;
}

/** The number of creatures with a change that the signed-in account does not have. */
export function useUnsyncedCount(): number {
  const accountId = useAccount()?.id;
  return useCollectionState(({ index }) => {
    if (!index) {
      return 0;
    }
    return accountId !== undefined && hasOtherOwner(index, accountId)
      ? index.listCreatures().length
      : countUnsyncedRecords(index);
  });
}
