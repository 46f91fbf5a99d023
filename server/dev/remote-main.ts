// The entry point of the server process that browser tests and benchmarks start.
import { createRemoteCommands } from './remote-commands.ts';
import { startTemporaryServer } from './temporary-server.ts';

interface CommandMessage {
  id: number;
  name: string;
  parameters: unknown[];
}

const server = await startTemporaryServer(JSON.parse(process.argv[2] ?? '{}'));
const commands = createRemoteCommands(server) as Record<
  string,
  (...parameters: never[]) => unknown
>;

process.on('message', async ({ id, name, parameters }: CommandMessage) => {
  try {
    process.send?.({ id, result: await commands[name]!(...(parameters as never[])) });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
});
process.once('disconnect', () => void server.stop());
process.send?.({
  url: server.url,
  inboxUrl: server.inbox.url,
  databaseUrl: server.config.DATABASE_URL,
});
