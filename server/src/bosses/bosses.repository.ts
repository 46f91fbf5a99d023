import { Injectable } from '@nestjs/common';
import type { CounterList, RaidBoss } from '../../../domain/src/index.ts';
import { Database, type Queryable } from '../database/database.ts';

export type StoredBoss = Omit<RaidBoss, keyof CounterList> & { isPublished: boolean };
export type BossRow = StoredBoss & { verifiedFingerprint: string | null };

const COLUMNS = `
  id, species_id AS "speciesId", form, tier, shadow, shiny, moves, active_from AS "activeFrom",
  active_to AS "activeTo", local_time AS "localTime", verified_fingerprint AS "verifiedFingerprint",
  is_published AS "isPublished", is_sample AS "isSample", updated_at AS "updatedAt"`;

@Injectable()
export class BossesRepository {
  constructor(private readonly database: Database) {}

  listPublished(endsAfter: Date): Promise<BossRow[]> {
    return this.database.query(
      `SELECT ${COLUMNS} FROM bosses WHERE is_published AND active_to > $1 ORDER BY active_from, id`,
      [endsAfter],
    );
  }

  async find(id: string, transaction: Queryable = this.database): Promise<BossRow | undefined> {
    const [boss] = await transaction.query<BossRow>(`SELECT ${COLUMNS} FROM bosses WHERE id = $1`, [
      id,
    ]);
    return boss;
  }

  /** Keeps `verified_fingerprint`, which stops matching when an edit changes the counters. */
  async upsert(bosses: StoredBoss[], transaction: Queryable = this.database): Promise<void> {
    await transaction.query(
      `INSERT INTO bosses (
         id, species_id, form, tier, shadow, shiny, moves, active_from, active_to, local_time,
         is_published, is_sample, updated_at)
       SELECT * FROM jsonb_to_recordset($1) AS boss(
         id text, "speciesId" text, form text, tier text, shadow boolean, shiny boolean,
         moves text[], "activeFrom" timestamptz, "activeTo" timestamptz, "localTime" boolean,
         "isPublished" boolean, "isSample" boolean, "updatedAt" timestamptz)
       ON CONFLICT (id) DO UPDATE SET
         species_id = excluded.species_id, form = excluded.form, tier = excluded.tier,
         shadow = excluded.shadow, shiny = excluded.shiny, moves = excluded.moves,
         active_from = excluded.active_from, active_to = excluded.active_to,
         local_time = excluded.local_time, is_published = excluded.is_published,
         is_sample = excluded.is_sample, updated_at = excluded.updated_at`,
      [JSON.stringify(bosses)],
    );
  }

  async setVerifiedFingerprint(
    id: string,
    fingerprint: string | null,
    transaction: Queryable = this.database,
  ): Promise<void> {
    await transaction.query('UPDATE bosses SET verified_fingerprint = $2 WHERE id = $1', [
      id,
      fingerprint,
    ]);
  }
}
