import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { LACKS_HOST } from './room-writes.ts';

/** Finds the queues whose deadlines need to be applied, and deletes old rows. */
@Injectable()
export class DeadlinesRepository {
  constructor(private readonly database: Database) {}

  async findBossIdIfDue(roomId: string, now: Date): Promise<string | undefined> {
    const [room] = await this.database.query<{ bossId: string }>(
      `SELECT boss_id AS "bossId" FROM rooms
       WHERE id = $1 AND closed_at IS NULL
         AND (closes_at <= $2 OR ${LACKS_HOST}
              OR EXISTS (SELECT FROM tickets WHERE room_id = $1 AND due_at <= $2))`,
      [roomId, now],
    );
    return room?.bossId;
  }

  async listActiveBossIds(): Promise<string[]> {
    const rows = await this.database.query<{ bossId: string }>(
      `SELECT DISTINCT boss_id AS "bossId" FROM tickets WHERE state IN ('waiting', 'paused')
       UNION SELECT boss_id FROM rooms WHERE closed_at IS NULL`,
    );
    return rows.map(({ bossId }) => bossId);
  }

  async deleteHistory(endedBefore: Date): Promise<void> {
    await this.database.query('DELETE FROM tickets WHERE ended_at < $1', [endedBefore]);
    await this.database.query('DELETE FROM rooms WHERE closed_at < $1', [endedBefore]);
  }
}
