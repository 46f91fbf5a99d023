import { z } from 'zod';
import { databaseSettings } from '../database/database.config.ts';
import { Database } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';

/** Runs `work` on the migrated database of DATABASE_URL. A failure prints its message and exits 1. */
export async function runCommand(work: (database: Database) => Promise<void>): Promise<void> {
  const { data: config, error: configError } = z.object(databaseSettings).safeParse(process.env);
  if (!config) {
    console.error(`Invalid configuration.\n${z.prettifyError(configError)}`);
    process.exit(1);
  }
  const database = new Database(config);
  try {
    await migrateDatabase(config.DATABASE_URL);
    await work(database);
  } catch (error) {
    console.error((error as Error).message || String(error));
    process.exitCode = 1;
  } finally {
    await database.onApplicationShutdown();
  }
}
