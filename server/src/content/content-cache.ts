import { Inject, Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock.ts';
import { CONFIG, type Config } from '../config/config.ts';
import { Database } from '../database/database.ts';

@Injectable()
export class ContentCache {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /**
   * Returns a getter that calls `load` again when one of `tableNames` or the UTC date has changed.
   * It checks at most once per CONTENT_CACHE_TTL_MS. Each table needs the version trigger.
   */
  createGetter<Value>(tableNames: string[], load: () => Promise<Value>): () => Promise<Value> {
    let entry: { version: string; value: Value } | undefined;
    let latestCheck: { expiresAtMs: number; value: Promise<Value> } | undefined;

    const loadIfChanged = async () => {
      const version = await this.readVersion(tableNames);
      if (entry?.version !== version) {
        entry = { version, value: await load() };
      }
      return entry.value;
    };

    return () => {
      if (!latestCheck || performance.now() >= latestCheck.expiresAtMs) {
        const expiresAtMs = performance.now() + this.config.CONTENT_CACHE_TTL_MS;
        latestCheck = { expiresAtMs, value: loadIfChanged() };
      }
      return latestCheck.value;
    };
  }

  private async readVersion(tableNames: string[]): Promise<string> {
    const [row] = await this.database.query<{ total: number }>(
      'SELECT coalesce(sum(version), 0)::bigint AS total FROM content_versions WHERE table_name = ANY($1)',
      [tableNames],
    );
    return `${row!.total}/${this.clock.getNow().toISOString().slice(0, 10)}`;
  }
}
