import type { INestApplication } from '@nestjs/common';
import { Database } from '../src/database/database.ts';
import { loadSamples } from './samples/load-samples.ts';

/** Empties every table of a temporary database and loads the sample content. */
export async function resetDatabase(app: INestApplication): Promise<void> {
  const database = app.get(Database);
  const [tables] = await database.query<{ names: string }>(
    `SELECT string_agg(quote_ident(tablename), ', ') AS names FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('migrations', 'content_versions')`,
  );
  await database.query(`TRUNCATE ${tables!.names}`);
  await loadSamples(app);
}
