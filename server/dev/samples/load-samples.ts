import type { INestApplication } from '@nestjs/common';
import { Clock } from '../../src/clock/clock.ts';
import { Database } from '../../src/database/database.ts';
import { loadSampleBosses } from './bosses/load-sample-bosses.ts';
import { loadSampleEvents } from './events/load-sample-events.ts';
import { loadSampleGuides } from './guides/load-sample-guides.ts';

/** Each loader replaces the samples of one table with samples dated relative to `nowMs`. */
const LOADERS_BY_TABLE: Record<string, (app: INestApplication, nowMs: number) => Promise<void>> = {
  bosses: loadSampleBosses,
  events: loadSampleEvents,
  guides: loadSampleGuides,
};

/** Loads the sample content, unless an editor has written or deleted a record. */
export async function loadSamples(app: INestApplication): Promise<void> {
  const changes = await app.get(Database).query('SELECT FROM content_changes LIMIT 1');
  if (changes.length > 0) {
    return;
  }
  for (const tableName of Object.keys(LOADERS_BY_TABLE)) {
    const rows = await app
      .get(Database)
      .query(`SELECT FROM ${tableName} WHERE NOT is_sample LIMIT 1`);
    if (rows.length > 0) {
      return;
    }
  }
  const nowMs = app.get(Clock).getNow().getTime();
  for (const load of Object.values(LOADERS_BY_TABLE)) {
    await load(app, nowMs);
  }
}
