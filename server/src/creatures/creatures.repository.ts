import { Injectable } from '@nestjs/common';
import { getMediaId, listScreenshotUris } from '../../../domain/src/index.ts';
import { Database, type Queryable } from '../database/database.ts';
import type { CreatureRecord } from './merge-records.ts';

export interface CollectionCounters {
  revision: number;
  recordCount: number;
}

const RECORD_COLUMNS = `id, updated_at AS "updatedAt", creature,
  clamped_timestamps AS "clampedTimestamps"`;

function listMediaIds({ creature }: CreatureRecord): string[] | undefined {
  const mediaPaths = creature ? listScreenshotUris(creature) : [];
  return mediaPaths.length > 0 ? mediaPaths.map(getMediaId) : undefined;
}

@Injectable()
export class CreaturesRepository {
  constructor(private readonly database: Database) {}

  listAfter(userId: string, cursor: number, limit: number) {
    return this.database.query<CreatureRecord & { revision: number }>(
      `SELECT ${RECORD_COLUMNS}, revision FROM creatures
       WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3`,
      [userId, cursor, limit],
    );
  }

  /** Blocks the user's other writes until `transaction` ends. */
  async lockCollection(transaction: Queryable, userId: string): Promise<CollectionCounters> {
    const [counters] = await transaction.query<CollectionCounters>(
      `INSERT INTO collections (user_id) VALUES ($1)
       ON CONFLICT (user_id) DO UPDATE SET revision = collections.revision
       RETURNING revision, record_count AS "recordCount"`,
      [userId],
    );
    return counters!;
  }

  /** Returns the records with `ids`, and the buddy. */
  async listForMerge(
    transaction: Queryable,
    userId: string,
    ids: string[],
  ): Promise<CreatureRecord[]> {
    // Without statistics the estimate triggers JIT compilation, which costs more than the query.
    await transaction.query('SET LOCAL jit = off');
    // OFFSET 0 forces one key lookup per id. Until the statistics include a new collection, the
    // planner otherwise scans the collection or the table for each batch.
    return transaction.query<CreatureRecord>(
      `SELECT ${RECORD_COLUMNS} FROM unnest($2::uuid[]) AS uploaded_id,
         LATERAL (SELECT * FROM creatures WHERE id = uploaded_id OFFSET 0) AS match
       WHERE user_id = $1 AND NOT is_buddy
       UNION ALL
       SELECT ${RECORD_COLUMNS} FROM creatures WHERE user_id = $1 AND is_buddy`,
      [userId, ids],
    );
  }

  /** Gives `records` the consecutive revisions that end at `counters.revision`. */
  async saveRecords(
    transaction: Queryable,
    userId: string,
    records: CreatureRecord[],
    counters: CollectionCounters,
  ): Promise<void> {
    // The unique index is checked row by row, so a new buddy comes after the former one.
    const rows = [
      ...records.filter(({ creature }) => !creature?.isBuddy),
      ...records.filter(({ creature }) => creature?.isBuddy),
    ].map((record, index) => ({
      ...record,
      revision: counters.revision - records.length + index + 1,
      mediaIds: listMediaIds(record),
    }));
    await transaction.query(
      `WITH counters AS (
         UPDATE collections SET revision = $3, record_count = $4 WHERE user_id = $1
       )
       INSERT INTO creatures
         (user_id, id, revision, updated_at, creature, media_ids, clamped_timestamps)
       SELECT $1::uuid, * FROM jsonb_to_recordset($2) AS record (
         id uuid, revision bigint, "updatedAt" timestamptz, creature jsonb, "mediaIds" uuid[],
         "clampedTimestamps" text[])
       ON CONFLICT (id, user_id) DO UPDATE SET
         revision = excluded.revision, updated_at = excluded.updated_at,
         creature = excluded.creature, media_ids = excluded.media_ids,
         clamped_timestamps = excluded.clamped_timestamps`,
      [userId, JSON.stringify(rows), counters.revision, counters.recordCount],
    );
  }
}
