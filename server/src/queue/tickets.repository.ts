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

export interface TicketPoll {
  id: string;
  tokenHash: Buffer;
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

  /** Returns a ticket for each poll, or null unless `tokenHash` is a session of its owner. */
  async findBySessions(polls: TicketPoll[], now: Date): Promise<(StoredTicket | null)[]> {
    const rows = await this.database.queryPrepared<{ ticket: StoredTicket | null }>(
      'find_tickets_by_sessions',
      `SELECT (
         SELECT ${TICKET_COLUMN} FROM tickets JOIN sessions USING (user_id)
         WHERE id = poll.ticket_id AND token_hash = poll.hash AND sessions.expires_at > $3)
       FROM unnest($1::uuid[], $2::bytea[]) WITH ORDINALITY AS poll(ticket_id, hash, poll_index)
       ORDER BY poll_index`,
      [polls.map(({ id }) => id), polls.map(({ tokenHash }) => tokenHash), now],
    );
    return rows.map(({ ticket }) => ticket);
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
