import { type ChildProcess, fork } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.resolve(__dirname, '../server');

/** Runs a TypeScript entry point of the server, such as `dev/main.ts`, with an IPC channel. */
export function forkServer(entryPath: string, parameters: string[] = []): ChildProcess {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing: run `npm ci --prefix server`.");
  }
  return fork(entryPath, parameters, {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--import', '@swc-node/register/esm-register'],
  });
}

/** Resolves to the first message of `child`, or rejects if it exits before sending one. */
export function waitForMessage<Message>(child: ChildProcess): Promise<Message> {
  return new Promise((resolve, reject) => {
    child.once('message', message => resolve(message as Message));
    child.once('exit', code => reject(new Error(`The server exited with code ${code}.`)));
  });
}
