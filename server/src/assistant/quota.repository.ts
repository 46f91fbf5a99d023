import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

@Injectable()
export class QuotaRepository {
  constructor(private readonly database: Database) {}

  async getCount(userId: string, utcDate: string): Promise<number> {
    const [usage] = await this.database.query<{ questionCount: number }>(
      `SELECT question_count AS "questionCount" FROM assistant_usage
       WHERE user_id = $1 AND utc_date = $2`,
      [userId, utcDate],
    );
    return usage?.questionCount ?? 0;
  }

  /**
   * Returns the new count, or undefined at `limit`. A repeated `requestHash` adds nothing.
   * The commit does not wait for the disk: a database crash can at worst uncount a question.
   */
  async incrementCount(
    userId: string,
    utcDate: string,
    limit: number,
    requestHash: Buffer | null,
  ): Promise<number | undefined> {
    const [usage] = await this.database.queryPrepared<{ questionCount: number }>(
      'increment_assistant_usage',
      `INSERT INTO assistant_usage AS stored (user_id, utc_date, question_count, request_hash)
       SELECT $1, $2, 1, $4 FROM set_config('synchronous_commit', 'off', true)
       ON CONFLICT (user_id) DO UPDATE SET
         utc_date = greatest(stored.utc_date, excluded.utc_date),
         request_hash = excluded.request_hash,
         question_count = CASE
           WHEN stored.utc_date < excluded.utc_date THEN 1
           WHEN stored.request_hash = excluded.request_hash THEN stored.question_count
           ELSE stored.question_count + 1
         END
       WHERE stored.utc_date < excluded.utc_date
          OR stored.request_hash = excluded.request_hash
          OR stored.question_count < $3
       RETURNING question_count AS "questionCount"`,
      [userId, utcDate, limit, requestHash],
    );
    return usage?.questionCount;
  }
}
