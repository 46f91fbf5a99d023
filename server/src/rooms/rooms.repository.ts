import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { Member, Room } from './rooms.schemas.ts';

export interface StoredMember extends Omit<Member, 'isViewer' | 'ready'> {
  ticketId: string;
}

export interface StoredRoom extends Omit<Room, 'hostId' | 'status' | 'members' | 'serverTime'> {
  isStarted: boolean;
  isClosed: boolean;
  members: StoredMember[];
}

@Injectable()
export class RoomsRepository {
  constructor(private readonly database: Database) {}

  /** Returns every member's code. One statement reads the room and its members consistently. */
  async find(id: string): Promise<StoredRoom | undefined> {
    const [room] = await this.database.query<StoredRoom>(
      `SELECT id, boss_id AS "bossId", capacity, admits_automatically AS "admitsAutomatically",
              created_at AS "createdAt", closes_at AS "closesAt",
              started_at IS NOT NULL AS "isStarted", closed_at IS NOT NULL AS "isClosed",
              to_json(ARRAY(
                SELECT json_build_object(
                  'ticketId', tickets.id, 'userId', user_id, 'trainerName', trainer_name,
                  'trainerCode', trainer_code, 'state', state, 'priority', priority,
                  'isAdmitted', is_admitted, 'isHost', is_host, 'dueAt', format_iso(due_at))
                FROM tickets WHERE room_id = $1 ORDER BY is_host DESC, matched_at, sort_key
              )) AS members
       FROM rooms WHERE id = $1`,
      [id],
    );
    return room;
  }
}
