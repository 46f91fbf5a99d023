import { once } from 'node:events';
import { forkServer, waitForMessage } from './serverProcess';

interface CommandReply {
  id: number;
  result?: unknown;
  error?: string;
}

export type RemoteServer = Awaited<ReturnType<typeof startRemoteServer>>;

/** Starts the real server on a temporary database. `settings` override its configuration. */
export async function startRemoteServer(settings: Record<string, string> = {}) {
  const child = forkServer('dev/remote-main.ts', [JSON.stringify(settings)]);
  const addresses = await waitForMessage<{ url: string; inboxUrl: string; databaseUrl: string }>(
    child,
  );
  const pendingCalls = new Map<number, (reply: CommandReply) => void>();
  let nextCallId = 0;
  child.on('message', (reply: CommandReply) => pendingCalls.get(reply.id)?.(reply));

  return {
    ...addresses,
    /** Runs a function of `server/dev/remote-commands.ts` in the server's process. */
    async call<Result = void>(name: string, ...parameters: unknown[]): Promise<Result> {
      const id = nextCallId++;
      const { result, error } = await new Promise<CommandReply>(resolve => {
        pendingCalls.set(id, resolve);
        child.send({ id, name, parameters });
      });
      pendingCalls.delete(id);
      if (error !== undefined) {
        throw new Error(`The server command ${name} failed: ${error}`);
      }
      return result as Result;
    },
    async stop(): Promise<void> {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
