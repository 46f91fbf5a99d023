import { getMediaId, isMediaPath, replaceScreenshotUris } from '../../../../domain/src';
import { type ApiErrorCode, getErrorCode } from '../../../api/ApiError';
import { createTimeoutFetch, readData } from '../../../api/client';
import {
  type CollectionIndex,
  createPendingRecord,
  type SyncMetadata,
} from '../../../store/collection';
import type { SyncSession } from './syncSession';

const TRANSFER_TIMEOUT_MS = 60_000;
const REFUSAL_CODES: (ApiErrorCode | undefined)[] = [
  'not_found',
  'payload_too_large',
  'quota_exceeded',
  'unsupported_media_type',
];

function addLocalUri({ metadata }: CollectionIndex, mediaPath: string, uri: string): SyncMetadata {
  return {
    ...metadata,
    localUrisByMediaPath: { ...metadata.localUrisByMediaPath, [mediaPath]: uri },
  };
}

function listRecordsWithMediaPath(index: CollectionIndex, localUri: string, mediaPath: string) {
  return [...index.screenshotIds].flatMap(id => {
    const creature = index.findCreature(id)!;
    const updated = replaceScreenshotUris(creature, ({ screenshotUri }) =>
      screenshotUri === localUri ? mediaPath : screenshotUri,
    );
    // The smallest step, because this is not the player's edit and must not win over one.
    const updatedAt = new Date(Date.parse(creature.updatedAt) + 1).toISOString();
    return updated === creature ? [] : createPendingRecord(id, updated, updatedAt);
  });
}

/** Returns false when the file is missing. */
async function uploadScreenshot(session: SyncSession, localUri: string): Promise<boolean> {
  const { services, api, headers, index } = session;
  const file = await services.files.createFormPart(localUri).catch(() => undefined);
  if (!file) {
    return false;
  }
  const form = new FormData();
  form.append('file', file);
  const { uri: mediaPath } = await readData(
    api.POST('/media', {
      headers,
      body: { file },
      bodySerializer: () => form,
      fetch: createTimeoutFetch(services, TRANSFER_TIMEOUT_MS),
    }),
  );
  await session.commit(() => ({
    records: listRecordsWithMediaPath(index, localUri, mediaPath),
    metadata: addLocalUri(index, mediaPath, localUri),
  }));
  return true;
}

async function downloadScreenshot(session: SyncSession, mediaPath: string): Promise<void> {
  const { services, api, headers, index } = session;
  const blob = await readData(
    api.GET('/media/{id}', {
      headers,
      params: { path: { id: getMediaId(mediaPath) } },
      parseAs: 'blob',
      fetch: createTimeoutFetch(services, TRANSFER_TIMEOUT_MS),
    }),
  );
  const localUri = await services.files.writePermanentBlob(blob);
  await session.commit(() => ({ metadata: addLocalUri(index, mediaPath, localUri) }));
}

/**
 * Uploads the screenshots that only the device has and downloads those that only the server has.
 * One that a retry would not transfer is added to `refusedUris` and skipped from then on.
 */
export async function transferScreenshots(
  session: SyncSession,
  refusedUris: Set<string>,
): Promise<void> {
  const { index } = session;
  const uris = index
    .listScreenshotUris()
    .filter(uri => !refusedUris.has(uri) && !index.metadata.localUrisByMediaPath[uri]);
  for (const uri of uris) {
    try {
      if (isMediaPath(uri)) {
        await downloadScreenshot(session, uri);
      } else if (!(await uploadScreenshot(session, uri))) {
        refusedUris.add(uri);
      }
    } catch (error) {
      if (!REFUSAL_CODES.includes(getErrorCode(error))) {
        throw error;
      }
      refusedUris.add(uri);
    }
  }
}
