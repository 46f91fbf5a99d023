import { type Creature, isMediaPath, replaceScreenshotUris } from '../../../../domain/src';
import { getErrorCode } from '../../../api/ApiError';
import { readData } from '../../../api/client';
import type { CreatureUploadResult } from '../../../api/schema.generated';
import {
  type CollectionChanges,
  type CollectionIndex,
  type CollectionRecord,
  splitIntoChunks,
} from '../../../store/collection';
import { hasNewerLocalEdit, listRemoteRecords } from './remoteRecords';
import type { SyncSession } from './syncSession';

/** About 200 kB, which a slow mobile connection sends within the request timeout. */
const BATCH_LENGTH = 500;
/** One batch is prepared and validated while the database stores the other. */
const CONCURRENT_REQUEST_COUNT = 2;

function omitLocalScreenshots(creature: Creature): Creature {
  return replaceScreenshotUris(creature, ({ screenshotUri }) =>
    screenshotUri !== null && isMediaPath(screenshotUri) ? screenshotUri : null,
  );
}

function planAcknowledgement(
  index: CollectionIndex,
  batch: CollectionRecord[],
  result: CreatureUploadResult,
): CollectionChanges {
  const rejectedIds = new Set(result.rejections.map(({ id }) => id));
  const records = new Map<string, CollectionRecord>();
  // A record that was edited during the request stays pending.
  for (const record of batch.filter(sent => index.records.get(sent.id) === sent)) {
    const syncState = rejectedIds.has(record.id) ? 'rejected' : 'synced';
    records.set(record.id, { ...record, syncState });
  }
  for (const correction of listRemoteRecords(index, result)) {
    const isAcknowledged = records.get(correction.id)?.syncState === 'synced';
    if (isAcknowledged || !hasNewerLocalEdit(index, correction)) {
      records.set(correction.id, correction);
    }
  }
  const { metadata } = index;
  const cursor = metadata.cursor === result.previousCursor ? result.cursor : metadata.cursor;
  return { records: [...records.values()], metadata: { ...metadata, cursor } };
}

async function uploadBatch(session: SyncSession, batch: CollectionRecord[]): Promise<void> {
  const { api, headers, ownerId, index } = session;
  const body = {
    ownerId,
    creatures: batch.flatMap(({ creature }) => (creature ? omitLocalScreenshots(creature) : [])),
    deletions: batch.flatMap(({ id, updatedAt, creature }) => (creature ? [] : { id, updatedAt })),
  };
  const result = await readData(api.POST('/creatures/batch', { headers, body }));
  await session.commit(() => planAcknowledgement(index, batch, result));
}

/** Halves a batch that exceeds the server's body limit. */
async function uploadInParts(session: SyncSession, batch: CollectionRecord[]): Promise<void> {
  try {
    await uploadBatch(session, batch);
  } catch (error) {
    if (getErrorCode(error) !== 'payload_too_large' || batch.length === 1) {
      throw error;
    }
    for (const part of splitIntoChunks(batch, Math.ceil(batch.length / 2))) {
      await uploadInParts(session, part);
    }
  }
}

async function drainQueue(session: SyncSession, queue: CollectionRecord[][]): Promise<void> {
  while (queue.length > 0) {
    await uploadInParts(session, queue.shift()!);
  }
}

/** Empties the outbox. A record leaves it only with the server's reply, so a repeat is harmless. */
export async function uploadRecords(session: SyncSession): Promise<void> {
  const { pendingIds, records } = session.index;
  while (pendingIds.size > 0) {
    const queue = splitIntoChunks(
      [...pendingIds].map(id => records.get(id)!),
      BATCH_LENGTH,
    );
    const workers = Array.from({ length: CONCURRENT_REQUEST_COUNT }, () =>
      drainQueue(session, queue),
    );
    // A failure waits for the other worker, whose late reply could overwrite a newer download.
    await Promise.allSettled(workers);
    await Promise.all(workers);
  }
}
