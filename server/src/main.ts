import { createProductionAdapters } from './adapters.ts';
import { AssistantService } from './assistant/assistant.service.ts';
import { parseConfig } from './config/config.ts';
import { createApp } from './create-app.ts';
import { migrateDatabase } from './database/migrate.ts';

try {
  const config = parseConfig(process.env);
  await migrateDatabase(config.DATABASE_URL);
  const app = await createApp(config, createProductionAdapters(config));
  // Without useProcessExit the process signals itself, which has no effect on PID 1 of a container.
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.get(AssistantService).warmCaches();
  await app.listen(config.PORT, config.HOST);
} catch (error) {
  console.error(JSON.stringify({ level: 60, msg: `Start-up failed. ${String(error)}` }));
  process.exit(1);
}
