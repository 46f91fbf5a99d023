import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.ts';
import type { Queryable } from '../database/database.ts';
import type { Change } from './admin.schemas.ts';
import { ChangesRepository } from './changes.repository.ts';
import type { ContentRecord } from './content-record.ts';
import type { ContentResource } from './content-resources.ts';
import { RecordsRepository } from './records.repository.ts';

/** `before` is null for a creation, and `after` for a deletion. */
export interface RecordWrite {
  resource: ContentResource;
  before: ContentRecord | null;
  after: ContentRecord | null;
}

/** The only path to the content tables, so that no write escapes the change log. */
@Injectable()
export class RecordWriter {
  constructor(
    private readonly records: RecordsRepository,
    private readonly changes: ChangesRepository,
    private readonly clock: Clock,
  ) {}

  /** Returns the record as it is stored afterwards. */
  async write(
    { resource, before, after }: RecordWrite,
    author: { editorId: string; source: Change['source'] },
    transaction: Queryable,
  ): Promise<ContentRecord | null> {
    const recordId = (after ?? before)!.id;
    const now = this.clock.getNow();
    if (after) {
      // updatedAt is the version of a record, so it increases even if the clock does not.
      const previousMs = before?.updatedAt ? Date.parse(before.updatedAt) : 0;
      const updatedAt = new Date(Math.max(now.getTime(), previousMs + 1)).toISOString();
      await resource.upsert({ ...after, isSample: false, updatedAt }, transaction);
    } else {
      await this.records.delete(resource, recordId, transaction);
    }
    const stored = await this.records.find(resource, recordId, transaction);
    const createdAt = now.toISOString();
    await this.changes.insert(
      { ...author, resource: resource.name, recordId, before, after: stored, createdAt },
      transaction,
    );
    return stored;
  }
}
