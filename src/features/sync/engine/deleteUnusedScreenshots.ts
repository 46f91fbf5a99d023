import { isMediaPath } from '../../../../domain/src';
import type { Services } from '../../../services';
import { getCollectionStore } from '../../../store/collection';
import { listDraftScreenshotUris } from '../../import';

/** Deletes the files that no creature or import draft uses, and forgets the copies whose file is gone. */
export async function deleteUnusedScreenshots(services: Services): Promise<void> {
  const { files } = services;
  const store = getCollectionStore(services);
  const fileUris = await files.listPermanentUris();
  const draftUris = await listDraftScreenshotUris(services);
  const fileLocations = new Set(fileUris.map(files.resolvePermanentUri));
  let unusedUris: string[] = [];

  await store.commit(index => {
    // A corrupt record can still be restored, and its screenshots are unknown.
    if (index.corruptIds.size > 0) {
      return undefined;
    }
    const uris = index.listScreenshotUris();
    const copies = Object.entries(index.metadata.localUrisByMediaPath);
    const usedCopies = copies.filter(
      ([mediaPath, uri]) =>
        uris.includes(mediaPath) && fileLocations.has(files.resolvePermanentUri(uri)),
    );
    const usedUris = [
      ...draftUris,
      ...uris.filter(uri => !isMediaPath(uri)),
      ...usedCopies.map(([, uri]) => uri),
    ];
    const usedLocations = new Set(usedUris.map(files.resolvePermanentUri));
    unusedUris = fileUris.filter(uri => !usedLocations.has(files.resolvePermanentUri(uri)));
    return usedCopies.length === copies.length
      ? undefined
      : { metadata: { ...index.metadata, localUrisByMediaPath: Object.fromEntries(usedCopies) } };
  });
  await Promise.all(unusedUris.map(files.deleteFile));
}
