import { Injectable } from '@nestjs/common';
import type { Guide } from '../../../domain/src/index.ts';
import { Database, type Queryable } from '../database/database.ts';

export type StoredGuide = Guide & { isPublished: boolean };

const COLUMNS = `
  id, kind, payload, valid_to AS "validTo", is_published AS "isPublished",
  is_sample AS "isSample", updated_at AS "updatedAt"`;

@Injectable()
export class GuidesRepository {
  constructor(private readonly database: Database) {}

  listPublished(now: Date): Promise<StoredGuide[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM guides
       WHERE is_published AND (valid_to IS NULL OR valid_to > $1)
       ORDER BY id`,
      [now],
    );
  }

  async upsert(guides: StoredGuide[], transaction: Queryable = this.database): Promise<void> {
    await transaction.query(
      `INSERT INTO guides (id, kind, payload, valid_to, is_published, is_sample, updated_at)
       SELECT * FROM jsonb_to_recordset($1) AS guide(
         id text, kind text, payload jsonb, "validTo" timestamptz, "isPublished" boolean,
         "isSample" boolean, "updatedAt" timestamptz)
       ON CONFLICT (id) DO UPDATE SET
         kind = excluded.kind, payload = excluded.payload, valid_to = excluded.valid_to,
         is_published = excluded.is_published, is_sample = excluded.is_sample,
         updated_at = excluded.updated_at`,
      [JSON.stringify(guides)],
    );
  }
}
