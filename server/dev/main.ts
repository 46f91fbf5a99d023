import { createDatabaseIfMissing } from './databases.ts';
import { readDevelopmentEnvironment } from './environment.ts';
import { loadSamples } from './samples/load-samples.ts';
import { startServer } from './start-server.ts';

const environment = readDevelopmentEnvironment();

try {
  await createDatabaseIfMissing(environment.DATABASE_URL ?? '');
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `Cannot use PostgreSQL (${message || code}): start it, or set DATABASE_URL in .env as in .env.example.`,
  );
  process.exit(1);
}

const server = await startServer(environment);
await loadSamples(server.app);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop());
}
console.log(`API: ${server.url}`);
process.send?.({ url: server.url });
process.channel?.unref();
