import { AssistantService } from '../src/assistant/assistant.service.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { readDevelopmentEnvironment } from './environment.ts';
import { loadSamples } from './samples/load-samples.ts';
import { startServer } from './start-server.ts';
import { createTestLogins } from './users.ts';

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
await server.app.get(AssistantService).warmCaches();
const testEmails = await createTestLogins(server.app);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => void server.stop());
}
console.log(`API: ${server.url}`);
console.log(`Inbox with the sign-in codes: ${server.inbox.url}`);
console.log(`Test logins: ${testEmails.join(', ')}`);
process.send?.({ url: server.url });
process.channel?.unref();
