import { Injectable } from '@nestjs/common';
import type { CatalogSnapshot } from '../../../domain/src/index.ts';
import { Database } from '../database/database.ts';

@Injectable()
export class CatalogRepository {
  constructor(private readonly database: Database) {}

  async findLatestAfter(version: string): Promise<CatalogSnapshot | undefined> {
    const [row] = await this.database.query<{ snapshot: CatalogSnapshot }>(
      'SELECT snapshot FROM catalog_snapshots WHERE version > $1 ORDER BY version DESC LIMIT 1',
      [version],
    );
    return row?.snapshot;
  }
}
