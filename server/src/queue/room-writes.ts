import type { Queryable } from '../database/database.ts';

export interface ActiveRoom {
  id: string;
  isStarted: boolean;
}

export interface NewRoom {
  capacity: number;
  admitsAutomatically: boolean;
  closesAt: Date;
}

const ROOM_COLUMNS = 'id, started_at IS NOT NULL AS "isStarted"';

/** True for a room whose host has deleted their account. */
export const LACKS_HOST = 'NOT EXISTS (SELECT FROM tickets WHERE room_id = rooms.id AND is_host)';

/** The statements on one boss's rooms, in a transaction that holds the boss's lock. */
export class RoomWrites {
  constructor(
    private readonly transaction: Queryable,
    private readonly bossId: string,
    private readonly now: Date,
  ) {}

  async insert({ capacity, admitsAutomatically, closesAt }: NewRoom): Promise<string> {
    const [row] = await this.transaction.query<{ id: string }>(
      `INSERT INTO rooms (boss_id, capacity, admits_automatically, created_at, closes_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING id`,
      [this.bossId, capacity, admitsAutomatically, this.now, closesAt],
    );
    return row!.id;
  }

  async findActive(id: string): Promise<ActiveRoom | undefined> {
    const [room] = await this.transaction.query<ActiveRoom>(
      `SELECT ${ROOM_COLUMNS} FROM rooms WHERE id = $1 AND closed_at IS NULL`,
      [id],
    );
    return room;
  }

  listUnstarted(): Promise<ActiveRoom[]> {
    return this.transaction.query<ActiveRoom>(
      `SELECT ${ROOM_COLUMNS} FROM rooms
       WHERE boss_id = $1 AND closed_at IS NULL AND started_at IS NULL`,
      [this.bossId],
    );
  }

  /** Lists the rooms that are past their deadline or have no host. */
  listDue(): Promise<(ActiveRoom & { isTimedOut: boolean })[]> {
    return this.transaction.query(
      `SELECT ${ROOM_COLUMNS}, closes_at <= $2 AS "isTimedOut" FROM rooms
       WHERE boss_id = $1 AND closed_at IS NULL AND (closes_at <= $2 OR ${LACKS_HOST})`,
      [this.bossId, this.now],
    );
  }

  /** Finds the oldest room that has a free slot and a waiting ticket that may take it. */
  async findFillable(): Promise<{ id: string; freeSlotCount: number } | undefined> {
    const [room] = await this.transaction.query<{ id: string; freeSlotCount: number }>(
      `SELECT rooms.id, capacity - member_count AS "freeSlotCount"
       FROM rooms,
         LATERAL (SELECT count(*) AS member_count FROM tickets WHERE room_id = rooms.id) members,
         LATERAL (
           SELECT FROM tickets
           WHERE boss_id = $1 AND state = 'waiting'
             AND user_id NOT IN (SELECT user_id FROM room_removals WHERE room_id = rooms.id)
           ORDER BY sort_key LIMIT 1) first_ticket
       WHERE boss_id = $1 AND closed_at IS NULL AND started_at IS NULL AND member_count < capacity
       ORDER BY sequence_number LIMIT 1`,
      [this.bossId],
    );
    return room;
  }

  async markStarted(id: string, closesAt: Date): Promise<void> {
    await this.transaction.query('UPDATE rooms SET started_at = $2, closes_at = $3 WHERE id = $1', [
      id,
      this.now,
      closesAt,
    ]);
  }

  async markClosed(id: string): Promise<void> {
    await this.transaction.query('UPDATE rooms SET closed_at = $2 WHERE id = $1', [id, this.now]);
  }

  async insertRemoval(id: string, userId: string): Promise<void> {
    await this.transaction.query('INSERT INTO room_removals (room_id, user_id) VALUES ($1, $2)', [
      id,
      userId,
    ]);
  }
}
