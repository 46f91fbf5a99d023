import { dropDatabase, generateTemporaryDatabaseUrl } from './databases.ts';
import { readDevelopmentEnvironment } from './environment.ts';
import { type DevelopmentServer, startServer } from './start-server.ts';

/** Starts a server on a free port and a new database, which `stop` drops. */
export async function startTemporaryServer(
  settings: Record<string, string> = {},
): Promise<DevelopmentServer> {
  const environment = readDevelopmentEnvironment();
  const databaseUrl = generateTemporaryDatabaseUrl(environment.DATABASE_URL!);
  const server = await startServer({
    ...environment,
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
  return {
    ...server,
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
