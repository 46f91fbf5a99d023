import { Injectable } from '@nestjs/common';
import type { GameEvent } from '../../../domain/src/index.ts';
import { Database, type Queryable } from '../database/database.ts';

export type StoredEvent = GameEvent & { isPublished: boolean };

const COLUMNS = `
  id, name, type, start_utc AS "startUtc", end_utc AS "endUtc", local_time AS "localTime",
  key_times AS "keyTimes", ticketed, ticket_text AS "ticketText", bonuses, featured, links,
  previous_schedule AS "previousSchedule", change_note AS "changeNote",
  is_published AS "isPublished", is_sample AS "isSample", updated_at AS "updatedAt"`;

@Injectable()
export class EventsRepository {
  constructor(private readonly database: Database) {}

  listPublished(endsAfter: Date): Promise<StoredEvent[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM events
       WHERE is_published AND (end_utc IS NULL OR end_utc > $1)
       ORDER BY start_utc, id`,
      [endsAfter],
    );
  }

  /** When the times of a published event change, the row keeps the old ones for the Weekly Brief. */
  async upsert(events: StoredEvent[], transaction: Queryable = this.database): Promise<void> {
    await transaction.query(
      `INSERT INTO events AS stored (
         id, name, type, start_utc, end_utc, local_time, key_times, ticketed, ticket_text, bonuses,
         featured, links, previous_schedule, change_note, is_published, is_sample, updated_at)
       SELECT * FROM jsonb_to_recordset($1) AS event(
         id text, name jsonb, type text, "startUtc" timestamptz, "endUtc" timestamptz,
         "localTime" boolean, "keyTimes" jsonb, ticketed boolean, "ticketText" jsonb, bonuses jsonb,
         featured jsonb, links jsonb, "previousSchedule" jsonb, "changeNote" jsonb,
         "isPublished" boolean, "isSample" boolean, "updatedAt" timestamptz)
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, type = excluded.type, start_utc = excluded.start_utc,
         end_utc = excluded.end_utc, local_time = excluded.local_time, key_times = excluded.key_times,
         ticketed = excluded.ticketed, ticket_text = excluded.ticket_text, bonuses = excluded.bonuses,
         featured = excluded.featured, links = excluded.links, change_note = excluded.change_note,
         is_published = excluded.is_published, is_sample = excluded.is_sample,
         updated_at = excluded.updated_at,
         previous_schedule = CASE
           WHEN stored.is_published
             AND (stored.start_utc, stored.end_utc, stored.local_time)
               IS DISTINCT FROM (excluded.start_utc, excluded.end_utc, excluded.local_time)
           THEN jsonb_build_object(
             'startUtc', format_iso(stored.start_utc), 'endUtc', format_iso(stored.end_utc),
             'localTime', stored.local_time, 'changedAt', format_iso(excluded.updated_at))
           ELSE stored.previous_schedule
         END`,
      [JSON.stringify(events)],
    );
  }
}
