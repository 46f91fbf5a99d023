import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

const IS_REFERENCED = `EXISTS (
  SELECT FROM creatures
  WHERE creatures.user_id = media.user_id AND media_ids IS NOT NULL AND media.id = ANY (media_ids))`;

@Injectable()
export class MediaRepository {
  constructor(private readonly database: Database) {}

  /** Returns the id, which is the same for the same content, or undefined over `quotaBytes`. */
  insertWithinQuota(
    userId: string,
    content: Buffer,
    quotaBytes: number,
  ): Promise<string | undefined> {
    return this.database.runTransaction(async transaction => {
      // Concurrent uploads would each find the same free space.
      await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
      const [media] = await transaction.query<{ id: string }>(
        `INSERT INTO media (user_id, sha256, content)
         SELECT $1, sha256($2), $2
         WHERE octet_length($2) + (
           SELECT coalesce(sum(octet_length(content)), 0) FROM media
           WHERE user_id = $1 AND sha256 <> sha256($2)) <= $3
         ON CONFLICT (user_id, sha256) DO UPDATE SET unreferenced_since = NULL
         RETURNING id`,
        [userId, content, quotaBytes],
      );
      return media?.id;
    });
  }

  async findContent(userId: string, id: string): Promise<Buffer | undefined> {
    const [media] = await this.database.query<{ content: Buffer }>(
      'SELECT content FROM media WHERE id = $1 AND user_id = $2',
      [id, userId],
    );
    return media?.content;
  }

  /** Sets `unreferenced_since` where the last reference is gone, and clears it where one is back. */
  async updateUnreferencedSince(now: Date): Promise<void> {
    await this.database.query(
      `UPDATE media
       SET unreferenced_since = CASE WHEN unreferenced_since IS NULL THEN $1::timestamptz END
       WHERE (unreferenced_since IS NULL) <> ${IS_REFERENCED}`,
      [now],
    );
  }

  async deleteUnreferencedBefore(deadline: Date): Promise<void> {
    await this.database.query(
      `DELETE FROM media WHERE unreferenced_since < $1 AND NOT ${IS_REFERENCED}`,
      [deadline],
    );
  }
}
