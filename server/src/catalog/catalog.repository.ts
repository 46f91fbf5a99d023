import { Injectable } from '@nestjs/common';
import { type CatalogSnapshot, getBundledCatalog } from '../../../domain/src/index.ts';
import { Database, type Queryable } from '../database/database.ts';
import type { FormRelease, FormReleases } from './apply-releases.ts';

@Injectable()
export class CatalogRepository {
  constructor(private readonly database: Database) {}

  /** Returns the latest of the bundled snapshot and the imported ones. */
  async getLatestSnapshot(): Promise<CatalogSnapshot> {
    const bundledCatalog = getBundledCatalog();
    const [row] = await this.database.query<{ snapshot: CatalogSnapshot }>(
      'SELECT snapshot FROM catalog_snapshots WHERE version > $1 ORDER BY version DESC LIMIT 1',
      [bundledCatalog.version],
    );
    return row?.snapshot ?? bundledCatalog;
  }

  async insertSnapshot(snapshot: CatalogSnapshot): Promise<void> {
    await this.database.query('INSERT INTO catalog_snapshots (version, snapshot) VALUES ($1, $2)', [
      snapshot.version,
      JSON.stringify(snapshot),
    ]);
  }

  /** One statement reads both values, so that a revision always has the same releases. */
  async getReleases(): Promise<FormReleases> {
    const [row] = await this.database.query<FormReleases>(
      `SELECT
         coalesce((SELECT version FROM content_versions WHERE table_name = 'form_releases'), 0)
           AS revision,
         coalesce(json_agg(json_build_object(
           'speciesId', species_id, 'form', form,
           'isReleased', is_released, 'isShadowReleased', is_shadow_released)), '[]') AS releases
       FROM form_releases`,
    );
    return row!;
  }

  async upsertRelease(
    release: FormRelease & { id: string; updatedAt: string },
    transaction: Queryable,
  ): Promise<void> {
    const { id, speciesId, form, isReleased, isShadowReleased, updatedAt } = release;
    await transaction.query(
      `INSERT INTO form_releases (id, species_id, form, is_released, is_shadow_released, updated_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (id) DO UPDATE SET is_released = excluded.is_released,
         is_shadow_released = excluded.is_shadow_released, updated_at = excluded.updated_at`,
      [id, speciesId, form, isReleased, isShadowReleased, updatedAt],
    );
  }
}
