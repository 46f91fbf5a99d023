import { type Creature, isMediaPath, replaceScreenshotUris } from '../../../../domain/src';
import type { CreaturePage } from '../../../api/schema.generated';
import type { CollectionIndex, CollectionRecord } from '../../../store/collection';

/** The server has null in place of a screenshot that is still only on this device. */
function keepLocalScreenshots(remote: Creature, local: Creature | undefined): Creature {
  return replaceScreenshotUris(remote, ({ kind, screenshotUri }) => {
    const localUri = local?.megaForms.find(mega => mega.kind === kind)?.screenshotUri;
    return screenshotUri ?? (localUri && !isMediaPath(localUri) ? localUri : null);
  });
}

export function listRemoteRecords(
  index: CollectionIndex,
  { creatures, deletions }: Pick<CreaturePage, 'creatures' | 'deletions'>,
): CollectionRecord[] {
  const syncState = 'synced' as const;
  return [
    ...creatures.map(creature => ({
      id: creature.id,
      updatedAt: creature.updatedAt,
      creature: keepLocalScreenshots(creature, index.findCreature(creature.id)),
      syncState,
    })),
    ...deletions.map(({ id, updatedAt }) => ({ id, updatedAt, creature: null, syncState })),
  ];
}

/** Only a later edit that the server does not have outlives `remote`. The server wins a tie. */
export function hasNewerLocalEdit(index: CollectionIndex, remote: CollectionRecord): boolean {
  const local = index.records.get(remote.id);
  return (
    local !== undefined &&
    local.syncState !== 'synced' &&
    Date.parse(local.updatedAt) > Date.parse(remote.updatedAt)
  );
}
