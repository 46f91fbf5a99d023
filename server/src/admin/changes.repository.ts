import { Injectable } from '@nestjs/common';
import { Database, type Queryable } from '../database/database.ts';
import type { Change, ChangeQuery } from './admin.schemas.ts';

export type StoredChange = Omit<Change, 'changedFields'>;
type NewChange = Omit<StoredChange, 'id' | 'editorEmail'> & { editorId: string };

const SELECT_CHANGES = `
  SELECT changes.id, resource, record_id AS "recordId", source, users.email AS "editorEmail",
         before, after, changes.created_at AS "createdAt"
  FROM content_changes AS changes LEFT JOIN users ON users.id = changes.editor_id`;
const MATCHES_QUERY =
  '($1::text IS NULL OR resource = $1) AND ($2::text IS NULL OR record_id = $2)';

@Injectable()
export class ChangesRepository {
  constructor(private readonly database: Database) {}

  async insert(change: NewChange, transaction: Queryable): Promise<void> {
    const { resource, recordId, source, editorId, before, after, createdAt } = change;
    await transaction.query(
      `INSERT INTO content_changes (resource, record_id, source, editor_id, before, after, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)`,
      [resource, recordId, source, editorId, before, after, createdAt],
    );
  }

  async find(id: number): Promise<StoredChange | undefined> {
    const [change] = await this.database.query<StoredChange>(
      `${SELECT_CHANGES} WHERE changes.id = $1`,
      [id],
    );
    return change;
  }

  /** Returns the newest changes first. */
  list({ resource, recordId, offset, limit }: ChangeQuery): Promise<StoredChange[]> {
    return this.database.query(
      `${SELECT_CHANGES} WHERE ${MATCHES_QUERY} ORDER BY changes.id DESC OFFSET $3 LIMIT $4`,
      [resource, recordId, offset, limit],
    );
  }

  async count({ resource, recordId }: ChangeQuery): Promise<number> {
    const [row] = await this.database.query<{ total: number }>(
      `SELECT count(*) AS total FROM content_changes WHERE ${MATCHES_QUERY}`,
      [resource, recordId],
    );
    return row!.total;
  }
}
