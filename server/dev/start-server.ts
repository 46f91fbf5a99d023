import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Adapters } from '../src/adapters.ts';
import { type Config, parseConfig } from '../src/config/config.ts';
import { createApp } from '../src/create-app.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { AdjustableClock } from './adjustable-clock.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { FakeStoreVerifier } from './fake-store-verifier.ts';
import { type Inbox, startInbox } from './inbox/inbox.ts';
import { PackageArtworkSource } from './package-artwork-source.ts';

export function createDevelopmentAdapters() {
  return {
    artworkSource: new PackageArtworkSource(),
    clock: new AdjustableClock(),
    storeVerifiers: { apple: new FakeStoreVerifier() },
  } satisfies Adapters;
}

export interface DevelopmentServer {
  app: NestFastifyApplication;
  adapters: ReturnType<typeof createDevelopmentAdapters>;
  config: Config;
  inbox: Inbox;
  url: string;
  stop(): Promise<void>;
}

/** Starts the production root module with the development adapters on a migrated database. */
export async function startServer(
  environment: Record<string, string | undefined>,
): Promise<DevelopmentServer> {
  const inbox = await startInbox(Number(environment.INBOX_PORT));
  const config = parseConfig({ ...environment, SMTP_URL: inbox.smtpUrl });
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL);

  const adapters = createDevelopmentAdapters();
  const app = await createApp(config, adapters);
  // The preview runs in a browser, on another port.
  app.enableCors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
  });
  await app.listen(config.PORT, config.HOST);
  return {
    app,
    adapters,
    config,
    inbox,
    url: await app.getUrl(),
    async stop() {
      await app.close();
      await inbox.stop();
    },
  };
}
