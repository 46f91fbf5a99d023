import type { Queryable } from '../database/database.ts';
import type { JoinRequest, TicketReason } from './queue.schemas.ts';
import type { TicketState } from './tickets.repository.ts';

export interface NewTicket extends JoinRequest {
  userId: string;
  priority: boolean;
  expiresAt: Date;
  /** Makes it the ticket of this room's host. */
  hostedRoomId?: string;
}

export interface RoomMember {
  id: string;
  userId: string;
  state: TicketState;
  isHost: boolean;
}

// Takes the time as $1.
const END_ASSIGNMENTS = `state = 'ended', ended_at = $1,
  trainer_name = NULL, trainer_code = NULL, room_id = NULL, due_at = NULL`;
// Takes the boss's id as $2.
const IS_QUEUED = `boss_id = $2 AND state IN ('waiting', 'paused')`;
const RELEASE_ASSIGNMENTS = 'room_id = NULL, is_admitted = false, matched_at = NULL, due_at = NULL';

/** The statements on one boss's tickets, in a transaction that holds the boss's lock. */
export class TicketWrites {
  constructor(
    private readonly transaction: Queryable,
    private readonly bossId: string,
    private readonly now: Date,
  ) {}

  /** Returns the id, or undefined if the user already has an active ticket. */
  async insert(ticket: NewTicket): Promise<string | undefined> {
    const isHost = ticket.hostedRoomId !== undefined;
    const [row] = await this.transaction.query<{ id: string }>(
      `INSERT INTO tickets (user_id, boss_id, priority, trainer_name, trainer_code, joined_at,
                            expires_at, room_id, is_host, is_admitted, state)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9, $10)
       ON CONFLICT (user_id) WHERE state <> 'ended' DO NOTHING RETURNING id`,
      [
        ticket.userId,
        this.bossId,
        ticket.priority,
        ticket.trainerName,
        ticket.trainerCode,
        this.now,
        ticket.expiresAt,
        ticket.hostedRoomId,
        isHost,
        isHost ? 'ready' : 'waiting',
      ],
    );
    return row?.id;
  }

  listMembers(roomId: string): Promise<RoomMember[]> {
    return this.transaction.query<RoomMember>(
      `SELECT id, user_id AS "userId", state, is_host AS "isHost" FROM tickets WHERE room_id = $1`,
      [roomId],
    );
  }

  async findHostedRoomId(id: string): Promise<string | undefined> {
    const [row] = await this.transaction.query<{ roomId: string }>(
      `SELECT room_id AS "roomId" FROM tickets WHERE id = $1 AND is_host AND state <> 'ended'`,
      [id],
    );
    return row?.roomId;
  }

  async end(ids: string[], reason: TicketReason): Promise<void> {
    await this.transaction.query(
      `UPDATE tickets SET ${END_ASSIGNMENTS}, reason = $3 WHERE id = ANY($2) AND state <> 'ended'`,
      [this.now, ids, reason],
    );
  }

  async endQueued(reason: TicketReason): Promise<void> {
    await this.transaction.query(
      `UPDATE tickets SET ${END_ASSIGNMENTS}, reason = $3
       WHERE ${IS_QUEUED}`,
      [this.now, this.bossId, reason],
    );
  }

  async endExpired(): Promise<void> {
    // The lower bound makes the planner use `tickets_expiry`. The statistics include the ended
    // tickets, so it would otherwise expect most of the queue to be expired and read all of it.
    await this.transaction.query(
      `UPDATE tickets SET ${END_ASSIGNMENTS}, reason = 'expired'
       WHERE ${IS_QUEUED}
         AND expires_at BETWEEN (SELECT min(expires_at) FROM tickets WHERE ${IS_QUEUED}) AND $1`,
      [this.now, this.bossId],
    );
  }

  async endUnready(): Promise<void> {
    await this.transaction.query(
      `UPDATE tickets SET ${END_ASSIGNMENTS}, reason = 'not_ready'
       WHERE boss_id = $2 AND state = 'preparing' AND due_at <= $1`,
      [this.now, this.bossId],
    );
  }

  async pauseUnreceived(expiresAt: Date): Promise<void> {
    await this.transaction.query(
      `UPDATE tickets
       SET ${RELEASE_ASSIGNMENTS}, state = 'paused', reason = 'match_missed', expires_at = $3
       WHERE boss_id = $2 AND state = 'offered' AND due_at <= $1`,
      [this.now, this.bossId, expiresAt],
    );
  }

  async resume(id: string): Promise<void> {
    await this.transaction.query(
      `UPDATE tickets SET state = 'waiting' WHERE id = $1 AND state = 'paused'`,
      [id],
    );
  }

  /** The tickets keep their sort key, join time and code. */
  async requeue(ids: string[], reason: TicketReason, expiresAt: Date): Promise<void> {
    await this.transaction.query(
      `UPDATE tickets SET ${RELEASE_ASSIGNMENTS}, state = 'waiting', reason = $2, expires_at = $3
       WHERE id = ANY($1)`,
      [ids, reason, expiresAt],
    );
  }

  /** Offers the room to the first `slotCount` waiting tickets that its host has not removed. */
  async offer(roomId: string, slotCount: number, receiptDeadline: Date): Promise<void> {
    await this.transaction.query(
      `UPDATE tickets
       SET state = 'offered', room_id = $3, matched_at = $1, due_at = $5,
           is_admitted = (SELECT admits_automatically FROM rooms WHERE id = $3)
       WHERE id = ANY(ARRAY(
         SELECT id FROM tickets
         WHERE boss_id = $2 AND state = 'waiting'
           AND user_id NOT IN (SELECT user_id FROM room_removals WHERE room_id = $3)
         ORDER BY sort_key LIMIT $4))`,
      [this.now, this.bossId, roomId, slotCount, receiptDeadline],
    );
  }

  /** The admission is a new offer, so the ready timeout starts when the app receives it. */
  async admit(id: string, receiptDeadline: Date): Promise<void> {
    await this.transaction.query(
      `UPDATE tickets SET is_admitted = true, state = 'offered', due_at = $2
       WHERE id = $1 AND NOT is_admitted`,
      [id, receiptDeadline],
    );
  }

  /** Returns false if the member has not been admitted. */
  async markReady(id: string): Promise<boolean> {
    const rows = await this.transaction.query(
      `UPDATE tickets SET state = 'ready', due_at = NULL, reason = NULL
       WHERE id = $1 AND is_admitted RETURNING id`,
      [id],
    );
    return rows.length > 0;
  }

  async clearDeadlines(roomId: string): Promise<void> {
    await this.transaction.query('UPDATE tickets SET due_at = NULL WHERE room_id = $1', [roomId]);
  }
}
