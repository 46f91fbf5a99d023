import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.ts';
import type { Period } from './admin.schemas.ts';
import type { ContentRecord } from './content-record.ts';
import type { ContentResource } from './content-resources.ts';

/** The columns of each table are the fields of its schema, in snake case. */
function convertRow(resource: ContentResource, row: object): ContentRecord {
  const entries = Object.entries(row).map(([column, value]) => [
    column.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase()),
    value,
  ]);
  return resource.schema.parse(Object.fromEntries(entries));
}

@Injectable()
export class RecordsRepository {
  constructor(private readonly database: Database) {}

  /** Editors write rarely, so one lock orders all writes, creations and imports included. */
  runExclusively<Result>(work: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    return this.database.runTransaction(async transaction => {
      await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('content_changes'))`);
      return work(transaction);
    });
  }

  async list(
    resource: ContentResource,
    filter?: { period: Period; endedBefore: Date },
    transaction: Queryable = this.database,
  ): Promise<ContentRecord[]> {
    const rows = await transaction.query(
      `SELECT * FROM ${resource.tableName}
       WHERE $1 = 'all' OR ($1 = 'past') = coalesce(${resource.endExpression} < $2, false)
       ORDER BY id`,
      [filter?.period ?? 'all', filter?.endedBefore],
    );
    return rows.map(row => convertRow(resource, row));
  }

  async find(
    resource: ContentResource,
    id: string,
    transaction: Queryable = this.database,
  ): Promise<ContentRecord | null> {
    const [row] = await transaction.query(`SELECT * FROM ${resource.tableName} WHERE id = $1`, [
      id,
    ]);
    return row ? convertRow(resource, row) : null;
  }

  async delete(resource: ContentResource, id: string, transaction: Queryable): Promise<void> {
    await transaction.query(`DELETE FROM ${resource.tableName} WHERE id = $1`, [id]);
  }
}
