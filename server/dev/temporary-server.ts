import { SchedulerRegistry } from '@nestjs/schedule';
import { dropDatabase, generateTemporaryDatabaseUrl } from './databases.ts';
import { LONG_TIMEOUTS, readDevelopmentEnvironment } from './environment.ts';
import { type DevelopmentServer, startServer } from './start-server.ts';

/** Starts a server on a free port and a new database, which `stop` drops. */
export async function startTemporaryServer(
  settings: Record<string, string> = {},
): Promise<DevelopmentServer> {
  const environment = readDevelopmentEnvironment();
  const databaseUrl = generateTemporaryDatabaseUrl(environment.DATABASE_URL!);
  const server = await startServer({
    ...environment,
    ...LONG_TIMEOUTS,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    INBOX_PORT: '0',
    LOG_LEVEL: 'error',
    CONTENT_CACHE_TTL_MS: '0',
    // A test sweeps when it needs to, since a timed sweep can deadlock with its TRUNCATE.
    QUEUE_SWEEP_INTERVAL_MS: '3600000',
    ...settings,
  });
  // The jobs follow the system's time, so they would race with a test that calls one itself.
  for (const job of server.app.get(SchedulerRegistry).getCronJobs().values()) {
    await job.stop();
  }
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
