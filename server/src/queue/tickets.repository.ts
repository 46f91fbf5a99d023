import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { TicketReason } from './queue.schemas.ts';

/** docs/rooms.md describes the states and their transitions. */
export type TicketState =
  'waiting' | 'paused' | 'offered' | 'pending' | 'preparing' | 'ready' | 'ended';

export interface StoredTicket {
  id: string;
  userId: string;
  bossId: string;
  state: TicketState;
  sortKey: number;
  priority: boolean;
  isHost: boolean;
  roomId: string | null;
  reason: TicketReason | null;
  joinedAt: string;
  expiresAt: string;
}

export interface RecentMatches {
  matchCount: number;
  firstMatchedAt: string | null;
}

// pg decodes one JSON column faster than eleven typed ones, which matters for the poll.
const TICKET_COLUMN = `json_build_object(
  'id', id, 'userId', user_id, 'bossId', boss_id, 'state', state, 'sortKey', sort_key,
  'priority', priority, 'isHost', is_host, 'roomId', room_id, 'reason', reason,
  'joinedAt', format_iso(joined_at), 'expiresAt', format_iso(tickets.expires_at)) AS ticket`;

/** The statements on tickets that do not need the boss's lock. */
@Injectable()
export class TicketsRepository {
  constructor(private readonly database: Database) {}

  /** Finds the ticket only if `tokenHash` is an unexpired session of its owner. */
  async findBySession(id: string, tokenHash: Buffer, now: Date): Promise<StoredTicket | undefined> {
    const [row] = await this.database.queryPrepared<{ ticket: StoredTicket }>(
      'find_ticket_by_session',
      `SELECT ${TICKET_COLUMN} FROM tickets JOIN sessions USING (user_id)
       WHERE id = $1 AND token_hash = $2 AND sessions.expires_at > $3`,
      [id, tokenHash, now],
    );
    return row?.ticket;
  }

  find(id: string): Promise<StoredTicket | undefined> {
    return this.findWhere('id = $1', [id]);
  }

  findActive(userId: string): Promise<StoredTicket | undefined> {
    return this.findWhere(`user_id = $1 AND state <> 'ended'`, [userId]);
  }

  findLatest(userId: string, endedAfter: Date): Promise<StoredTicket | undefined> {
    return this.findWhere(
      `user_id = $1 AND (state <> 'ended' OR ended_at > $2) ORDER BY sequence_number DESC LIMIT 1`,
      [userId, endedAfter],
    );
  }

  /** Needs no lock: it changes no slot count, and does nothing once the offer is withdrawn. */
  async markReceived(id: string, now: Date, readyDeadline: Date): Promise<void> {
    await this.database.query(
      `UPDATE tickets
       SET state = CASE WHEN is_admitted THEN 'preparing' ELSE 'pending' END,
           due_at = CASE WHEN is_admitted THEN $3::timestamptz END
       WHERE id = $1 AND state = 'offered' AND due_at > $2`,
      [id, now, readyDeadline],
    );
  }

  async countAhead({ bossId, sortKey }: StoredTicket): Promise<number> {
    const [row] = await this.database.query<{ count: number }>(
      `SELECT count(*) FROM tickets
       WHERE boss_id = $1 AND state IN ('waiting', 'paused') AND sort_key < $2`,
      [bossId, sortKey],
    );
    return row!.count;
  }

  async listSortKeys(bossId: string): Promise<number[]> {
    const [row] = await this.database.query<{ sortKeys: number[] }>(
      `SELECT to_json(ARRAY(
         SELECT sort_key FROM tickets
         WHERE boss_id = $1 AND state IN ('waiting', 'paused') ORDER BY sort_key
       )) AS "sortKeys"`,
      [bossId],
    );
    return row!.sortKeys;
  }

  async summarizeMatches(bossId: string, matchedAfter: Date): Promise<RecentMatches> {
    const [row] = await this.database.query<RecentMatches>(
      `SELECT count(*) AS "matchCount", min(matched_at) AS "firstMatchedAt" FROM tickets
       WHERE boss_id = $1 AND matched_at > $2`,
      [bossId, matchedAfter],
    );
    return row!;
  }

  private async findWhere(condition: string, values: unknown[]) {
    const [row] = await this.database.query<{ ticket: StoredTicket }>(
      `SELECT ${TICKET_COLUMN} FROM tickets WHERE ${condition}`,
      values,
    );
    return row?.ticket;
  }
}
